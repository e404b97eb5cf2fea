import { describePrecipitation, describeUvIndex, describeWind } from '../measurements';

test.each([
  ['metric', 225, { value: '28', unit: 'km/h', detail: 'South-west' }],
  ['imperial', 350, { value: '17', unit: 'mph', detail: 'North' }],
])('describes wind in %s units', (units, windDirectionDeg, expectedReading) => {
  expect(describeWind({ windSpeedKmh: 28, windDirectionDeg }, units)).toEqual(expectedReading);
});

test.each([
  [2.4, '2', 'Low'],
  [2.5, '3', 'Moderate'],
  [11, '11', 'Extreme'],
  [null, '–', 'No reading'],
])('gives a UV index of %s the category of its rounded value', (uvIndex, value, detail) => {
  expect(describeUvIndex(uvIndex)).toEqual({ value, detail });
});

test('converts precipitation to inches', () => {
  expect(describePrecipitation({ precipitationProbability: 70, precipitationMm: 12.7 }, 'imperial')).toEqual({
    value: '70%',
    detail: 'Total 0.5 in',
  });
});
