import { tz } from '@date-fns/tz';
import { endOfDay } from 'date-fns/endOfDay';
import { parseISO } from 'date-fns/parseISO';

import type { Forecast, DailyReading, HourlyReading } from './forecast';
import { getCalendarDate } from '../time/calendarDate';
import { HOUR_MS } from '../time/durations';
import { convertToTimeZone } from '../time/format';

const MAX_DAY_COUNT = 10;

/** Returns the calendar date of `instant` in `timeZone`. */
export function getLocalDate(instant: Date | number, timeZone: string): string {
  return getCalendarDate(convertToTimeZone(instant, timeZone));
}

/** Returns the hour that contains `now` and all later hours. */
export function selectUpcomingHours({ hourly }: Forecast, now: Date): HourlyReading[] {
  return hourly.filter(({ time }) => time + HOUR_MS > now.getTime());
}

/** Returns up to 10 days, starting at `firstDate`. */
export function selectDaysFrom({ daily }: Forecast, firstDate: string): DailyReading[] {
  return daily.filter(({ date }) => date >= firstDate).slice(0, MAX_DAY_COUNT);
}

/** Returns the hours of `date` at the location: 23 or 25 of them when its clocks change. */
export function selectHoursOfDay({ hourly, timeZone }: Forecast, date: string): HourlyReading[] {
  const start = parseISO(date, { in: tz(timeZone) });
  const end = endOfDay(start);
  return hourly.filter(({ time }) => time >= start.getTime() && time <= end.getTime());
}
