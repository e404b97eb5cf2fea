import { setHours } from 'date-fns/setHours';
import { z } from 'zod';

import { MAX_NAME_LENGTH } from '../limits';
import { getLengthError } from '../text';
import { getTimingKey, type CalendarEvent, type EventFields, type EventTiming } from './event';
import { getCalendarDate, getDayStart, type CalendarDate } from '../time/calendarDate';
import { HOUR_MS } from '../time/durations';

const DEFAULT_START_HOUR = 9;
const MAX_LOCATION_LENGTH = 200;

/** `start` and `end` keep their times while `isAllDay` is on, so turning it off restores them. */
export const eventFormSchema = z.object({
  title: z.string(),
  location: z.string(),
  calendarId: z.string(),
  isAllDay: z.boolean(),
  start: z.number(),
  end: z.number(),
});

export type EventForm = z.infer<typeof eventFormSchema>;

export type EventFormErrors = Record<'title' | 'location' | 'end', string | null>;

function getTimeOnDay(day: CalendarDate, hour: number): number {
  return setHours(getDayStart(day), hour).getTime();
}

export function createEventForm(day: CalendarDate, now: Date): EventForm {
  const start = getTimeOnDay(day, day === getCalendarDate(now) ? now.getHours() + 1 : DEFAULT_START_HOUR);
  return { title: '', location: '', calendarId: '', isAllDay: false, start, end: start + HOUR_MS };
}

export function convertEventToForm({ title, location, calendarId, timing }: CalendarEvent): EventForm {
  const { start, end } = timing.isAllDay
    ? {
        start: getTimeOnDay(timing.firstDay, DEFAULT_START_HOUR),
        end: getTimeOnDay(timing.lastDay, DEFAULT_START_HOUR + 1),
      }
    : timing;
  return { title, location, calendarId, isAllDay: timing.isAllDay, start, end };
}

export function convertFormToFields({
  title,
  location,
  calendarId,
  isAllDay,
  start,
  end,
}: EventForm): EventFields {
  const timing: EventTiming = isAllDay
    ? { isAllDay, firstDay: getCalendarDate(start), lastDay: getCalendarDate(end) }
    : { isAllDay, start, end };
  return { title: title.trim(), location: location.trim(), calendarId, timing };
}

/** Returns only what differs, so that a save leaves every other field of the event untouched. */
export function getEventChanges(
  event: CalendarEvent,
  { title, location, calendarId, timing }: EventFields,
): Partial<EventFields> {
  return {
    ...(title !== event.title.trim() && { title }),
    ...(location !== event.location.trim() && { location }),
    ...(calendarId !== event.calendarId && { calendarId }),
    ...(getTimingKey(timing) !== getTimingKey(event.timing) && { timing }),
  };
}

/** Text that came from another app is valid at any length, until it is changed here. */
export function getEventFormErrors(form: EventForm, event: CalendarEvent | undefined): EventFormErrors {
  const fields = convertFormToFields(form);
  const { title, location = '' } = event ? getEventChanges(event, fields) : fields;
  const { timing } = fields;
  const isReversed = timing.isAllDay ? timing.lastDay < timing.firstDay : timing.end < timing.start;
  return {
    title: title === '' ? 'Enter a title.' : getLengthError(title ?? '', MAX_NAME_LENGTH),
    location: getLengthError(location, MAX_LOCATION_LENGTH),
    end: isReversed ? 'The end can’t be before the start.' : null,
  };
}
