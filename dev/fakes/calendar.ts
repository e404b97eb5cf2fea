import type { FakeContext } from './fakeContext';
import { addFaults } from './faults';
import { fakeCrypto } from './security';
import { getOccurrenceKey, getRangeInterval, type CalendarEvent } from '../../src/lib/calendar/event';
import type { TravelMode } from '../../src/lib/calendar/leaveTime';
import type { BirthdaySource, CalendarSource, TravelTimeSource } from '../../src/services/calendar';
import { buildSampleBirthdays } from '../sample/birthdays';
import { buildSampleEvents, SAMPLE_CALENDARS } from '../sample/events';

const TRAVEL_MINUTES: Record<TravelMode, number> = { drive: 12, walk: 26, transit: 19 };

export interface FakeCalendarSource extends CalendarSource {
  /** Replaces every event, as a change on another device would. */
  replaceEvents: (events: CalendarEvent[]) => void;
}

export function createFakeCalendarSource(context: FakeContext): FakeCalendarSource {
  const launchTime = new Date();
  let events: CalendarEvent[] | undefined;
  const getEvents = (): CalendarEvent[] => (events ??= buildSampleEvents(launchTime, context.householdSize));

  function replaceOccurrence(event: CalendarEvent, replacements: CalendarEvent[]): void {
    events = getEvents().flatMap((other) =>
      getOccurrenceKey(other) === getOccurrenceKey(event) ? replacements : other,
    );
  }

  return {
    canMoveEvents: true,
    canEditOccurrences: true,
    replaceEvents: (nextEvents) => void (events = nextEvents),
    listCalendars: addFaults(context, 'calendar', () => SAMPLE_CALENDARS),
    listEvents: addFaults(context, 'calendar', (range) => {
      const { start, end } = getRangeInterval(range);
      return getEvents().filter(
        ({ timing }) => timing.isAllDay || (timing.start < end && timing.end >= start),
      );
    }),
    addEvent: addFaults(
      context,
      'calendar',
      (fields) =>
        void (events = [...getEvents(), { ...fields, id: fakeCrypto.createId(), isRecurring: false }]),
    ),
    updateEvent: addFaults(context, 'calendar', (event, changes) =>
      replaceOccurrence(event, [{ ...event, ...changes }]),
    ),
    deleteEvent: addFaults(context, 'calendar', (event) => replaceOccurrence(event, [])),
    openSystemEditor: () => Promise.resolve(),
  };
}

export function createFakeBirthdaySource(context: FakeContext): BirthdaySource {
  return {
    listBirthdays: addFaults(context, 'contacts', () =>
      buildSampleBirthdays(new Date(), context.householdSize),
    ),
  };
}

export function createFakeTravelTimeSource(context: FakeContext): TravelTimeSource {
  return {
    isApproximate: false,
    estimateDuration: async ({ mode }) => {
      await context.simulateNetworkCall('travelTime');
      return TRAVEL_MINUTES[mode] * 60;
    },
  };
}
