import { formatTemperature } from '../temperature';

test.each([
  [-0.4, 'metric', '0°'],
  [0, 'metric', '0°'],
  [-0.6, 'metric', '-1°'],
  [null, 'metric', '–'],
  [20, 'imperial', '68°'],
  [-17.9, 'imperial', '0°'],
])('formats %s °C in %s units as %s', (temperatureC, units, expectedText) => {
  expect(formatTemperature(temperatureC, units)).toBe(expectedText);
});
