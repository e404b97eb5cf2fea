import { screen } from '@testing-library/react-native';

import { openPage, pressButton } from '../interactions';
import { renderApp } from '../renderApp';

async function skipOnboarding() {
  await renderApp({ accessStatus: 'undetermined', records: { profiles: [] } });
  await pressButton('Get started');
  for (let stepIndex = 0; stepIndex < 7; stepIndex += 1) await pressButton('Skip');
}

test('skipping every permission opens an empty Today with an "Add widget" prompt', async () => {
  await skipOnboarding();

  expect(screen.getByRole('button', { name: 'Add widget' })).toBeOnTheScreen();
});

test('skipping every permission leaves an allow-access card on Home', async () => {
  await skipOnboarding();

  await openPage('Home');

  expect(screen.getByText('See your home here')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Allow access in Settings' })).toBeOnTheScreen();
});
