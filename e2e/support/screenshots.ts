import path from 'node:path';

import { ROOT_DIRECTORY } from './config';
import { openApp, openPage, SAMPLE_TIME, test } from './fixtures';

const SETTLE_TIME_MS = 400;

/** Makes every slideshow start at its album's newest photo. Random identifiers stay distinct. */
function restrictRandomRange() {
  const getRandomNumber = Math.random;
  Math.random = () => 0.9999 + getRandomNumber() * 0.00009;
}

/** Opens the app with `options`, runs `prepareScreen`, and writes `screenshots/<project>/<name>.png`. */
export function defineScreenshot(name, options = {}, prepareScreen = async () => {}) {
  test(name, async ({ page }, { project }) => {
    await page.addInitScript(restrictRandomRange);
    await openApp(page, { ...project.metadata.linkParameters, ...options });
    await prepareScreen(page);
    await page.waitForTimeout(SETTLE_TIME_MS);
    await page.screenshot({ path: path.join(ROOT_DIRECTORY, 'screenshots', project.name, `${name}.png`) });
  });
}

export function setFaultModes(page, faultModes) {
  return page.evaluate((modes) => globalThis.fakeServices.context.faultModes.setState(modes), faultModes);
}

export function setAccessStatus(page, permission, status) {
  return page.evaluate(
    (values) => globalThis.fakeServices.permissions.changeStatus(...values),
    [permission, status],
  );
}

/** Stops the date at `elapsedSec` after the sample time, so that countdowns read the same in every run. */
export async function freezeDate(page, elapsedSec) {
  await page.clock.setFixedTime(Date.parse(SAMPLE_TIME) + elapsedSec * 1000);
  await page.clock.runFor(1000);
}

export function isPhoneViewport(page) {
  return Math.min(...Object.values(page.viewportSize())) < 600;
}

/** Returns a `defineScreenshot` that sets `options.faultModes` and then opens the page `pageTitle`. */
export function bindPageScreenshot(pageTitle) {
  return (name, { faultModes = {}, ...options } = {}, prepareScreen = async () => {}) =>
    defineScreenshot(name, options, async (page) => {
      await setFaultModes(page, faultModes);
      await openPage(page, pageTitle);
      await prepareScreen(page);
    });
}
