import { z } from 'zod';

import { addCalendarDays, getCalendarDate, getDayStart, type DayRange } from '../time/calendarDate';

/** A calendar of events, or a list of reminders. */
export interface Collection {
  id: string;
  title: string;
  color: string;
  isReadOnly: boolean;
}

/** Epoch milliseconds. `end` is excluded. */
export interface Interval {
  start: number;
  end: number;
}

export type EventTiming = (Interval & { isAllDay: false }) | (DayRange & { isAllDay: true });

export interface EventFields {
  title: string;
  location: string;
  calendarId: string;
  timing: EventTiming;
}

/** One occurrence. The occurrences of a series share `id`. */
export interface CalendarEvent extends EventFields {
  id: string;
  isRecurring: boolean;
}

/** Hidden rather than shown identifiers are stored, so a new calendar or list appears by itself. */
export const calendarPreferencesSchema = z.object({ profileId: z.string(), hiddenIds: z.array(z.string()) });

/** Returns the days that `timing` touches. An event that ends at midnight does not touch the next day. */
export function getEventDays(timing: EventTiming): DayRange {
  if (timing.isAllDay) return timing;
  return {
    firstDay: getCalendarDate(timing.start),
    lastDay: getCalendarDate(Math.max(timing.start, timing.end - 1)),
  };
}

export function getRangeInterval({ firstDay, lastDay }: DayRange): Interval {
  return {
    start: getDayStart(firstDay).getTime(),
    end: getDayStart(addCalendarDays(lastDay, 1)).getTime(),
  };
}

export function getTimingKey(timing: EventTiming): string {
  return timing.isAllDay ? `${timing.firstDay}/${timing.lastDay}` : `${timing.start}/${timing.end}`;
}

export function getOccurrenceKey({ id, timing }: CalendarEvent): string {
  return `${id}/${getTimingKey(timing)}`;
}

export function getDisplayTitle({ title }: { title: string }): string {
  return title.trim() === '' ? 'No title' : title;
}
