import { getCondition, type ConditionKind } from './conditions';
import type { CurrentWeather, Forecast, ForecastHour } from './forecast';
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

/** Says when precipitation starts or stops within 12 hours, such as "Rain from 15:00". Null if it does neither. */
export function describeOutlook(forecast: Forecast, now: Date, format: TimeFormat): string | null {
  const formatStart = (hour: ForecastHour): string =>
    formatTime(convertToTimeZone(hour.time, forecast.timeZone), format);
  const currentName = getPrecipitationName(forecast.current);

  for (const hour of selectUpcomingHours(forecast, now).slice(1, 1 + OUTLOOK_HOUR_COUNT)) {
    const hourName = getPrecipitationName(hour);
    if (currentName && !hourName) return `${currentName} until ${formatStart(hour)}`;
    if (!currentName && hourName) return `${hourName} from ${formatStart(hour)}`;
  }
  return null;
}
