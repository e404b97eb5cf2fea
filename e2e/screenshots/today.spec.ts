import { BRISTOL } from '../../dev/sample/cities';
import { buildLayout } from '../../test/builders/layout';
import { openPage, pressButton } from '../support/fixtures';
import { defineScreenshot } from '../support/screenshots';

const SIZE_GALLERY = buildLayout(
  ['clock', 0, 0, 2, 1],
  ['clock', 0, 1, 2, 3],
  ['weather', 2, 0, 2, 2, { city: BRISTOL }],
  ['notes', 2, 2, 2, 2],
  ['weather', 4, 0, 8, 4, { city: BRISTOL }],
  ['weather', 0, 4, 2, 4, { city: BRISTOL }],
  ['weather', 2, 4, 4, 2],
  ['notes', 2, 6, 4, 2],
  ['weather', 6, 4, 3, 3, { city: BRISTOL }],
  ['clock', 6, 7, 6, 1],
  ['weather', 9, 4, 2, 2],
);

defineScreenshot('today');
defineScreenshot('today-light', { theme: 'linen' });
defineScreenshot('today-empty', { scenario: 'empty' });
defineScreenshot('today-suggested', { scenario: 'empty' }, (page) =>
  pressButton(page, 'Use suggested layout'),
);
defineScreenshot('today-sizes', { records: { widgets: SIZE_GALLERY } });
defineScreenshot('today-offline', { scenario: 'offline', records: { widgets: SIZE_GALLERY } });
defineScreenshot('today-denied', { scenario: 'denied', records: { widgets: SIZE_GALLERY, notes: [] } });
defineScreenshot('today-note-form', {}, (page) => pressButton(page, /^Note: Swim bag/));
defineScreenshot(
  'today-note-list',
  { scenario: 'large-household', records: { widgets: buildLayout(['notes', 0, 0, 2, 2]) } },
  (page) => pressButton(page, /^Show all/),
);
defineScreenshot('today-save-failed', {}, async (page) => {
  await page.evaluate(() => globalThis.fakeServices.context.faultModes.setState({ storage: 'failing' }));
  await pressButton(page, /^Note: Swim bag/);
  await pressButton(page, 'Delete note');
});
defineScreenshot('pager-allow-access', { scenario: 'denied' }, (page) => openPage(page, 'Home'));
defineScreenshot('control-panel', { controlPanel: 'on' }, (page) => pressButton(page, 'Open control panel'));
