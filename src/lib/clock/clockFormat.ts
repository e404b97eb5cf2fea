import { DAYS_OF_WEEK } from './alarm';
import { MINUTE_MS, SECOND_MS } from '../time/durations';
import { formatDate, type TimeFormat } from '../time/format';

const REPEAT_NAMES: Record<string, string> = {
  '': 'Once',
  '1,2,3,4,5': 'Weekdays',
  '6,0': 'Weekends',
  '1,2,3,4,5,6,0': 'Every day',
};

function padDigits(value: number): string {
  return String(value).padStart(2, '0');
}

function splitDuration(totalSec: number): Record<'hours' | 'minutes' | 'seconds', number> {
  return {
    hours: Math.floor(totalSec / 3600),
    minutes: Math.floor(totalSec / 60) % 60,
    seconds: Math.floor(totalSec) % 60,
  };
}

/** Returns "4:12" or "1:04:12". */
export function formatCountdown(totalSec: number): string {
  const { hours, minutes, seconds } = splitDuration(totalSec);
  return hours > 0
    ? `${hours}:${padDigits(minutes)}:${padDigits(seconds)}`
    : `${minutes}:${padDigits(seconds)}`;
}

/** Returns "4:12.07". */
export function formatStopwatchTime(elapsedMs: number): string {
  return `${formatCountdown(Math.floor(elapsedMs / SECOND_MS))}.${padDigits(Math.floor(elapsedMs / 10) % 100)}`;
}

/** Returns "7 h 20 min", without the units that are zero. */
export function describeDuration(totalSec: number): string {
  const { hours, minutes, seconds } = splitDuration(totalSec);
  return Object.entries({ d: Math.floor(hours / 24), h: hours % 24, min: minutes, s: seconds })
    .filter(([, count]) => count > 0)
    .map(([unit, count]) => `${count} ${unit}`)
    .join(' ');
}

export function formatTimeUntilRing(ringTime: Date, now: Date): string {
  const minuteCount = Math.floor(ringTime.getTime() / MINUTE_MS) - Math.floor(now.getTime() / MINUTE_MS);
  return `Rings in ${describeDuration(Math.max(1, minuteCount) * 60)}`;
}

/** `day` 0 is Sunday. */
export function formatDayOfWeek(day: number, style: 'weekday' | 'shortWeekday', format: TimeFormat): string {
  // 7 January 2001 was a Sunday.
  return formatDate(new Date(2001, 0, 7 + day, 12), style, format);
}

export function formatRepeatDays(repeatDays: readonly number[], format: TimeFormat): string {
  const days = DAYS_OF_WEEK.filter((day) => repeatDays.includes(day));
  return (
    REPEAT_NAMES[days.join()] ?? days.map((day) => formatDayOfWeek(day, 'shortWeekday', format)).join(', ')
  );
}
