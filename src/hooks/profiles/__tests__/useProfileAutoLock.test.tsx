import { screen } from '@testing-library/react-native';

import { buildLayout } from '../../../../test/builders/layout';
import { buildNote } from '../../../../test/builders/notes';
import { HOUSEHOLD_PROFILES, TEST_PINS } from '../../../../test/builders/profiles';
import {
  advanceTime,
  dragGesture,
  openLayoutEditor,
  pressButton,
  setLifecycleState,
  typeText,
} from '../../../../test/interactions';
import { getActiveProfileName, openSettings, switchProfile } from '../../../../test/profileInteractions';
import { readStoredRecords, relaunchApp, renderApp } from '../../../../test/renderApp';
import { MINUTE_MS } from '../../../lib/time/durations';

const [sharedWidget] = buildLayout(['notes', 0, 0, 4, 4]);
const widgets = [sharedWidget, { ...sharedWidget, id: 'alex-widget', profileId: 'alex', x: 4 }];
const notes = [buildNote({ profileId: 'alex', text: 'Secret present' })];

let services;

beforeEach(async () => {
  services = await renderApp({ records: { profiles: HOUSEHOLD_PROFILES, widgets, notes } });
  await switchProfile('Alex', TEST_PINS.alex);
});

async function leaveApp(durationMs = 0) {
  await setLifecycleState(services, 'background');
  // Timers do not run while the app is suspended.
  jest.setSystemTime(Date.now() + durationMs);
  await setLifecycleState(services, 'inactive');
  await setLifecycleState(services, 'active');
}

test('waking from a protected profile’s screensaver lands in the shared profile', async () => {
  await advanceTime(10 * MINUTE_MS);
  expect(getActiveProfileName()).toBe('Alex');

  await pressButton('Wake the display');

  expect(getActiveProfileName()).toBe('Household');
});

test('a relaunch locks a protected profile', async () => {
  await relaunchApp(services);

  expect(getActiveProfileName()).toBe('Household');
});

test('a relaunch keeps a profile without a PIN', async () => {
  await switchProfile('Sam');

  await relaunchApp(services);

  expect(getActiveProfileName()).toBe('Sam');
});

test.each([
  [1, 'Alex'],
  [10, 'Household'],
])(
  'returning after %i min in system settings that the app opened lands in %s',
  async (minuteCount, expectedName) => {
    await openSettings('Permissions');
    await pressButton('Location: Change');

    await leaveApp(minuteCount * MINUTE_MS);

    expect(getActiveProfileName()).toBe(expectedName);
  },
);

test('no view holds the profile’s private data after it locks', async () => {
  await pressButton('Note: Secret present');

  await leaveApp();

  expect(JSON.stringify(screen.toJSON(), ['children', 'props', 'value'])).not.toContain('Secret present');
});

test('a draft belongs to the profile that typed it', async () => {
  await pressButton('Add note');
  await typeText('Note', 'Private draft');
  await leaveApp();

  await pressButton(/Add note/);

  expect(screen.getByLabelText('Note')).toHaveDisplayValue('');
});

test('locking during a layout edit leaves both saved layouts unchanged', async () => {
  await openLayoutEditor();
  await dragGesture('move-notes', { y: 180 });

  await leaveApp();

  expect(screen.queryByRole('button', { name: 'Done' })).not.toBeOnTheScreen();
  expect(await readStoredRecords(services, 'widgets')).toEqual(widgets);
});
