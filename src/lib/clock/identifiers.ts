export const CLOCK_FACE_IDS = ['digital', 'stacked', 'analogue', 'minimal', 'flip', 'words'] as const;

export type ClockFaceId = (typeof CLOCK_FACE_IDS)[number];

export type ClockTabId = 'faces' | 'world' | 'stopwatch' | 'timers' | 'alarms';

/** Each is also the base name of a file in assets/sounds. */
export const SOUND_IDS = ['daybreak', 'marimba', 'bells', 'pulse'] as const;

export type SoundId = (typeof SOUND_IDS)[number];
