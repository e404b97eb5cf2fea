import {
  EntityTypes,
  EventStatus,
  ExpoCalendar,
  getCalendars,
  getDefaultCalendarSync,
  listEvents,
  type ExpoCalendarEvent,
} from 'expo-calendar';
import { Platform } from 'react-native';

import { mapCollection, mapEvent, writeTiming } from './eventMapping';
import {
  getEventDays,
  getOccurrenceKey,
  getRangeInterval,
  type CalendarEvent,
} from '../../lib/calendar/event';
import { ServiceError } from '../../lib/serviceError';
import type { DayRange } from '../../lib/time/calendarDate';
import { DAY_MS } from '../../lib/time/durations';
import type { CalendarSource } from '../../services/calendar';

const IS_IOS = Platform.OS === 'ios';

/** A day wider on each side, because Android matches all-day events in UTC. */
function getQueryBounds(range: DayRange): [Date, Date] {
  const { start, end } = getRangeInterval(range);
  return [new Date(start - DAY_MS), new Date(end + DAY_MS)];
}

async function listVisibleCalendars(): Promise<ExpoCalendar[]> {
  return (await getCalendars(EntityTypes.EVENT)).filter(({ isVisible }) => isVisible !== false);
}

/** Only events from a calendar's own `listEvents` can be edited, and occurrences share an identifier. */
async function findOccurrence(event: CalendarEvent): Promise<ExpoCalendarEvent> {
  const calendar = await ExpoCalendar.get(event.calendarId);
  const candidates = await calendar.listEvents(...getQueryBounds(getEventDays(event.timing)));
  const occurrence = candidates.find(
    (candidate) => getOccurrenceKey(mapEvent(candidate)) === getOccurrenceKey(event),
  );
  if (!occurrence)
    throw new ServiceError('refused', `Occurrence ${getOccurrenceKey(event)} no longer exists`);
  return occurrence;
}

async function findEditableOccurrence(event: CalendarEvent): Promise<ExpoCalendarEvent> {
  const occurrence = await findOccurrence(event);
  if (!IS_IOS && mapEvent(occurrence).isRecurring)
    throw new ServiceError('refused', `Android would change the whole series of event ${event.id}`);
  return occurrence;
}

export const deviceCalendar: CalendarSource = {
  canMoveEvents: IS_IOS,
  canEditOccurrences: IS_IOS,
  listCalendars: async () => {
    const calendars = await listVisibleCalendars();
    const writableCalendars = calendars.filter(({ allowsModifications }) => allowsModifications);
    // iOS throws when it has no default calendar, which is the case when none is writable.
    const defaultCalendar =
      IS_IOS && writableCalendars.length > 0
        ? getDefaultCalendarSync()
        : writableCalendars.find(({ isPrimary }) => isPrimary);
    return calendars
      .map(mapCollection)
      .sort(
        (first, second) =>
          Number(second.id === defaultCalendar?.id) - Number(first.id === defaultCalendar?.id),
      );
  },
  listEvents: async (range) => {
    const calendars = await listVisibleCalendars();
    const events = calendars.length === 0 ? [] : await listEvents(calendars, ...getQueryBounds(range));
    return events.filter(({ status }) => status !== EventStatus.CANCELED).map(mapEvent);
  },
  addEvent: async ({ calendarId, timing, ...details }) => {
    const calendar = await ExpoCalendar.get(calendarId);
    await calendar.createEvent({ ...details, ...writeTiming(timing, false) });
  },
  updateEvent: async (event, { timing, ...details }) => {
    const occurrence = await findEditableOccurrence(event);
    // The package sets the dates before the flag, and EventKit drops the times of an event that is still all-day.
    if (IS_IOS && event.timing.isAllDay && timing?.isAllDay === false)
      await occurrence.update({ allDay: false });
    await occurrence.update({ ...details, ...(timing && writeTiming(timing, !event.timing.isAllDay)) });
  },
  deleteEvent: async (event) => (await findEditableOccurrence(event)).delete(),
  openSystemEditor: async (event) => {
    await (await findOccurrence(event)).openInCalendar({});
  },
};
