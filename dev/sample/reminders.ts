import type { Collection } from '../../src/lib/calendar/event';
import type { Reminder } from '../../src/lib/reminders/reminder';
import { addCalendarDays, createDayRange, getCalendarDate, listDays } from '../../src/lib/time/calendarDate';
import { DEFAULT_REMINDER_LIST } from '../../src/store/storedReminderSource';
import type { HouseholdSize } from '../fakes/fakeContext';

const LARGE_REMINDER_COUNT = 2000;

export const SHOPPING_LIST: Collection = {
  id: 'shopping',
  title: 'Shopping',
  color: '#6BD9A2',
  isReadOnly: false,
};

function buildReminder(
  title: string,
  dueDate: string | null = null,
  listId = DEFAULT_REMINDER_LIST.id,
): Reminder {
  return { id: title, title, listId, dueDate, dueTime: null, isCompleted: false };
}

export function buildSampleReminders(now: Date, householdSize: HouseholdSize): Reminder[] {
  if (householdSize === 'empty') return [];
  const today = getCalendarDate(now);
  const reminders = [
    buildReminder('Buy a birthday card'),
    buildReminder('Book the boiler check', addCalendarDays(today, 3)),
    buildReminder('Water the plants', today),
    buildReminder('Sign the trip form', addCalendarDays(today, -1)),
    buildReminder('Put the bins out'),
    ...['Oat milk', 'Apples', 'Washing-up liquid'].map((title) =>
      buildReminder(title, null, SHOPPING_LIST.id),
    ),
  ];
  if (householdSize === 'sample') return reminders;

  const days = listDays(createDayRange(today, 200));
  return [
    ...reminders,
    ...Array.from({ length: LARGE_REMINDER_COUNT - reminders.length }, (_, index) =>
      buildReminder(`Errand ${index + 1}`, days[(index * 7) % 400]),
    ),
  ];
}
