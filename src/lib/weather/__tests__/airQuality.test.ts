import { getAqiCategory, getAqiScale } from '../airQuality';

test.each([
  ['America/Denver', 50, 'Good', 'US AQI'],
  ['America/Denver', 70, 'Moderate', 'US AQI'],
  ['Asia/Kolkata', 620, 'Hazardous', 'US AQI'],
  ['Europe/London', 20, 'Good', 'European AQI'],
  ['Europe/London', 70, 'Poor', 'European AQI'],
  ['Atlantic/Reykjavik', 101, 'Extremely poor', 'European AQI'],
])('in %s an index of %i is %s on the %s scale', (timeZone, aqi, expectedLabel, expectedName) => {
  const scale = getAqiScale(timeZone);

  expect([getAqiCategory(aqi, scale).label, scale.name]).toEqual([expectedLabel, expectedName]);
});
