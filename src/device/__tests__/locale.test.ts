import { getCalendars, getLocales } from 'expo-localization';

import { deviceLocale } from '../locale';

jest.mock('expo-localization', () => ({ getCalendars: jest.fn(), getLocales: jest.fn() }));

test('maps the settings of an American device', () => {
  getLocales.mockReturnValue([{ languageTag: 'en-US', temperatureUnit: 'fahrenheit' }]);
  getCalendars.mockReturnValue([{ uses24hourClock: false, firstWeekday: 1 }]);

  expect(deviceLocale.getLocale()).toEqual({
    languageTag: 'en-US',
    weekStartsOn: 0,
    uses24HourClock: false,
    units: 'imperial',
  });
});

test('unknown settings give Monday, 24-hour time and metric units', () => {
  getLocales.mockReturnValue([{ languageTag: 'en', temperatureUnit: null }]);
  getCalendars.mockReturnValue([{ uses24hourClock: null, firstWeekday: null }]);

  expect(deviceLocale.getLocale()).toMatchObject({ weekStartsOn: 1, uses24HourClock: true, units: 'metric' });
});
