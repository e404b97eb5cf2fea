import { screen } from '@testing-library/react-native';

import { HOUSEHOLD_PROFILES, TEST_PINS } from '../../../../test/builders/profiles';
import { advanceTime, pressButton, setFaultMode } from '../../../../test/interactions';
import { enterPin, getActiveProfileName, switchProfile } from '../../../../test/profileInteractions';
import { readStoredRecords, relaunchApp, renderApp } from '../../../../test/renderApp';

async function renderPinEntry(options = {}) {
  const services = await renderApp({ records: { profiles: HOUSEHOLD_PROFILES }, ...options });
  await switchProfile('Alex');
  return services;
}

async function enterWrongPins(attemptCount) {
  for (let attempt = 0; attempt < attemptCount; attempt += 1) await enterPin('0000');
}

test('the attempt count and the lockout each survive a relaunch', async () => {
  const services = await renderPinEntry();
  await enterWrongPins(4);

  await relaunchApp(services);
  await switchProfile('Alex', '0000');
  expect(screen.getByText('Try again in 60 s')).toBeOnTheScreen();

  await relaunchApp(services);
  await switchProfile('Alex');
  expect(screen.getByText('Try again in 60 s')).toBeOnTheScreen();
});

test('setting the clock back does not lengthen the lockout', async () => {
  const services = await renderPinEntry();
  await enterWrongPins(5);

  await relaunchApp(services, { now: '2020-01-01T00:00Z' });
  await switchProfile('Alex');
  await advanceTime(60_000);

  expect(screen.getByRole('button', { name: '1' })).toBeEnabled();
});

test('the result shows only after the attempt is stored', async () => {
  const services = await renderPinEntry();
  await setFaultMode(services, 'storage', 'slow');

  await enterPin('0000');
  expect(screen.queryByText('Wrong PIN')).not.toBeOnTheScreen();

  await advanceTime(5000);
  expect(screen.getByText('Wrong PIN')).toBeOnTheScreen();
});

test.each(['0000', TEST_PINS.alex])(
  'entering %s reveals nothing while attempts cannot be stored',
  async (pin) => {
    const services = await renderPinEntry();
    await enterWrongPins(4);
    await setFaultMode(services, 'storage', 'failing');

    await enterPin(pin);
    await enterPin(pin);

    expect(screen.getByText('Free up space on this device to enter a PIN')).toBeOnTheScreen();
  },
);

test('a profile whose hash is missing stays locked', async () => {
  await renderPinEntry({ pins: {} });

  await enterPin(TEST_PINS.alex);

  expect(screen.getByText('This PIN can’t be checked on this device')).toBeOnTheScreen();
  expect(getActiveProfileName()).toBe('Household');
});

describe('Forgot PIN', () => {
  test('erases the profile after authentication and confirmation, without opening it', async () => {
    const services = await renderPinEntry();

    await pressButton('Forgot PIN');
    await pressButton('Delete');

    expect((await readStoredRecords(services, 'profiles')).map(({ name }) => name)).toEqual([
      'Household',
      'Sam',
    ]);
    expect(getActiveProfileName()).toBe('Household');
  });

  test.each([
    ['noPasscode', /Set a passcode on this device first/],
    ['failed', /Couldn’t confirm that you own this device/],
  ])('offers no erasure when authentication gives %s', async (outcome, expectedMessage) => {
    const services = await renderPinEntry();
    services.ownerAuthentication.outcome.setState(outcome);

    await pressButton('Forgot PIN');

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    expect(services.dialogs.openDialog.getState()).toBeNull();
  });
});
