import {
  buildAlarm,
  buildTimer,
  buildTimers,
  buildWeekdayAlarms,
  EVERY_DAY,
  WEEKDAYS,
} from '../../../../test/builders/clock';
import { SAMPLE_TIME, setDeviceTimeZone } from '../../../../test/time';
import { advanceAlarm, armAlarm } from '../alarmTransitions';
import { getAlarmCapacityError, planNotifications } from '../notificationPlan';
import { advanceTimer } from '../timer';

const now = new Date(SAMPLE_TIME);

function planAlarms(...alarmFields) {
  return planNotifications({ alarms: alarmFields.map(buildAlarm), timers: [] }, now);
}

test('a daily alarm uses one repeating trigger', () => {
  expect(planAlarms({ repeatDays: EVERY_DAY })).toMatchObject([
    { trigger: { type: 'daily', time: '07:45' } },
  ]);
});

test('alarms at one time share the triggers of their common days', () => {
  expect(planAlarms({ repeatDays: [1, 2] }, { repeatDays: [2], label: 'Bins' })).toMatchObject([
    { title: 'Wake up', trigger: { type: 'weekly', day: 1 } },
    { title: 'Wake up, Bins', trigger: { type: 'weekly', day: 2 } },
  ]);
});

test('a single alarm adds no notification to a repeating one at the same instant', () => {
  expect(planAlarms({ repeatDays: WEEKDAYS }, {})).toHaveLength(5);
});

test('a snoozed single alarm is not scheduled for the next day', () => {
  const snoozedUntil = '2027-04-09T06:49:00.000Z';
  expect(planAlarms({ time: '07:40', snoozedUntil })).toMatchObject([
    { trigger: { timestamp: Date.parse(snoozedUntil) } },
  ]);
});

test('a change of time zone replaces a repeating notification', () => {
  const [{ id }] = planAlarms({ repeatDays: EVERY_DAY });
  setDeviceTimeZone('Asia/Tokyo');
  expect(planAlarms({ repeatDays: EVERY_DAY })[0].id).not.toBe(id);
});

test('items that start to ring keep their notifications, which the system may deliver a moment later', () => {
  const alarm = armAlarm(buildAlarm(), now);
  const timer = buildTimer('Eggs', 180);
  const ringTime = new Date(timer.endsAt);
  expect(
    planNotifications(
      { alarms: [advanceAlarm(alarm, ringTime)], timers: [advanceTimer(timer, ringTime)] },
      ringTime,
    ),
  ).toEqual(planNotifications({ alarms: [alarm], timers: [timer] }, now));
});

test('alarms may use 50 triggers and no more', () => {
  expect(getAlarmCapacityError(buildWeekdayAlarms(10), now)).toBeNull();
  expect(getAlarmCapacityError([...buildWeekdayAlarms(10), buildAlarm()], now)).toMatch(/up to 50/);
});

test('a timer is scheduled even beside 13 weekday alarms', () => {
  const plan = planNotifications({ alarms: buildWeekdayAlarms(13), timers: [buildTimer('Eggs', 60)] }, now);
  expect(plan).toHaveLength(64);
  expect(plan[0].title).toBe('Eggs');
});

test('at the limit the latest snoozes share the last notification', () => {
  const alarms = buildWeekdayAlarms(10).map((alarm, index) => ({
    ...alarm,
    label: `Snooze ${9 - index}`,
    snoozedUntil: `2027-04-09T06:50:0${9 - index}.000Z`,
  }));
  const plan = planNotifications({ alarms, timers: buildTimers(10) }, now);
  expect(plan.slice(60).map(({ trigger }) => new Date(trigger.timestamp).getSeconds())).toEqual([0, 1, 2, 3]);
  expect(plan[63].title).toMatch(/^Snooze 3, Snooze 4, .*Snooze 9$/);
});
