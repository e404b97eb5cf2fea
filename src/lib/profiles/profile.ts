import { z } from 'zod';

import { ACCENT_NAMES, MAX_FONT_SCALE, MIN_FONT_SCALE, THEME_IDS } from '../appearance/appearance';
import { instantSchema } from '../time/schemas';

/** A constant, so that the household's other records stay attached if its profile record is unreadable. */
export const SHARED_PROFILE_ID = 'shared';

export const profileSchema = z.object({
  id: z.string().min(1),
  name: z.string().min(1),
  kind: z.enum(['shared', 'personal']),
  colour: z.enum(ACCENT_NAMES),
  themeId: z.enum(THEME_IDS),
  accentName: z.enum(ACCENT_NAMES).nullable(),
  fontScale: z.number().min(MIN_FONT_SCALE).max(MAX_FONT_SCALE),
  pageOrder: z.array(z.string()),
  enabledPages: z.array(z.string()),
  createdAt: instantSchema,
});

export type Profile = z.infer<typeof profileSchema>;

export function createSharedProfile(now: Date): Profile {
  return {
    id: SHARED_PROFILE_ID,
    name: 'Household',
    kind: 'shared',
    colour: 'blue',
    themeId: 'midnight',
    accentName: null,
    fontScale: 1,
    // Empty lists select every page, in default order.
    pageOrder: [],
    enabledPages: [],
    createdAt: now.toISOString(),
  };
}
