import { subMinutes } from 'date-fns/subMinutes';

import { buildSampleAlarms } from './alarms';
import { BRISTOL, LISBON, TOKYO } from './cities';
import { buildSampleNotes } from './notes';
import { buildSampleProfiles } from './profiles';
import { buildSampleRecipes } from './recipes';
import { buildSampleCacheEntry } from './weather';
import type { WidgetPlacement } from '../../src/lib/layout/placement';
import { SHARED_PROFILE_ID } from '../../src/lib/profiles/profile';
import { createScreenSettings } from '../../src/lib/settings/screenSettings';
import type { HouseholdSize } from '../fakes/fakeContext';
import type { StoredRecords } from '../fakes/storage';

const SAMPLE_LAYOUT: Omit<WidgetPlacement, 'id' | 'profileId'>[] = [
  { type: 'clock', x: 0, y: 0, w: 4, h: 3, config: {} },
  { type: 'weather', x: 4, y: 0, w: 4, h: 3, config: { city: BRISTOL } },
  { type: 'photos', x: 8, y: 0, w: 4, h: 4, config: {} },
  { type: 'calendar', x: 0, y: 3, w: 4, h: 5, config: {} },
  { type: 'homeSummary', x: 4, y: 3, w: 4, h: 3, config: {} },
  { type: 'leaveTime', x: 8, y: 4, w: 2, h: 2, config: {} },
  { type: 'timers', x: 10, y: 4, w: 2, h: 2, config: {} },
  { type: 'notes', x: 4, y: 6, w: 2, h: 2, config: {} },
  { type: 'birthdays', x: 6, y: 6, w: 2, h: 2, config: {} },
  { type: 'music', x: 8, y: 6, w: 4, h: 2, config: {} },
];

export function buildHouseholdRecords(now: Date, householdSize: HouseholdSize): StoredRecords {
  const profileId = SHARED_PROFILE_ID;
  const cities = [BRISTOL, LISBON, TOKYO];
  const profiles = buildSampleProfiles(now, householdSize);
  const recipes = buildSampleRecipes();
  const fetchedAt = subMinutes(now, 10);
  return {
    alarms: buildSampleAlarms(now),
    notes: buildSampleNotes(now, householdSize === 'large' ? 200 : 3),
    profiles,
    recipeCache: recipes,
    favouriteRecipes: recipes.slice(0, 3).map(({ id }) => ({ profileId, recipeId: id })),
    savedCities: cities.map((city, index) => ({ ...city, id: `city-${index}`, profileId })),
    screenSettings: [{ ...createScreenSettings(profileId), saverType: 'photos', albumId: 'summer' }],
    weatherCache: cities.map((city) => buildSampleCacheEntry(city, fetchedAt)),
    widgets: profiles.flatMap(({ id }) =>
      SAMPLE_LAYOUT.map((placement, index) => ({ ...placement, id: `${id}-widget-${index}`, profileId: id })),
    ),
  };
}
