import { BRISTOL } from '../../../../dev/sample/cities';
import { buildForecastResponse } from '../../../../test/builders/weather';
import { startLoopbackServer } from '../../../../test/loopbackServer';
import { createHttpClient } from '../../httpClient';
import { createWeatherSource } from '../createWeatherSource';

test('sends coordinates rounded to two decimals', async () => {
  const server = await startLoopbackServer((_request, response) =>
    response.end(JSON.stringify(buildForecastResponse())),
  );

  await createWeatherSource(createHttpClient(), { forecast: server.url }).fetchForecast(BRISTOL);

  expect(Object.fromEntries(server.requests[0].url.searchParams)).toMatchObject({
    latitude: '51.46',
    longitude: '-2.6',
  });
});
