import { openApp } from './fixtures';
import { getMedian, reportFigure } from './measurements';

const SAMPLE_COUNT = 3;
const LARGE_HOUSEHOLD_FACTOR = 2;

/** Runs in the page before the app. */
function installContentObserver() {
  /** Resolves in the first frame in which the element has content and no skeleton. */
  globalThis.waitForContent = async (selector) => {
    const hasContent = (element) =>
      element?.querySelector('*') && !element.querySelector('[aria-label="Loading"]');
    do await new Promise(requestAnimationFrame);
    while (!hasContent(document.querySelector(selector)));
  };
  globalThis.firstWidgetTime = globalThis
    .waitForContent('[data-testid^="widget-"]')
    .then(() => performance.now() - performance.getEntriesByType('navigation')[0].domContentLoadedEventStart);
}

/** Reports the median of `measureTime` on fresh launches, with the sample household and with the large one. */
export async function compareHouseholds(browser, title, options, measureTime) {
  const samples = { household: [], 'large-household': [] };
  for (let index = 0; index < SAMPLE_COUNT; index += 1) {
    for (const [scenario, times] of Object.entries(samples)) {
      const page = await browser.newPage();
      await page.addInitScript(installContentObserver);
      await openApp(page, { ...options, scenario, time: null });
      times.push(await measureTime(page));
      await page.close();
    }
  }
  const sampleTime = getMedian(samples.household);
  reportFigure(`${title}, household`, sampleTime, 'ms');
  reportFigure(
    `${title}, large-household`,
    getMedian(samples['large-household']),
    'ms',
    LARGE_HOUSEHOLD_FACTOR * sampleTime,
  );
}
