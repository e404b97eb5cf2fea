import { SAMPLE_TIME } from '../time';

export const EVERY_DAY = [0, 1, 2, 3, 4, 5, 6];
export const WEEKDAYS = [1, 2, 3, 4, 5];

export function buildAlarm(overrides = {}) {
  return {
    id: 'alarm',
    profileId: 'shared',
    time: '07:45',
    repeatDays: [],
    label: 'Wake up',
    sound: 'daybreak',
    enabled: true,
    snoozedUntil: null,
    ...overrides,
  };
}

/** Builds weekday alarms at different times, which need five triggers each. */
export function buildWeekdayAlarms(count) {
  return Array.from({ length: count }, (_, index) =>
    buildAlarm({ id: `alarm-${index}`, time: `05:${10 + index}`, repeatDays: WEEKDAYS }),
  );
}

/** Builds a running timer with `remainingSec` left at the sample time. */
export function buildTimer(label, remainingSec, overrides = {}) {
  const endsAt = new Date(Date.parse(SAMPLE_TIME) + remainingSec * 1000).toISOString();
  return {
    id: label,
    label,
    durationSec: remainingSec,
    endsAt,
    remainingSec,
    state: 'running',
    ...overrides,
  };
}

export function buildTimers(count) {
  return Array.from({ length: count }, (_, index) => buildTimer(`Pan ${index + 1}`, 500 * (index + 1)));
}
