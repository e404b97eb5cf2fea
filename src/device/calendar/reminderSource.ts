import { parseISO } from 'date-fns/parseISO';
import {
  createCalendar,
  EntityTypes,
  ExpoCalendarReminder,
  getCalendars,
  ReminderStatus,
  type ModifiableReminderProperties,
} from 'expo-calendar';

import { mapCollection } from './eventMapping';
import type { Reminder } from '../../lib/reminders/reminder';
import { ServiceError } from '../../lib/serviceError';
import { getCalendarDate } from '../../lib/time/calendarDate';
import { getTimeOfDay } from '../../lib/time/timeOfDay';
import type { ReminderSource } from '../../services/calendar';

/** The package's `allDay` getter is unreliable, so a due time of local midnight means that there is none. */
const MIDNIGHT = '00:00';

function mapReminder({ id = '', calendarId = '', title, dueDate }: ExpoCalendarReminder): Reminder {
  const due = dueDate ? new Date(dueDate) : null;
  const dueTime = due && getTimeOfDay(due);
  return {
    id,
    listId: calendarId,
    title: title ?? '',
    dueDate: due && getCalendarDate(due),
    dueTime: dueTime === MIDNIGHT ? null : dueTime,
    isCompleted: false,
  };
}

function writeDueDate(dueDate: string | null, dueTime: string | null): Partial<ModifiableReminderProperties> {
  const details = {
    dueDate: dueDate === null ? null : parseISO(`${dueDate}T${dueTime ?? MIDNIGHT}`),
    allDay: dueTime === null,
  };
  // Null clears the due date, although the package's type omits it.
  return details as Partial<ModifiableReminderProperties>;
}

/** Apple Reminders. */
export const eventKitReminders: ReminderSource = {
  canMoveReminders: false,
  listReminderLists: async () => (await getCalendars(EntityTypes.REMINDER)).map(mapCollection),
  createList: async (title) =>
    mapCollection(await createCalendar({ title, entityType: EntityTypes.REMINDER })),
  listReminders: async () => {
    const lists = await getCalendars(EntityTypes.REMINDER);
    const reminders = await Promise.all(
      lists.map((list) => list.listReminders(null, null, ReminderStatus.INCOMPLETE)),
    );
    return reminders.flat().map(mapReminder);
  },
  addReminder: async ({ listId, title, dueDate }) => {
    // ExpoCalendar.get would also require the calendar permission.
    const list = (await getCalendars(EntityTypes.REMINDER)).find(({ id }) => id === listId);
    if (!list) throw new ServiceError('refused', `Reminder list ${listId} no longer exists`);
    return mapReminder(await list.createReminder({ title, ...(dueDate && writeDueDate(dueDate, null)) }));
  },
  updateReminder: async (reminder, { title, dueDate }) => {
    const nativeReminder = await ExpoCalendarReminder.get(reminder.id);
    await nativeReminder.update({
      title,
      ...(dueDate !== reminder.dueDate && writeDueDate(dueDate, reminder.dueTime)),
    });
  },
  setCompleted: async (reminder, isCompleted) => {
    const nativeReminder = await ExpoCalendarReminder.get(reminder.id);
    // Completing a repeating reminder advances its due date, which Undo must take back.
    const hasAdvanced = !isCompleted && mapReminder(nativeReminder).dueDate !== reminder.dueDate;
    await nativeReminder.update({
      completed: isCompleted,
      ...(hasAdvanced && writeDueDate(reminder.dueDate, reminder.dueTime)),
    });
  },
  deleteReminder: async ({ id }) => (await ExpoCalendarReminder.get(id)).delete(),
};
