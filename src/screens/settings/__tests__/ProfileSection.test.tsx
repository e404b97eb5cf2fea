import { screen } from '@testing-library/react-native';

import { HOUSEHOLD_PROFILES, TEST_PINS } from '../../../../test/builders/profiles';
import { pressButton, pressControl } from '../../../../test/interactions';
import {
  enterPin,
  getActiveProfileName,
  openSettings,
  switchProfile,
} from '../../../../test/profileInteractions';
import { readStoredText, relaunchApp, renderApp } from '../../../../test/renderApp';
import { getPinSecretKey } from '../../../store/pinLock';

async function renderSection(name, pin) {
  const services = await renderApp({ records: { profiles: HOUSEHOLD_PROFILES } });
  await switchProfile(name, pin);
  await openSettings('Profile and PIN');
  return services;
}

async function enterPins(...pins) {
  for (const pin of pins) await enterPin(pin);
}

test('setting a PIN puts no PIN, hash or salt in ordinary storage', async () => {
  const services = await renderSection('Sam');

  await pressButton('Set a PIN');
  await enterPins('8642', '8642');

  const { pinHash, pinSalt } = JSON.parse(await services.secureStorage.getItem(getPinSecretKey('sam')));
  expect(await readStoredText(services)).not.toMatch(new RegExp(`8642|${pinHash}|${pinSalt}`));
});

test('two different entries set no PIN', async () => {
  const services = await renderSection('Sam');

  await pressButton('Set a PIN');
  await enterPins('8642', '8643');

  expect(screen.getByText(/didn’t match/)).toBeOnTheScreen();
  expect(await services.secureStorage.getItem(getPinSecretKey('sam'))).toBeNull();
});

test('changing the PIN needs the current one, and replaces it', async () => {
  const services = await renderSection('Alex', TEST_PINS.alex);

  await pressButton('Change PIN');
  await enterPins(TEST_PINS.alex, '8642', '8642');

  await relaunchApp(services);
  await switchProfile('Alex', '8642');
  expect(getActiveProfileName()).toBe('Alex');
});

test('removing the PIN needs the current one', async () => {
  const services = await renderSection('Alex', TEST_PINS.alex);

  await pressButton('Remove PIN');
  await enterPins('0000', TEST_PINS.alex);

  expect(screen.getByRole('button', { name: 'Alex, No PIN' })).toBeOnTheScreen();
  expect(await services.secureStorage.getItem(getPinSecretKey('alex'))).toBeNull();
});

test('changing, removing, editing and deleting share one attempt counter', async () => {
  await renderSection('Alex', TEST_PINS.alex);
  for (const buttonName of ['Change PIN', 'Remove PIN', 'Alex, PIN', 'Delete profile']) {
    await pressButton(buttonName);
    await enterPin('0000');
    await pressButton('Close');
  }

  await pressButton('Change PIN');
  await enterPin('0000');

  expect(screen.getByText('Try again in 60 s')).toBeOnTheScreen();
});

test('turning the child lock on makes Settings ask for its code', async () => {
  await renderSection('Sam');
  await pressControl('switch', 'Child lock');
  await enterPins('2468', '2468');
  await pressButton('Close');

  await openSettings();

  expect(screen.getByText('Enter your code')).toBeOnTheScreen();
});
