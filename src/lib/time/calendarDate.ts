import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { eachDayOfInterval } from 'date-fns/eachDayOfInterval';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';

/** "yyyy-MM-dd": a day with no time or zone. Such strings sort chronologically. */
export type CalendarDate = string;

/** Both days are included. */
export interface DayRange {
  firstDay: CalendarDate;
  lastDay: CalendarDate;
}

/** Returns the day of `instant` in the device's zone, or in its own if it is a zoned date. */
export function getCalendarDate(instant: Date | number): CalendarDate {
  return formatISO(instant, { representation: 'date' });
}

/** Returns the start of `day` in the device's zone. */
export function getDayStart(day: CalendarDate): Date {
  return parseISO(day);
}

export function addCalendarDays(day: CalendarDate, dayCount: number): CalendarDate {
  return getCalendarDate(addDays(getDayStart(day), dayCount));
}

export function countDaysBetween(earlierDay: CalendarDate, laterDay: CalendarDate): number {
  return earlierDay === laterDay
    ? 0
    : differenceInCalendarDays(getDayStart(laterDay), getDayStart(earlierDay));
}

export function createDayRange(firstDay: CalendarDate, dayCount: number): DayRange {
  return { firstDay, lastDay: addCalendarDays(firstDay, dayCount - 1) };
}

export function listDays({ firstDay, lastDay }: DayRange): CalendarDate[] {
  return eachDayOfInterval({ start: getDayStart(firstDay), end: getDayStart(lastDay) }).map(getCalendarDate);
}
