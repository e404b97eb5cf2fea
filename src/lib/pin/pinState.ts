import { addSeconds } from 'date-fns/addSeconds';
import { startOfSecond } from 'date-fns/startOfSecond';
import { z } from 'zod';

import { SECOND_MS } from '../time/durations';
import { instantSchema } from '../time/schemas';

export const PIN_LENGTH = 4;
export const LOCKOUT_SEC = 60;
const MAX_FAILED_ATTEMPTS = 5;

/** The non-secret part of a PIN. The hash and salt are in secure storage only. */
export const pinStateSchema = z.object({
  hasPin: z.boolean().default(false),
  failedAttempts: z.int().min(0).default(0),
  lockedUntil: instantSchema.nullable().default(null),
});

export type PinState = z.infer<typeof pinStateSchema>;

export const NO_PIN_STATE: PinState = { hasPin: false, failedAttempts: 0, lockedUntil: null };
export const CLEARED_PIN_STATE: PinState = { ...NO_PIN_STATE, hasPin: true };

/** The owner identifier of the device-wide code. Every other PIN's owner identifier is a profile's. */
export const CHILD_LOCK_ID = 'childLock';

export const childLockSchema = pinStateSchema.extend({ id: z.literal(CHILD_LOCK_ID) });

export function startLockout(now: Date): PinState {
  return { ...CLEARED_PIN_STATE, lockedUntil: addSeconds(startOfSecond(now), LOCKOUT_SEC).toISOString() };
}

export function recordFailedAttempt({ failedAttempts }: PinState, now: Date): PinState {
  return failedAttempts + 1 >= MAX_FAILED_ATTEMPTS
    ? startLockout(now)
    : { ...CLEARED_PIN_STATE, failedAttempts: failedAttempts + 1 };
}

/** Exceeds `LOCKOUT_SEC` only after the clock was set back, when the lockout must be started again. */
export function getRemainingLockoutSec({ lockedUntil }: PinState, now: Date): number {
  return lockedUntil === null
    ? 0
    : Math.max(0, Math.ceil((Date.parse(lockedUntil) - now.getTime()) / SECOND_MS));
}
