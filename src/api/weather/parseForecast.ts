import { z } from 'zod';

import { SECOND_MS } from '../../lib/time/durations';
import type { Forecast } from '../../lib/weather/forecast';
import { parseResponse } from '../parseResponse';

const valueSchema = z.number().nullable().default(null);
const columnSchema = z.array(z.number().nullable()).nullish();

const responseSchema = z.object({
  timezone: z.string(),
  utc_offset_seconds: z.number(),
  current: z.object({ temperature_2m: valueSchema, weather_code: valueSchema, is_day: valueSchema }),
  hourly: z.object({
    time: z.array(z.iso.datetime({ local: true })),
    temperature_2m: columnSchema,
    weather_code: columnSchema,
    is_day: columnSchema,
    precipitation_probability: columnSchema,
  }),
  daily: z.object({
    time: z.array(z.iso.date()),
    weather_code: columnSchema,
    temperature_2m_max: columnSchema,
    temperature_2m_min: columnSchema,
  }),
});

/** Maps a reply of Open-Meteo's forecast endpoint. */
export function parseForecast(raw: unknown): Forecast {
  const {
    timezone,
    utc_offset_seconds: offsetSec,
    current,
    hourly,
    daily,
  } = parseResponse(responseSchema, raw);
  // The provider applies one offset to every label of a reply, also across a daylight saving change.
  const parseInstant = (label: string): number => Date.parse(`${label}Z`) - offsetSec * SECOND_MS;

  return {
    timeZone: timezone,
    current: {
      temperatureC: current.temperature_2m,
      weatherCode: current.weather_code,
      isDay: current.is_day !== 0,
    },
    hourly: hourly.time.map((label, index) => ({
      time: parseInstant(label),
      temperatureC: hourly.temperature_2m?.[index] ?? null,
      weatherCode: hourly.weather_code?.[index] ?? null,
      isDay: hourly.is_day?.[index] !== 0,
      precipitationProbability: hourly.precipitation_probability?.[index] ?? null,
    })),
    daily: daily.time.map((date, index) => ({
      date,
      weatherCode: daily.weather_code?.[index] ?? null,
      highC: daily.temperature_2m_max?.[index] ?? null,
      lowC: daily.temperature_2m_min?.[index] ?? null,
    })),
  };
}
