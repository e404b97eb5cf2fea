import { TIME_ZONES } from '../../../../test/builders/calendar';
import { setDeviceTimeZone } from '../../../../test/time';
import { getNextBirthday, listUpcomingBirthdays } from '../birthday';

describe.each(TIME_ZONES)('in %s', (timeZone) => {
  beforeEach(() => setDeviceTimeZone(timeZone));

  test.each([
    ['2027-02-27T23:30', '2027-02-28', 27],
    ['2027-02-28T23:30', '2027-02-28', 27],
    ['2027-03-01T00:30', '2028-02-29', 28],
  ])('on %s a 29 February birthday next falls on %s', (now, expectedDay, age) => {
    expect(getNextBirthday({ year: 2000, month: 2, day: 29 }, new Date(now))).toEqual({
      date: new Date(`${expectedDay}T00:00`),
      age,
    });
  });
});

test.each([1604, 1900, null, 2030])('the birth year %s gives no age', (year) => {
  expect(getNextBirthday({ year, month: 5, day: 12 }, new Date('2027-04-09T12:00'))).toEqual({
    date: new Date('2027-05-12T00:00'),
    age: null,
  });
});

test('lists birthdays across the new year, counting a duplicate contact once', () => {
  const birthdays = [
    { name: 'Ann', year: null, month: 12, day: 1 },
    { name: 'Zoë', year: 1990, month: 1, day: 2 },
    { name: 'zoe', year: null, month: 1, day: 2 },
    { name: 'Bo', year: null, month: 12, day: 31 },
  ];

  expect(listUpcomingBirthdays(birthdays, new Date('2027-12-31T12:00'), 5).map(({ name }) => name)).toEqual([
    'Bo',
    'Zoë',
    'Ann',
  ]);
});
