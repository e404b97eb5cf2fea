import { BRISTOL } from '../../../../dev/sample/cities';
import { buildSampleForecast } from '../../../../dev/sample/forecast';
import { selectHoursOfDay } from '../forecastSelectors';

test.each([
  ['2027-03-28', 23],
  ['2027-04-09', 24],
  ['2027-10-31', 25],
])('%s in London has %i hours', (date, expectedCount) => {
  expect(selectHoursOfDay(buildSampleForecast(BRISTOL, new Date(date)), date)).toHaveLength(expectedCount);
});
