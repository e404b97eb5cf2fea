import { addMonths } from 'date-fns/addMonths';
import { endOfMonth } from 'date-fns/endOfMonth';
import { startOfMonth } from 'date-fns/startOfMonth';
import { startOfWeek } from 'date-fns/startOfWeek';

import {
  createDayRange,
  getCalendarDate,
  getDayStart,
  type CalendarDate,
  type DayRange,
} from '../time/calendarDate';

/** 0 is Sunday. */
export type WeekdayIndex = 0 | 1 | 2 | 3 | 4 | 5 | 6;

export function getWeekRange(day: CalendarDate, weekStartsOn: WeekdayIndex): DayRange {
  return createDayRange(getCalendarDate(startOfWeek(getDayStart(day), { weekStartsOn })), 7);
}

/** Returns the whole weeks that cover the month of `day`. */
export function getMonthGridRange(day: CalendarDate, weekStartsOn: WeekdayIndex): DayRange {
  const date = getDayStart(day);
  return {
    firstDay: getWeekRange(getCalendarDate(startOfMonth(date)), weekStartsOn).firstDay,
    lastDay: getWeekRange(getCalendarDate(endOfMonth(date)), weekStartsOn).lastDay,
  };
}

export function isSameMonth(firstDay: CalendarDate, secondDay: CalendarDate): boolean {
  return firstDay.slice(0, 'yyyy-MM'.length) === secondDay.slice(0, 'yyyy-MM'.length);
}

/** Returns the first day of the month `monthCount` after that of `day`, or `today` if it is in that month. */
export function stepMonth(day: CalendarDate, monthCount: number, today: CalendarDate): CalendarDate {
  const firstDay = getCalendarDate(addMonths(startOfMonth(getDayStart(day)), monthCount));
  return isSameMonth(firstDay, today) ? today : firstDay;
}
