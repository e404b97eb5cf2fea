import { createAudioPlayer, setAudioModeAsync, setIsAudioActiveAsync, type AudioPlayer } from 'expo-audio';

import type { AudioSessionManager } from '../services/audio';
import { createSerialQueue } from '../services/serialQueue';

const RAMP_START_VOLUME = 0.25;
const RAMP_STEP_COUNT = 30;

/** Returns a function that cancels the ramp. */
function startVolumeRamp(player: AudioPlayer, durationMs: number): () => void {
  let stepIndex = 0;
  player.volume = RAMP_START_VOLUME;
  const intervalId = setInterval(() => {
    stepIndex += 1;
    player.volume = RAMP_START_VOLUME + ((1 - RAMP_START_VOLUME) * stepIndex) / RAMP_STEP_COUNT;
    if (stepIndex === RAMP_STEP_COUNT) clearInterval(intervalId);
  }, durationMs / RAMP_STEP_COUNT);
  return () => clearInterval(intervalId);
}

export function createAudioSessionManager(): AudioSessionManager {
  const leases = new Set<symbol>();
  const players = new Set<AudioPlayer>();
  const runSerially = createSerialQueue();

  /**
   * Deactivation pauses every player, so operations run in order. iOS rejects a session change while another
   * framework uses the session, which must not prevent the next operation.
   */
  function enqueueOperation(operation: () => Promise<void> | void): void {
    void runSerially(operation);
  }

  function activateSession(): void {
    enqueueOperation(async () => {
      if (leases.size === 0)
        await setAudioModeAsync({ playsInSilentMode: true, interruptionMode: 'duckOthers' });
    });
    enqueueOperation(() => setIsAudioActiveAsync(true));
  }

  function deactivateIdleSession(): void {
    enqueueOperation(async () => {
      if (leases.size === 0 && players.size === 0) await setIsAudioActiveAsync(false);
    });
  }

  return {
    playSound: ({ source, isLooping = false, rampDurationMs }) => {
      const player = createAudioPlayer(source, { keepAudioSessionActive: true });
      const cancelRamp = rampDurationMs ? startVolumeRamp(player, rampDurationMs) : undefined;
      const subscription = player.addListener('playbackStatusUpdate', ({ didJustFinish }) => {
        if (didJustFinish && !isLooping) stopSound();
      });

      function stopSound(): void {
        if (!players.delete(player)) return;
        cancelRamp?.();
        subscription.remove();
        player.pause();
        // `remove` only unregisters the player; `release` frees its decoder.
        player.remove();
        player.release();
        deactivateIdleSession();
      }

      players.add(player);
      player.loop = isLooping;
      activateSession();
      enqueueOperation(() => {
        if (players.has(player)) player.play();
      });
      return stopSound;
    },
    acquireSession: () => {
      const lease = Symbol('lease');
      leases.add(lease);
      return () => {
        if (leases.delete(lease)) deactivateIdleSession();
      };
    },
  };
}
