import { z } from 'zod';

// Values are metric, and instants are in epoch milliseconds. The provider can omit any measurement.
const measurementSchema = z.number().nullable();

const conditionsSchema = z.object({
  temperatureC: measurementSchema,
  weatherCode: measurementSchema,
  isDay: z.boolean().nullable(),
});

const currentWeatherSchema = conditionsSchema.extend({
  apparentTemperatureC: measurementSchema,
  humidityPercent: measurementSchema,
  windSpeedKmh: measurementSchema,
  windDirectionDeg: measurementSchema,
  uvIndex: measurementSchema,
});

const hourlyReadingSchema = conditionsSchema.extend({
  time: z.number(),
  precipitationProbability: measurementSchema,
  precipitationMm: measurementSchema,
  windGustKmh: measurementSchema,
});

const dailyReadingSchema = z.object({
  /** Calendar date at the location. */
  date: z.iso.date(),
  weatherCode: measurementSchema,
  highC: measurementSchema,
  lowC: measurementSchema,
  precipitationProbability: measurementSchema,
  precipitationMm: measurementSchema,
  windSpeedKmh: measurementSchema,
  windDirectionDeg: measurementSchema,
  uvIndex: measurementSchema,
  sunrise: measurementSchema,
  sunset: measurementSchema,
  /** Set when the sun stays above or below the horizon all day. `sunrise` and `sunset` are then null. */
  polarPeriod: z.enum(['day', 'night']).nullable(),
});

export const forecastSchema = z.object({
  timeZone: z.string(),
  current: currentWeatherSchema,
  hourly: z.array(hourlyReadingSchema),
  daily: z.array(dailyReadingSchema),
});

export type CurrentWeather = z.infer<typeof currentWeatherSchema>;
export type HourlyReading = z.infer<typeof hourlyReadingSchema>;
export type DailyReading = z.infer<typeof dailyReadingSchema>;
export type Forecast = z.infer<typeof forecastSchema>;
