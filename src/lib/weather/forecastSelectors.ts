import { lightFormat } from 'date-fns/lightFormat';

import type { Forecast, ForecastDay, ForecastHour } from './forecast';
import { HOUR_MS } from '../time/durations';
import { convertToTimeZone } from '../time/format';

/** Returns the hour that contains `now` and all later hours. */
export function selectUpcomingHours({ hourly }: Forecast, now: Date): ForecastHour[] {
  return hourly.filter(({ time }) => time + HOUR_MS > now.getTime());
}

/** Returns the location's current day and all later days. */
export function selectUpcomingDays({ daily, timeZone }: Forecast, now: Date): ForecastDay[] {
  const today = lightFormat(convertToTimeZone(now, timeZone), 'yyyy-MM-dd');
  return daily.filter(({ date }) => date >= today);
}
