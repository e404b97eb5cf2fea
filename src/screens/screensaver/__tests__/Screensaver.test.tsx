import { screen } from '@testing-library/react-native';

import { buildLayout } from '../../../../test/builders/layout';
import { buildScreenSettings } from '../../../../test/builders/settings';
import { advanceTime, pressButton, typeText } from '../../../../test/interactions';
import { renderApp } from '../../../../test/renderApp';
import { MINUTE_MS } from '../../../lib/time/durations';
import { WAKE_GUARD_MS } from '../../../store/session/idleMonitor';

function queryScreensaver() {
  return screen.queryByRole('button', { name: 'Wake the display' });
}

beforeEach(() =>
  renderApp({
    records: {
      screenSettings: [buildScreenSettings({ idleMin: 2 })],
      widgets: buildLayout(['notes', 0, 0, 4, 2]),
    },
  }),
);

test('opens with the time after the idle period', async () => {
  await advanceTime(2 * MINUTE_MS - 1);
  expect(queryScreensaver()).not.toBeOnTheScreen();

  await advanceTime(1);

  expect(queryScreensaver()).toHaveTextContent(/7:44/);
});

test('a tap returns to the pager', async () => {
  await advanceTime(2 * MINUTE_MS);

  await pressButton('Wake the display');
  await advanceTime(WAKE_GUARD_MS);

  expect(screen.getByRole('heading', { name: 'Good morning' })).toBeOnTheScreen();
});

test('typing restarts the idle period', async () => {
  await pressButton(/Add note/);
  await advanceTime(1.5 * MINUTE_MS);

  await typeText('Note', 'Still here');
  await advanceTime(1.5 * MINUTE_MS);

  expect(queryScreensaver()).not.toBeOnTheScreen();
});
