import { z } from 'zod';

export interface Coordinates {
  lat: number;
  lon: number;
}

export const citySchema = z.object({
  name: z.string().min(1),
  lat: z.number().min(-90).max(90),
  lon: z.number().min(-180).max(180),
  timeZone: z.string().min(1),
});

export type City = z.infer<typeof citySchema>;

export const savedCitySchema = citySchema.extend({ id: z.string().min(1), profileId: z.string().min(1) });

export type SavedCity = z.infer<typeof savedCitySchema>;

export interface CitySearchResult {
  id: string;
  city: City;
  /** Administrative area and country, such as "England, United Kingdom". Can be empty. */
  region: string;
}

/** Rounds to two decimals (about 1 km), the only precision that leaves the device. */
export function roundCoordinates({ lat, lon }: Coordinates): Coordinates {
  return { lat: Number(lat.toFixed(2)), lon: Number(lon.toFixed(2)) };
}

/** Identifies a location in caches. Null stands for the device's current location. */
export function getLocationKey(coordinates: Coordinates | null): string {
  if (coordinates === null) return 'current';
  const { lat, lon } = roundCoordinates(coordinates);
  return `${lat},${lon}`;
}

export function getLocationName(city: City | null): string {
  return city?.name ?? 'My location';
}
