import { screen } from '@testing-library/react-native';

import { MINUTE_MS } from '../../src/lib/time/durations';
import { buildScreenSettings } from '../builders/settings';
import { advanceTime } from '../interactions';
import { renderApp } from '../renderApp';

test('inside the dim window the screensaver shows at the set dim level', async () => {
  const { brightness } = await renderApp({
    now: '2027-04-09T23:30:00+01:00',
    records: { screenSettings: [buildScreenSettings({ dimStart: '22:00', dimEnd: '06:00', dimLevel: 0.2 })] },
  });

  await advanceTime(10 * MINUTE_MS);

  expect(screen.getByLabelText('Wake the display')).toHaveTextContent(/23:40/);
  expect(await brightness.getLevel()).toBe(0.2);
  expect(screen.getByTestId('dim-overlay')).toHaveStyle({ opacity: 0.4 });
});
