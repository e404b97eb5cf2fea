import type { AudioSessionManager, SoundRequest } from '../../src/services/audio';

export interface FakeAudio extends AudioSessionManager {
  /** Every request so far. */
  playedSounds: SoundRequest[];
  loopingSounds: Set<SoundRequest>;
  leases: Set<symbol>;
}

/** Records each request, and passes it to `output` if given. */
export function createFakeAudio(output?: AudioSessionManager): FakeAudio {
  const playedSounds: SoundRequest[] = [];
  const loopingSounds = new Set<SoundRequest>();
  const leases = new Set<symbol>();
  return {
    playedSounds,
    loopingSounds,
    leases,
    playSound: (request) => {
      playedSounds.push(request);
      if (request.isLooping) loopingSounds.add(request);
      const stopOutput = output?.playSound(request);
      return () => {
        loopingSounds.delete(request);
        stopOutput?.();
      };
    },
    acquireSession: () => {
      const lease = Symbol('lease');
      leases.add(lease);
      return () => void leases.delete(lease);
    },
  };
}
