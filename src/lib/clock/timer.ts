import { z } from 'zod';

import { describeDuration } from './clockFormat';
import { hasRingTimedOut } from './ringTimeout';
import { SECOND_MS } from '../time/durations';
import { instantSchema } from '../time/schemas';

export const TIMER_PRESETS_SEC = [60, 180, 300, 600, 900, 1800];

const MAX_DURATION_SEC = 24 * 3600;
const EXTENSION_SEC = 60;

export const timerSchema = z.object({
  id: z.string().min(1),
  label: z.string(),
  durationSec: z.int().positive(),
  /** Null while paused. */
  endsAt: instantSchema.nullable(),
  /** The time that was left at the last change. It does not count down. */
  remainingSec: z.int().nonnegative(),
  state: z.enum(['running', 'paused', 'done']),
  /** A timer that is done rings until it is removed or missed. */
  isMissed: z.boolean().default(false),
});

export type Timer = z.infer<typeof timerSchema>;

type TimerIdentity = Pick<Timer, 'id' | 'label' | 'durationSec'>;

export function getTimerDurationError(durationSec: number): string | null {
  if (durationSec > MAX_DURATION_SEC) return 'A timer can run for up to 24 hours.';
  return durationSec >= 1 ? null : 'Choose at least 1 second.';
}

export function getTimerTitle({ label, durationSec }: Timer): string {
  return label || `${describeDuration(durationSec)} timer`;
}

/** Counts boundaries between clock seconds, so that every timer's digits change on the same tick. */
export function getRemainingSec({ state, endsAt, remainingSec }: Timer, now: Date): number {
  if (state !== 'running' || !endsAt) return remainingSec;
  return Math.max(0, Math.floor(Date.parse(endsAt) / SECOND_MS) - Math.floor(now.getTime() / SECOND_MS));
}

function runTimer(timer: TimerIdentity, remainingSec: number, now: Date): Timer {
  const endsAt = new Date(now.getTime() + remainingSec * SECOND_MS).toISOString();
  return { ...timer, state: 'running', endsAt, remainingSec, isMissed: false };
}

export function runTimerFromStart(timer: TimerIdentity, now: Date): Timer {
  return runTimer(timer, timer.durationSec, now);
}

export function resumeTimer(timer: Timer, now: Date): Timer {
  return timer.state === 'paused' ? runTimer(timer, timer.remainingSec, now) : timer;
}

export function pauseTimer(timer: Timer, now: Date): Timer {
  if (timer.state !== 'running') return timer;
  return { ...timer, state: 'paused', endsAt: null, remainingSec: getRemainingSec(timer, now) };
}

/** Adds a minute. A timer that is done runs again. */
export function extendTimer(timer: Timer, now: Date): Timer {
  if (timer.state === 'done') return runTimer(timer, EXTENSION_SEC, now);
  const endsAt = timer.endsAt && new Date(Date.parse(timer.endsAt) + EXTENSION_SEC * SECOND_MS).toISOString();
  return { ...timer, endsAt, remainingSec: getRemainingSec(timer, now) + EXTENSION_SEC };
}

/** Marks `timer` as done, and later as missed. Returns `timer` itself if nothing changes. */
export function advanceTimer(timer: Timer, now: Date): Timer {
  if (!timer.endsAt || timer.isMissed || new Date(timer.endsAt) > now) return timer;
  const isMissed = hasRingTimedOut(timer.endsAt, now);
  return timer.state === 'done' && !isMissed ? timer : { ...timer, state: 'done', remainingSec: 0, isMissed };
}

/** Returns the running timers, the first to end first. */
export function selectRunningTimers(timers: readonly Timer[]): Timer[] {
  return timers
    .filter(({ state }) => state === 'running')
    .sort((first, second) => Date.parse(first.endsAt ?? '') - Date.parse(second.endsAt ?? ''));
}
