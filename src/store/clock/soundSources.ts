import bells from '../../../assets/sounds/bells.wav';
import daybreak from '../../../assets/sounds/daybreak.wav';
import marimba from '../../../assets/sounds/marimba.wav';
import pulse from '../../../assets/sounds/pulse.wav';
import type { SoundId } from '../../lib/clock/identifiers';

export const SOUND_SOURCES: Record<SoundId, number> = { bells, daybreak, marimba, pulse };
