import { BRISTOL } from '../../dev/sample/cities';
import { buildSampleCacheEntry, NEW_YORK } from '../../dev/sample/weather';
import { buildLayout } from '../../test/builders/layout';
import { pressButton, SAMPLE_TIME, test } from '../support/fixtures';
import { bindPageScreenshot, defineScreenshot } from '../support/screenshots';

test.use({ contextOptions: { reducedMotion: 'no-preference' } });

const sampleTime = new Date(SAMPLE_TIME);
const records = {
  widgets: buildLayout(['weather', 0, 0, 4, 3, { city: NEW_YORK }]),
  weatherCache: [buildSampleCacheEntry(NEW_YORK, sampleTime)],
};
const bristolEntry = buildSampleCacheEntry(BRISTOL, sampleTime);
const snowEntry = { ...bristolEntry, current: { ...bristolEntry.current, weatherCode: 73 } };

function definePageScreenshot(name, options, prepareScreen) {
  bindPageScreenshot('Weather')(name, options, async (page) => {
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
definePageScreenshot('weather-snow', { records: { weatherCache: [snowEntry] } });
definePageScreenshot('weather-twilight', { time: '2027-04-09T20:00+01:00' });
definePageScreenshot('weather-loading', {
  records: { widgets: [], weatherCache: [] },
  faultModes: { weather: 'slow' },
});
defineScreenshot('weather-screensaver', { records }, (page) => page.clock.fastForward('11:00'));
