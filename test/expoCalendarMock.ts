import { Platform } from 'react-native';

/** Follows expo-calendar's source: dates cross as ISO strings, and Android changes a whole series. */
export const nativeStore = { calendars: [], events: [], reminders: [] };

export const EntityTypes = { EVENT: 'event', REMINDER: 'reminder' };
export const EventStatus = { CANCELED: 'canceled' };
export const ReminderStatus = { INCOMPLETE: 'incomplete' };

function serializeDetails(details) {
  return JSON.parse(JSON.stringify(details));
}

function wrapItem(collectionName, item) {
  const isTarget = (other) => (Platform.OS === 'android' ? other.id === item.id : other === item);
  return {
    ...item,
    update: async (details) =>
      nativeStore[collectionName]
        .filter(isTarget)
        .forEach((target) => Object.assign(target, serializeDetails(details))),
    delete: async () =>
      void (nativeStore[collectionName] = nativeStore[collectionName].filter((other) => !isTarget(other))),
  };
}

function createItem(collectionName, calendarId, details) {
  const item = {
    id: `created-${nativeStore[collectionName].length}`,
    calendarId,
    ...serializeDetails(details),
  };
  nativeStore[collectionName].push(item);
  return wrapItem(collectionName, item);
}

function findEvents(calendarIds, start, end) {
  return nativeStore.events.filter(
    (event) =>
      calendarIds.includes(event.calendarId) &&
      new Date(event.startDate) <= end &&
      new Date(event.endDate) >= start,
  );
}

function wrapCalendar(calendar) {
  return {
    ...calendar,
    listEvents: async (start, end) =>
      findEvents([calendar.id], start, end).map((event) => wrapItem('events', event)),
    listReminders: async (_start, _end, status) =>
      nativeStore.reminders.filter(
        ({ calendarId, completed }) => calendarId === calendar.id && !(status && completed),
      ),
    createEvent: async (details) => createItem('events', calendar.id, details),
    createReminder: async (details) => createItem('reminders', calendar.id, details),
  };
}

export const ExpoCalendar = {
  get: async (id) => wrapCalendar(nativeStore.calendars.find((calendar) => calendar.id === id)),
};

export const ExpoCalendarReminder = {
  get: async (id) =>
    wrapItem(
      'reminders',
      nativeStore.reminders.find((reminder) => reminder.id === id),
    ),
};

export async function getCalendars(entityType) {
  return nativeStore.calendars.filter((calendar) => calendar.entityType === entityType).map(wrapCalendar);
}

export function getDefaultCalendarSync() {
  if (Platform.OS === 'android') throw new Error('getDefaultCalendar is not available on Android');
  return wrapCalendar(nativeStore.calendars.find(({ isPrimary }) => isPrimary));
}

/** The results have no working `update`, as in the package. */
export async function listEvents(calendars, start, end) {
  return findEvents(
    calendars.map(({ id }) => id),
    start,
    end,
  );
}
