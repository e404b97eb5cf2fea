import { z } from 'zod';

/** The device's only record of this kind. */
export const homeSettingsSchema = z.object({
  id: z.literal('home').default('home'),
  /** Null selects the first home. */
  selectedHomeId: z.string().nullable().default(null),
  hasDoorbellAlerts: z.boolean().default(true),
  hasMotionAlerts: z.boolean().default(false),
});

export type HomeSettings = z.infer<typeof homeSettingsSchema>;

export const DEFAULT_HOME_SETTINGS = homeSettingsSchema.parse({});
