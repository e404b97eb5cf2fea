import { screen } from '@testing-library/react-native';

import { dragGesture, openLayoutEditor, pressButton } from '../interactions';
import { relaunchApp, renderApp } from '../renderApp';

test('a weather widget resized to 4×3 has the same position and size after a relaunch', async () => {
  const services = await renderApp();
  await pressButton('Add widget');
  await pressButton('Add Weather');
  await dragGesture('move-weather', { x: 190, y: 90 });
  await dragGesture('resize-weather', { y: 90 });
  await pressButton('Done');

  await relaunchApp(services);

  await openLayoutEditor();
  expect(screen.getByRole('button', { name: 'Weather, 4 by 3, column 3, row 2' })).toBeOnTheScreen();
});
