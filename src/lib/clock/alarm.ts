import { z } from 'zod';

import { instantSchema, timeOfDaySchema } from '../time/schemas';
import { parseTimeOfDay } from '../time/timeOfDay';

/** Values of `repeatDays`, in display order. 0 is Sunday. */
export const DAYS_OF_WEEK = [1, 2, 3, 4, 5, 6, 0];

/** The fields of the alarm form. */
export const alarmFieldsSchema = z.object({
  time: timeOfDaySchema,
  /** Empty for an alarm that rings once. */
  repeatDays: z.array(z.int().min(0).max(6)),
  label: z.string(),
  sound: z.string(),
});

export type AlarmFields = z.infer<typeof alarmFieldsSchema>;

const alarmSchema = alarmFieldsSchema.extend({
  id: z.string().min(1),
  profileId: z.string().min(1),
  enabled: z.boolean(),
  snoozedUntil: instantSchema.nullable(),
});

export type Alarm = z.infer<typeof alarmSchema>;

export const storedAlarmSchema = alarmSchema.extend({
  /** Only an occurrence after this instant can ring. It advances with each ring, so none rings twice. */
  armedAt: instantSchema.nullable().default(null),
  ringingSince: instantSchema.nullable().default(null),
  missedAt: instantSchema.nullable().default(null),
});

export type StoredAlarm = z.infer<typeof storedAlarmSchema>;

export function isRepeatingAlarm({ repeatDays }: Alarm): boolean {
  return repeatDays.length > 0;
}

export function includesEveryDay(repeatDays: readonly number[]): boolean {
  return DAYS_OF_WEEK.every((day) => repeatDays.includes(day));
}

/**
 * Returns the occurrences within a week either side of `reference`, in order. The `Date` constructor moves
 * a skipped wall-clock time forward by the gap, and resolves a repeated one to its first instant.
 */
export function listOccurrences({ time, repeatDays }: AlarmFields, reference: Date): Date[] {
  const timeOfDay = parseTimeOfDay(time);
  const getLocalTime = (dayOffset: number, hours: number, minutes: number): Date =>
    new Date(reference.getFullYear(), reference.getMonth(), reference.getDate() + dayOffset, hours, minutes);
  return Array.from({ length: 15 }, (_, index) => index - 7)
    .filter(
      (dayOffset) => repeatDays.length === 0 || repeatDays.includes((reference.getDay() + dayOffset + 7) % 7),
    )
    .map((dayOffset) => getLocalTime(dayOffset, timeOfDay.getHours(), timeOfDay.getMinutes()));
}

/** Ignores `enabled` and `snoozedUntil`. */
export function getNextOccurrence(alarm: AlarmFields, after: Date): Date | null {
  return listOccurrences(alarm, after).find((occurrence) => occurrence > after) ?? null;
}

export function getEarliestDate(dates: readonly (Date | null)[]): Date | null {
  return dates.reduce((earliest, date) => (date && (!earliest || date < earliest) ? date : earliest), null);
}

/** Returns the first ring after `now` in the device's time zone, a snooze included. Null if `alarm` is off. */
export function getNextAlarmTime(alarm: Alarm, now: Date): Date | null {
  if (!alarm.enabled) return null;
  const snoozeEnd = alarm.snoozedUntil ? new Date(alarm.snoozedUntil) : null;
  return getEarliestDate([getNextOccurrence(alarm, now), snoozeEnd && snoozeEnd > now ? snoozeEnd : null]);
}
