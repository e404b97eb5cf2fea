import { storedAlarmSchema, type Alarm, type StoredAlarm } from '../../lib/clock/alarm';
import { armAlarm, snoozeAlarm, stopAlarm } from '../../lib/clock/alarmTransitions';
import type { ClockAlert } from '../../lib/clock/alerts';
import { getAlarmCapacityError } from '../../lib/clock/notificationPlan';
import { extendTimer, type Timer } from '../../lib/clock/timer';
import { MAX_NAME_LENGTH, MAX_TIMER_COUNT } from '../../lib/limits';
import { getLengthError, normalizeText } from '../../lib/text';
import type { RecordStore } from '../persistence/recordStore';
import type { Stores } from '../stores';

/** The stored record and a function that removes it again, or the reason for refusal in the user's words. */
export type SaveResult<Item> = { error: null; record: Item; removeRecord: () => void } | { error: string };

/** Applies `getNextRecord` to the current value of a record, if it still exists. */
export function transitionRecord<Item>(
  store: RecordStore<Item>,
  id: string,
  getNextRecord: (record: Item, now: Date) => Item,
): void {
  const record = store.findRecord(id);
  if (record) store.putRecord(getNextRecord(record, new Date()));
}

function saveRecord<Item extends { id: string }>(store: RecordStore<Item>, record: Item): SaveResult<Item> {
  store.putRecord(record);
  return { error: null, record, removeRecord: () => void store.removeRecord(record.id) };
}

export function addTimer({ timers }: Stores, timer: Timer): SaveResult<Timer> {
  const error =
    timers.getRecords().length >= MAX_TIMER_COUNT
      ? `You can have up to ${MAX_TIMER_COUNT} timers. Cancel one to start another.`
      : getLengthError(timer.label, MAX_NAME_LENGTH);
  return error ? { error } : saveRecord(timers, timer);
}

/** Adds or replaces an alarm, and ends its snooze. */
export function saveAlarm({ alarms }: Stores, fields: Omit<Alarm, 'snoozedUntil'>): SaveResult<StoredAlarm> {
  const now = new Date();
  const alarm = armAlarm({ ...fields, label: normalizeText(fields.label) }, now);
  if (!storedAlarmSchema.safeParse(alarm).success) return { error: 'That time or day doesn’t exist.' };
  const otherAlarms = alarms.getRecords().filter(({ id }) => id !== alarm.id);
  const capacityError = alarm.enabled ? getAlarmCapacityError([...otherAlarms, alarm], now) : null;
  const error = getLengthError(alarm.label, MAX_NAME_LENGTH) ?? capacityError;
  return error ? { error } : saveRecord(alarms, alarm);
}

/** Stops a ringing item, or clears its missed notice. */
export function dismissAlert({ alarms, timers }: Stores, { kind, id, isMissed }: ClockAlert): void {
  if (kind === 'timer') timers.removeRecord(id);
  else transitionRecord(alarms, id, (alarm) => (isMissed ? { ...alarm, missedAt: null } : stopAlarm(alarm)));
}

/** Snoozes an alarm, or runs a timer for another minute. */
export function postponeAlert({ alarms, timers }: Stores, { kind, id }: ClockAlert): void {
  if (kind === 'timer') transitionRecord(timers, id, extendTimer);
  else transitionRecord(alarms, id, snoozeAlarm);
}
