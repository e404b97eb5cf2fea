import { formatTrackTime } from '../descriptions';

test.each([
  [0, '0:00'],
  [59.9, '0:59'],
  [187, '3:07'],
  [3787, '1:03:07'],
])('formats %d s as %s', (totalSec, expectedText) => {
  expect(formatTrackTime(totalSec)).toBe(expectedText);
});
