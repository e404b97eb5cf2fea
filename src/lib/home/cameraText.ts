import { isSameDay } from 'date-fns/isSameDay';

import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../time/durations';
import { formatDate, formatTime, type TimeFormat } from '../time/format';

export function formatSnapshotAge(capturedAt: number, now: number): string {
  const ageMs = now - capturedAt;
  if (ageMs < SECOND_MS) return 'Just now';
  if (ageMs < MINUTE_MS) return `${Math.floor(ageMs / SECOND_MS)} s ago`;
  return ageMs < HOUR_MS
    ? `${Math.floor(ageMs / MINUTE_MS)} min ago`
    : `${Math.floor(ageMs / HOUR_MS)} h ago`;
}

export function describeMissedRing(rangAt: Date, now: Date, format: TimeFormat): string {
  const text = `Doorbell rang at ${formatTime(rangAt, format)}`;
  return isSameDay(rangAt, now) ? text : `${text} on ${formatDate(rangAt, 'dayMonth', format)}`;
}
