import { screen } from '@testing-library/react-native';

import { MINUTE_MS } from '../../src/lib/time/durations';
import { HOUSEHOLD_PROFILES } from '../builders/profiles';
import { advanceTime, pressButton } from '../interactions';
import { renderMusicPage, startSleepTimer } from '../musicInteractions';
import { switchProfile } from '../profileInteractions';

test('a 15-minute sleep timer pauses at 15 min, in another profile and under the screensaver', async () => {
  const { music } = await renderMusicPage({ records: { profiles: HOUSEHOLD_PROFILES } });
  await pressButton('Play');
  await startSleepTimer('15 minutes');
  await switchProfile('Sam');

  await advanceTime(15 * MINUTE_MS - 1);
  expect(screen.getByLabelText('Wake the display')).toBeOnTheScreen();
  expect(music.player.getState().isPlaying).toBe(true);

  await advanceTime(1);
  expect(music.player.getState().isPlaying).toBe(false);
});
