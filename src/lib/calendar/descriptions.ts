import type { DayEntry } from './dayEntries';
import { getEventDays, type EventTiming } from './event';
import { countDaysBetween, getDayStart, type CalendarDate } from '../time/calendarDate';
import { formatDate, formatRelativeDay, formatShortTime, type TimeFormat } from '../time/format';

/** Returns "Today", "Tomorrow", a weekday within the coming week, or a date. */
export function describeDay(day: CalendarDate, today: CalendarDate, format: TimeFormat): string {
  const dayCount = countDaysBetween(today, day);
  const date = getDayStart(day);
  return dayCount > 1 && dayCount < 7
    ? formatDate(date, 'shortWeekday', format)
    : formatRelativeDay(date, getDayStart(today), format);
}

/** Describes the part of an event that falls on the entry's day. */
export function describeEntryTime(
  { event: { timing }, dayNumber, dayCount }: DayEntry,
  format: TimeFormat,
): string {
  const progress = `Day ${dayNumber} of ${dayCount}`;
  if (timing.isAllDay) return dayCount === 1 ? 'All day' : progress;

  const start = formatShortTime(new Date(timing.start), format);
  const end = formatShortTime(new Date(timing.end), format);
  if (dayCount === 1) return timing.start === timing.end ? start : `${start} – ${end}`;
  if (dayNumber === 1) return `From ${start}`;
  return dayNumber === dayCount ? `Until ${end}` : progress;
}

/** Describes a whole event, with its dates. */
export function describeTiming(timing: EventTiming, format: TimeFormat): string {
  const { firstDay, lastDay } = getEventDays(timing);
  const formatDay = (date: Date): string =>
    formatDate(date, firstDay === lastDay ? 'full' : 'medium', format);
  if (timing.isAllDay) {
    return [...new Set([firstDay, lastDay])].map((day) => formatDay(getDayStart(day))).join(' – ');
  }
  const [start, end] = [new Date(timing.start), new Date(timing.end)];
  const endDay = firstDay === lastDay ? '' : `${formatDay(end)}, `;
  return `${formatDay(start)}, ${formatShortTime(start, format)} – ${endDay}${formatShortTime(end, format)}`;
}

export function describeEventCount(eventCount: number): string {
  return eventCount === 1 ? '1 event' : `${eventCount} events`;
}
