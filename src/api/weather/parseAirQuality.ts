import { z } from 'zod';

import type { AirQuality } from '../../lib/weather/airQuality';
import { parseResponse } from '../parseResponse';

const indexSchema = z.number().nonnegative().transform(Math.round).nullable().default(null);
const responseSchema = z.object({ current: z.object({ us_aqi: indexSchema, european_aqi: indexSchema }) });

/** Maps a reply of Open-Meteo's air-quality endpoint. */
export function parseAirQuality(raw: unknown): AirQuality {
  const { current } = parseResponse(responseSchema, raw);
  return { us: current.us_aqi, european: current.european_aqi };
}
