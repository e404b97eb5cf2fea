import { z } from 'zod';

import { timeOfDaySchema } from '../time/schemas';

const unitsSchema = z.enum(['metric', 'imperial']);

export type Units = z.infer<typeof unitsSchema>;

export const screenSettingsSchema = z.object({
  profileId: z.string().min(1),
  saverType: z.enum(['clock', 'photos']).default('clock'),
  idleMin: z.int().min(1).max(60).default(10),
  dimStart: timeOfDaySchema.default('22:00'),
  dimEnd: timeOfDaySchema.default('06:00'),
  dimLevel: z.number().min(0.05).max(1).default(0.1),
  albumId: z.string().nullable().default(null),
  slideSec: z.int().min(5).max(300).default(30),
  /** Null follows the device's locale. */
  units: unitsSchema.nullable().default(null),
  /** Null follows the device's locale. */
  uses24HourClock: z.boolean().nullable().default(null),
});

export type ScreenSettings = z.infer<typeof screenSettingsSchema>;

export function createScreenSettings(profileId: string): ScreenSettings {
  return screenSettingsSchema.parse({ profileId });
}
