import { z } from 'zod';

import { calendarPreferencesSchema } from '../lib/calendar/event';
import { savedCitySchema } from '../lib/cities/city';
import { formDraftSchema } from '../lib/forms/formDraft';
import { homeSettingsSchema } from '../lib/home/homeSettings';
import { widgetPlacementSchema } from '../lib/layout/placement';
import { noteSchema } from '../lib/notes/note';
import { childLockSchema } from '../lib/pin/pinState';
import { lastActiveProfileSchema, profileSchema } from '../lib/profiles/profile';
import { userBrightnessSchema } from '../lib/screensaver/nightDim';
import { screenSettingsSchema } from '../lib/settings/screenSettings';
import { weatherCacheSchema } from '../lib/weather/weatherCache';
import type { KeyValueStorage } from '../services/system';
import { loadRecordStore, type RecordStore } from './persistence/recordStore';
import type { StoreDefinition } from './persistence/storedValue';
import type { WriteQueue } from './persistence/writeQueue';
import { storedAlarmSchema } from '../lib/clock/alarm';
import { stopwatchSchema } from '../lib/clock/stopwatch';
import { timerSchema } from '../lib/clock/timer';
import { cookingPositionSchema } from '../lib/recipes/cooking';
import { recipeSchema } from '../lib/recipes/recipe';
import { favouriteRecipeSchema, getProfileRecipeKey } from '../lib/recipes/recipeCache';

export function defineStore<Item>(
  name: string,
  schema: z.ZodType<Item>,
  getId: (record: Item) => string,
  options?: Pick<StoreDefinition<Item>, 'isDisposable' | 'migrations'>,
): StoreDefinition<Item> {
  return { key: `sconce.${name}`, schema, getId, ...options };
}

const DISPOSABLE = { isDisposable: true };

/** Every persisted store. A record with a `profileId` belongs to that profile; any other, to the device. */
export const STORE_DEFINITIONS = {
  acknowledgedFaults: defineStore(
    'acknowledgedFaults',
    z.object({ storeName: z.string() }),
    ({ storeName }) => storeName,
    DISPOSABLE,
  ),
  calendarPreferences: defineStore(
    'calendarPreferences',
    calendarPreferencesSchema,
    ({ profileId }) => profileId,
  ),
  alarms: defineStore('alarms', storedAlarmSchema, ({ id }) => id),
  childLock: defineStore('childLock', childLockSchema, ({ id }) => id),
  cookingPositions: defineStore('cookingPositions', cookingPositionSchema, getProfileRecipeKey),
  favouriteRecipes: defineStore('favouriteRecipes', favouriteRecipeSchema, getProfileRecipeKey),
  formDrafts: defineStore('formDrafts', formDraftSchema, ({ id }) => id),
  homeSettings: defineStore('homeSettings', homeSettingsSchema, ({ id }) => id),
  lastActiveProfile: defineStore(
    'lastActiveProfile',
    lastActiveProfileSchema,
    ({ profileId }) => profileId,
    DISPOSABLE,
  ),
  notes: defineStore('notes', noteSchema, ({ id }) => id),
  profiles: defineStore('profiles', profileSchema, ({ id }) => id),
  recipeCache: defineStore('recipeCache', recipeSchema, ({ id }) => id),
  savedCities: defineStore('savedCities', savedCitySchema, ({ id }) => id),
  screenSettings: defineStore('screenSettings', screenSettingsSchema, ({ profileId }) => profileId),
  stopwatch: defineStore('stopwatch', stopwatchSchema, () => 'stopwatch'),
  timers: defineStore('timers', timerSchema, ({ id }) => id),
  userBrightness: defineStore('userBrightness', userBrightnessSchema, () => 'userBrightness', DISPOSABLE),
  weatherCache: defineStore('weatherCache', weatherCacheSchema, ({ locationKey }) => locationKey, DISPOSABLE),
  widgets: defineStore('widgets', widgetPlacementSchema, ({ id }) => id),
};

export type StoreName = keyof typeof STORE_DEFINITIONS;

export type StoreRecord<Name extends StoreName> = z.output<(typeof STORE_DEFINITIONS)[Name]['schema']>;

export type Stores = { [Name in StoreName]: RecordStore<StoreRecord<Name>> };

export async function loadStores(storage: KeyValueStorage, writeQueue: WriteQueue): Promise<Stores> {
  // Object.entries loses the pairing of each name with its record type, which the assertions restore.
  const entries = await Promise.all(
    Object.entries(STORE_DEFINITIONS).map(async ([name, definition]) => [
      name,
      await loadRecordStore(definition as StoreDefinition<unknown>, storage, writeQueue),
    ]),
  );
  return Object.fromEntries(entries) as Stores;
}
