import { buildLayout } from '../../test/builders/layout';
import { openPage, openSettings, pressButton } from '../support/fixtures';
import { defineScreenshot } from '../support/screenshots';

const widgets = buildLayout(
  ['photos', 0, 0, 4, 4],
  ['photos', 4, 0, 2, 2],
  ['photos', 6, 0, 6, 2],
  ['photos', 4, 2, 8, 6],
  ['photos', 0, 4, 2, 4],
);

function definePageScreenshot(name, buttonName, options = {}) {
  defineScreenshot(`photos-${name}`, options, async (page) => {
    await openPage(page, 'Photos');
    if (buttonName) await pressButton(page, buttonName);
  });
}

definePageScreenshot('albums');
definePageScreenshot('empty', null, { scenario: 'empty' });
definePageScreenshot('denied', null, { scenario: 'denied' });
definePageScreenshot('album-sheet', /^On display/);
definePageScreenshot('interval', /^Every/);
definePageScreenshot('frame', /^Play Favourites/);
definePageScreenshot('frame-empty', /^Play To print/);
defineScreenshot('photos-widgets', { records: { widgets } });
defineScreenshot('photos-widgets-unset', { records: { widgets, screenSettings: [] } });
defineScreenshot('photos-theme', { theme: 'photo' });
defineScreenshot('photos-theme-settings', { theme: 'photo' }, (page) => openSettings(page, 'Look'));
