import type { ExpoCalendar, ExpoCalendarEvent, ModifiableEventProperties } from 'expo-calendar';
import { getCalendars as getLocaleCalendars } from 'expo-localization';
import { Platform } from 'react-native';

import {
  getRangeInterval,
  type CalendarEvent,
  type Collection,
  type EventTiming,
} from '../../lib/calendar/event';
import { addCalendarDays, getCalendarDate } from '../../lib/time/calendarDate';
import { SECOND_MS } from '../../lib/time/durations';
import { convertToTimeZone } from '../../lib/time/format';

// An all-day event on iOS runs from local midnight to 23:59:59 on its last day.
// On Android it runs from UTC midnight to the UTC midnight after its last day.

const FALLBACK_COLOR = '#A99BFF';

export function mapCollection({ id, title, color, allowsModifications }: ExpoCalendar): Collection {
  return { id, title, color: color ?? FALLBACK_COLOR, isReadOnly: !allowsModifications };
}

function readTiming({ startDate, endDate, allDay }: ExpoCalendarEvent): EventTiming {
  const start = new Date(startDate).getTime();
  const end = Math.max(start, new Date(endDate).getTime());
  if (!allDay) return { isAllDay: false, start, end };

  const getDay = (instant: number): string =>
    getCalendarDate(Platform.OS === 'android' ? convertToTimeZone(instant, 'UTC') : instant);
  return { isAllDay: true, firstDay: getDay(start), lastDay: getDay(Math.max(start, end - 1)) };
}

export function mapEvent(event: ExpoCalendarEvent): CalendarEvent {
  // Both platforms send null for a missing title, which the package's type omits.
  const title = event.title as string | null;
  return {
    id: event.id,
    calendarId: event.calendarId,
    title: title ?? '',
    location: event.location ?? '',
    isRecurring: Boolean(event.recurrenceRule ?? event.originalId),
    timing: readTiming(event),
  };
}

/** `wasTimed` keeps the time zone that an existing timed event already has. */
export function writeTiming(timing: EventTiming, wasTimed: boolean): Partial<ModifiableEventProperties> {
  if (!timing.isAllDay) {
    const timeZone = wasTimed ? null : getLocaleCalendars()[0].timeZone;
    return {
      allDay: false,
      startDate: new Date(timing.start),
      endDate: new Date(timing.end),
      ...(timeZone && { timeZone }),
    };
  }
  if (Platform.OS === 'android') {
    // A date-only string parses as UTC midnight.
    return {
      allDay: true,
      timeZone: 'UTC',
      startDate: new Date(timing.firstDay),
      endDate: new Date(addCalendarDays(timing.lastDay, 1)),
    };
  }
  const { start, end } = getRangeInterval(timing);
  return { allDay: true, startDate: new Date(start), endDate: new Date(end - SECOND_MS) };
}
