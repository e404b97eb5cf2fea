import { useEffect, useState } from 'react';

import type { SoundId } from '../../lib/clock/identifiers';
import { useServices } from '../../services/useServices';
import { SOUND_SOURCES } from '../../store/clock/soundSources';

const PREVIEW_DURATION_MS = 3900;

/** Returns the sound that is playing, and a function that plays the opening of a sound. */
export function useSoundPreview(): [SoundId | null, (soundId: SoundId) => void] {
  const { audio } = useServices();
  const [soundId, setSoundId] = useState<SoundId | null>(null);

  useEffect(() => {
    if (!soundId) return undefined;
    const stopSound = audio.playSound({ source: SOUND_SOURCES[soundId] });
    const timeoutId = setTimeout(() => setSoundId(null), PREVIEW_DURATION_MS);
    return () => {
      clearTimeout(timeoutId);
      stopSound();
    };
  }, [audio, soundId]);

  return [soundId, setSoundId];
}
