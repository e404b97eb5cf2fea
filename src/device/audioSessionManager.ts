import { createAudioPlayer, setAudioModeAsync, setIsAudioActiveAsync } from 'expo-audio';

import type { AudioSessionManager } from '../services/audio';

export function createAudioSessionManager(): AudioSessionManager {
  const leases = new Set<symbol>();
  const players = new Set<object>();

  async function activateSession(): Promise<void> {
    if (leases.size === 0)
      await setAudioModeAsync({ playsInSilentMode: true, interruptionMode: 'duckOthers' });
    await setIsAudioActiveAsync(true);
  }

  function deactivateIdleSession(): void {
    if (leases.size === 0 && players.size === 0) void setIsAudioActiveAsync(false);
  }

  return {
    playSound: ({ source, isLooping = false }) => {
      const player = createAudioPlayer(source, { keepAudioSessionActive: true });
      const stopSound = (): void => {
        if (!players.delete(player)) return;
        player.pause();
        player.remove();
        deactivateIdleSession();
      };
      players.add(player);
      player.loop = isLooping;
      player.addListener('playbackStatusUpdate', ({ didJustFinish }) => {
        if (didJustFinish && !isLooping) stopSound();
      });
      void activateSession().finally(() => {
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
