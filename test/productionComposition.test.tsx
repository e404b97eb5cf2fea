import './expoModuleMocks';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { render, screen } from '@testing-library/react-native';

import { App } from '../App';
import { buildLayout } from './builders/layout';
import { buildForecastResponse } from './builders/weather';
import { startLoopbackServer } from './loopbackServer';
import { installFakeTimers } from './time';
import { serializeRecords } from '../dev/fakes/storage';
import { BUILD_SETTINGS } from '../src/device/buildSettings';
import { createDeviceServices } from '../src/device/createDeviceServices';
import { createSharedProfile } from '../src/lib/profiles/profile';

test('the production services show the temperature from a loopback server on Today', async () => {
  const body = buildForecastResponse({ current: { temperature_2m: 37.2, weather_code: 0, is_day: 1 } });
  const server = await startLoopbackServer((_request, response) => response.end(JSON.stringify(body)));
  const weatherEndpoints = Object.fromEntries(
    Object.keys(BUILD_SETTINGS.weatherEndpoints).map((name) => [name, `${server.url}/${name}`]),
  );
  await AsyncStorage.multiSet([
    ...serializeRecords({
      profiles: [createSharedProfile(new Date())],
      widgets: buildLayout(['weather', 0, 0, 4, 3]),
    }),
  ]);
  installFakeTimers();

  render(<App services={createDeviceServices({ ...BUILD_SETTINGS, weatherEndpoints })} />);

  expect(await screen.findByText('37°', {}, { interval: 1, timeout: 9000 })).toBeOnTheScreen();
});
