import { screen, within } from '@testing-library/react-native';
import fc from 'fast-check';

import { attachProbes } from './probes';
import { runUntil, skipTo } from './simulatedClock';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../src/lib/time/durations';
import { buildEvent, buildTiming } from '../builders/calendar';
import { buildAlarm, EVERY_DAY, WEEKDAYS } from '../builders/clock';
import { buildLayout } from '../builders/layout';
import { buildSharedProfile } from '../builders/profiles';
import { pressLabel } from '../homeInteractions';
import { runAction, setLifecycleState, setOnline, typeText } from '../interactions';
import { relaunchApp, renderApp } from '../renderApp';

const DAY_COUNT = 30;
const SUNDAY = 0;
const FIRST_DAY = Date.UTC(2027, 9, 15);
/** London's clocks go back at this instant, so 01:30 occurs twice. */
const DST_END = Date.UTC(2027, 9, 31, 1);
/** A relaunch would hide a leak, so the later days are one uninterrupted run. */
const RELAUNCH_DAY_COUNT = 10;
const FAULTY_SERVICES = ['weather', 'alerts', 'airQuality', 'calendar', 'home', 'notifications'];

const DAY_PLANS = fc.sample(
  fc.record({
    fault: fc.constantFrom('normal', 'slow', 'failing', 'offline'),
    isSnoozed: fc.boolean(),
    isRelaunched: fc.boolean(),
    isBackgrounded: fc.boolean(),
  }),
  { numRuns: DAY_COUNT, seed: 20271015, unbiased: true },
);

let services;
let probes;
const expectedRingTimes = [];

/** Converts a London wall-clock time with fixed offsets, independently of the app's own rules. */
function getInstant(dayIndex, time) {
  const summerInstant = FIRST_DAY + dayIndex * DAY_MS + Date.parse(`1970-01-01T${time}+01:00`);
  return summerInstant < DST_END ? summerInstant : summerInstant + HOUR_MS;
}

function getDayOfWeek(dayIndex) {
  return new Date(FIRST_DAY + dayIndex * DAY_MS).getUTCDay();
}

async function applyFault(fault) {
  const modes = FAULTY_SERVICES.map((target) => [target, fault === 'offline' ? 'normal' : fault]);
  await runAction(() => services.context.faultModes.setState(Object.fromEntries(modes)));
  await setOnline(services, fault !== 'offline');
}

async function answerAlarm(instant, buttonLabel) {
  await skipTo(instant - 2 * MINUTE_MS);
  await runUntil(instant);
  expectedRingTimes.push(new Date(instant));
  expect(probes.ringTimes).toEqual(expectedRingTimes);
  await pressLabel(buttonLabel);
  expect(services.audio.loopingSounds.size).toBe(0);
}

function readWeatherStatus() {
  const weather = screen.queryByTestId('inline-weather');
  if (!weather) return 'hidden';
  return within(weather).queryByText(/^Updated/) ? 'labelled' : 'fresh';
}

function getExpectedWeatherStatus() {
  const ageMs = Date.now() - probes.lastForecastTime;
  if (ageMs > 6 * HOUR_MS) return 'hidden';
  return ageMs > 20 * MINUTE_MS ? 'labelled' : 'fresh';
}

/** Lets the screensaver open, skips the quiet hours, and runs one weather refresh interval before `instant`. */
async function idleUntil(instant) {
  await runUntil(Date.now() + 11 * MINUTE_MS);
  await skipTo(instant - 16 * MINUTE_MS);
  await runUntil(instant);
}

async function simulateMorning(dayIndex, { fault, isSnoozed, isRelaunched }) {
  const timing = buildTiming(getInstant(dayIndex, '19:00'), getInstant(dayIndex, '20:00'));
  services.calendar.replaceEvents([buildEvent({ title: `Dinner ${dayIndex}.`, timing })]);

  if (getDayOfWeek(dayIndex) === SUNDAY) await answerAlarm(getInstant(dayIndex, '01:30'), 'Stop Night feed');
  await idleUntil(getInstant(dayIndex, '05:00'));
  expect(readWeatherStatus()).toBe('fresh');
  await applyFault(fault);

  await answerAlarm(getInstant(dayIndex, '07:00'), isSnoozed ? 'Snooze 9 min, Wake up' : 'Stop Wake up');
  if (isRelaunched && dayIndex < RELAUNCH_DAY_COUNT) await relaunchApp(services);
  await runUntil(getInstant(dayIndex, '07:01'));
  expect(screen.getByTestId('widget-clock')).toHaveTextContent(/7:01/);
  expect(screen.getByTestId('widget-calendar')).toHaveTextContent(
    fault === 'failing' ? 'Can’t read' : `Dinner ${dayIndex}.`,
    { exact: false },
  );
  if (isSnoozed) await answerAlarm(getInstant(dayIndex, '07:09'), 'Stop Wake up');
}

async function abandonEventForm() {
  await pressLabel('Calendar page');
  await pressLabel('Add event');
  await typeText('Title', 'Never saved');
}

async function simulateAfternoon(dayIndex, { isBackgrounded }) {
  for (const time of ['09:00', '14:00']) {
    await idleUntil(getInstant(dayIndex, time));
    expect(readWeatherStatus()).toBe(getExpectedWeatherStatus());
  }

  const day = getDayOfWeek(dayIndex);
  if (!WEEKDAYS.includes(day)) return;
  if (!isBackgrounded) return answerAlarm(getInstant(dayIndex, '15:02'), 'Stop School run');

  await setLifecycleState(services, 'background');
  const dueNotifications = services.notifications.listPending().filter(({ trigger }) => trigger.day === day);
  expect(dueNotifications).toMatchObject([{ title: 'School run', trigger: { time: '15:02' } }]);
  await skipTo(getInstant(dayIndex, '17:00'));
  await setLifecycleState(services, 'active');
  await runUntil(getInstant(dayIndex, '17:01'));
  expect(screen.getByText('Missed: School run at 15:02')).toBeOnTheScreen();
  await pressLabel('Dismiss');
}

async function simulateEvening(dayIndex) {
  await idleUntil(getInstant(dayIndex, '18:00'));
  await applyFault('normal');
  await runUntil(getInstant(dayIndex, '18:15'));
  expect(readWeatherStatus()).toBe('fresh');
}

test('over 30 days with a DST change and faults, alarms ring once, stale data is labelled and nothing grows', async () => {
  services = await renderApp({
    now: getInstant(0, '01:00'),
    householdSize: 'empty',
    records: {
      profiles: [buildSharedProfile({ enabledPages: ['today', 'calendar'] })],
      widgets: buildLayout(['clock', 0, 0, 4, 3], ['weather', 4, 0, 4, 3], ['calendar', 0, 3, 4, 5]),
      alarms: [
        buildAlarm({ id: 'feed', time: '01:30', label: 'Night feed', repeatDays: [SUNDAY] }),
        buildAlarm({ id: 'wake', time: '07:00', label: 'Wake up', repeatDays: EVERY_DAY }),
        buildAlarm({ id: 'school', time: '15:02', label: 'School run', repeatDays: WEEKDAYS }),
      ],
    },
    prepareServices: (fakeServices) => void (probes = attachProbes(fakeServices)),
  });

  const measurements = [];
  for (const [dayIndex, plan] of DAY_PLANS.entries()) {
    await simulateMorning(dayIndex, plan);
    if (dayIndex % 3 === 0) await abandonEventForm();
    await simulateAfternoon(dayIndex, plan);
    await simulateEvening(dayIndex);
    measurements.push(await probes.measureResources());
  }

  expect(probes.ringTimes).toEqual(expectedRingTimes);
  // Use differs from day to day, so a leak shows as a rising minimum.
  const getMinimum = (days, name) => Math.min(...days.map((measurement) => measurement[name]));
  const growingNames = Object.keys(measurements[0]).filter(
    (name) =>
      getMinimum(measurements.slice(-7), name) >
      getMinimum(measurements.slice(RELAUNCH_DAY_COUNT + 2, -7), name),
  );
  expect(growingNames).toEqual([]);
}, 300_000);
