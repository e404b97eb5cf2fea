import { screen } from '@testing-library/react-native';

import { buildAlarm, buildTimer, EVERY_DAY } from '../../../../test/builders/clock';
import { HOUSEHOLD_PROFILES } from '../../../../test/builders/profiles';
import { listPendingTriggers, openClockTab, queryRingingOverlay } from '../../../../test/clockInteractions';
import { advanceTime, pressButton, setFaultMode, setLifecycleState } from '../../../../test/interactions';
import { openSettings, switchProfile } from '../../../../test/profileInteractions';
import { readStoredRecords, relaunchApp, renderApp } from '../../../../test/renderApp';
import { MINUTE_MS } from '../../../lib/time/durations';

async function renderRingingAlarm(fields = {}, records = {}) {
  const services = await renderApp({ records: { alarms: [buildAlarm(fields)], ...records } });
  await advanceTime(3 * MINUTE_MS);
  return services;
}

test('a single alarm loops a rising sound until Stop turns it off', async () => {
  const services = await renderRingingAlarm();
  expect([...services.audio.loopingSounds]).toMatchObject([{ rampDurationMs: 30_000 }]);

  await pressButton('Stop Wake up');

  expect(services.audio.loopingSounds.size).toBe(0);
  expect(services.notifications.listDelivered()).toEqual([]);
  expect(await readStoredRecords(services, 'alarms')).toMatchObject([{ enabled: false }]);
});

test('a ring continues after a relaunch, and a stopped one does not return', async () => {
  const services = await renderRingingAlarm({ repeatDays: EVERY_DAY });
  await relaunchApp(services);
  await pressButton('Stop Wake up');

  await relaunchApp(services);

  expect(queryRingingOverlay()).toBeNull();
  expect(listPendingTriggers(services)).toEqual([{ type: 'daily', time: '07:45' }]);
});

test('a snoozed alarm rings again after 9 minutes', async () => {
  await renderRingingAlarm();
  await pressButton(/^Snooze/);

  await advanceTime(9 * MINUTE_MS - 1);
  expect(queryRingingOverlay()).toBeNull();
  await advanceTime(1);

  expect(queryRingingOverlay()).toBeOnTheScreen();
});

test('an alarm that is deleted while snoozed stays silent', async () => {
  const services = await renderRingingAlarm();
  await pressButton(/^Snooze/);
  await advanceTime(3 * MINUTE_MS);
  await openClockTab('Alarms');
  await pressButton(/^Edit Wake up/);

  await pressButton('Delete alarm');
  expect(listPendingTriggers(services)).toEqual([]);
  await advanceTime(6 * MINUTE_MS);

  expect(services.audio.playedSounds).toHaveLength(1);
});

test('a snooze that ended while the device was off becomes a missed notice', async () => {
  const alarms = [buildAlarm({ time: '21:00', snoozedUntil: '2027-04-08T20:09:00.000Z' })];
  const services = await renderApp({ now: '2027-04-09T08:00+01:00', records: { alarms } });

  expect(screen.getByText('Missed: Wake up at 21:09')).toBeOnTheScreen();
  expect(services.audio.playedSounds).toEqual([]);
});

test('items that ring together are all listed, and are missed after 15 minutes', async () => {
  const services = await renderRingingAlarm({}, { timers: [buildTimer('Eggs', 180)] });
  await advanceTime(15 * MINUTE_MS - 1);
  expect(screen.getAllByRole('button', { name: /^Stop (Wake up|Eggs)/ })).toHaveLength(2);

  await advanceTime(1);

  expect(services.audio.loopingSounds.size).toBe(0);
  expect(screen.getByText('Missed: Wake up at 07:45, Eggs at 07:45')).toBeOnTheScreen();
  await pressButton('Dismiss');
  expect(screen.queryByText(/^Missed/)).toBeNull();
});

test('a timer shows on the screensaver and wakes it', async () => {
  await renderApp({ records: { timers: [buildTimer('Eggs', 660)] } });
  await advanceTime(10 * MINUTE_MS);
  expect(screen.getByLabelText('Wake the display')).toHaveTextContent(/Eggs·1:00/);

  await advanceTime(MINUTE_MS + 1000);

  expect(queryRingingOverlay()).toBeOnTheScreen();
  expect(screen.queryByLabelText('Wake the display')).toBeNull();
});

test('+1 min runs a ringing timer for a minute from now', async () => {
  const services = await renderApp({ records: { timers: [buildTimer('Eggs', 30)] } });
  await advanceTime(2 * MINUTE_MS);

  await pressButton('+1 min, Eggs');

  expect(listPendingTriggers(services)).toEqual([{ type: 'date', timestamp: Date.now() + MINUTE_MS }]);
});

test('a timer that ended while the app was suspended rings on return', async () => {
  const services = await renderApp({ records: { timers: [buildTimer('Eggs', 60)] } });
  await setLifecycleState(services, 'background');
  jest.setSystemTime(Date.now() + 2 * MINUTE_MS);

  await setLifecycleState(services, 'active');

  expect(services.audio.loopingSounds.size).toBe(1);
});

test('a protected profile’s alarm rings for anyone, without its label', async () => {
  const services = await renderRingingAlarm(
    { profileId: 'alex', label: 'Tablets' },
    { profiles: HOUSEHOLD_PROFILES },
  );

  expect(services.notifications.listDelivered()).toMatchObject([
    { title: 'Alarm', id: expect.not.stringContaining('Tablets') },
  ]);
  expect(screen.queryByText(/Tablets/)).toBeNull();
  await pressButton('Stop Alarm');
  expect(queryRingingOverlay()).toBeNull();
});

test('deleting a profile cancels its notifications', async () => {
  const services = await renderApp({
    records: { profiles: HOUSEHOLD_PROFILES, alarms: [buildAlarm({ profileId: 'sam' })] },
  });
  await switchProfile('Sam');
  await openSettings('Profile and PIN');
  expect(listPendingTriggers(services)).toHaveLength(1);

  await pressButton(/^Delete/);
  await pressButton('Delete');

  expect(listPendingTriggers(services)).toEqual([]);
});

test('a failure to schedule is reported and retried', async () => {
  const services = await renderApp({
    records: { alarms: [buildAlarm()] },
    prepareServices: ({ context }) => context.faultModes.setState({ notifications: 'failing' }),
  });
  expect(screen.getByText(/Keep Sconce open/)).toBeOnTheScreen();

  await setFaultMode(services, 'notifications', 'normal');
  await advanceTime(MINUTE_MS);

  expect(listPendingTriggers(services)).toHaveLength(1);
});
