import { createAudioPlayer, setAudioModeAsync, setIsAudioActiveAsync } from 'expo-audio';

import { installFakeTimers } from '../../../test/time';
import { createAudioSessionManager } from '../audioSessionManager';

jest.mock('expo-audio', () => ({
  createAudioPlayer: jest.fn(() => ({
    volume: 1,
    play: jest.fn(),
    pause: jest.fn(),
    remove: jest.fn(),
    release: jest.fn(),
    addListener: jest.fn(() => ({ remove: () => {} })),
  })),
  setAudioModeAsync: jest.fn(async () => {}),
  setIsAudioActiveAsync: jest.fn(async () => {}),
}));

let manager;

beforeEach(() => {
  installFakeTimers();
  jest.clearAllMocks();
  manager = createAudioSessionManager();
});

async function startSound(options = {}) {
  const stopSound = manager.playSound({ source: 1, ...options });
  await jest.advanceTimersByTimeAsync(0);
  return { stopSound, player: createAudioPlayer.mock.results.at(-1).value };
}

test('a sound plays in silent mode, and releases the player and session when it ends', async () => {
  const { player } = await startSound();
  expect(setAudioModeAsync).toHaveBeenCalledWith({ playsInSilentMode: true, interruptionMode: 'duckOthers' });

  player.addListener.mock.calls[0][1]({ didJustFinish: true });
  await jest.advanceTimersByTimeAsync(0);

  expect(player.release).toHaveBeenCalledTimes(1);
  expect(setIsAudioActiveAsync.mock.calls).toEqual([[true], [false]]);
});

test('a ramp rises to full volume and then ends', async () => {
  const { player } = await startSound({ isLooping: true, rampDurationMs: 30_000 });
  expect(player).toMatchObject({ loop: true, volume: 0.25 });

  await jest.advanceTimersByTimeAsync(60_000);

  expect(player.volume).toBe(1);
});

test('stopping a sound cancels its ramp', async () => {
  const { stopSound } = await startSound({ rampDurationMs: 30_000 });
  stopSound();
  expect(jest.getTimerCount()).toBe(0);
});

test('a sound that replaces another is not paused by a deactivation', async () => {
  const { stopSound } = await startSound();
  stopSound();
  await startSound();
  expect(setIsAudioActiveAsync).not.toHaveBeenCalledWith(false);
});

test('a sound neither reconfigures nor deactivates a leased session', async () => {
  manager.acquireSession();
  const { stopSound } = await startSound();
  stopSound();
  await jest.advanceTimersByTimeAsync(0);

  expect(setAudioModeAsync).not.toHaveBeenCalled();
  expect(setIsAudioActiveAsync).not.toHaveBeenCalledWith(false);
});

test('a sound plays even if the audio mode is rejected', async () => {
  setAudioModeAsync.mockRejectedValueOnce(new Error('Session is busy'));
  const { player } = await startSound();

  expect(setIsAudioActiveAsync).toHaveBeenCalledWith(true);
  expect(player.play).toHaveBeenCalledTimes(1);
});
