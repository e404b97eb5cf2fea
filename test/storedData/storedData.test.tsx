import { screen } from '@testing-library/react-native';
import { createHash } from 'node:crypto';

import fixture from './firstRelease.json';
import { fakeCrypto } from '../../dev/fakes/security';
import { createMemoryStorage } from '../../dev/fakes/storage';
import { WIDGET_TYPES } from '../../src/lib/layout/widgetTypes';
import { readStoredValue } from '../../src/store/persistence/storedValue';
import {
  createStoredReminderSource,
  REMINDER_LIST_STORE,
  REMINDER_STORE,
} from '../../src/store/storedReminderSource';
import { STORE_DEFINITIONS } from '../../src/store/stores';
import { enterPin, openSettings, switchProfile } from '../profileInteractions';
import { renderApp } from '../renderApp';

// The fixture is what installed copies hold. Add to it for a new store or widget; never change what it contains.
const DEFINITIONS = [...Object.values(STORE_DEFINITIONS), REMINDER_STORE, REMINDER_LIST_STORE];

function createStorage(values) {
  return createMemoryStorage(
    new Map(Object.entries(values).map(([key, value]) => [key, JSON.stringify(value)])),
  );
}

function renderFixture() {
  return renderApp({
    isOnline: false,
    storage: createStorage(fixture.storage),
    secureStorage: createStorage(fixture.secureStorage),
    prepareServices: (services) =>
      Object.assign(services, {
        crypto: { ...fakeCrypto, hashText: async (text) => createHash('sha256').update(text).digest('hex') },
        reminders: createStoredReminderSource(services.storage, fakeCrypto),
      }),
  });
}

test('the fixture has exactly the stores that the app reads', () => {
  expect(Object.keys(fixture.storage).sort()).toEqual(DEFINITIONS.map(({ key }) => key).sort());
});

test('the fixture has every widget type', () => {
  expect(new Set(fixture.storage['sconce.widgets'].records.map(({ type }) => type))).toEqual(
    new Set(WIDGET_TYPES),
  );
});

test.each(DEFINITIONS)('$key opens with every record and field', async (definition) => {
  const { records } = fixture.storage[definition.key];

  const value = await readStoredValue(createStorage(fixture.storage), definition.key, definition);

  expect(records).not.toHaveLength(0);
  expect(value).toMatchObject({ records, invalidRecords: [] });
});

test('Today shows the stored note, reminder, timer and weather', async () => {
  await renderFixture();

  expect(screen.getByTestId('widget-notes')).toHaveTextContent(/Bins go out tonight/);
  expect(screen.getByTestId('widget-reminders')).toHaveTextContent(/Sow peas/);
  expect(screen.getByTestId('widget-timers')).toHaveTextContent(/Eggs/);
  expect(screen.getByTestId('widget-weather')).toHaveTextContent(/Updated 07:32/);
  expect(screen.queryByText(/couldn’t be opened/)).not.toBeOnTheScreen();
});

test('the stored PIN opens its profile', async () => {
  await renderFixture();

  await switchProfile('Robin', '2468');

  expect(screen.getByTestId('widget-notes')).toHaveTextContent(/Wrap the present/);
});

test('the stored child lock code opens Settings', async () => {
  await renderFixture();
  await openSettings();

  await enterPin('1357');

  expect(screen.getByRole('heading', { name: 'Settings' })).toBeOnTheScreen();
});
