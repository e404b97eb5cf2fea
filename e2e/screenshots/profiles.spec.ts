import { ENABLED_CHILD_LOCK } from '../../test/builders/profiles';
import { openSettings, pressButton } from '../support/fixtures';
import { defineScreenshot } from '../support/screenshots';

async function chooseInSwitcher(page, name, digits = '') {
  await pressButton(page, /^Profile menu/);
  await pressButton(page, name);
  for (const digit of digits) await pressButton(page, digit);
}

defineScreenshot('profiles-switcher', {}, (page) => pressButton(page, /^Profile menu/));
defineScreenshot('profiles-switcher-full', { scenario: 'large-household' }, (page) =>
  pressButton(page, /^Profile menu/),
);
defineScreenshot('profiles-form', {}, async (page) => {
  await chooseInSwitcher(page, 'Add person');
  await pressButton(page, 'Save');
});
defineScreenshot('profiles-personal-today', {}, (page) => chooseInSwitcher(page, 'Sam'));
defineScreenshot('profiles-pin-entry', {}, (page) => chooseInSwitcher(page, 'Mum', '12'));
defineScreenshot('profiles-pin-lockout', {}, (page) => chooseInSwitcher(page, 'Mum', '0000'.repeat(5)));
defineScreenshot('profiles-pin-settings', {}, async (page) => {
  await chooseInSwitcher(page, 'Mum', '1234');
  await openSettings(page, 'Profile and PIN');
});
defineScreenshot('profiles-child-lock', { records: { childLock: ENABLED_CHILD_LOCK } }, (page) =>
  chooseInSwitcher(page, 'Settings'),
);
