import { buildTimer } from '../../test/builders/clock';
import { buildLayout } from '../../test/builders/layout';
import { openPage, pressButton } from '../support/fixtures';
import { defineScreenshot, freezeDate, setFaultModes } from '../support/screenshots';

const timers = [buildTimer('Eggs', 282, { durationSec: 420 })];

defineScreenshot('today', { records: { timers } }, async (page) => {
  await freezeDate(page, 30);
  await page.evaluate(() => globalThis.fakeServices.music.player.resumePlayback());
});
defineScreenshot('today-empty', { scenario: 'empty' });
defineScreenshot('today-suggested', { scenario: 'empty' }, (page) =>
  pressButton(page, 'Use suggested layout'),
);
defineScreenshot('today-note-form', {}, (page) => pressButton(page, /^Note: Swim bag/));
defineScreenshot(
  'today-note-list',
  { scenario: 'large-household', records: { widgets: buildLayout(['notes', 0, 0, 2, 2]) } },
  (page) => pressButton(page, /^Show all/),
);
defineScreenshot('today-save-failed', {}, async (page) => {
  await setFaultModes(page, { storage: 'failing' });
  await pressButton(page, /^Note: Swim bag/);
  await pressButton(page, 'Delete note');
});
defineScreenshot('pager-allow-access', { scenario: 'denied' }, (page) => openPage(page, 'Home'));
defineScreenshot('control-panel', { controlPanel: 'on' }, (page) => pressButton(page, 'Open control panel'));
