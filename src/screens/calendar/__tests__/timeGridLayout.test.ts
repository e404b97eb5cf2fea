import { buildEvent, buildTiming } from '../../../../test/builders/calendar';
import { buildSchedule } from '../../../lib/calendar/dayEntries';
import { createDayRange } from '../../../lib/time/calendarDate';
import { getVisibleHours, layOutBlocks } from '../timeGridLayout';

const WHOLE_DAY = { start: 0, end: 24 };

/** Returns the entries of 9 April for events given as "ddTHH:mm/ddTHH:mm". */
function buildEntries(...intervals) {
  const events = intervals.map((interval, index) =>
    buildEvent({
      title: `Event ${index}`,
      timing: buildTiming(...interval.split('/').map((time) => `2027-04-${time}`)),
    }),
  );
  return buildSchedule(events, [{ id: 'family' }], createDayRange('2027-04-09', 1))[0].entries;
}

test('the visible hours extend to the earliest and latest event', () => {
  const entries = buildEntries('09T05:30/09T06:00', '09T21:00/09T22:15');

  expect(getVisibleHours(entries)).toEqual({ start: 5, end: 23 });
});

test.each([
  ['09T09:00/09T09:10', 9, 10],
  ['08T22:00/09T02:30', 0, 2.5],
  ['09T22:00/10T02:00', 22, 24],
  ['09T20:00/10T00:00', 20, 24],
  ['09T23:45/09T23:50', 23, 24],
])('%s occupies the hours from %d to %d', (interval, start, end) => {
  expect(layOutBlocks(buildEntries(interval), WHOLE_DAY, 1)).toMatchObject([{ start, end }]);
});

test('two overlapping events share a column, and a third is omitted', () => {
  const entries = buildEntries(
    '09T09:00/09T11:00',
    '09T09:30/09T11:00',
    '09T10:00/09T11:00',
    '09T11:00/09T12:00',
  );

  expect(layOutBlocks(entries, WHOLE_DAY, 1)).toMatchObject([
    { start: 9, laneIndex: 0, laneCount: 2 },
    { start: 9.5, laneIndex: 1, laneCount: 2 },
    { start: 11, laneIndex: 0, laneCount: 1 },
  ]);
});
