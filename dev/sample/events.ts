import { parseISO } from 'date-fns/parseISO';

import type { CalendarEvent, Collection } from '../../src/lib/calendar/event';
import {
  addCalendarDays,
  createDayRange,
  getCalendarDate,
  type CalendarDate,
} from '../../src/lib/time/calendarDate';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../src/lib/time/durations';
import type { HouseholdSize } from '../fakes/fakeContext';

const LARGE_EVENT_COUNT = 5000;

export const SAMPLE_CALENDARS: Collection[] = [
  { id: 'family', title: 'Family', color: '#FFC15E', isReadOnly: false },
  { id: 'school', title: 'School', color: '#62AEFF', isReadOnly: false },
  { id: 'mum', title: 'Mum', color: '#FF7D9C', isReadOnly: false },
  { id: 'sam', title: 'Sam', color: '#6BD9A2', isReadOnly: false },
  { id: 'council', title: 'Bin collections', color: '#A99BFF', isReadOnly: true },
];

interface SampleEvent {
  dayOffset: number;
  title: string;
  calendarId: string;
  location?: string;
  /** Absent for an all-day event. */
  time?: string;
  /** Minutes, or days for an all-day event. */
  duration: number;
  isWeekly?: boolean;
}

const SAMPLE_EVENTS: SampleEvent[] = [
  {
    dayOffset: -3,
    time: '18:30',
    duration: 90,
    title: 'Choir',
    calendarId: 'mum',
    location: 'St Anne’s Hall',
    isWeekly: true,
  },
  { dayOffset: -2, time: '15:45', duration: 30, title: 'Piano', calendarId: 'sam', isWeekly: true },
  { dayOffset: 0, duration: 1, title: 'Recycling day', calendarId: 'council', isWeekly: true },
  {
    dayOffset: 0,
    time: '08:15',
    duration: 15,
    title: 'School drop-off',
    calendarId: 'school',
    location: 'Elm Street School',
  },
  {
    dayOffset: 0,
    time: '11:00',
    duration: 45,
    title: 'Dentist',
    calendarId: 'mum',
    location: 'Harbour Dental',
  },
  {
    dayOffset: 0,
    time: '16:30',
    duration: 45,
    title: 'Swimming lesson',
    calendarId: 'sam',
    location: 'Leisure Centre',
    isWeekly: true,
  },
  { dayOffset: 0, time: '19:00', duration: 120, title: 'Pizza night', calendarId: 'family' },
  {
    dayOffset: 1,
    time: '09:30',
    duration: 90,
    title: 'Football',
    calendarId: 'sam',
    location: 'North Park',
    isWeekly: true,
  },
  { dayOffset: 1, time: '12:00', duration: 60, title: 'Market', calendarId: 'family' },
  {
    dayOffset: 2,
    time: '12:30',
    duration: 180,
    title: 'Lunch at Grandma’s',
    calendarId: 'family',
    location: 'Orchard Lane',
  },
  {
    dayOffset: 3,
    time: '10:00',
    duration: 30,
    title: 'Team catch-up',
    calendarId: 'mum',
    location: 'Video call',
  },
  {
    dayOffset: 6,
    time: '17:30',
    duration: 60,
    title: 'Parents’ evening',
    calendarId: 'school',
    location: 'Elm Street School',
  },
  { dayOffset: 6, time: '17:30', duration: 60, title: 'Parents’ evening', calendarId: 'mum' },
  { dayOffset: 14, duration: 4, title: 'Camping trip', calendarId: 'family' },
];

function expandSampleEvent(
  { dayOffset, time, duration, location = '', isWeekly = false, ...fields }: SampleEvent,
  id: string,
  today: CalendarDate,
): CalendarEvent[] {
  return Array.from({ length: isWeekly ? 12 : 1 }, (_, weekIndex): CalendarEvent => {
    const day = addCalendarDays(today, dayOffset + 7 * weekIndex);
    const start = parseISO(`${day}T${time ?? '00:00'}`).getTime();
    return {
      ...fields,
      id,
      location,
      isRecurring: isWeekly,
      timing: time
        ? { isAllDay: false, start, end: start + duration * MINUTE_MS }
        : { isAllDay: true, ...createDayRange(day, duration) },
    };
  });
}

/** Spreads `eventCount` events over the year around `today`. */
function buildFillerEvents(eventCount: number, today: CalendarDate): CalendarEvent[] {
  const morning = parseISO(`${today}T09:00`).getTime();
  return Array.from({ length: eventCount }, (_, index): CalendarEvent => {
    const start = morning + ((index % 365) - 120) * DAY_MS + Math.floor(index / 365) * 45 * MINUTE_MS;
    const calendarId = SAMPLE_CALENDARS[index % 4]?.id ?? '';
    return {
      id: `filler-${index}`,
      title: `Appointment ${index + 1}`,
      location: '',
      calendarId,
      isRecurring: false,
      timing: { isAllDay: false, start, end: start + HOUR_MS / 2 },
    };
  });
}

export function buildSampleEvents(now: Date, householdSize: HouseholdSize): CalendarEvent[] {
  if (householdSize === 'empty') return [];
  const today = getCalendarDate(now);
  const events = SAMPLE_EVENTS.flatMap((event, index) => expandSampleEvent(event, `event-${index}`, today));
  return householdSize === 'large'
    ? [...events, ...buildFillerEvents(LARGE_EVENT_COUNT - events.length, today)]
    : events;
}
