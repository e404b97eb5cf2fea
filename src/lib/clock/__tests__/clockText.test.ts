import { LOCALES } from '../../../../dev/fakes/system';
import { SAMPLE_CITY_RESULTS } from '../../../../dev/sample/cities';
import { formatTime } from '../../time/format';
import { formatCountdown, formatRepeatDays, formatTimeUntilRing } from '../clockFormat';
import { rankLaps } from '../stopwatch';
import { spellTime } from '../timeInWords';
import { getTimerDurationError } from '../timer';
import { getCityTime } from '../worldClock';

const locale = LOCALES['en-GB'];

test.each([
  ['Kolkata', '17:30', 'Today', '+5 h 30 min', false],
  ['Kathmandu', '17:45', 'Today', '+5 h 45 min', false],
  ['Auckland', '01:00', 'Tomorrow', '+13 h', false],
  ['São Paulo', '09:00', 'Today', '−3 h', true],
  ['Lisbon', '12:00', 'Today', 'same time', true],
])('at noon in London in January, %s shows %s', (name, time, dayText, offsetText, isDaytime) => {
  const { city } = SAMPLE_CITY_RESULTS.find((result) => result.city.name === name);
  const { localTime, ...description } = getCityTime(city, new Date('2027-01-15T12:00Z'), locale);
  expect(formatTime(localTime, locale)).toBe(time);
  expect(description).toEqual({ dayText, offsetText, isDaytime });
});

test.each([
  ['00:00', 'it’s twelve o’clock'],
  ['12:01', 'one minute past twelve'],
  ['07:30', 'half past seven'],
  ['07:37', 'twenty-three minutes to eight'],
  ['23:45', 'quarter to twelve'],
])('%s is spelled "%s"', (time, expected) => {
  expect(spellTime(new Date(`2027-04-09T${time}`)).join(' ')).toBe(expected);
});

test.each([
  [0, '0:00'],
  [252, '4:12'],
  [59.9, '0:59'],
  [3605, '1:00:05'],
])('%i seconds count down as %s', (totalSec, expected) => {
  expect(formatCountdown(totalSec)).toBe(expected);
});

test.each([
  ['09T15:02', '7 h 20 min'],
  ['11T08:42', '2 d 1 h'],
  ['09T07:42:30', '1 min'],
])('a ring on %s is in %s', (time, expected) => {
  expect(formatTimeUntilRing(new Date(`2027-04-${time}`), new Date('2027-04-09T07:42'))).toBe(
    `Rings in ${expected}`,
  );
});

test.each([
  [[], 'Once'],
  [[0, 6], 'Weekends'],
  [[0, 3, 3], 'Wed, Sun'],
])('repeat days %j read %s', (days, expected) => {
  expect(formatRepeatDays(days, locale)).toBe(expected);
});

test.each([0, -5, NaN, Infinity, 86_401])(
  'a duration of %p seconds is refused with a message',
  (durationSec) => {
    expect(getTimerDurationError(durationSec)).toMatch(/1 second|24 hours/);
  },
);

test('equal laps have no best or worst', () => {
  expect(rankLaps([500, 500]).map(({ rank }) => rank)).toEqual([null, null]);
});
