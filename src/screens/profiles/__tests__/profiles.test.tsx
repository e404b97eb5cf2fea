import { screen } from '@testing-library/react-native';

import { LISBON } from '../../../../dev/sample/cities';
import { buildLayout } from '../../../../test/builders/layout';
import { buildNote } from '../../../../test/builders/notes';
import {
  buildPersonalProfile,
  buildSharedProfile,
  HOUSEHOLD_PROFILES,
  TEST_PINS,
} from '../../../../test/builders/profiles';
import { buildScreenSettings } from '../../../../test/builders/settings';
import { pressButton, pressControl, typeText } from '../../../../test/interactions';
import {
  enterPin,
  getActiveProfileName,
  openSettings,
  switchProfile,
} from '../../../../test/profileInteractions';
import { readStoredRecords, readStoredText, renderApp } from '../../../../test/renderApp';
import { getPinSecretKey } from '../../../store/pinLock';
import { SCHEME_COLORS } from '../../../theme/palettes';

async function addPerson(name) {
  await switchProfile('Add person');
  await typeText('Name', name);
  await pressControl('radio', 'Linen');
  await pressButton('Save');
}

describe('adding a person', () => {
  test('opens the new profile in its theme', async () => {
    await renderApp();

    await addPerson('  Mary   Ann ');

    expect(getActiveProfileName()).toBe('Mary Ann');
    expect(screen.getByText('Good morning')).toHaveStyle({ color: SCHEME_COLORS.light.text });
  });

  test.each([
    ['widgets', buildLayout(['clock', 2, 1, 4, 3])[0], { x: 2, y: 1 }],
    ['savedCities', { ...LISBON, id: 'city-1', profileId: 'shared' }, LISBON],
    ['screenSettings', buildScreenSettings({ idleMin: 42 }), { idleMin: 42 }],
  ])('copies the shared %s', async (storeName, record, expectedFields) => {
    const services = await renderApp({ records: { [storeName]: [record] } });

    await addPerson('Mary');

    const [, { id: profileId }] = await readStoredRecords(services, 'profiles');
    expect(await readStoredRecords(services, storeName)).toMatchObject([
      record,
      { ...expectedFields, profileId },
    ]);
  });

  test.each([
    [' ', 'Enter a name.'],
    [' SÁM', 'Someone here already has that name.'],
    ['a'.repeat(61), 'Too long by 1. The limit is 60 characters.'],
  ])('refuses the name "%s"', async (name, expectedMessage) => {
    await renderApp({ records: { profiles: HOUSEHOLD_PROFILES } });

    await addPerson(name);

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });

  test('names the limit of 12 profiles', async () => {
    const people = Array.from({ length: 11 }, (_, index) => buildPersonalProfile(`Person${index}`));
    await renderApp({ records: { profiles: [buildSharedProfile(), ...people] } });

    await switchProfile('Add person');

    expect(screen.getByText(/up to 12 profiles/)).toBeOnTheScreen();
  });
});

test('the shared profile offers neither deletion nor a PIN', async () => {
  await renderApp();
  await openSettings('Profile and PIN');
  expect(screen.queryByText('Set a PIN')).not.toBeOnTheScreen();

  await pressButton('Household, Shared');

  expect(screen.queryByText('Delete profile')).not.toBeOnTheScreen();
});

test('deleting a protected profile needs its PIN, and removes its records and its secret', async () => {
  const records = {
    profiles: HOUSEHOLD_PROFILES,
    notes: [buildNote({ profileId: 'alex' }), buildNote({ id: 'invalid', profileId: 'alex', colour: 7 })],
    screenSettings: [buildScreenSettings({ profileId: 'alex' })],
  };
  const services = await renderApp({ records });
  await openSettings('Profile and PIN');

  await pressButton('Alex, PIN');
  await enterPin(TEST_PINS.alex);
  await typeText('Name', 'Alexandra');
  await pressButton('Delete profile');
  await pressButton('Delete');

  expect(await readStoredText(services)).not.toMatch(/alex/i);
  expect(await services.secureStorage.getItem(getPinSecretKey('alex'))).toBeNull();
});

test('deleting the active profile returns to the shared Today', async () => {
  await renderApp({ records: { profiles: HOUSEHOLD_PROFILES } });
  await switchProfile('Sam');
  await openSettings('Profile and PIN');
  await pressButton('Sam, No PIN');

  await pressButton('Delete profile');
  await pressButton('Delete');

  expect(screen.getByRole('button', { name: 'Profile menu, Household' })).toBeOnTheScreen();
});
