import { SOUND_IDS, type SoundId } from './identifiers';

export const SOUND_NAMES: Record<SoundId, string> = {
  daybreak: 'Daybreak',
  marimba: 'Marimba',
  bells: 'Bells',
  pulse: 'Pulse',
};

export const DEFAULT_ALARM_SOUND_ID: SoundId = 'daybreak';
export const TIMER_SOUND_ID: SoundId = 'pulse';

/** An unknown `sound` gives the default, so that its alarm still rings. */
export function resolveSoundId(sound: string): SoundId {
  return SOUND_IDS.find((soundId) => soundId === sound) ?? DEFAULT_ALARM_SOUND_ID;
}
