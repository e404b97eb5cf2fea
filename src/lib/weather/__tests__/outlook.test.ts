import { LOCALES } from '../../../../dev/fakes/system';
import { BRISTOL } from '../../../../dev/sample/cities';
import { buildSampleForecast } from '../../../../dev/sample/forecast';
import { describeOutlook, describeSteadyOutlook } from '../outlook';

test.each([
  ['07:42', 'Rain from 15:00'],
  ['15:30', 'Rain until 18:00'],
  ['20:00', null],
])('describes the outlook at %s as %s', (time, expectedOutlook) => {
  const now = new Date(`2027-04-09T${time}+01:00`);

  expect(describeOutlook(buildSampleForecast(BRISTOL, now), now, LOCALES['en-GB'])).toBe(expectedOutlook);
});

test.each([
  [3, 'Dry for the next 12 hours'],
  [73, 'Snow for the next 12 hours'],
  [null, null],
])('describes 12 hours of weather code %s as %s', (weatherCode, expectedOutlook) => {
  const now = new Date('2027-04-09T12:00Z');
  const hourly = buildSampleForecast(BRISTOL, now).hourly.map((hour) => ({ ...hour, weatherCode }));

  expect(describeSteadyOutlook({ current: { weatherCode }, hourly }, now)).toBe(expectedOutlook);
});
