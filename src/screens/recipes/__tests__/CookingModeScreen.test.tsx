import { screen } from '@testing-library/react-native';

import { advanceTime, dragGesture, openPage, pressButton } from '../../../../test/interactions';
import { renderShakshuka } from '../../../../test/recipeInteractions';
import { readStoredRecords, relaunchApp } from '../../../../test/renderApp';
import { HOUR_MS, MINUTE_MS } from '../../../lib/time/durations';

let services;

beforeEach(async () => {
  services = await renderShakshuka();
  await pressButton('Start cooking');
});

test('swipes and Back change the step and its ingredients', async () => {
  await dragGesture('step-swipe', { x: -200 });
  await dragGesture('step-swipe', { x: -200 });
  await pressButton('Back');

  expect(screen.getByText('Step 2 of 6')).toBeOnTheScreen();
  expect(screen.getByTestId('step-ingredients')).toHaveTextContent(/olive oil.*onion.*red pepper$/);
});

test('a range starts a timer for its lower bound, labelled by recipe and step', async () => {
  await pressButton('Next');

  await pressButton('Start 6 min timer');

  expect(await readStoredRecords(services, 'timers')).toMatchObject([
    { label: 'Shakshuka (step 2)', durationSec: 360 },
  ]);
  expect(screen.getByRole('button', { name: '6 min timer running' })).toBeOnTheScreen();
});

test('a step without a duration can start a labelled timer', async () => {
  await pressButton('Set a timer');
  await pressButton('3 min');

  expect(await readStoredRecords(services, 'timers')).toMatchObject([
    { label: 'Shakshuka (step 1)', durationSec: 180 },
  ]);
});

test('the position survives a ringing timer', async () => {
  await pressButton('Next');
  await pressButton('Start 6 min timer');

  await advanceTime(6 * MINUTE_MS);
  await pressButton('Stop Shakshuka (step 2)');

  expect(screen.getByText('Step 2 of 6')).toBeOnTheScreen();
});

test('the position survives a relaunch', async () => {
  await pressButton('Next');

  await relaunchApp(services);
  await openPage('Recipes');
  await pressButton('Continue cooking');

  expect(screen.getByText('Step 2 of 6')).toBeOnTheScreen();
});

test('the screensaver stays closed until 2 h after the last use', async () => {
  await advanceTime(HOUR_MS, HOUR_MS);
  await pressButton('Next');
  await advanceTime(119 * MINUTE_MS, HOUR_MS);
  expect(screen.getByText('Step 2 of 6')).toBeOnTheScreen();

  await advanceTime(30 * MINUTE_MS, HOUR_MS);

  expect(screen.queryByText('Step 2 of 6')).not.toBeOnTheScreen();
});

test('Finish clears the position and releases the wake lock', async () => {
  for (let stepIndex = 0; stepIndex < 5; stepIndex += 1) await pressButton('Next');
  expect(services.keepAwake.activeTags).toContain('cooking');

  await pressButton('Finish');

  expect(screen.getByRole('button', { name: 'Start cooking' })).toBeOnTheScreen();
  expect(services.keepAwake.activeTags).not.toContain('cooking');
});
