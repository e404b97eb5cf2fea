import { z } from 'zod';

import type { CitySearchResult } from '../../lib/cities/city';
import { parseResponse } from '../parseResponse';

// The provider omits empty fields: `results` when nothing matches, and a coordinate that is exactly 0.
const responseSchema = z.object({
  results: z
    .array(
      z.object({
        id: z.number(),
        name: z.string().optional(),
        latitude: z.number().default(0),
        longitude: z.number().default(0),
        timezone: z.string().optional(),
        admin1: z.string().nullish(),
        country: z.string().nullish(),
      }),
    )
    .default([]),
});

/** Maps a reply of Open-Meteo's geocoding endpoint. Omits results without a name or a time zone. */
export function parseCitySearch(raw: unknown): CitySearchResult[] {
  return parseResponse(responseSchema, raw).results.flatMap(
    ({ id, name, latitude, longitude, timezone, admin1, country }) => {
      if (!name || !timezone) return [];
      return {
        id: String(id),
        city: { name, lat: latitude, lon: longitude, timeZone: timezone },
        region: [admin1, country].filter(Boolean).join(', '),
      };
    },
  );
}
