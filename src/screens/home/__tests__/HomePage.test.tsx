import { act, fireEvent, screen } from '@testing-library/react-native';

import { buildLayout } from '../../../../test/builders/layout';
import { buildScreenSettings } from '../../../../test/builders/settings';
import { pressLabel, renderHomePage, reportState } from '../../../../test/homeInteractions';
import {
  advanceTime,
  openPage,
  setFaultMode,
  setLifecycleState,
  setOnline,
} from '../../../../test/interactions';
import { relaunchApp, renderApp } from '../../../../test/renderApp';
import { recordRenders } from '../../../../test/renderRecorder';
import { MINUTE_MS } from '../../../lib/time/durations';

function listLockLabels() {
  return screen.getAllByLabelText(/^(Back|Front) door, /).map(({ props }) => props.accessibilityLabel);
}

test('a room tab shows only that room', async () => {
  await renderHomePage();

  await pressLabel('Bedroom');

  expect(screen.getByLabelText('Bedroom fan, Off')).toBeOnTheScreen();
  expect(screen.queryByLabelText(/^Pendants|^Garden camera/)).not.toBeOnTheScreen();
});

test('an open door comes to need attention without a new event', async () => {
  const services = await renderHomePage({
    records: { screenSettings: [buildScreenSettings({ idleMin: 60 })] },
  });
  await reportState(services, 'garage-door', { door: 'open' });

  await advanceTime(10 * MINUTE_MS, 10 * MINUTE_MS);
  expect(screen.getByLabelText('Garage door, Open')).toBeOnTheScreen();

  await advanceTime(MINUTE_MS);
  expect(screen.getByLabelText('Garage door, Left open')).toBeOnTheScreen();
});

test('the order is held under a finger and for 5 s after it lifts', async () => {
  const services = await renderHomePage();
  fireEvent(screen.getByTestId('home-dashboard'), 'touchStart');
  await reportState(services, 'front-door', { lock: 'jammed' });
  await advanceTime(8000);
  fireEvent(screen.getByTestId('home-dashboard'), 'touchEnd', { nativeEvent: { touches: [] } });

  await advanceTime(4999);
  expect(listLockLabels()).toEqual(['Back door, Unlocked', 'Front door, Jammed']);

  await advanceTime(1);
  expect(listLockLabels()).toEqual(['Front door, Jammed', 'Back door, Unlocked']);
});

test('states are marked out of date while offline, and reloaded on reconnect', async () => {
  const services = await renderHomePage();

  await setOnline(services, false);
  await reportState(services, 'front-door', { lock: 'unlocked' });
  expect(screen.getByText(/out of date/)).toBeOnTheScreen();

  await setOnline(services, true);
  expect(screen.getByLabelText('Front door, Unlocked')).toBeOnTheScreen();
  expect(screen.queryByText(/out of date/)).not.toBeOnTheScreen();
});

test('returning to the app reloads the home', async () => {
  const services = await renderApp();
  await setLifecycleState(services, 'background');
  jest.spyOn(services.home, 'listHomes');

  await setLifecycleState(services, 'active');

  expect(services.home.listHomes).toHaveBeenCalledTimes(1);
});

test('a refusal shows its cause, and Try again recovers', async () => {
  const services = await renderHomePage({
    prepareServices: ({ context }) => context.faultModes.setState({ home: 'failing' }),
  });
  expect(screen.getByText(/^Apple Home refused/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Allow access in Settings')).toBeOnTheScreen();

  await setFaultMode(services, 'home', 'normal');
  await pressLabel('Try again');

  expect(screen.getByLabelText('Pendants, 80%')).toBeOnTheScreen();
});

test('without a home, the page says how to set one up', async () => {
  await renderHomePage({ householdSize: 'empty' });

  expect(screen.getByText('No home yet')).toBeOnTheScreen();
});

test('the chosen home is kept across a relaunch', async () => {
  const services = await renderHomePage({ householdSize: 'large' });
  await pressLabel('Switch home');
  await pressLabel('Cottage');

  await relaunchApp(services);
  await openPage('Home');

  expect(screen.getByLabelText('Porch light, Off')).toBeOnTheScreen();
});

test('the widget summarises the home, updates without the page, and opens it', async () => {
  const services = await renderApp({ records: { widgets: buildLayout(['homeSummary', 0, 0, 4, 3]) } });

  const renderedNames = await recordRenders(() => reportState(services, 'pendants', { isOn: false }));
  expect(renderedNames).not.toContain('AccessoryTile');
  for (const text of ['2 need attention', 'Unlocked', '1 light on', '19.5° inside'])
    expect(screen.getByText(text)).toBeOnTheScreen();

  await pressLabel('Open Home summary');
  expect(screen.getByLabelText('Pendants, Off')).toBeOnTheScreen();
});

test('with 300 accessories, 50 changes in a second render only the changed tiles', async () => {
  const { home } = await renderHomePage({ householdSize: 'large' });
  await advanceTime(1000);

  const renderedNames = await recordRenders(async () => {
    for (let level = 1; level <= 50; level += 1) {
      await act(() => home.reportState(level % 2 ? 'pendants' : 'spotlight-1', { level }));
      await act(() => jest.advanceTimersByTimeAsync(20));
    }
  });

  expect(renderedNames.filter((name) => /Tile|Dashboard|Room|Thermostat|Scene|List/.test(name))).toEqual(
    Array(50).fill('AccessoryTile'),
  );
});
