import { buildForecastResponse } from '../../../../test/builders/weather';
import { setDeviceTimeZone } from '../../../../test/time';
import { parseForecast } from '../parseForecast';

const parseWith = (overrides) => parseForecast(buildForecastResponse(overrides));
const getEpochSeconds = (text) => Date.parse(text) / 1000;

test('reads hour labels with the reply’s offset, not the device’s zone', () => {
  setDeviceTimeZone('America/Los_Angeles');

  expect(parseWith().hourly[0].time).toBe(Date.parse('2027-04-09T06:00Z'));
});

test('applies the reply’s one offset to a label after a daylight saving change', () => {
  const { daily } = parseWith({
    utc_offset_seconds: 0,
    daily: { time: ['2027-03-29'], sunrise: ['2027-03-29T05:50'] },
  });

  expect(daily[0].sunrise).toBe(Date.parse('2027-03-29T06:50+01:00'));
});

test('reads epoch seconds as instants', () => {
  const { hourly } = parseWith({ hourly: { time: [getEpochSeconds('2027-04-09T06:00Z')] } });

  expect(hourly[0].time).toBe(Date.parse('2027-04-09T06:00Z'));
});

test('keeps the date of a day given in epoch seconds after daylight saving ends', () => {
  const { daily } = parseWith({ daily: { time: [getEpochSeconds('2027-11-02T00:00+01:00')] } });

  expect(daily[0].date).toBe('2027-11-02');
});

test.each([
  ['temperature_2m_max', '°F', 50, 'highC', 10],
  ['wind_speed_10m_max', 'mp/h', 10, 'windSpeedKmh', 16.09],
  ['wind_speed_10m_max', 'm/s', 10, 'windSpeedKmh', 36],
  ['wind_speed_10m_max', 'kn', 10, 'windSpeedKmh', 18.52],
  ['precipitation_sum', 'inch', 0.5, 'precipitationMm', 12.7],
])('converts %s from %s', (name, unit, value, field, expectedValue) => {
  const { daily } = parseWith({
    daily: { time: ['2027-04-09'], [name]: [value] },
    daily_units: { [name]: unit },
  });

  expect(daily[0][field]).toBeCloseTo(expectedValue);
});

test('applies each section’s own units', () => {
  const { current, hourly } = parseWith({
    current: { temperature_2m: 32 },
    current_units: { temperature_2m: '°F' },
  });

  expect([current.temperatureC, hourly[0].temperatureC]).toEqual([0, 8.8]);
});

test.each([[undefined], [null], [[null]], [[]]])('maps the column %j to null values', (column) => {
  const { hourly } = parseWith({
    hourly: { time: ['2027-04-09T07:00'], temperature_2m: column },
    hourly_units: { temperature_2m: '°F' },
  });

  expect(hourly[0].temperatureC).toBeNull();
});

test('derives a missing is_day from sunrise and sunset', () => {
  const { hourly } = parseWith({
    hourly: { time: ['2027-04-09T06:00', '2027-04-09T07:00'] },
    daily: { time: ['2027-04-09'], sunrise: ['2027-04-09T06:29'], sunset: ['2027-04-09T19:54'] },
  });

  expect(hourly.map(({ isDay }) => isDay)).toEqual([false, true]);
});

test.each([
  ['day', '2027-04-10T00:00'],
  ['night', '2027-04-09T00:00'],
])('gives a polar %s no sunrise or sunset', (polarPeriod, sunset) => {
  const { daily } = parseWith({
    daily: { time: ['2027-04-09'], sunrise: ['2027-04-09T00:00'], sunset: [sunset] },
  });

  expect(daily[0]).toMatchObject({ sunrise: null, sunset: null, polarPeriod });
});

test.each([
  [{ hourly: undefined }, /hourly/],
  [{ timezone: 'Nowhere/Land' }, /Unknown time zone/],
  [{ current_units: { temperature_2m: 'K' } }, /temperature_2m has unknown unit K/],
])('refuses %j and names the cause', (overrides, expectedMessage) => {
  expect(() => parseWith(overrides)).toThrow(expectedMessage);
});
