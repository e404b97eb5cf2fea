import { getCondition, type ConditionKind } from './conditions';
import type { CurrentWeather, Forecast, HourlyReading } from './forecast';
import { selectUpcomingHours } from './forecastSelectors';
import { convertToTimeZone, formatTime, type TimeFormat } from '../time/format';

const OUTLOOK_HOUR_COUNT = 12;

const PRECIPITATION_NAMES: Partial<Record<ConditionKind, string>> = {
  drizzle: 'Drizzle',
  rain: 'Rain',
  snow: 'Snow',
  thunderstorm: 'Storms',
};

function getPrecipitationName({ weatherCode }: Pick<CurrentWeather, 'weatherCode'>): string | undefined {
  return PRECIPITATION_NAMES[getCondition(weatherCode).kind];
}

function selectOutlookHours(forecast: Forecast, now: Date): HourlyReading[] {
  return selectUpcomingHours(forecast, now).slice(1, 1 + OUTLOOK_HOUR_COUNT);
}

/** Says when precipitation starts or stops within 12 hours, such as "Rain from 15:00". Null if it does neither. */
export function describeOutlook(forecast: Forecast, now: Date, format: TimeFormat): string | null {
  const formatStart = (hour: HourlyReading): string =>
    formatTime(convertToTimeZone(hour.time, forecast.timeZone), format);
  const currentName = getPrecipitationName(forecast.current);

  for (const hour of selectOutlookHours(forecast, now)) {
    if (hour.weatherCode === null) continue;
    const hourName = getPrecipitationName(hour);
    if (currentName && !hourName) return `${currentName} until ${formatStart(hour)}`;
    if (!currentName && hourName) return `${hourName} from ${formatStart(hour)}`;
  }
  return null;
}

/** Describes 12 hours that are all dry or all of one precipitation. Null if they differ or any is unknown. */
export function describeSteadyOutlook(forecast: Forecast, now: Date): string | null {
  const hours = selectOutlookHours(forecast, now);
  const currentName = getPrecipitationName(forecast.current);
  const isSteady =
    hours.length === OUTLOOK_HOUR_COUNT &&
    hours.every((hour) => hour.weatherCode !== null && getPrecipitationName(hour) === currentName);
  return isSteady ? `${currentName ?? 'Dry'} for the next ${OUTLOOK_HOUR_COUNT} hours` : null;
}
