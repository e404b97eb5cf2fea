import path from 'node:path';
import which from 'which';

export const ROOT_DIRECTORY = path.resolve(__dirname, '../..');

export const VIEWPORTS = {
  tablet: { width: 1180, height: 820 },
  'tablet-portrait': { width: 820, height: 1180 },
  phone: { width: 390, height: 844 },
  'phone-landscape': { width: 844, height: 390 },
};

function findChromium() {
  const candidates = [process.env.CHROMIUM_PATH, 'chromium', 'chromium-browser', 'google-chrome'].filter(
    Boolean,
  );
  const executablePath = candidates.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
  if (!executablePath) throw new Error(`None of ${candidates.join(', ')} is executable. Set CHROMIUM_PATH.`);
  return executablePath;
}

export const BASE_CONFIG = {
  fullyParallel: true,
  forbidOnly: true,
  reporter: 'list',
  timeout: 60_000,
  expect: { timeout: 10_000 },
  outputDir: path.join(ROOT_DIRECTORY, 'test-results'),
  use: {
    actionTimeout: 15_000,
    hasTouch: true,
    locale: 'en-GB',
    timezoneId: 'Europe/London',
    launchOptions: {
      executablePath: findChromium(),
      args: [
        '--autoplay-policy=no-user-gesture-required',
        '--disable-gpu',
        '--disable-lcd-text',
        '--font-render-hinting=none',
      ],
    },
  },
};
