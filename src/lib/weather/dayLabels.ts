import { parseISO } from 'date-fns/parseISO';

import { getCondition } from './conditions';
import type { DailyReading } from './forecast';
import type { Units } from '../settings/screenSettings';
import { formatTemperature } from '../temperature';
import { formatDate, type TimeFormat } from '../time/format';

/** Returns "Today" if the day is `localDate`, and otherwise its short weekday. */
export function formatDayName({ date }: DailyReading, localDate: string, format: TimeFormat): string {
  return date === localDate ? 'Today' : formatDate(parseISO(date), 'shortWeekday', format);
}

/** Returns the label that assistive technology reads for a day. */
export function describeDay(day: DailyReading, locale: TimeFormat & { units: Units }): string {
  return [
    formatDate(parseISO(day.date), 'full', locale),
    getCondition(day.weatherCode).label,
    `high ${formatTemperature(day.highC, locale.units)}`,
    `low ${formatTemperature(day.lowC, locale.units)}`,
  ].join(', ');
}
