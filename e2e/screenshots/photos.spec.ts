import { openPage, pressButton } from '../support/fixtures';
import { defineScreenshot, setAccessStatus, setFaultModes } from '../support/screenshots';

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
defineScreenshot('photos-limited', {}, async (page) => {
  await setAccessStatus(page, 'photos', 'limited');
  await openPage(page, 'Photos');
});
defineScreenshot('photos-failed', { records: { widgets: [], screenSettings: [] } }, async (page) => {
  await setFaultModes(page, { photos: 'failing' });
  await openPage(page, 'Photos');
});
