import { z } from 'zod';

import { instantSchema } from '../time/schemas';

export const stopwatchSchema = z.object({
  /** The start of the current run. Null while stopped. */
  startedAt: instantSchema.nullable(),
  /** The total of the runs before `startedAt`. */
  elapsedMs: z.int().nonnegative(),
  /** The duration of each finished lap in milliseconds, oldest first. */
  laps: z.array(z.int().nonnegative()),
});

export type Stopwatch = z.infer<typeof stopwatchSchema>;

export interface Lap {
  lapNumber: number;
  durationMs: number;
  rank: 'best' | 'worst' | null;
}

export const INITIAL_STOPWATCH: Stopwatch = { startedAt: null, elapsedMs: 0, laps: [] };

export function getElapsedMs({ startedAt, elapsedMs }: Stopwatch, now: Date): number {
  return elapsedMs + (startedAt ? Math.max(0, now.getTime() - Date.parse(startedAt)) : 0);
}

export function getCurrentLapMs(stopwatch: Stopwatch, now: Date): number {
  const finishedMs = stopwatch.laps.reduce((total, lapMs) => total + lapMs, 0);
  return Math.max(0, getElapsedMs(stopwatch, now) - finishedMs);
}

export function toggleStopwatch(stopwatch: Stopwatch, now: Date): Stopwatch {
  const startedAt = stopwatch.startedAt ? null : now.toISOString();
  return { ...stopwatch, startedAt, elapsedMs: getElapsedMs(stopwatch, now) };
}

export function recordLap(stopwatch: Stopwatch, now: Date): Stopwatch {
  return { ...stopwatch, laps: [...stopwatch.laps, getCurrentLapMs(stopwatch, now)] };
}

/** Returns the laps, newest first. None has a rank unless two differ. */
export function rankLaps(laps: readonly number[]): Lap[] {
  const ranks = new Map<number, Lap['rank']>([
    [Math.min(...laps), 'best'],
    [Math.max(...laps), 'worst'],
  ]);
  return laps
    .map((durationMs, index) => ({
      lapNumber: index + 1,
      durationMs,
      rank: ranks.size > 1 ? (ranks.get(durationMs) ?? null) : null,
    }))
    .reverse();
}
