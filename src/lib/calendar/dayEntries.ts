import { foldText } from '../text';
import { getEventDays, getTimingKey, type CalendarEvent, type Collection } from './event';
import { countDaysBetween, listDays, type CalendarDate, type DayRange } from '../time/calendarDate';

export interface EventCopy {
  event: CalendarEvent;
  calendar: Collection;
}

interface MergedEvent {
  key: string;
  event: CalendarEvent;
  /** The same event in each calendar that has it. */
  copies: EventCopy[];
}

/** An event as it appears on one day. */
export interface DayEntry extends MergedEvent {
  day: CalendarDate;
  dayNumber: number;
  dayCount: number;
}

export interface DaySchedule {
  day: CalendarDate;
  entries: DayEntry[];
}

function mergeCopies(events: readonly CalendarEvent[], calendars: readonly Collection[]): MergedEvent[] {
  const mergedEvents = new Map<string, MergedEvent>();
  for (const event of events) {
    const calendar = calendars.find(({ id }) => id === event.calendarId);
    if (!calendar) continue;
    const key = `${getTimingKey(event.timing)}/${foldText(event.title)}`;
    const existing = mergedEvents.get(key);
    mergedEvents.set(key, {
      key,
      event: existing?.event.location ? existing.event : event,
      copies: [...(existing?.copies ?? []), { event, calendar }],
    });
  }
  return [...mergedEvents.values()];
}

function getSortTime({ event: { timing } }: MergedEvent): number {
  return timing.isAllDay ? 0 : timing.start;
}

/** Lists each day of `range` with the events of `calendars` on it: all-day events first, then by start. */
export function buildSchedule(
  events: readonly CalendarEvent[],
  calendars: readonly Collection[],
  range: DayRange,
): DaySchedule[] {
  const schedule = listDays(range).map((day): DaySchedule => ({ day, entries: [] }));
  for (const merged of mergeCopies(events, calendars).sort(
    (first, second) => getSortTime(first) - getSortTime(second),
  )) {
    const { firstDay, lastDay } = getEventDays(merged.event.timing);
    const dayCount = countDaysBetween(firstDay, lastDay) + 1;
    for (const { day, entries } of schedule) {
      if (day >= firstDay && day <= lastDay)
        entries.push({ ...merged, day, dayCount, dayNumber: countDaysBetween(firstDay, day) + 1 });
    }
  }
  return schedule;
}

export function getEntryColors({ copies }: DayEntry): string[] {
  return [...new Set(copies.map(({ calendar }) => calendar.color))];
}

/** Lists each event of `schedule` once, on the first of its days. */
export function listDistinctEntries(schedule: readonly DaySchedule[]): DayEntry[] {
  return schedule.flatMap(({ entries }, dayIndex) =>
    entries.filter(({ dayNumber }) => dayIndex === 0 || dayNumber === 1),
  );
}

export function hasEnded({ event: { timing } }: DayEntry, now: Date): boolean {
  return !timing.isAllDay && timing.end <= now.getTime();
}
