import { screen } from '@testing-library/react-native';

import { buildLayout } from '../../../../test/builders/layout';
import { ENABLED_CHILD_LOCK, HOUSEHOLD_PROFILES } from '../../../../test/builders/profiles';
import { buildScreenSettings } from '../../../../test/builders/settings';
import {
  advanceTime,
  dragGesture,
  openLayoutEditor,
  openPage,
  pressButton,
  TABLET,
  typeText,
} from '../../../../test/interactions';
import { playSlides, querySlides, settleSlides } from '../../../../test/photoInteractions';
import { enterPin, openSettings, switchProfile } from '../../../../test/profileInteractions';
import { readStoredRecords, renderApp } from '../../../../test/renderApp';
import { recordRenders } from '../../../../test/renderRecorder';
import { MINUTE_MS } from '../../../lib/time/durations';
import { MAX_FAILURE_COUNT } from '../../../store/photos/slideshow';
import { WAKE_GUARD_MS } from '../../../store/session/idleMonitor';

const IDLE_MS = 2 * MINUTE_MS;
const LAYOUT = buildLayout(['notes', 0, 0, 4, 2], ['clock', 0, 2, 4, 3]);
const PHOTO_SETTINGS = { saverType: 'photos', albumId: 'summer' };

function renderDisplay({ settings, records, ...options } = {}) {
  const screenSettings = [buildScreenSettings({ idleMin: 2, ...settings })];
  return renderApp({ records: { screenSettings, widgets: LAYOUT, ...records }, ...options });
}

function queryScreensaver() {
  return screen.queryByRole('button', { name: 'Wake the display' });
}

async function wakeAfter(durationMs) {
  await advanceTime(durationMs);
  await pressButton('Wake the display');
  await advanceTime(WAKE_GUARD_MS);
}

test('opens with the time after the idle period', async () => {
  await renderDisplay();
  await advanceTime(IDLE_MS - 1);
  expect(queryScreensaver()).not.toBeOnTheScreen();

  await advanceTime(1);

  expect(queryScreensaver()).toHaveTextContent(/7:44/);
});

test('typing restarts the idle period', async () => {
  await renderDisplay();
  await pressButton(/Add note/);
  await advanceTime(1.5 * MINUTE_MS);

  await typeText('Note', 'Still here');
  await advanceTime(1.5 * MINUTE_MS);

  expect(queryScreensaver()).not.toBeOnTheScreen();
});

test('the clock moves across the screen each minute, and is never clipped', async () => {
  await renderDisplay();
  await advanceTime(IDLE_MS);
  const frames = [];

  for (let minute = 0; minute < 60; minute += 1) {
    frames.push(screen.getByTestId('drifting-clock').props.style);
    await advanceTime(MINUTE_MS);
  }

  const getRange = (getValue) => [Math.min(...frames.map(getValue)), Math.max(...frames.map(getValue))];
  expect(new Set(frames.map(({ left, top }) => `${left},${top}`)).size).toBe(60);
  for (const [minimum, maximum] of [
    getRange(({ left, width }) => left / (TABLET.width - width)),
    getRange(({ top, height }) => top / (TABLET.height - height)),
  ]) {
    expect(minimum).toBeGreaterThanOrEqual(0);
    expect(maximum).toBeLessThanOrEqual(1);
    expect(maximum - minimum).toBeGreaterThan(0.8);
  }
});

describe('with photos', () => {
  test.each([
    ['no album is chosen', null, 'granted'],
    ['the album is empty', 'print', 'granted'],
    ['the album was deleted', 'deleted', 'granted'],
    ['limited access excludes the album', 'summer', 'limited'],
    ['access is denied', 'summer', 'denied'],
  ])('shows the clock when %s', async (_name, albumId, accessStatus) => {
    await renderDisplay({ settings: { saverType: 'photos', albumId }, accessStatus });

    await advanceTime(IDLE_MS);

    expect(screen.getByTestId('drifting-clock')).toBeOnTheScreen();
    expect(querySlides()).toHaveLength(0);
  });

  test('shows the clock once no photo can be read', async () => {
    await renderDisplay({ settings: PHOTO_SETTINGS });
    await advanceTime(IDLE_MS);
    expect(screen.queryByTestId('drifting-clock')).not.toBeOnTheScreen();

    for (let index = 0; index < MAX_FAILURE_COUNT; index += 1) await settleSlides('error');

    expect(screen.getByTestId('drifting-clock')).toBeOnTheScreen();
  });

  test('no page renders underneath', async () => {
    const widgets = buildLayout(['photos', 0, 0, 4, 4], ['clock', 4, 0, 4, 3]);
    await renderDisplay({ settings: { ...PHOTO_SETTINGS, clockFaceId: 'flip' }, records: { widgets } });
    await advanceTime(IDLE_MS);

    const names = await recordRenders(() => playSlides(6 * MINUTE_MS));

    expect(names).toContain('PhotoScreensaver');
    expect(names.filter((name) => /Page|Widget|FlipFace/.test(name))).toEqual([]);
  });
});

describe('waking', () => {
  test('updates the pages at once, and covers them for 500 ms', async () => {
    await renderDisplay();
    await advanceTime(5 * MINUTE_MS);

    await pressButton('Wake the display');
    expect(screen.getByTestId('widget-clock')).toHaveTextContent(/7:47/);
    await advanceTime(WAKE_GUARD_MS - 1);
    await pressButton('Wake the display');
    await advanceTime(1);

    expect(queryScreensaver()).not.toBeOnTheScreen();
  });

  test.each([
    [9, 'Photos'],
    [10, 'Good morning'],
  ])('after %i min of screensaver shows the page headed %s', async (minutes, name) => {
    await renderDisplay();
    await openPage('Photos');

    await wakeAfter(IDLE_MS + minutes * MINUTE_MS);

    expect(screen.getByRole('heading', { name })).toBeOnTheScreen();
  });

  test('closes a form and keeps its draft', async () => {
    await renderDisplay();
    await pressButton(/Add note/);
    await typeText('Note', 'Buy milk');

    await wakeAfter(IDLE_MS);
    await pressButton(/Add note/);

    expect(screen.getByLabelText('Note')).toHaveDisplayValue('Buy milk');
  });

  test('closes Settings that the child lock code opened', async () => {
    await renderDisplay({ records: { childLock: ENABLED_CHILD_LOCK } });
    await openSettings();
    await enterPin('9753');
    expect(screen.getByRole('heading', { name: 'Settings' })).toBeOnTheScreen();

    await wakeAfter(IDLE_MS);

    expect(screen.getByRole('heading', { name: 'Good morning' })).toBeOnTheScreen();
  });

  test('keeps unsaved layout edits for their profile only, without saving them', async () => {
    const services = await renderDisplay({ records: { profiles: HOUSEHOLD_PROFILES } });
    await openLayoutEditor();
    await dragGesture('move-clock', { x: 95 });
    await wakeAfter(IDLE_MS);

    await switchProfile('Sam');
    await openLayoutEditor();
    expect(screen.getByRole('button', { name: 'Undo' })).toBeDisabled();
    await pressButton('Cancel');
    await switchProfile('Household');
    await openLayoutEditor();

    expect(screen.getByLabelText('Clock, 4 by 3, column 2, row 3')).toBeOnTheScreen();
    expect(await readStoredRecords(services, 'widgets')).toEqual(LAYOUT);
  });

  test('cancels a confirmation that was left open', async () => {
    await renderDisplay();
    await openLayoutEditor();
    await dragGesture('move-clock', { x: 95 });
    await pressButton('Cancel');
    await advanceTime(IDLE_MS);

    await pressButton('Discard');
    await wakeAfter(0);
    await openLayoutEditor();

    expect(screen.getByRole('button', { name: 'Undo' })).toBeEnabled();
  });
});
