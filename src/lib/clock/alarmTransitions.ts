import { getNextOccurrence, isRepeatingAlarm, listOccurrences, type Alarm, type StoredAlarm } from './alarm';
import { hasRingTimedOut } from './ringTimeout';
import { MINUTE_MS } from '../time/durations';

export const SNOOZE_MIN = 9;

/** A smaller backward step of the system clock is a correction, and must not repeat a ring. */
const CLOCK_CORRECTION_TOLERANCE_MS = MINUTE_MS;

/** Returns `alarm` with no ring, snooze or missed notice, waiting for its first occurrence after `now`. */
export function armAlarm(alarm: Omit<Alarm, 'snoozedUntil'>, now: Date): StoredAlarm {
  return { ...alarm, armedAt: now.toISOString(), snoozedUntil: null, ringingSince: null, missedAt: null };
}

export function stopAlarm(alarm: StoredAlarm): StoredAlarm {
  return { ...alarm, enabled: isRepeatingAlarm(alarm), ringingSince: null, snoozedUntil: null };
}

export function snoozeAlarm(alarm: StoredAlarm, now: Date): StoredAlarm {
  const snoozedUntil = new Date(now.getTime() + SNOOZE_MIN * MINUTE_MS).toISOString();
  return { ...alarm, ringingSince: null, snoozedUntil };
}

/** Returns the latest occurrence or snooze end that is due and has not rung. */
function getDueTime(alarm: StoredAlarm, armedAt: Date, now: Date): Date | undefined {
  const hasRung = alarm.ringingSince !== null || alarm.snoozedUntil !== null;
  const occurrences = isRepeatingAlarm(alarm)
    ? listOccurrences(alarm, now).filter((occurrence) => occurrence > armedAt)
    : [hasRung ? null : getNextOccurrence(alarm, armedAt)];
  return [...occurrences, alarm.snoozedUntil ? new Date(alarm.snoozedUntil) : null]
    .filter((date): date is Date => date !== null && date <= now)
    .sort((first, second) => second.getTime() - first.getTime())[0];
}

/** Starts a ring that is due, and marks one that has timed out as missed. Returns `alarm` itself if neither applies. */
export function advanceAlarm(alarm: StoredAlarm, now: Date): StoredAlarm {
  if (!alarm.enabled) return alarm;
  if (!alarm.armedAt || Date.parse(alarm.armedAt) - now.getTime() > CLOCK_CORRECTION_TOLERANCE_MS)
    return advanceAlarm({ ...alarm, armedAt: now.toISOString() }, now);

  const dueTime = getDueTime(alarm, new Date(alarm.armedAt), now);
  const nextAlarm = dueTime ? { ...armAlarm(alarm, now), ringingSince: dueTime.toISOString() } : alarm;
  return nextAlarm.ringingSince && hasRingTimedOut(nextAlarm.ringingSince, now)
    ? { ...stopAlarm(nextAlarm), missedAt: nextAlarm.ringingSince }
    : nextAlarm;
}
