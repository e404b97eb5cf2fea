import path from 'node:path';

import { ROOT_DIRECTORY } from './config';
import { openApp, test } from './fixtures';

const SETTLE_TIME_MS = 400;

/** Extra link parameters for every screenshot, such as `theme=linen&fontScale=1.3&locale=en-US`. */
const VARIANT = new URLSearchParams(process.env.SCREENSHOT_VARIANT);

/** Opens the app with `options`, runs `prepareScreen`, and writes `screenshots/<size>/<name>.png`. */
export function defineScreenshot(name, options = {}, prepareScreen = async () => {}) {
  test(name, async ({ page }, { project }) => {
    await openApp(page, { ...Object.fromEntries(VARIANT), ...options });
    await prepareScreen(page);
    await page.waitForTimeout(SETTLE_TIME_MS);
    const outputDirectory = path.join(
      ROOT_DIRECTORY,
      'screenshots',
      [project.name, ...VARIANT.values()].join('_'),
    );
    await page.screenshot({ path: path.join(outputDirectory, `${name}.png`) });
  });
}
