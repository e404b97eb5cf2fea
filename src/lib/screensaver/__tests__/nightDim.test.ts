import { isWithinDimWindow } from '../nightDim';

test.each([
  ['22:00', '06:00', '21:59', false],
  ['22:00', '06:00', '22:00', true],
  ['22:00', '06:00', '00:00', true],
  ['22:00', '06:00', '05:59', true],
  ['22:00', '06:00', '06:00', false],
  ['02:00', '08:00', '02:00', true],
  ['02:00', '08:00', '07:59', true],
  ['02:00', '08:00', '08:00', false],
  ['02:00', '08:00', '23:00', false],
  ['22:00', '22:00', '22:00', false],
  ['22:00', '22:00', '03:00', false],
])('the window from %s to %s includes %s: %s', (dimStart, dimEnd, time, expected) => {
  expect(isWithinDimWindow({ dimStart, dimEnd }, new Date(`2027-04-09T${time}`))).toBe(expected);
});

test('the window follows the wall clock on the day that the clocks go forward', () => {
  expect(isWithinDimWindow({ dimStart: '22:00', dimEnd: '06:00' }, new Date('2027-03-28T05:00Z'))).toBe(
    false,
  );
});
