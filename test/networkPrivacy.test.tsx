import './expoModuleMocks';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { render, screen } from '@testing-library/react-native';
import axios from 'axios';

import { App } from '../App';
import { buildAlarm } from './builders/clock';
import { buildLayout } from './builders/layout';
import { buildNote } from './builders/notes';
import { buildSharedProfile } from './builders/profiles';
import { buildForecastResponse, buildSavedCities } from './builders/weather';
import { nativeStore } from './expoCalendarMock';
import {
  advanceTime,
  flushUpdates,
  openPage,
  pressButton,
  pressControl,
  setWindowSize,
  TABLET,
  typeText,
} from './interactions';
import { searchRecipes } from './recipeInteractions';
import { installFakeTimers } from './time';
import { serializeRecords } from '../dev/fakes/storage';
import { BUILD_SETTINGS } from '../src/device/buildSettings';
import { createDeviceServices } from '../src/device/createDeviceServices';
import { DATA_RECIPIENTS } from '../src/lib/about/providers';
import { HOUR_MS, MINUTE_MS } from '../src/lib/time/durations';

const CITIES = [
  { name: 'Secret flat', lat: 40.71427, lon: -74.00597, timeZone: 'America/New_York' },
  { name: 'Secret cabin', lat: 53.55014, lon: -113.46871, timeZone: 'America/Edmonton' },
  { name: 'Secret office', lat: 52.52437, lon: 13.41053, timeZone: 'Europe/Berlin' },
];

/** Recipe photos load through expo-image, from the addresses in a provider's reply. */
const IMAGE_HOSTS = ['upload.wikimedia.org', 'thumb.wikimedia.org'];

const ROUNDED_NUMBER = String.raw`-?\d+(\.\d{1,2})?`;
const ALLOWED_PARAMETERS = [
  new RegExp(`^(latitude|longitude|lat|lon|point|bbox)=${ROUNDED_NUMBER}(,${ROUNDED_NUMBER})*$`),
  /^(name=lisbon|s=soup|gsrsearch=soup incategory:Recipes)$/,
  // The remaining parameters are constants, which select the fields and format of a reply.
  /^(current|hourly|daily)=[a-z\d_,]+$/,
  /^(forecast_days|count|formatversion|pithumbsize|gsrnamespace|gsrlimit|gsroffset)=\d{1,3}$/,
  /^(timezone=auto|language=en|status=actual|f=json|format=json|action=query|origin=\*|generator=search)$/,
  /^(prop=revisions\|pageimages|rvprop=content|rvslots=main|piprop=thumbnail)$/,
];

async function storePrivateData() {
  nativeStore.calendars = [{ id: 'family', entityType: 'event', title: 'Secret calendar', isPrimary: true }];
  nativeStore.events = [
    {
      id: 'event-1',
      calendarId: 'family',
      title: 'Secret appointment',
      location: '1 Secret Street',
      startDate: '2027-04-09T09:00:00.000Z',
      endDate: '2027-04-09T10:00:00.000Z',
    },
  ];
  await AsyncStorage.multiSet([
    ...serializeRecords({
      alarms: [buildAlarm({ label: 'Secret alarm', enabled: false })],
      notes: [buildNote({ text: 'Secret note' })],
      profiles: [buildSharedProfile({ name: 'Secret family' })],
      savedCities: buildSavedCities(...CITIES),
      widgets: buildLayout(
        ['weather', 0, 0, 4, 3],
        ['notes', 4, 0, 4, 3],
        ['calendar', 0, 3, 4, 5],
        ['leaveTime', 4, 3, 4, 3],
      ),
    }),
  ]);
}

async function visitEveryPage() {
  for (const title of ['Home', 'Calendar', 'Music', 'Photos', 'Clock', 'Weather']) await openPage(title);
  for (const { name } of CITIES) await pressControl('tab', name);
  await pressButton('Add a city');
  await typeText('Town or city', 'lisbon');
  await advanceTime(300);
  await pressButton('Close');
  await openPage('Recipes');
  await searchRecipes('soup');
  await advanceTime(HOUR_MS, 10 * MINUTE_MS);
}

test('the production app sends only rounded coordinates or a query, and only to the listed providers', async () => {
  const requests = [];
  axios.defaults.adapter = async (config) => {
    requests.push(config);
    return { status: 200, data: buildForecastResponse(), headers: {}, config };
  };
  const otherTransport = jest.fn();
  Object.assign(globalThis, {
    fetch: otherTransport,
    WebSocket: otherTransport,
    XMLHttpRequest: otherTransport,
  });
  await storePrivateData();
  installFakeTimers();
  await setWindowSize(TABLET);

  render(<App services={createDeviceServices({ ...BUILD_SETTINGS, mealDbKey: 'key' })} />);
  await flushUpdates();
  expect(screen.getByTestId('page-today')).toHaveTextContent(/Secret note.*Secret appointment/);
  await visitEveryPage();

  const urls = requests.map((config) => new URL(axios.getUri(config)));
  const parameters = urls.flatMap(({ searchParams }) => [...searchParams].map((pair) => pair.join('=')));
  expect(new Set([...urls.map(({ host }) => host), ...IMAGE_HOSTS])).toEqual(
    new Set(DATA_RECIPIENTS.flatMap(({ hosts }) => hosts)),
  );
  expect(parameters.filter((text) => !ALLOWED_PARAMETERS.some((pattern) => pattern.test(text)))).toEqual([]);
  expect(urls.map(String).filter((url) => /secret|^http:/i.test(url))).toEqual([]);
  for (const { method, data, withCredentials, headers } of requests) {
    expect({ method, data, withCredentials, headers: headers.toJSON() }).toEqual({
      method: 'get',
      withCredentials: false,
      headers: { Accept: 'application/json, text/plain, */*', 'User-Agent': BUILD_SETTINGS.userAgent },
    });
  }
  expect(otherTransport).not.toHaveBeenCalled();
});
