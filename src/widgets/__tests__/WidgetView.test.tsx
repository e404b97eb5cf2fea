import { screen } from '@testing-library/react-native';

import { buildLayout } from '../../../test/builders/layout';
import { advanceTime, pressButton, runAction } from '../../../test/interactions';
import { renderApp } from '../../../test/renderApp';
import * as noteRules from '../../lib/notes/note';

const records = {
  widgets: buildLayout(['clock', 0, 0, 4, 3], ['weather', 4, 0, 4, 2], ['notes', 8, 0, 4, 3]),
};

describe('a widget that throws', () => {
  let selectNotes;

  beforeEach(async () => {
    console.error.mockImplementation(() => {});
    selectNotes = jest.spyOn(noteRules, 'selectVisibleNotes').mockImplementation(() => {
      throw new Error('Simulated render error');
    });
    await renderApp({ records });
  });

  afterEach(() => selectNotes.mockRestore());

  test('takes down only itself', () => {
    expect(screen.getByText('Note board stopped working')).toBeOnTheScreen();
    expect(screen.getByTestId('widget-clock')).toHaveTextContent(/7:42/);
  });

  test('recovers without a touch', async () => {
    selectNotes.mockRestore();

    await advanceTime(60_000);

    expect(screen.getByText('No notes')).toBeOnTheScreen();
  });
});

describe('a widget without its permission', () => {
  test('asks for a permission that was never requested', async () => {
    await renderApp({ records, accessStatus: 'undetermined' });

    await pressButton(/Allow access in Settings/);

    expect(screen.getByText('My location')).toBeOnTheScreen();
  });

  test('opens system settings for a denied permission', async () => {
    const services = await renderApp({ records, accessStatus: 'denied' });

    await pressButton(/Allow access in Settings/);

    expect(services.permissions.isSettingsOpen.getState()).toBe(true);
  });

  test('hides its data when the permission is revoked in system settings', async () => {
    const services = await renderApp({ records });

    await runAction(() => services.permissions.changeStatus('location', 'denied'));

    expect(screen.getByTestId('widget-weather')).toHaveTextContent(/Allow access in Settings/);
  });
});

test('an invalid configuration falls back to the default', async () => {
  await renderApp({ records: { widgets: buildLayout(['weather', 0, 0, 4, 2, { city: 'Bristol' }]) } });

  expect(screen.getByText('My location')).toBeOnTheScreen();
});
