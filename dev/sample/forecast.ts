import { addDays } from 'date-fns/addDays';
import { addHours } from 'date-fns/addHours';
import { lightFormat } from 'date-fns/lightFormat';
import { startOfHour } from 'date-fns/startOfHour';

import { BRISTOL, SAMPLE_CITY_RESULTS } from './cities';
import { getLocationKey, type Coordinates } from '../../src/lib/cities/city';
import { convertToTimeZone } from '../../src/lib/time/format';
import type { Forecast, ForecastHour } from '../../src/lib/weather/forecast';

/** WMO codes by local hour: a bright morning, then rain from 15:00. */
const HOURLY_CODES = [0, 0, 0, 1, 1, 2, 2, 2, 2, 2, 0, 0, 0, 2, 3, 63, 63, 53, 3, 2, 2, 1, 0, 0];
const DAILY_CODES = [63, 2, 0, 0, 95, 61, 3, 45, 2, 0, 2];

function buildHour(date: Date, meanC: number): ForecastHour {
  const hour = date.getHours();
  const weatherCode = HOURLY_CODES[hour] ?? 0;
  return {
    time: date.getTime(),
    temperatureC: meanC + 4.5 * Math.cos(((hour - 14) / 24) * 2 * Math.PI),
    weatherCode,
    isDay: hour >= 6 && hour < 20,
    precipitationProbability: weatherCode > 50 ? 70 : 0,
  };
}

/** Builds a plausible forecast that is warmer towards the equator. */
export function buildSampleForecast(coordinates: Coordinates, now: Date): Forecast {
  const { timeZone } =
    SAMPLE_CITY_RESULTS.find(({ city }) => getLocationKey(city) === getLocationKey(coordinates))?.city ??
    BRISTOL;
  const meanC = 31 - Math.abs(coordinates.lat) * 0.4;
  const currentHour = startOfHour(convertToTimeZone(now, timeZone));
  const { temperatureC, weatherCode, isDay } = buildHour(currentHour, meanC);

  return {
    timeZone,
    current: { temperatureC, weatherCode, isDay },
    hourly: Array.from({ length: 36 }, (_, index) => buildHour(addHours(currentHour, index), meanC)),
    daily: DAILY_CODES.map((dailyCode, index) => {
      const dayMeanC = meanC + 4 * Math.sin(index * 0.7);
      return {
        date: lightFormat(addDays(currentHour, index), 'yyyy-MM-dd'),
        weatherCode: dailyCode,
        highC: dayMeanC + 4.5,
        lowC: dayMeanC - 4.5,
      };
    }),
  };
}
