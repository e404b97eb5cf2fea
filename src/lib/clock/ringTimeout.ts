import { MINUTE_MS } from '../time/durations';

const RING_TIMEOUT_MS = 15 * MINUTE_MS;

/** Returns when an unanswered ring that was due at `dueAt` becomes a missed notice. */
export function getRingDeadline(dueAt: string): Date {
  return new Date(Date.parse(dueAt) + RING_TIMEOUT_MS);
}

export function hasRingTimedOut(dueAt: string, now: Date): boolean {
  return getRingDeadline(dueAt) <= now;
}
