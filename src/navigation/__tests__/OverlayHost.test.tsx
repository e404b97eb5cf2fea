import { screen } from '@testing-library/react-native';

import { buildAlarm } from '../../../test/builders/clock';
import { ringDoorbell } from '../../../test/homeInteractions';
import { advanceTime, pressButton } from '../../../test/interactions';
import { renderApp } from '../../../test/renderApp';
import { MINUTE_MS, SECOND_MS } from '../../lib/time/durations';

function mockFailingRender() {
  throw new Error('Injected render error');
}

jest.mock('../../screens/clock/RingingOverlay', () => ({ RingingOverlay: mockFailingRender }));
jest.mock('../../screens/home/cameras/CameraOverlay', () => ({ CameraOverlay: mockFailingRender }));
jest.mock('../../screens/screensaver/Screensaver', () => ({ Screensaver: mockFailingRender }));

test.each([
  ['screensaver', 'Wake the display', [], () => advanceTime(10 * MINUTE_MS)],
  ['ringing', 'Stop Wake up', [buildAlarm()], () => advanceTime(3 * MINUTE_MS)],
  ['camera', 'Dismiss', [], ringDoorbell],
])('a %s overlay that throws still closes with "%s"', async (_name, buttonLabel, alarms, openOverlay) => {
  console.error.mockImplementation(() => {});
  await openOverlay(await renderApp({ records: { alarms } }));

  await pressButton(buttonLabel);
  await advanceTime(SECOND_MS);

  expect(screen.getByRole('button', { name: 'Add widget' })).toBeOnTheScreen();
});
