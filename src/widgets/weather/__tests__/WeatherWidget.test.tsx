import { screen } from '@testing-library/react-native';

import { LOCALES } from '../../../../dev/fakes/system';
import { TOKYO } from '../../../../dev/sample/cities';
import { NEW_YORK } from '../../../../dev/sample/weather';
import { buildLayout } from '../../../../test/builders/layout';
import { buildScreenSettings } from '../../../../test/builders/settings';
import {
  advanceTime,
  openLayoutEditor,
  openWidgetOptions,
  pressButton,
  pressElement,
  setOnline,
  typeText,
} from '../../../../test/interactions';
import { relaunchApp, renderApp } from '../../../../test/renderApp';
import { MINUTE_MS } from '../../../lib/time/durations';

const records = {
  widgets: buildLayout(['weather', 0, 0, 4, 2]),
  screenSettings: [buildScreenSettings({ idleMin: 60 })],
};

async function searchCity(text) {
  await openLayoutEditor();
  await openWidgetOptions('Weather');
  await pressButton('Find a city');
  await typeText('Town or city', text);
  await advanceTime(300);
}

test('uses the units of the device’s locale', async () => {
  await renderApp({ records, locale: LOCALES['en-US'] });

  expect(screen.getByText('49°')).toBeOnTheScreen();
});

test('refreshes every 15 minutes', async () => {
  const services = await renderApp({ records });
  const fetchForecast = jest.spyOn(services.weather, 'fetchForecast');

  await advanceTime(44 * MINUTE_MS);

  expect(fetchForecast).toHaveBeenCalledTimes(2);
});

test('shows the cached forecast at launch without waiting for any service', async () => {
  const services = await renderApp({ records });
  jest.spyOn(services.permissions, 'getStatus').mockReturnValue(new Promise(() => {}));

  await relaunchApp(services);

  expect(screen.getByText('9°')).toBeOnTheScreen();
});

test('labels the forecast as soon as the network drops', async () => {
  const services = await renderApp({ records });

  await setOnline(services, false);

  expect(screen.getByText('Updated 07:42')).toBeOnTheScreen();
});

test('shows "Weather unavailable" when the cache is older than 6 hours', async () => {
  const services = await renderApp({ records });
  await setOnline(services, false);

  await relaunchApp(services, { now: '2027-04-09T13:43+01:00' });

  expect(screen.getByText('Weather unavailable')).toBeOnTheScreen();
});

test.each([
  ['weather', 'Weather', /Tokyo21°/],
  ['forecast', 'Forecast', /TokyoToday.*12°21°Sat/],
  ['airQuality', 'Air quality', /Tokyo58ModerateUS AQI/],
])('the %s widget shows its city and opens Weather on it', async (type, title, expectedText) => {
  await renderApp({
    records: { widgets: buildLayout(['weather', 0, 0, 4, 2], [type, 0, 2, 4, 3, { city: TOKYO }]) },
  });
  expect(screen.getAllByTestId(`widget-${type}`).at(-1)).toHaveTextContent(expectedText);

  await pressElement(screen.getAllByLabelText(`Open ${title}`).at(-1));

  expect(screen.getByRole('tab', { name: 'Tokyo', selected: true })).toBeOnTheScreen();
});

describe('a severe alert', () => {
  const widgets = buildLayout(['weather', 0, 0, 4, 2, { city: NEW_YORK }]);

  test('shows on the weather widget', async () => {
    await renderApp({ records: { widgets } });

    expect(screen.getByTestId('widget-weather')).toHaveTextContent(/High Wind Warning until 05:00/);
  });

  test('shows on the screensaver, where the weather keeps refreshing', async () => {
    const services = await renderApp({ records: { widgets } });

    await advanceTime(16 * MINUTE_MS);
    await setOnline(services, false);

    expect(screen.getByText('High Wind Warning until 05:00')).toBeOnTheScreen();
    expect(screen.getByTestId('inline-weather')).toHaveTextContent(/10°.*Updated 07:52/);
  });
});

describe('the city search', () => {
  test('gives weather without the location permission', async () => {
    await renderApp({ records, accessStatus: 'denied' });

    await searchCity('  sao   PAULO ');
    await pressButton('São Paulo, Brazil');
    await pressButton('Close');
    await pressButton('Done');

    expect(screen.getByTestId('widget-weather')).toHaveTextContent(/São Paulo\d+°/);
  });

  test.each([
    ['no match', 'Atlantis', true, 'No places found'],
    ['no network', 'Lisbon', false, 'Can’t search right now'],
    ['a query over the limit', 'a'.repeat(101), true, 'Too long by 1. The limit is 100 characters.'],
  ])('explains %s', async (_description, text, isOnline, expectedMessage) => {
    await renderApp({ records, isOnline });

    await searchCity(text);

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });
});
