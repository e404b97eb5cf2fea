import { BRISTOL, LISBON, TOKYO } from '../../../../dev/sample/cities';
import { buildLayout } from '../../../../test/builders/layout';
import { selectMainCity } from '../locations';

test.each([
  [
    'the city of the first weather widget in reading order',
    buildLayout(['weather', 0, 4, 4, 2, { city: TOKYO }], ['weather', 4, 0, 4, 2, { city: BRISTOL }]),
    true,
    BRISTOL,
  ],
  ['the current location without a widget', [], true, null],
  ['the first saved city without the permission', buildLayout(['weather', 0, 0, 4, 2]), false, LISBON],
])('the main location is %s', (_description, layout, canLocate, expectedCity) => {
  expect(selectMainCity(layout, [LISBON], canLocate)).toEqual(expectedCity);
});
