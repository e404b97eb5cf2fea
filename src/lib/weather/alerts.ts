import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { z } from 'zod';

import { convertToTimeZone, formatDate, formatTime, type TimeFormat } from '../time/format';

/** Most severe first. */
const SEVERITIES = ['extreme', 'severe', 'moderate', 'minor', 'unknown'] as const;

export const weatherAlertSchema = z.object({
  id: z.string(),
  title: z.string(),
  severity: z.enum(SEVERITIES),
  description: z.string(),
  instruction: z.string(),
  /** Null for a notice that the app derives from the forecast. */
  issuer: z.string().nullable(),
  /** Epoch milliseconds. */
  startsAt: z.number().nullable(),
  endsAt: z.number().nullable(),
});

export type WeatherAlert = z.infer<typeof weatherAlertSchema>;

export interface AlertReport {
  /** With `failed`, `alerts` holds those of the providers that did answer. */
  status: 'checked' | 'notCovered' | 'failed';
  alerts: WeatherAlert[];
}

export function isSevereAlert({ severity }: WeatherAlert): boolean {
  return severity === 'extreme' || severity === 'severe';
}

/** Returns the alerts that have not ended at `now`, most severe first. */
export function selectActiveAlerts(alerts: readonly WeatherAlert[], now: Date): WeatherAlert[] {
  return alerts
    .filter(({ endsAt }) => endsAt === null || endsAt > now.getTime())
    .sort((first, second) => SEVERITIES.indexOf(first.severity) - SEVERITIES.indexOf(second.severity));
}

/** Returns "Wind warning until 21:00", or "Wind warning from 15:00 until Sat 06:00" before the alert starts. */
export function summarizeAlert(
  { title, startsAt, endsAt }: WeatherAlert,
  timeZone: string,
  now: Date,
  format: TimeFormat,
): string {
  const formatInstant = (instant: number): string => {
    const date = convertToTimeZone(instant, timeZone);
    const dayCount = differenceInCalendarDays(date, convertToTimeZone(now, timeZone));
    const time = formatTime(date, format);
    return dayCount === 0
      ? time
      : `${formatDate(date, dayCount < 7 ? 'shortWeekday' : 'dayMonth', format)} ${time}`;
  };
  const start = startsAt !== null && startsAt > now.getTime() ? ` from ${formatInstant(startsAt)}` : '';
  const end = endsAt === null ? '' : ` until ${formatInstant(endsAt)}`;
  return title + start + end;
}
