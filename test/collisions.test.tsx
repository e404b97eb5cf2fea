import { screen } from '@testing-library/react-native';

import { buildEvent, buildTiming } from './builders/calendar';
import { buildAlarm, buildTimer } from './builders/clock';
import { buildLayout } from './builders/layout';
import { buildScreenSettings } from './builders/settings';
import { listPendingTriggers, queryRingingOverlay } from './clockInteractions';
import { openLink } from './commandInteractions';
import { ringDoorbell } from './homeInteractions';
import { advanceTime, pressButton, setLifecycleState, setOnline } from './interactions';
import { renderShakshuka } from './recipeInteractions';
import { renderApp } from './renderApp';
import { setDeviceTimeZone } from './time';
import { HOUR_MS, MINUTE_MS } from '../src/lib/time/durations';

function renderToday({ events = [buildEvent()], records, ...options } = {}) {
  return renderApp({
    records: {
      widgets: buildLayout(['clock', 0, 0, 4, 3], ['weather', 4, 0, 4, 3], ['calendar', 0, 3, 4, 5]),
      ...records,
    },
    prepareServices: ({ calendar }) => calendar.replaceEvents(events),
    ...options,
  });
}

async function changeWhileAway(services, applyChange) {
  await setLifecycleState(services, 'background');
  applyChange();
  await setLifecycleState(services, 'active');
}

describe('the doorbell, an alarm and a timer together while cooking', () => {
  let services;

  beforeEach(async () => {
    services = await renderShakshuka({
      householdSize: 'sample',
      records: { alarms: [buildAlarm()], timers: [buildTimer('Eggs', 180)] },
    });
    await pressButton('Start cooking');
    await pressButton('Next');
    await advanceTime(3 * MINUTE_MS);
    await ringDoorbell(services);
  });

  test('can be silenced from the camera, which is on top', async () => {
    expect(services.audio.loopingSounds.size).toBe(1);

    await pressButton('Stop all');

    expect(services.audio.loopingSounds.size).toBe(0);
    expect(screen.getByText('Someone’s at the door')).toBeOnTheScreen();
  });

  test('can be answered one by one, back to the same step', async () => {
    await pressButton('Dismiss');
    await pressButton('Stop Eggs');
    await pressButton('Stop Wake up');

    expect(screen.getByText('Step 2 of 6')).toBeOnTheScreen();
  });
});

describe('a permission revoked while away', () => {
  test.each([
    ['calendar', 'widget-calendar', /Dentist/],
    ['location', 'widget-weather', /9°/],
  ])('replaces the %s data with a way to allow it', async (name, testId, content) => {
    const services = await renderToday();
    expect(screen.getByTestId(testId)).toHaveTextContent(content);

    await changeWhileAway(services, () => services.permissions.statuses.setState({ [name]: 'denied' }));

    expect(screen.getByTestId(testId)).not.toHaveTextContent(content);
    expect(screen.getByTestId(testId)).toHaveTextContent(/Allow access in Settings/);
  });

  test('closes the camera', async () => {
    const services = await renderToday();
    await ringDoorbell(services);

    await changeWhileAway(services, () => services.permissions.statuses.setState({ home: 'denied' }));

    expect(screen.queryByText('Someone’s at the door')).not.toBeOnTheScreen();
  });
});

test('an alarm at midnight gives way to the new day', async () => {
  const timing = buildTiming('2027-04-09T22:00', '2027-04-10T00:00');
  await renderToday({
    now: '2027-04-09T23:40+01:00',
    events: [buildEvent({ timing })],
    records: { alarms: [buildAlarm({ time: '00:00' })] },
  });
  await advanceTime(21 * MINUTE_MS);

  await pressButton('Stop Wake up');

  expect(screen.getByTestId('widget-clock')).toHaveTextContent(/10 April/);
  expect(screen.getByTestId('widget-calendar')).not.toHaveTextContent(/Dentist/);
});

describe('a change of time zone', () => {
  test('moves the clock and the agenda at once', async () => {
    const services = await renderToday();

    await changeWhileAway(services, () => setDeviceTimeZone('Asia/Tokyo'));

    expect(screen.getByTestId('widget-clock')).toHaveTextContent(/15:42/);
    expect(screen.getByTestId('widget-calendar')).toHaveTextContent(/17:00/);
  });

  test('keeps an alarm and its notification at their wall-clock time', async () => {
    const services = await renderToday({ records: { alarms: [buildAlarm()] } });

    setDeviceTimeZone('UTC');
    await advanceTime(MINUTE_MS);
    expect(listPendingTriggers(services)).toEqual([
      { type: 'date', timestamp: Date.parse('2027-04-09T07:45Z') },
    ]);

    await advanceTime(61 * MINUTE_MS, HOUR_MS);
    expect(services.audio.playedSounds).toEqual([]);
    await advanceTime(MINUTE_MS);
    expect(queryRingingOverlay()).toBeOnTheScreen();
  });
});

test('a travel time that cannot be refreshed becomes approximate', async () => {
  const services = await renderToday({
    events: [buildEvent({ location: 'Park Street' })],
    records: { widgets: buildLayout(['leaveTime', 0, 0, 4, 3]) },
  });
  expect(screen.getByTestId('widget-leaveTime')).not.toHaveTextContent(/about/i);

  await setOnline(services, false);
  await advanceTime(5 * MINUTE_MS);

  expect(screen.getByTestId('widget-leaveTime')).toHaveTextContent(/about/i);
});

test('weather that expires because the clock was set back offers a retry, not a skeleton', async () => {
  const services = await renderToday();

  await changeWhileAway(services, () => jest.setSystemTime(Date.now() - 7 * HOUR_MS));

  expect(screen.getByTestId('widget-weather')).toHaveTextContent(/Weather unavailable/);
});

test('a command confirms an alarm in the profile’s time format, not the device’s', async () => {
  const services = await renderApp({
    records: { screenSettings: [buildScreenSettings({ uses24HourClock: false })] },
  });

  await openLink(services, 'sconce://alarm?time=18:30');

  expect(screen.getByText(/^Alarm set for 6:30 PM/)).toBeOnTheScreen();
});
