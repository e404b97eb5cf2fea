import { Platform } from 'react-native';

import { buildTiming, TIME_ZONES } from '../../../../test/builders/calendar';
import { nativeStore } from '../../../../test/expoCalendarMock';
import { setDeviceTimeZone } from '../../../../test/time';
import { deviceCalendar } from '../calendarSource';

jest.mock('expo-calendar', () => jest.requireActual('../../../../test/expoCalendarMock'));
jest.mock('expo-localization', () => ({ getCalendars: () => [{ timeZone: 'Europe/London' }] }));

const SEPTEMBER = { firstDay: '2027-09-01', lastDay: '2027-09-30' };

function buildNativeEvent(start, end, overrides = {}) {
  return {
    id: 'event-1',
    calendarId: 'family',
    title: 'Swimming',
    allDay: false,
    startDate: new Date(start).toISOString(),
    endDate: new Date(end).toISOString(),
    ...overrides,
  };
}

beforeEach(() => {
  nativeStore.calendars = [
    { id: 'holidays', entityType: 'event', title: 'Holidays', allowsModifications: false },
    { id: 'family', entityType: 'event', title: 'Family', allowsModifications: true, isPrimary: true },
  ];
});

describe.each(TIME_ZONES)('an all-day event in %s', (timeZone) => {
  const expectedTiming = { isAllDay: true, firstDay: '2027-09-06', lastDay: '2027-09-06' };

  beforeEach(() => {
    setDeviceTimeZone(timeZone);
    const bounds = Platform.select({
      ios: ['2027-09-06T00:00', '2027-09-06T23:59:59'],
      android: ['2027-09-06T00:00Z', '2027-09-07T00:00Z'],
    });
    nativeStore.events = [buildNativeEvent(...bounds, { allDay: true })];
  });

  test('is read as its one day, with no time', async () => {
    const [event] = await deviceCalendar.listEvents(expectedTiming);

    expect(event.timing).toEqual(expectedTiming);
  });

  test('survives read, save, read', async () => {
    const { startDate, endDate } = nativeStore.events[0];
    const [event] = await deviceCalendar.listEvents(SEPTEMBER);

    await deviceCalendar.updateEvent(event, { timing: event.timing });

    expect(nativeStore.events).toMatchObject([{ startDate, endDate }]);
    expect(await deviceCalendar.listEvents(SEPTEMBER)).toEqual([event]);
  });
});

test('lists the default calendar first, and marks a read-only one', async () => {
  expect(await deviceCalendar.listCalendars()).toMatchObject([
    { id: 'family', isReadOnly: false },
    { id: 'holidays', isReadOnly: true },
  ]);
});

test('omits a cancelled event, and reads a null title as empty', async () => {
  nativeStore.events = [
    buildNativeEvent('2027-09-07T16:00', '2027-09-07T17:00', { status: 'canceled' }),
    buildNativeEvent('2027-09-08T16:00', '2027-09-08T17:00', { title: null }),
  ];

  expect(await deviceCalendar.listEvents(SEPTEMBER)).toMatchObject([{ title: '' }]);
});

test('saving preserves the fields that the form does not show', async () => {
  const hiddenFields = { notes: 'Bring goggles', timeZone: 'Asia/Tokyo', alarms: [{ relativeOffset: -15 }] };
  nativeStore.events = [buildNativeEvent('2027-09-07T16:00', '2027-09-07T17:00', hiddenFields)];
  const [event] = await deviceCalendar.listEvents(SEPTEMBER);

  await deviceCalendar.updateEvent(event, {
    title: 'Diving',
    timing: buildTiming('2027-09-07T17:00', '2027-09-07T18:00'),
  });

  expect(nativeStore.events).toMatchObject([{ title: 'Diving', ...hiddenFields }]);
});

describe('one occurrence of a weekly series', () => {
  let occurrence;

  beforeEach(async () => {
    nativeStore.events = ['07', '14', '21'].map((day) =>
      buildNativeEvent(`2027-09-${day}T16:00`, `2027-09-${day}T17:00`, {
        recurrenceRule: { frequency: 'weekly' },
      }),
    );
    [, occurrence] = await deviceCalendar.listEvents(SEPTEMBER);
  });

  test('moves alone on iOS, and is refused on Android', async () => {
    await Promise.allSettled([
      deviceCalendar.updateEvent(occurrence, { timing: buildTiming('2027-09-14T17:00', '2027-09-14T18:00') }),
    ]);

    expect(nativeStore.events.map(({ startDate }) => new Date(startDate).getHours())).toEqual(
      Platform.select({ ios: [16, 17, 16], android: [16, 16, 16] }),
    );
  });

  test('is deleted alone on iOS, and is refused on Android', async () => {
    await Promise.allSettled([deviceCalendar.deleteEvent(occurrence)]);

    expect(nativeStore.events).toHaveLength(Platform.select({ ios: 2, android: 3 }));
  });
});
