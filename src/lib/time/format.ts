import { TZDate } from '@date-fns/tz';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { lightFormat } from 'date-fns/lightFormat';

import { MINUTE_MS } from './durations';

export interface TimeFormat {
  languageTag: string;
  uses24HourClock: boolean;
}

export interface ClockParts {
  hours: string;
  minutes: string;
  /** "AM" or "PM"; null on a 24-hour clock. */
  period: string | null;
}

const DATE_STYLES = {
  full: { weekday: 'long', day: 'numeric', month: 'long' },
  medium: { weekday: 'short', day: 'numeric', month: 'short' },
  dayMonth: { day: 'numeric', month: 'short' },
  dayMonthYear: { day: 'numeric', month: 'long', year: 'numeric' },
  monthYear: { month: 'long', year: 'numeric' },
  narrowWeekday: { weekday: 'narrow' },
  weekday: { weekday: 'long' },
  shortWeekday: { weekday: 'short' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

export type DateStyle = keyof typeof DATE_STYLES;

// Constructing an Intl.DateTimeFormat takes milliseconds on Hermes.
const dateFormatters = new Map<string, Intl.DateTimeFormat>();

/** Returns `instant` as a date that every function here formats in `timeZone`. */
export function convertToTimeZone(instant: Date | number, timeZone: string): Date {
  return new TZDate(instant.valueOf(), timeZone);
}

export function getClockParts(date: Date, { uses24HourClock }: TimeFormat): ClockParts {
  return {
    hours: lightFormat(date, uses24HourClock ? 'H' : 'h'),
    minutes: lightFormat(date, 'mm'),
    period: uses24HourClock ? null : lightFormat(date, 'a'),
  };
}

/** Returns "06:10" or "6:10 AM". */
export function formatTime(date: Date, { uses24HourClock }: TimeFormat): string {
  return lightFormat(date, uses24HourClock ? 'HH:mm' : 'h:mm a');
}

/** Returns "6:10" or "6:10 AM". */
export function formatShortTime(date: Date, { uses24HourClock }: TimeFormat): string {
  return lightFormat(date, uses24HourClock ? 'H:mm' : 'h:mm a');
}

/** Returns "15" or "3 PM". */
export function formatHour(date: Date, { uses24HourClock }: TimeFormat): string {
  return lightFormat(date, uses24HourClock ? 'H' : 'h a');
}

export function formatDate(date: Date, style: DateStyle, { languageTag }: TimeFormat): string {
  // A formatter keeps the time zone that it was created in. Formatting the wall-clock value as UTC
  // keeps a cached formatter correct for any zone, also after the device's zone changes.
  const cacheKey = `${languageTag} ${style}`;
  const formatter =
    dateFormatters.get(cacheKey) ??
    new Intl.DateTimeFormat(languageTag, { ...DATE_STYLES[style], timeZone: 'UTC' });
  dateFormatters.set(cacheKey, formatter);
  return formatter.format(date.getTime() - date.getTimezoneOffset() * MINUTE_MS);
}

/** Returns "Today", "Yesterday", "Tomorrow" or the day and month. */
export function formatRelativeDay(date: Date, now: Date, format: TimeFormat): string {
  switch (differenceInCalendarDays(date, now)) {
    case -1:
      return 'Yesterday';
    case 0:
      return 'Today';
    case 1:
      return 'Tomorrow';
    default:
      return formatDate(date, 'dayMonth', format);
  }
}
