import { getCalendars, getLocales } from 'expo-localization';

import type { WeekdayIndex } from '../lib/calendar/ranges';
import type { LocaleSource } from '../services/system';

export const deviceLocale: LocaleSource = {
  getLocale: () => {
    const [{ languageTag, temperatureUnit }] = getLocales();
    const [{ uses24hourClock, firstWeekday }] = getCalendars();
    return {
      languageTag,
      // The package counts weekdays from 1 for Sunday.
      weekStartsOn: firstWeekday ? ((firstWeekday - 1) as WeekdayIndex) : 1,
      uses24HourClock: uses24hourClock ?? true,
      units: temperatureUnit === 'fahrenheit' ? 'imperial' : 'metric',
    };
  },
};
