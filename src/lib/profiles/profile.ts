import { z } from 'zod';

import { ACCENT_NAMES, MAX_FONT_SCALE, MIN_FONT_SCALE, THEME_IDS } from '../appearance/appearance';
import { MAX_NAME_LENGTH } from '../limits';
import { NO_PIN_STATE, pinStateSchema } from '../pin/pinState';
import { foldText, getLengthError, normalizeText } from '../text';
import { instantSchema } from '../time/schemas';

/** A constant, so that the household's other records stay attached if its profile record is unreadable. */
export const SHARED_PROFILE_ID = 'shared';

export const profileSchema = pinStateSchema.extend({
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
    ...NO_PIN_STATE,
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

/** The profile that was active when the app last ran. */
export const lastActiveProfileSchema = z.object({ profileId: z.string() });

/** The fields of the profile form. */
export const profileFieldsSchema = profileSchema
  .pick({ colour: true, themeId: true })
  .extend({ name: z.string() });

export type ProfileFields = z.infer<typeof profileFieldsSchema>;

/** Returns the fields of `profile`, or those of a new profile, whose colour rotates with `profileCount`. */
export function getInitialProfileFields(profile: Profile | undefined, profileCount: number): ProfileFields {
  return profileFieldsSchema.parse(
    profile ?? { name: '', colour: ACCENT_NAMES[profileCount % ACCENT_NAMES.length], themeId: 'midnight' },
  );
}

/** The new profile inherits the pages and text size of `sharedProfile`. */
export function createPersonalProfile(
  id: string,
  fields: ProfileFields,
  sharedProfile: Profile,
  now: Date,
): Profile {
  return {
    ...sharedProfile,
    ...fields,
    id,
    kind: 'personal',
    accentName: null,
    createdAt: now.toISOString(),
  };
}

/** Returns the message to show beside the name field, or null if `name` can be saved. */
export function getProfileNameError(name: string, otherProfiles: readonly Profile[]): string | null {
  if (name.trim() === '') return 'Enter a name.';
  if (otherProfiles.some((profile) => foldText(profile.name) === foldText(name)))
    return 'Someone here already has that name.';
  return getLengthError(name, MAX_NAME_LENGTH);
}

export function getInitial(name: string): string {
  const [firstCharacter = ''] = normalizeText(name);
  return firstCharacter.toUpperCase();
}
