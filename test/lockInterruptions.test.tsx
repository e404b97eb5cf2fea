import { screen } from '@testing-library/react-native';

import { buildAlarm } from './builders/clock';
import { ENABLED_CHILD_LOCK, HOUSEHOLD_PROFILES, TEST_PINS } from './builders/profiles';
import { ringDoorbell } from './homeInteractions';
import {
  advanceTime,
  openPage,
  pressButton,
  setFaultMode,
  setLifecycleState,
  typeText,
} from './interactions';
import { enterPin, getActiveProfileName, openSettings, switchProfile } from './profileInteractions';
import { renderApp } from './renderApp';
import { buildSampleRecipes } from '../dev/sample/recipes';
import { MINUTE_MS } from '../src/lib/time/durations';

async function renderProtectedProfile(records) {
  const services = await renderApp({ records: { profiles: HOUSEHOLD_PROFILES, ...records } });
  await switchProfile('Alex', TEST_PINS.alex);
  return services;
}

describe('a protected profile', () => {
  test('locks behind an alarm that rings past the idle time', async () => {
    await renderProtectedProfile({ alarms: [buildAlarm()] });
    await advanceTime(11 * MINUTE_MS);

    await pressButton('Stop Wake up');

    expect(getActiveProfileName()).toBe('Household');
  });

  test('is not kept open by the doorbell', async () => {
    const services = await renderProtectedProfile();
    await advanceTime(8 * MINUTE_MS);

    await ringDoorbell(services);
    await advanceTime(3 * MINUTE_MS);

    expect(getActiveProfileName()).toBe('Household');
  });

  test('is kept open by typing', async () => {
    await renderProtectedProfile();
    await openPage('Recipes');
    await advanceTime(8 * MINUTE_MS);

    await typeText('Search recipes', 'soup');
    await advanceTime(3 * MINUTE_MS);

    expect(getActiveProfileName()).toBe('Alex');
  });

  test('keeps cooking through the idle time and the doorbell, and locks when cooking ends', async () => {
    const services = await renderProtectedProfile({ recipeCache: buildSampleRecipes().slice(0, 1) });
    await openPage('Recipes');
    await pressButton('Shakshuka');
    await pressButton('Start cooking');
    await advanceTime(11 * MINUTE_MS);
    await ringDoorbell(services);
    await pressButton('Dismiss');
    expect(screen.getByText('Step 1 of 6')).toBeOnTheScreen();

    await pressButton('Close');

    expect(getActiveProfileName()).toBe('Household');
  });
});

test.each([
  ['its keypad closes', () => pressButton('Close')],
  ['the app goes to the background', (services) => setLifecycleState(services, 'background')],
])('a PIN that is still being checked opens nothing after %s', async (_description, interruptEntry) => {
  const services = await renderApp({ records: { profiles: HOUSEHOLD_PROFILES } });
  await setFaultMode(services, 'storage', 'slow');
  await switchProfile('Alex', TEST_PINS.alex);

  await interruptEntry(services);
  await advanceTime(MINUTE_MS);

  expect(getActiveProfileName()).toBe('Household');
});

test('Settings opened with the child lock’s code closes when the app goes to the background', async () => {
  const services = await renderApp({ records: { childLock: ENABLED_CHILD_LOCK } });
  await openSettings();
  await enterPin(TEST_PINS.childLock);
  expect(screen.getByRole('heading', { name: 'Settings' })).toBeOnTheScreen();

  await setLifecycleState(services, 'background');
  await setLifecycleState(services, 'active');

  expect(screen.queryByRole('heading', { name: 'Settings' })).not.toBeOnTheScreen();
});
