import { buildTimer } from '../../test/builders/clock';
import { buildScreenSettings } from '../../test/builders/settings';
import { defineScreenshot, freezeDate } from '../support/screenshots';

const NIGHT_TIME = '2027-04-08T23:30:00+01:00';
const PHOTO_SETTINGS = { saverType: 'photos', albumId: 'summer' };

function defineScreensaverScreenshot(name, settings, time) {
  const records = {
    screenSettings: [buildScreenSettings({ idleMin: 1, ...settings })],
    timers: time ? [] : [buildTimer('Eggs', 342, { durationSec: 420 })],
  };
  defineScreenshot(name, { records, time }, async (page) => {
    await page.clock.fastForward('01:05');
    await page.getByLabel('Wake the display').waitFor();
    await page.clock.runFor(600);
    if (!time) await freezeDate(page, 90);
  });
}

defineScreensaverScreenshot('screensaver-clock', {});
defineScreensaverScreenshot('screensaver-analogue', { clockFaceId: 'analogue' });
defineScreensaverScreenshot('screensaver', PHOTO_SETTINGS);
defineScreensaverScreenshot('screensaver-portrait', { ...PHOTO_SETTINGS, albumId: 'postcards' });
defineScreensaverScreenshot('screensaver-night', PHOTO_SETTINGS, NIGHT_TIME);
defineScreensaverScreenshot('screensaver-night-clock', { hasNightClock: true }, NIGHT_TIME);
