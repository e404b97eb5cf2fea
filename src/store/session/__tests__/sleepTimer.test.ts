import { createFakeContext } from '../../../../dev/fakes/fakeContext';
import { createFakeMusicPlayer } from '../../../../dev/fakes/musicPlayer';
import { createFakeLifecycle } from '../../../../dev/fakes/system';
import { installFakeTimers } from '../../../../test/time';
import { MINUTE_MS, SECOND_MS } from '../../../lib/time/durations';
import { createSleepTimer } from '../sleepTimer';

let player, lifecycle, sleepTimer;

function expectPauseAfter(durationMs) {
  jest.advanceTimersByTime(durationMs - 1);
  expect(player.getState().isPlaying).toBe(true);
  jest.advanceTimersByTime(1);
  expect(player.getState().isPlaying).toBe(false);
  expect(sleepTimer.state.getState().duration).toBeNull();
}

// Each test starts with 20 s left of a 220 s track.
beforeEach(async () => {
  installFakeTimers();
  player = createFakeMusicPlayer(createFakeContext('sample', true));
  lifecycle = createFakeLifecycle();
  sleepTimer = createSleepTimer(player, lifecycle);
  await player.seekToPosition(200);
  await player.resumePlayback();
});

test.each(['off', 'all', 'one'])('end of track pauses after the time left with repeat %s', async (mode) => {
  await player.setRepeatMode(mode);
  sleepTimer.startTimer('endOfTrack');

  expectPauseAfter(20 * SECOND_MS);
});

test('end of track follows a seek', async () => {
  sleepTimer.startTimer('endOfTrack');
  await player.seekToPosition(100);

  expectPauseAfter(120 * SECOND_MS);
});

test('end of track waits while the track is paused', async () => {
  sleepTimer.startTimer('endOfTrack');
  await player.pausePlayback();
  jest.advanceTimersByTime(MINUTE_MS);
  await player.resumePlayback();

  expectPauseAfter(20 * SECOND_MS);
});

test('end of track pauses if the next track is reported slightly early', async () => {
  sleepTimer.startTimer('endOfTrack');
  jest.advanceTimersByTime(19.5 * SECOND_MS);
  await player.skipToNext();

  expect(player.getState().isPlaying).toBe(false);
});

test('a new timer replaces the previous one', () => {
  sleepTimer.startTimer(15);
  sleepTimer.startTimer(30);

  expectPauseAfter(30 * MINUTE_MS);
});

test('a deadline that passes during suspension pauses on return to the foreground', () => {
  sleepTimer.startTimer(15);
  lifecycle.setState('background');
  jest.setSystemTime(Date.now() + 16 * MINUTE_MS);
  lifecycle.setState('active');

  expect(player.getState().isPlaying).toBe(false);
});

test('the player holds the deadline until the timer is cancelled', () => {
  const setPauseDeadline = jest.spyOn(player, 'setPauseDeadline');

  sleepTimer.startTimer(60);
  expect(setPauseDeadline).toHaveBeenLastCalledWith(Date.now() + 60 * MINUTE_MS);

  sleepTimer.cancelTimer();
  expect(setPauseDeadline).toHaveBeenLastCalledWith(null);
});
