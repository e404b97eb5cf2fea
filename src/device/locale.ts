import { getCalendars, getLocales } from 'expo-localization';

import type { LocaleSource } from '../services/system';

export const deviceLocale: LocaleSource = {
  getLocale: () => {
    const [{ languageTag, temperatureUnit }] = getLocales();
    const [{ uses24hourClock }] = getCalendars();
    return {
      languageTag,
      uses24HourClock: uses24hourClock ?? true,
      units: temperatureUnit === 'fahrenheit' ? 'imperial' : 'metric',
    };
  },
};
