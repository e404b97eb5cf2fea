import { CHILD_LOCK_ID, CLEARED_PIN_STATE } from '../../src/lib/pin/pinState';
import { createSharedProfile } from '../../src/lib/profiles/profile';

/** The PINs in secure storage, by owner identifier, unless a test passes `pins`. */
export const TEST_PINS = { alex: '1234', [CHILD_LOCK_ID]: '9753' };

/** The `childLock` store when the lock is on. */
export const ENABLED_CHILD_LOCK = [{ ...CLEARED_PIN_STATE, id: CHILD_LOCK_ID }];

export function buildSharedProfile(overrides = {}) {
  return { ...createSharedProfile(new Date('2027-01-01T12:00Z')), ...overrides };
}

export function buildPersonalProfile(name, overrides = {}) {
  return buildSharedProfile({ id: name.toLowerCase(), name, kind: 'personal', ...overrides });
}

/** Household, Alex (with a PIN) and Sam (without). */
export const HOUSEHOLD_PROFILES = [
  buildSharedProfile(),
  buildPersonalProfile('Alex', { hasPin: true }),
  buildPersonalProfile('Sam'),
];
