import { screen } from '@testing-library/react-native';

import { BRISTOL, LISBON, TOKYO } from '../../../../dev/sample/cities';
import { buildSampleForecast } from '../../../../dev/sample/forecast';
import { NEW_YORK } from '../../../../dev/sample/weather';
import { buildAlert } from '../../../../test/builders/weather';
import {
  advanceTime,
  openPage,
  pressButton,
  pressControl,
  setFaultMode,
  setLifecycleState,
  setOnline,
} from '../../../../test/interactions';
import { relaunchApp } from '../../../../test/renderApp';
import { recordRenders } from '../../../../test/renderRecorder';
import { renderWeatherPage } from '../../../../test/renderWeatherPage';
import { setDeviceTimeZone } from '../../../../test/time';
import { MINUTE_MS } from '../../../lib/time/durations';

const getLabels = (testId) =>
  screen.getAllByTestId(testId).map(({ props }) => props['aria-label'] ?? props.accessibilityLabel);
const mockRequest = (method, implementation) => (services) =>
  void jest.spyOn(services.weather, method).mockImplementation(implementation);

test('shows the days and hours of the city’s zone', async () => {
  setDeviceTimeZone('America/Los_Angeles');

  await renderWeatherPage({ cities: [TOKYO], now: '2027-06-07T18:00-07:00' });

  expect(getLabels('forecast-day')[0]).toMatch(/^Tuesday,? 8 June, Rain, high 21°, low 12°/);
  expect(getLabels('forecast-hour').slice(0, 2)).toEqual(['Now, Clear, 19°', '11:00, Clear, 20°']);
  expect(screen.getByLabelText('Sunset, 19:54, Sunrise 6:29')).toBeOnTheScreen();
});

test('shows no negative zero, and a dash for a missing temperature', async () => {
  const prepareServices = mockRequest('fetchForecast', async () => {
    const forecast = buildSampleForecast(BRISTOL, new Date());
    [-0.4, 0, -0.6, null].forEach((value, index) => (forecast.hourly[8 + index].temperatureC = value));
    return forecast;
  });

  await renderWeatherPage({ prepareServices });

  const temperatures = getLabels('forecast-hour').map((label) => label.split(', ')[2]);
  expect(temperatures.slice(1, 5)).toEqual(['0°', '0°', '-1°', '–']);
});

test('advances the ten days at midnight, also offline', async () => {
  const services = await renderWeatherPage({ now: '2027-12-31T23:59Z' });
  await setOnline(services, false);

  await advanceTime(2 * MINUTE_MS);

  expect(getLabels('forecast-day').at(-1)).toMatch(/10 January/);
});

test('a tap on a day shows that day’s detail', async () => {
  await renderWeatherPage();

  await pressButton(/13 April/);

  expect(screen.getByLabelText('Top wind, 26, km/h, South-west')).toBeOnTheScreen();
  expect(getLabels('forecast-hour')[12]).toMatch(/^12:00, Thunderstorm/);
});

test('shows another city after the selected one is removed', async () => {
  await renderWeatherPage({ cities: [BRISTOL, LISBON] });
  await pressControl('tab', 'Lisbon');

  await pressButton('Edit cities');
  await pressButton('Remove Lisbon');
  await pressButton('Close');

  expect(screen.getByRole('tab', { name: 'Bristol', selected: true })).toBeOnTheScreen();
});

test('offers a city search when location is denied', async () => {
  await renderWeatherPage();

  await pressControl('tab', 'My location');

  expect(screen.getByRole('button', { name: 'Find a city' })).toBeOnTheScreen();
});

test('does not animate, render or refresh while off screen', async () => {
  const services = await renderWeatherPage({ now: '2027-04-09T15:50+01:00' });
  const fetchForecast = jest.spyOn(services.weather, 'fetchForecast');
  expect(screen.getByTestId('sky-rain')).toBeOnTheScreen();

  await openPage('Today');
  const renderedNames = await recordRenders(() => advanceTime(20 * MINUTE_MS, 5 * MINUTE_MS));

  expect(screen.queryByTestId('sky-rain', { includeHiddenElements: true })).toBeNull();
  expect(renderedNames).not.toContain('AlertBanner');
  expect(fetchForecast).not.toHaveBeenCalled();
});

test.each([
  ['70, Poor', async () => ({ us: 120, european: 70 })],
  ['–, Not available here', async () => ({ us: null, european: null })],
  ['–, Couldn’t check', () => Promise.reject(new Error('Refused'))],
  ['–, Checking…', () => new Promise(() => {})],
])('shows the forecast with the air quality "%s" and its scale', async (expectedText, fetchAirQuality) => {
  await renderWeatherPage({ prepareServices: mockRequest('fetchAirQuality', fetchAirQuality) });

  expect(screen.getByLabelText(`Air quality, ${expectedText} European AQI`)).toBeOnTheScreen();
  expect(screen.getByText('Rain from 15:00')).toBeOnTheScreen();
});

describe('alerts', () => {
  const prepareServices = mockRequest('fetchAlerts', async () => ({
    status: 'checked',
    alerts: [buildAlert()],
  }));

  test.each([
    ['checked', 'No alerts'],
    ['notCovered', 'Official alerts: not covered here'],
    ['failed', 'Couldn’t check for alerts'],
  ])('the status %s reads "%s"', async (status, expectedText) => {
    await renderWeatherPage({
      cities: [LISBON],
      prepareServices: mockRequest('fetchAlerts', async () => ({ status, alerts: [] })),
    });

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test('does not claim that there are none while offline', async () => {
    const services = await renderWeatherPage({ cities: [{ ...NEW_YORK, lat: 40 }] });

    await setOnline(services, false);

    expect(screen.getByText('Couldn’t check for alerts')).toBeOnTheScreen();
  });

  test('labels a notice that comes from the forecast', async () => {
    await renderWeatherPage();

    expect(screen.getByLabelText('Gale-force gusts until 21:00. From the forecast')).toBeOnTheScreen();
  });

  test('the banner opens the full text and its issuer', async () => {
    await renderWeatherPage({ prepareServices });

    await pressButton('Flood Warning until 17:00');

    expect(screen.getByLabelText('Alerts')).toHaveTextContent(
      /The river is rising.Move to higher ground.Issued by NWS Example/,
    );
  });

  test('the banner disappears when the alert ends, also offline', async () => {
    const services = await renderWeatherPage({ prepareServices, now: '2027-04-09T16:59+01:00' });
    await setOnline(services, false);
    expect(screen.getByText(/^Flood Warning/)).toBeOnTheScreen();

    await advanceTime(2 * MINUTE_MS);

    expect(screen.queryByText(/^Flood Warning/)).not.toBeOnTheScreen();
  });
});

describe('refreshing', () => {
  test('resumes after a failure', async () => {
    const services = await renderWeatherPage({ now: '2027-04-09T10:00+01:00' });
    await setFaultMode(services, 'weather', 'failing');
    await advanceTime(20 * MINUTE_MS, 5 * MINUTE_MS);
    expect(screen.getByText('Updated 10:00')).toBeOnTheScreen();

    await setFaultMode(services, 'weather', 'normal');
    await advanceTime(10 * MINUTE_MS, 5 * MINUTE_MS);

    expect(screen.getByTestId('current-weather')).not.toHaveTextContent(/Updated/);
  });

  test.each(['fetchForecast', 'fetchAlerts'])(
    'starts on reconnect, but not while %s is in flight',
    async (method) => {
      const services = await renderWeatherPage();
      const fetchForecast = jest.spyOn(services.weather, 'fetchForecast');
      jest.spyOn(services.weather, method).mockReturnValue(new Promise(() => {}));

      for (const isOnline of [false, true, false, true]) await setOnline(services, isOnline);
      await advanceTime(16 * MINUTE_MS, 8 * MINUTE_MS);

      expect(fetchForecast).toHaveBeenCalledTimes(1);
    },
  );

  test('starts on wake', async () => {
    const services = await renderWeatherPage();
    const fetchForecast = jest.spyOn(services.weather, 'fetchForecast');
    await setLifecycleState(services, 'background');
    await advanceTime(6 * MINUTE_MS);

    await setLifecycleState(services, 'active');

    expect(fetchForecast).toHaveBeenCalledTimes(1);
  });

  test('replaces a cache older than 6 hours with a retry button', async () => {
    const services = await renderWeatherPage();
    await setFaultMode(services, 'weather', 'failing');
    await relaunchApp(services, { now: '2027-04-09T13:43+01:00' });
    await openPage('Weather');
    expect(screen.getByText('Weather unavailable')).toBeOnTheScreen();

    await setFaultMode(services, 'weather', 'normal');
    await pressButton('Try again');

    expect(screen.getByText('Rain from 15:00')).toBeOnTheScreen();
  });
});
