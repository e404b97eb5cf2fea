import type { WeatherAlert } from './alerts';
import { getCondition } from './conditions';
import type { Forecast, HourlyReading } from './forecast';
import { selectUpcomingHours } from './forecastSelectors';
import { HOUR_MS } from '../time/durations';

const NOTICE_HOUR_COUNT = 24;
/** Beaufort force 8. */
const GALE_KMH = 62;
const HEAT_C = 35;
const HEAVY_RAIN_MM_PER_HOUR = 7.6;
const HEAVY_RAIN_CODES: (number | null)[] = [65, 82];

interface NoticeRule extends Pick<WeatherAlert, 'title' | 'description'> {
  isMatch: (hour: HourlyReading) => boolean;
}

const NOTICE_RULES: NoticeRule[] = [
  {
    title: 'Storms',
    description: 'The forecast shows thunderstorms, which can bring lightning and sudden downpours.',
    isMatch: ({ weatherCode }) => getCondition(weatherCode).kind === 'thunderstorm',
  },
  {
    title: 'Gale-force gusts',
    description: 'The forecast shows gusts strong enough to move loose things outdoors.',
    isMatch: ({ windGustKmh }) => windGustKmh !== null && windGustKmh >= GALE_KMH,
  },
  {
    title: 'Heavy rain',
    description: 'The forecast shows rain heavy enough to leave standing water on roads.',
    isMatch: ({ weatherCode, precipitationMm }) =>
      HEAVY_RAIN_CODES.includes(weatherCode) ||
      ((precipitationMm ?? 0) >= HEAVY_RAIN_MM_PER_HOUR && getCondition(weatherCode).kind !== 'snow'),
  },
  {
    title: 'Heat',
    description: 'The forecast shows very high temperatures. Plan for shade and water.',
    isMatch: ({ temperatureC }) => temperatureC !== null && temperatureC >= HEAT_C,
  },
  {
    title: 'Frost',
    description: 'The forecast shows temperatures at or below freezing. Paths may be icy.',
    isMatch: ({ temperatureC }) => temperatureC !== null && temperatureC <= 0,
  },
];

/** Returns one notice for the first spell of each hazard that starts within 24 hours. */
export function deriveForecastNotices(forecast: Forecast, now: Date): WeatherAlert[] {
  const hours = selectUpcomingHours(forecast, now);
  return NOTICE_RULES.flatMap(({ title, description, isMatch }) => {
    const firstHour = hours.slice(0, NOTICE_HOUR_COUNT).find(isMatch);
    if (!firstHour) return [];
    const endHour = hours.find((hour) => hour.time >= firstHour.time + HOUR_MS && !isMatch(hour));
    return {
      id: title,
      title,
      description,
      instruction: '',
      severity: 'minor',
      issuer: null,
      startsAt: firstHour.time,
      endsAt: endHour?.time ?? null,
    };
  });
}
