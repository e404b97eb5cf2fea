import { screen } from '@testing-library/react-native';

import { MINUTE_MS, SECOND_MS } from '../../src/lib/time/durations';
import { ringDoorbell } from '../homeInteractions';
import { advanceTime } from '../interactions';
import { renderApp } from '../renderApp';

test('a ring wakes the screen with the live view and Talk, and the overlay closes after 60 s', async () => {
  const services = await renderApp({ now: '2027-04-09T13:52:00+01:00' });
  await advanceTime(10 * MINUTE_MS);
  expect(screen.getByLabelText('Wake the display')).toBeOnTheScreen();

  await ringDoorbell(services);
  expect(screen.queryByLabelText('Wake the display')).not.toBeOnTheScreen();
  expect(screen.getByTestId('video-view')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Hold to talk' })).toBeEnabled();
  expect(services.audio.playedSounds).toHaveLength(1);

  await advanceTime(59 * SECOND_MS);
  expect(screen.getByText('Someone’s at the door')).toBeOnTheScreen();

  await advanceTime(SECOND_MS);
  expect(screen.queryByText('Someone’s at the door')).not.toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Doorbell rang at 14:02' })).toBeOnTheScreen();
});
