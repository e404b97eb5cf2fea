import { BRISTOL, TOKYO } from '../../../../dev/sample/cities';
import { buildForecastResponse, buildNwsResponse } from '../../../../test/builders/weather';
import { startLoopbackServer } from '../../../../test/loopbackServer';
import { createHttpClient } from '../../httpClient';
import { createWeatherSource, WEATHER_ENDPOINTS } from '../createWeatherSource';

const DENVER = { lat: 39.73915, lon: -104.9847 };
const TORONTO = { lat: 43.70011, lon: -79.4163 };
const BERLIN = { lat: 52.52437, lon: 13.41053 };

const VALID_REPLIES = {
  '/forecast': buildForecastResponse(),
  '/airQuality': { current: { us_aqi: 50.6, european_aqi: null } },
  '/nws': buildNwsResponse({}),
  '/eccc': { features: [] },
  '/brightSky': { alerts: [] },
};

async function startSource(sendResponse, timeoutMs) {
  const { url, requests } = await startLoopbackServer((request, response) =>
    sendResponse(response, request.url.split('?')[0]),
  );
  const endpoints = Object.fromEntries(
    Object.keys(WEATHER_ENDPOINTS).map((name) => [name, `${url}/${name}`]),
  );
  return { requests, source: createWeatherSource(createHttpClient({ timeoutMs }), endpoints) };
}

function startProviders(statusesByPath = {}) {
  return startSource((response, path) =>
    response.writeHead(statusesByPath[path] ?? 200).end(JSON.stringify(VALID_REPLIES[path])),
  );
}

test.each([
  ['fetchForecast', ['timezone', 'current', 'hourly', 'daily', 'forecast_days']],
  ['fetchAirQuality', ['current']],
])('%s sends rounded coordinates and nothing else about the city', async (method, expectedNames) => {
  const { source, requests } = await startProviders();

  await source[method](BRISTOL);

  const { latitude, longitude, ...otherParameters } = Object.fromEntries(requests[0].url.searchParams);
  expect([latitude, longitude]).toEqual(['51.46', '-2.6']);
  expect(Object.keys(otherParameters)).toEqual(expectedNames);
});

test.each([
  [DENVER, ['/nws?point=39.74,-104.98&status=actual']],
  [TORONTO, ['/nws?point=43.7,-79.42&status=actual', '/eccc?f=json&bbox=-79.42,43.7,-79.42,43.7']],
  [BERLIN, ['/brightSky?lat=52.52&lon=13.41']],
  [{ lat: 64.18, lon: -51.72 }, []],
  [BRISTOL, []],
])('sends %j, rounded, only to the alert providers near it', async (coordinates, expectedUrls) => {
  const { source, requests } = await startProviders();

  await source.fetchAlerts(coordinates);

  expect(requests.map(({ url }) => decodeURIComponent(url.pathname + url.search))).toEqual(expectedUrls);
});

test.each([
  [BERLIN, {}, 'checked', 0],
  [BERLIN, { '/brightSky': 404 }, 'notCovered', 0],
  [DENVER, { '/nws': 400 }, 'notCovered', 0],
  [DENVER, { '/nws': 404 }, 'failed', 0],
  [TORONTO, { '/nws': 400 }, 'checked', 0],
  [TORONTO, { '/nws': 503 }, 'failed', 0],
  [TORONTO, { '/eccc': 503 }, 'failed', 1],
])(
  'reports the alerts of %j with statuses %j as %s',
  async (coordinates, statuses, expectedStatus, expectedCount) => {
    const { source } = await startProviders(statuses);

    const { status, alerts } = await source.fetchAlerts(coordinates);

    expect([status, alerts.length]).toEqual([expectedStatus, expectedCount]);
  },
);

test('returns a whole air-quality index, and null for a missing one', async () => {
  const { source } = await startProviders();

  expect(await source.fetchAirQuality(BRISTOL)).toEqual({ us: 51, european: null });
});

test('sends the next forecast request after one fails', async () => {
  const statuses = [503, 200];
  const { source } = await startSource((response, path) =>
    response.writeHead(statuses.shift()).end(JSON.stringify(VALID_REPLIES[path])),
  );

  const results = await Promise.allSettled([BRISTOL, TOKYO].map(source.fetchForecast));

  expect(results.map(({ status }) => status)).toEqual(['rejected', 'fulfilled']);
});

test.each([
  ['hangs', () => {}, 'timeout'],
  ['sends status 429', (response) => response.writeHead(429).end('{"error":true}'), 'refused'],
  ['sends HTML', (response) => response.end('<html>Sign in to Wi-Fi</html>'), 'invalidResponse'],
  ['sends truncated JSON', (response) => response.end('{"features":[],"current":{'), 'invalidResponse'],
  [
    'disconnects within the body',
    (response) => response.write('{"features":', () => response.destroy()),
    'unreachable',
  ],
])('reports a failure of each request when the server %s', async (_description, sendResponse, kind) => {
  const { source } = await startSource(sendResponse, kind === 'timeout' ? 50 : undefined);

  await expect(source.fetchForecast(DENVER)).rejects.toMatchObject({ kind });
  await expect(source.fetchAirQuality(DENVER)).rejects.toMatchObject({ kind });
  await expect(source.searchCities('Denver')).rejects.toMatchObject({ kind });
  for (const coordinates of [TORONTO, BERLIN])
    expect(await source.fetchAlerts(coordinates)).toEqual({ status: 'failed', alerts: [] });
});
