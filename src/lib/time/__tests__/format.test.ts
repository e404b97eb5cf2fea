import { LOCALES } from '../../../../dev/fakes/system';
import { setDeviceTimeZone } from '../../../../test/time';
import { convertToTimeZone, formatDate, formatTime } from '../format';

test.each([
  ['00:05', '12:05 AM'],
  ['12:05', '12:05 PM'],
])('formats %s on a 12-hour clock as %s', (time, expectedText) => {
  expect(formatTime(new Date(`2027-04-09T${time}`), LOCALES['en-US'])).toBe(expectedText);
});

test('formats the date of another time zone', () => {
  const date = convertToTimeZone(new Date('2027-06-07T18:00-07:00'), 'Asia/Tokyo');

  expect(formatDate(date, 'full', LOCALES['en-US'])).toBe('Tuesday, June 8');
});

test('follows a change of the device’s time zone', () => {
  const formatWeekday = () => formatDate(new Date('2027-06-08T01:00Z'), 'weekday', LOCALES['en-GB']);
  expect(formatWeekday()).toBe('Tuesday');

  setDeviceTimeZone('America/Los_Angeles');

  expect(formatWeekday()).toBe('Monday');
});
