import { LOCALES } from '../../../../dev/fakes/system';
import { buildEvent, buildTiming, TIME_ZONES } from '../../../../test/builders/calendar';
import { setDeviceTimeZone } from '../../../../test/time';
import { createDayRange } from '../../time/calendarDate';
import { buildSchedule, getEntryColors } from '../dayEntries';
import { describeEntryTime } from '../descriptions';

const CALENDARS = [
  { id: 'family', color: 'red' },
  { id: 'work', color: 'blue' },
];

function describeThreeDays(timing, firstDay) {
  return buildSchedule([buildEvent({ timing })], CALENDARS, createDayRange(firstDay, 3)).map(({ entries }) =>
    entries.map((entry) => describeEntryTime(entry, LOCALES['en-GB'])),
  );
}

describe.each(TIME_ZONES)('in %s', (timeZone) => {
  beforeEach(() => setDeviceTimeZone(timeZone));

  test('an event that ends at midnight stays on its own day', () => {
    expect(describeThreeDays(buildTiming('2027-04-09T20:00', '2027-04-10T00:00'), '2027-04-08')).toEqual([
      [],
      ['20:00 – 0:00'],
      [],
    ]);
  });

  test('a trip that has begun counts from its first day, and is gone after its last', () => {
    expect(
      describeThreeDays({ isAllDay: true, firstDay: '2027-07-05', lastDay: '2027-07-08' }, '2027-07-07'),
    ).toEqual([['Day 3 of 4'], ['Day 4 of 4'], []]);
  });
});

test('a timed event over three days shows its start and end on the right days', () => {
  expect(describeThreeDays(buildTiming('2027-03-27T18:00', '2027-03-29T09:00'), '2027-03-27')).toEqual([
    ['From 18:00'],
    ['Day 2 of 3'],
    ['Until 9:00'],
  ]);
});

test('the same event in two calendars is one entry with both colours and the location', () => {
  const events = [
    buildEvent({ location: 'Harbour Dental' }),
    buildEvent({ id: 'copy', calendarId: 'work', title: ' dentist' }),
  ];

  const [{ entries }] = buildSchedule(events, CALENDARS, createDayRange('2027-04-09', 1));

  expect(entries.map((entry) => [getEntryColors(entry), entry.event.location])).toEqual([
    [['red', 'blue'], 'Harbour Dental'],
  ]);
});
