import { z } from 'zod';

import { CLOCK_FACE_IDS } from '../clock/identifiers';
import { timeOfDaySchema } from '../time/schemas';

export const IDLE_MIN_RANGE = { minimum: 1, maximum: 60, step: 1 };
export const DIM_LEVEL_RANGE = { minimum: 0.05, maximum: 1, step: 0.05 };
export const SLIDE_SEC_RANGE = { minimum: 5, maximum: 300, step: 5 };

const unitsSchema = z.enum(['metric', 'imperial']);

export type Units = z.infer<typeof unitsSchema>;

export const screenSettingsSchema = z.object({
  profileId: z.string().min(1),
  clockFaceId: z.enum(CLOCK_FACE_IDS).default('digital'),
  saverType: z.enum(['clock', 'photos']).default('clock'),
  idleMin: z.int().min(IDLE_MIN_RANGE.minimum).max(IDLE_MIN_RANGE.maximum).default(10),
  dimStart: timeOfDaySchema.default('22:00'),
  dimEnd: timeOfDaySchema.default('06:00'),
  dimLevel: z.number().min(DIM_LEVEL_RANGE.minimum).max(DIM_LEVEL_RANGE.maximum).default(0.1),
  /** Whether a red clock on black replaces the resting display inside the dim window. */
  hasNightClock: z.boolean().default(false),
  albumId: z.string().nullable().default(null),
  slideSec: z.int().min(SLIDE_SEC_RANGE.minimum).max(SLIDE_SEC_RANGE.maximum).default(30),
  /** Null follows the device's locale. */
  units: unitsSchema.nullable().default(null),
  /** Null follows the device's locale. */
  uses24HourClock: z.boolean().nullable().default(null),
});

export type ScreenSettings = z.infer<typeof screenSettingsSchema>;

export function createScreenSettings(profileId: string): ScreenSettings {
  return screenSettingsSchema.parse({ profileId });
}
