import { buildScreenSettings } from './builders/settings';
import { buildSavedCities } from './builders/weather';
import { openPage } from './interactions';
import { renderApp } from './renderApp';
import { BRISTOL } from '../dev/sample/cities';

/** Opens Weather with location denied and `cities` saved. The other options go to `renderApp`. */
export async function renderWeatherPage({ cities = [BRISTOL], records, ...options } = {}) {
  const services = await renderApp({
    accessStatus: 'denied',
    records: {
      savedCities: buildSavedCities(...cities),
      screenSettings: [buildScreenSettings({ idleMin: 60 })],
      ...records,
    },
    ...options,
  });
  await openPage('Weather');
  return services;
}
