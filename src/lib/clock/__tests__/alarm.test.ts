import fc from 'fast-check';

import { buildAlarm, EVERY_DAY } from '../../../../test/builders/clock';
import { SAMPLE_TIME, setDeviceTimeZone } from '../../../../test/time';
import { HOUR_MS } from '../../time/durations';
import { getNextAlarmTime } from '../alarm';
import { advanceAlarm, armAlarm, stopAlarm } from '../alarmTransitions';

describe('getNextAlarmTime', () => {
  test.each([
    ['keeps the local time across the spring change', '07:00', '2027-03-13T22:00-05:00', '2027-03-14T11:00Z'],
    ['moves a skipped time forward', '02:30', '2027-03-13T22:00-05:00', '2027-03-14T03:30-04:00'],
    ['takes the first of a repeated time', '01:30', '2027-11-07T04:00Z', '2027-11-07T05:30Z'],
    ['skips the second of a repeated time', '01:30', '2027-11-07T05:30Z', '2027-11-08T06:30Z'],
    ['skips it also from within the repeated hour', '01:30', '2027-11-07T06:10Z', '2027-11-08T06:30Z'],
  ])('%s', (_title, time, now, expected) => {
    setDeviceTimeZone('America/New_York');
    expect(getNextAlarmTime(buildAlarm({ time, repeatDays: EVERY_DAY }), new Date(now))).toEqual(
      new Date(expected),
    );
  });

  test.each([
    [{ repeatDays: [0] }, new Date('2027-04-11T07:45+01:00')],
    [{ repeatDays: [5], time: '07:42' }, new Date('2027-04-16T07:42+01:00')],
    [{ time: '07:00' }, new Date('2027-04-10T07:00+01:00')],
    [{ time: '07:40', snoozedUntil: '2027-04-09T06:49:00.000Z' }, new Date('2027-04-09T06:49Z')],
    [{ snoozedUntil: '2027-04-08T06:49:00.000Z' }, new Date('2027-04-09T07:45+01:00')],
    [{ enabled: false }, null],
  ])('on Friday at 07:42, %j gives %p', (fields, expected) => {
    expect(getNextAlarmTime(buildAlarm(fields), new Date(SAMPLE_TIME))).toEqual(expected);
  });
});

describe('advanceAlarm', () => {
  test.each([
    'America/New_York',
    'Europe/London',
    'Australia/Lord_Howe',
    'America/Santiago',
    'Pacific/Auckland',
  ])('a daily alarm rings exactly once a day for a year in %s', (timeZone) => {
    setDeviceTimeZone(timeZone);
    const expectedDays = Array.from({ length: 365 }, (_, index) =>
      new Date(2027, 0, 1 + index, 12).toDateString(),
    );
    const property = fc.property(fc.nat(23), fc.nat(59), (hours, minutes) => {
      const time = [hours, minutes].map((value) => String(value).padStart(2, '0')).join(':');
      let now = new Date(2026, 11, 31, 23, 59, 59);
      let alarm = armAlarm(buildAlarm({ time, repeatDays: EVERY_DAY }), now);
      const ringDays = [];
      while (ringDays.length < 365 && now.getFullYear() < 2028) {
        const ringTime = getNextAlarmTime(alarm, now).getTime();
        for (const offsetMs of [-1, 0, HOUR_MS]) {
          now = new Date(ringTime + offsetMs);
          alarm = advanceAlarm(alarm, now);
          if (alarm.ringingSince) ringDays.push(now.toDateString());
          alarm = stopAlarm(alarm);
        }
      }
      expect(ringDays).toEqual(expectedDays);
    });
    fc.assert(property, {
      numRuns: 10,
      examples: [
        [0, 0],
        [1, 30],
        [2, 15],
        [23, 30],
      ],
    });
  });

  test('a single alarm that was missed does not ring on a later day', () => {
    const alarm = armAlarm(buildAlarm(), new Date(SAMPLE_TIME));
    expect(advanceAlarm(alarm, new Date('2027-04-12T07:46+01:00'))).toMatchObject({
      enabled: false,
      ringingSince: null,
      missedAt: '2027-04-09T06:45:00.000Z',
    });
  });

  test('a repeating alarm rings on time after weeks without a launch', () => {
    const alarm = armAlarm(buildAlarm({ repeatDays: [5] }), new Date(SAMPLE_TIME));
    expect(advanceAlarm(alarm, new Date('2027-05-14T07:46+01:00')).ringingSince).toBe(
      '2027-05-14T06:45:00.000Z',
    );
  });

  test('an alarm still rings after the system clock is set back a year', () => {
    const alarm = advanceAlarm(armAlarm(buildAlarm(), new Date('2028-04-09')), new Date(SAMPLE_TIME));
    expect(advanceAlarm(alarm, new Date('2027-04-09T06:45Z')).ringingSince).not.toBeNull();
  });

  test('a small backward correction of the clock does not repeat a ring', () => {
    const ringTime = new Date('2027-04-09T06:45Z');
    const alarm = advanceAlarm(
      armAlarm(buildAlarm({ repeatDays: EVERY_DAY }), ringTime),
      new Date(ringTime - 5000),
    );
    expect(advanceAlarm(alarm, ringTime).ringingSince).toBeNull();
  });
});
