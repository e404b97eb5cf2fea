import { BRISTOL, TOKYO } from '../../dev/sample/cities';
import { buildSampleCacheEntry, NEW_YORK } from '../../dev/sample/weather';
import { buildLayout } from '../../test/builders/layout';
import { openPage, pressButton, SAMPLE_TIME, test } from '../support/fixtures';
import { defineScreenshot } from '../support/screenshots';

test.use({ contextOptions: { reducedMotion: 'no-preference' } });

const records = {
  widgets: buildLayout(
    ['weather', 0, 0, 4, 3, { city: NEW_YORK }],
    ['weather', 4, 0, 2, 2, { city: NEW_YORK }],
    ['airQuality', 4, 2, 2, 2, { city: BRISTOL }],
    ['airQuality', 4, 4, 2, 2, { city: TOKYO }],
    ['forecast', 0, 3, 4, 3, { city: BRISTOL }],
    ['forecast', 6, 2, 6, 6, { city: TOKYO }],
    ['forecast', 6, 0, 6, 2, { city: BRISTOL }],
    ['forecast', 0, 6, 3, 2, { city: BRISTOL }],
    ['airQuality', 3, 6, 3, 2, { city: NEW_YORK }],
  ),
  weatherCache: [
    ...[BRISTOL, NEW_YORK].map((city) => buildSampleCacheEntry(city, new Date(SAMPLE_TIME))),
    {
      ...buildSampleCacheEntry(TOKYO, new Date(SAMPLE_TIME)),
      aqi: 132,
      aqiCategory: 'Unhealthy for sensitive groups',
    },
  ],
};

function definePageScreenshot(name, options, prepareScreen) {
  defineScreenshot(name, options, async (page) => {
    await openPage(page, 'Weather');
    await page.waitForTimeout(500);
    await prepareScreen?.(page);
  });
}

definePageScreenshot('weather', {});
definePageScreenshot('weather-rain-end', { time: '2027-04-09T15:20+01:00' }, (page) =>
  page.getByLabel(/^Sunset/).scrollIntoViewIfNeeded(),
);
definePageScreenshot('weather-night-offline', { scenario: 'offline', records });
definePageScreenshot('weather-alert', { records }, (page) => pressButton(page, /^High Wind Warning/));
definePageScreenshot('weather-day', {}, (page) => page.getByTestId('forecast-day').nth(1).click());
definePageScreenshot('weather-cities', {}, (page) => pressButton(page, 'Edit cities'));
definePageScreenshot('weather-denied', { scenario: 'denied', records: { widgets: [], savedCities: [] } });
definePageScreenshot('weather-unavailable', { scenario: 'offline', records: { weatherCache: [] } });
defineScreenshot('weather-widgets', { records });
defineScreenshot('weather-widgets-offline', { scenario: 'offline', records });
defineScreenshot('weather-screensaver', { records }, (page) => page.clock.fastForward('11:00'));
