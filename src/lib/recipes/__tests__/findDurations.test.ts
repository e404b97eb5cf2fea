import fc from 'fast-check';

import { findDurations } from '../findDurations';

function findMinutes(text) {
  return findDurations(text).map(({ durationSec }) => durationSec / 60);
}

test.each(
  Object.entries({
    '10 minutes': 10,
    '10  MINS': 10,
    '1 min': 1,
    '2 hours': 120,
    '2 hrs': 120,
    '30 seconds': 0.5,
    '30 secs': 0.5,
    '5mins': 5,
    '10-15 minutes': 10,
    '10–15 minutes': 10,
    '3 or 4 minutes': 3,
    '35 to 40 minutes at 180 C': 35,
    'between 5 and 8 minutes': 5,
    '1 hr 30 mins': 90,
    '1 hour and 30 minutes': 90,
    '1hr30mins': 90,
    '1½ hours': 90,
    '1 ½ minutes': 1.5,
    '½ hour': 30,
    '1 1/2 hours': 90,
    '1-1/2 hours': 90,
    '1.5 hours': 90,
    '1,5 hours': 90,
    '5 more minutes': 5,
    'a 30-second burst': 0.5,
    'five minutes': 5,
    'one hour': 60,
    'twenty five minutes': 25,
    'seventeen minutes': 17,
    'a hundred and ten minutes': 110,
    'a minute': 1,
    'an hour': 60,
    'another minute': 1,
    'half an hour': 30,
    'a half hour': 30,
    'a quarter of an hour': 15,
    'three quarters of an hour': 45,
    'an hour and a half': 90,
    'four and a half hours': 270,
    '4 minutes per side': 4,
    'every 10 minutes': 10,
    '1½-2 hours': 90,
    '1-1½ hours': 60,
    '50 mins - 1 hr': 50,
    '1 hr-1 hr 30 mins': 60,
    '3 days': 4320,
    '2 weeks': 20160,
  }),
)('"%s" is one duration of %d min', (phrase, expectedMinutes) => {
  expect(findMinutes(`Cook for ${phrase}, uncovered.`)).toEqual([expectedMinutes]);
});

test.each([
  'Add a second layer',
  'Wait a few minutes',
  'Chill overnight',
  'Stir twice a day',
  'Add 2 minced cloves',
  'Roll to one-eighth of an inch',
])('"%s" has no duration', (text) => {
  expect(findDurations(text)).toEqual([]);
});

test('separate durations are listed in order', () => {
  expect(findMinutes('Roast for 1 hour and rest for 10 minutes.')).toEqual([60, 10]);
});

test('the span indexes the original text', () => {
  const text = 'set  a timer for an hour  and a half please';
  const [{ startIndex, endIndex }] = findDurations(text);

  expect(text.slice(startIndex, endIndex)).toBe('an hour  and a half');
});

test('arbitrary text gives only positive whole seconds', () => {
  const unit = fc.constantFrom(
    '1',
    '0',
    '/',
    '½',
    '.',
    ' ',
    '-',
    'a ',
    'half',
    ' and ',
    'hour',
    'min',
    'twenty',
  );
  fc.assert(
    fc.property(fc.string({ unit, size: 'medium' }), (text) =>
      findDurations(text).every(({ durationSec }) => Number.isInteger(durationSec) && durationSec > 0),
    ),
    { numRuns: 500 },
  );
});
