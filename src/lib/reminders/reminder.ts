import { z } from 'zod';

import { getLengthError } from '../text';
import { getCalendarDate } from '../time/calendarDate';
import { timeOfDaySchema } from '../time/schemas';
import { getTimeOfDay } from '../time/timeOfDay';

/** Long enough for a recipe's ingredient line. */
const MAX_TITLE_LENGTH = 280;

export const reminderFieldsSchema = z.object({
  title: z.string(),
  listId: z.string(),
  dueDate: z.iso.date().nullable(),
});

export type ReminderFields = z.infer<typeof reminderFieldsSchema>;

export const reminderSchema = reminderFieldsSchema.extend({
  id: z.string(),
  /** Set by another app. Sconce shows and preserves it. */
  dueTime: timeOfDaySchema.nullable().default(null),
  isCompleted: z.boolean().default(false),
});

export type Reminder = z.infer<typeof reminderSchema>;

export function getReminderTitleError(title: string): string | null {
  return title.trim() === '' ? 'Enter a reminder.' : getLengthError(title, MAX_TITLE_LENGTH);
}

/** A reminder without a time is overdue only from the day after its due date. */
export function isOverdue({ dueDate, dueTime }: Reminder, now: Date): boolean {
  return (
    dueDate !== null && `${dueDate} ${dueTime ?? '24:00'}` < `${getCalendarDate(now)} ${getTimeOfDay(now)}`
  );
}

/** Sorts by due date, which puts overdue reminders first. Undated ones come last, in their given order. */
export function sortReminders(reminders: readonly Reminder[]): Reminder[] {
  return reminders
    .map((reminder) => ({
      reminder,
      dueKey: `${reminder.dueDate ?? '9999-12-31'} ${reminder.dueTime ?? '24:00'}`,
    }))
    .sort((first, second) => Number(first.dueKey > second.dueKey) - Number(first.dueKey < second.dueKey))
    .map(({ reminder }) => reminder);
}
