import { z } from 'zod';

import { citySchema, getLocationKey, type City } from '../cities/city';
import type { Layout, WidgetPlacement } from '../layout/placement';

/** The city is stored whole, so the widget outlives the saved city. Null selects the current location. */
export const cityConfigSchema = z.object({ city: citySchema.nullable().default(null) });

export type CityConfig = z.infer<typeof cityConfigSchema>;

/** The location that a profile last chose for the Weather page. */
export interface WeatherSelection extends CityConfig {
  profileId: string;
}

export function getWidgetCity({ config }: WidgetPlacement): City | null {
  return cityConfigSchema.safeParse(config).data?.city ?? null;
}

/** Returns the first weather widget's location, else the current location (null), else the first saved city. */
export function selectMainCity(
  layout: Layout,
  savedCities: readonly City[],
  canLocate: boolean,
): City | null {
  const widgetCities = layout
    .filter(({ type }) => type === 'weather')
    .sort((first, second) => first.y - second.y || first.x - second.x)
    .map(getWidgetCity);
  return [...widgetCities, null, ...savedCities].find((city) => city !== null || canLocate) ?? null;
}

/** Returns the current location, `savedCities` and `selectedCity` by location key, each once. */
export function listLocationChoices(
  savedCities: readonly City[],
  selectedCity: City | null,
): Map<string, City | null> {
  return new Map([null, ...savedCities, selectedCity].map((city) => [getLocationKey(city), city]));
}
