import { z } from 'zod';

import { instantSchema } from '../time/schemas';

// Values are metric, and `time` is in epoch milliseconds. The provider can omit any measurement.
const measurementSchema = z.number().nullable();

const currentWeatherSchema = z.object({
  temperatureC: measurementSchema,
  weatherCode: measurementSchema,
  isDay: z.boolean(),
});

const forecastHourSchema = currentWeatherSchema.extend({
  time: z.number(),
  precipitationProbability: measurementSchema,
});

const forecastDaySchema = z.object({
  /** Calendar date at the location. */
  date: z.iso.date(),
  weatherCode: measurementSchema,
  highC: measurementSchema,
  lowC: measurementSchema,
});

const forecastSchema = z.object({
  timeZone: z.string(),
  current: currentWeatherSchema,
  hourly: z.array(forecastHourSchema),
  daily: z.array(forecastDaySchema),
});

export const weatherCacheSchema = forecastSchema.extend({
  locationKey: z.string(),
  fetchedAt: instantSchema,
});

export type CurrentWeather = z.infer<typeof currentWeatherSchema>;
export type ForecastHour = z.infer<typeof forecastHourSchema>;
export type ForecastDay = z.infer<typeof forecastDaySchema>;
export type Forecast = z.infer<typeof forecastSchema>;
export type WeatherCache = z.infer<typeof weatherCacheSchema>;
