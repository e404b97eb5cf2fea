import { buildForecastResponse } from '../../../../test/builders/weather';
import { setDeviceTimeZone } from '../../../../test/time';
import { parseForecast } from '../parseForecast';

test('reads hour labels with the reply’s offset, not the device’s zone', () => {
  setDeviceTimeZone('America/Los_Angeles');

  expect(parseForecast(buildForecastResponse()).hourly[0].time).toBe(Date.parse('2027-04-09T06:00Z'));
});

test('maps a missing column to null values', () => {
  const forecast = parseForecast(buildForecastResponse({ hourly: { time: ['2027-04-09T07:00'] } }));

  expect(forecast.hourly[0].temperatureC).toBeNull();
});

test('refuses a reply without current conditions, and names the field', () => {
  expect(() => parseForecast(buildForecastResponse({ current: undefined }))).toThrow(/current/);
});
