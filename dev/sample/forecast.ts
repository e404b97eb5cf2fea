import { addDays } from 'date-fns/addDays';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import { startOfDay } from 'date-fns/startOfDay';

import { BRISTOL, SAMPLE_CITY_RESULTS } from './cities';
import { getLocationKey, type Coordinates } from '../../src/lib/cities/city';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../src/lib/time/durations';
import { convertToTimeZone } from '../../src/lib/time/format';
import type { Forecast, HourlyReading } from '../../src/lib/weather/forecast';
import { getLocalDate } from '../../src/lib/weather/forecastSelectors';

/** WMO codes by local hour of the first day: a bright morning, then rain from 15:00. */
const HOURLY_CODES = [0, 0, 0, 1, 1, 2, 2, 2, 2, 2, 0, 0, 0, 2, 3, 63, 63, 53, 3, 2, 2, 1, 0, 0];
const DAILY_CODES = [63, 2, 0, 0, 95, 61, 3, 45, 2, 0, 2];
const SUNRISE_MS = 6 * HOUR_MS + 29 * MINUTE_MS;
const SUNSET_MS = 19 * HOUR_MS + 54 * MINUTE_MS;

function getMeanTemperatureC({ lat }: Coordinates, dayIndex: number): number {
  return 31 - Math.abs(lat) * 0.4 + 4 * Math.sin(dayIndex * 0.7);
}

function buildHour(coordinates: Coordinates, midnight: number, index: number): HourlyReading {
  const [dayIndex, hour] = [Math.floor(index / 24), index % 24];
  const weatherCode = HOURLY_CODES[index] ?? (hour >= 10 && hour < 18 ? DAILY_CODES[dayIndex] : null) ?? 2;
  return {
    time: midnight + index * HOUR_MS,
    temperatureC:
      getMeanTemperatureC(coordinates, dayIndex) + 4.5 * Math.cos(((hour - 14) / 24) * 2 * Math.PI),
    weatherCode,
    isDay: hour * HOUR_MS >= SUNRISE_MS && hour * HOUR_MS < SUNSET_MS,
    precipitationProbability: weatherCode > 50 ? 70 : 0,
    precipitationMm: weatherCode > 50 ? 1.4 : 0,
    windGustKmh: Math.abs(coordinates.lat) + (index < 21 ? 14 : -10),
  };
}

/** Builds a plausible forecast that is warmer and calmer towards the equator. */
export function buildSampleForecast(coordinates: Coordinates, now: Date): Forecast {
  const { timeZone } =
    SAMPLE_CITY_RESULTS.find(({ city }) => getLocationKey(city) === getLocationKey(coordinates))?.city ??
    BRISTOL;
  const midnight = startOfDay(convertToTimeZone(now, timeZone)).getTime();
  const firstDate = parseISO(getLocalDate(now, timeZone));
  const currentIndex = Math.floor((now.getTime() - midnight) / HOUR_MS);
  const { temperatureC, weatherCode, isDay } = buildHour(coordinates, midnight, currentIndex);

  return {
    timeZone,
    current: {
      temperatureC,
      apparentTemperatureC: temperatureC === null ? null : temperatureC - 2,
      weatherCode,
      isDay,
      humidityPercent: 68,
      windSpeedKmh: 28,
      windDirectionDeg: 225,
      uvIndex: isDay ? 3 : 0,
    },
    hourly: Array.from({ length: DAILY_CODES.length * 24 }, (_, index) =>
      buildHour(coordinates, midnight, index),
    ),
    daily: DAILY_CODES.map((dailyCode, index) => ({
      date: lightFormat(addDays(firstDate, index), 'yyyy-MM-dd'),
      weatherCode: dailyCode,
      highC: getMeanTemperatureC(coordinates, index) + 4.5,
      lowC: getMeanTemperatureC(coordinates, index) - 4.5,
      precipitationProbability: dailyCode > 50 ? 70 : 0,
      precipitationMm: dailyCode > 50 ? 4.2 : 0,
      windSpeedKmh: 34 - 2 * index,
      windDirectionDeg: 225,
      uvIndex: dailyCode < 3 ? 6 : 3,
      sunrise: midnight + index * DAY_MS + SUNRISE_MS,
      sunset: midnight + index * DAY_MS + SUNSET_MS,
      polarPeriod: null,
    })),
  };
}
