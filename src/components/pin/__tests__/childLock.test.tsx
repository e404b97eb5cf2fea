import { screen } from '@testing-library/react-native';

import { ENABLED_CHILD_LOCK, HOUSEHOLD_PROFILES, TEST_PINS } from '../../../../test/builders/profiles';
import { openLayoutEditor, pressButton } from '../../../../test/interactions';
import {
  enterPin,
  getActiveProfileName,
  openSettings,
  switchProfile,
} from '../../../../test/profileInteractions';
import { renderApp } from '../../../../test/renderApp';

const records = { profiles: HOUSEHOLD_PROFILES, childLock: ENABLED_CHILD_LOCK };

test.each([
  ['Settings', () => openSettings()],
  ['Edit Today', openLayoutEditor],
])('guards %s', async (title, openScreen) => {
  await renderApp({ records });

  await openScreen();
  expect(screen.queryByRole('heading', { name: title, includeHiddenElements: true })).not.toBeOnTheScreen();

  await enterPin(TEST_PINS.childLock);
  expect(screen.getByRole('heading', { name: title })).toBeOnTheScreen();
});

test('locks out after five wrong codes', async () => {
  await renderApp({ records });
  await openSettings();

  for (let attempt = 0; attempt < 5; attempt += 1) await enterPin('0000');

  expect(screen.getByText('Try again in 60 s')).toBeOnTheScreen();
});

test('stays on when its stored record is unreadable', async () => {
  await renderApp({ prepareServices: ({ storage }) => storage.setItem('sconce.childLock', '{"ver') });

  await openSettings();

  expect(screen.getByText('Enter your code')).toBeOnTheScreen();
});

test('is not needed to enter the shared profile', async () => {
  await renderApp({ records });
  await switchProfile('Sam');

  await switchProfile('Household');

  expect(getActiveProfileName()).toBe('Household');
});

test('can be reset by the device’s owner', async () => {
  await renderApp({ records });
  await openSettings();

  await pressButton('Forgot code');
  await pressButton('Turn off');
  await openSettings();

  expect(screen.getByRole('heading', { name: 'Settings' })).toBeOnTheScreen();
});
