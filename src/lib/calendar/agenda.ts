import type { DayEntry, DaySchedule } from './dayEntries';
import type { Reminder } from '../reminders/reminder';
import type { CalendarDate } from '../time/calendarDate';

export type AgendaItem = { key: string } & (
  | { kind: 'heading'; day: CalendarDate }
  | { kind: 'emptyDay' }
  | { kind: 'event'; entry: DayEntry }
  | { kind: 'reminder'; reminder: Reminder }
);

/**
 * Flattens `schedule` into rows, with each reminder on its due date and overdue ones on `today`. The first day
 * has no heading and always has a row. Later days with nothing on them are left out.
 */
export function buildAgenda(
  schedule: readonly DaySchedule[],
  reminders: readonly Reminder[],
  today: CalendarDate,
): AgendaItem[] {
  return schedule.flatMap(({ day, entries }, dayIndex): AgendaItem[] => {
    const dueReminders = reminders.filter(
      ({ dueDate }) => dueDate !== null && (dueDate < today ? today : dueDate) === day,
    );
    const rows = [
      ...entries.map((entry): AgendaItem => ({ kind: 'event', key: `${day}/${entry.key}`, entry })),
      ...dueReminders.map((reminder): AgendaItem => ({ kind: 'reminder', key: reminder.id, reminder })),
    ];
    if (dayIndex === 0) return rows.length > 0 ? rows : [{ kind: 'emptyDay', key: day }];
    return rows.length > 0 ? [{ kind: 'heading', key: day, day }, ...rows] : [];
  });
}
