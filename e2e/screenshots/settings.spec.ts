import { openSettings, pressButton } from '../support/fixtures';
import { defineScreenshot } from '../support/screenshots';

for (const title of [
  'Look',
  'Pages',
  'Screensaver',
  'Night',
  'Units and cities',
  'Profile and PIN',
  'Permissions',
  'About',
]) {
  defineScreenshot(`settings-${title.split(' ')[0].toLowerCase()}`, {}, (page) => openSettings(page, title));
}

defineScreenshot('settings', {}, (page) => openSettings(page));
defineScreenshot('settings-permissions-denied', { scenario: 'denied' }, (page) =>
  openSettings(page, 'Permissions'),
);
defineScreenshot('settings-privacy', {}, async (page) => {
  await openSettings(page, 'About');
  await pressButton(page, 'Privacy');
});
