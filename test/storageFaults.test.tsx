import { screen } from '@testing-library/react-native';

import { buildLayout } from './builders/layout';
import { buildNote } from './builders/notes';
import { advanceTime, openPage, pressButton, setFaultMode, typeText } from './interactions';
import { readStoredRecords, relaunchApp, renderApp } from './renderApp';

const records = { widgets: buildLayout(['clock', 0, 0, 4, 3], ['notes', 4, 0, 8, 4]), notes: [buildNote()] };

function renderWithStoredValue(key, text) {
  return renderApp({ records, prepareServices: ({ storage }) => storage.setItem(key, text) });
}

async function addNote(text) {
  await pressButton(/Add note/);
  await typeText('Note', text);
  await pressButton('Save');
}

describe.each([
  ['truncated JSON', '{"version":1,"records":[{"id":"note-1","te'],
  ['a newer format version', JSON.stringify({ version: 99, records: [{ body: 'From a later release' }] })],
])('a store that holds %s', (_description, storedText) => {
  test('leaves the other stores usable', async () => {
    await renderWithStoredValue('sconce.notes', storedText);

    expect(screen.getByTestId('widget-clock')).toHaveTextContent(/7:42/);
  });

  test('is reported to the user', async () => {
    await renderWithStoredValue('sconce.notes', storedText);

    expect(screen.getByText(/Some saved items couldn’t be opened/)).toBeOnTheScreen();
  });

  test('is not reported again once acknowledged', async () => {
    const services = await renderWithStoredValue('sconce.notes', storedText);
    await pressButton('OK');

    await relaunchApp(services);

    expect(screen.queryByText(/Some saved items/)).not.toBeOnTheScreen();
  });

  test('is replaced without a notice if it is a cache', async () => {
    const services = await renderWithStoredValue('sconce.weatherCache', storedText);
    expect(screen.queryByText(/Some saved items/)).not.toBeOnTheScreen();

    await openPage('Weather');

    expect(await readStoredRecords(services, 'weatherCache')).toMatchObject([{ locationKey: 'current' }]);
  });

  test('is not overwritten by a change', async () => {
    const services = await renderWithStoredValue('sconce.notes', storedText);

    await addNote('Feed the cat');

    expect(await services.storage.getItem('sconce.notes')).toBe(storedText);
  });

  test('still keeps new records across a relaunch', async () => {
    const services = await renderWithStoredValue('sconce.notes', storedText);
    await addNote('Feed the cat');

    await relaunchApp(services);

    expect(screen.getByText('Feed the cat')).toBeOnTheScreen();
  });
});

test('an unreadable profile store still opens the household’s Today', async () => {
  await renderWithStoredValue('sconce.profiles', '{"vers');

  expect(screen.getByText('Buy milk')).toBeOnTheScreen();
});

test('an invalid record costs only itself', async () => {
  await renderApp({ records: { ...records, notes: [buildNote({ id: 'invalid', colour: 7 }), buildNote()] } });

  expect(screen.getAllByText('Buy milk')).toHaveLength(1);
});

describe('a failing write', () => {
  let services;

  beforeEach(async () => {
    services = await renderApp({ records });
    await setFaultMode(services, 'storage', 'failing');
    await addNote('Feed the cat');
  });

  test('is reported while the change stays on screen', () => {
    expect(screen.getByText(/Couldn’t save your latest changes/)).toBeOnTheScreen();
    expect(screen.getByText('Feed the cat')).toBeOnTheScreen();
  });

  test('is retried until it succeeds', async () => {
    await advanceTime(120_000);
    await setFaultMode(services, 'storage', 'normal');
    await advanceTime(60_000);

    expect(await readStoredRecords(services, 'notes')).toHaveLength(2);
    expect(screen.queryByText(/Couldn’t save/)).not.toBeOnTheScreen();
  });
});
