import { z } from 'zod';

import type { Stores } from './stores';
import {
  CHILD_LOCK_ID,
  CLEARED_PIN_STATE,
  getRemainingLockoutSec,
  NO_PIN_STATE,
  recordFailedAttempt,
  startLockout,
  type PinState,
} from '../lib/pin/pinState';
import type { Services } from '../services/Services';

const pinSecretSchema = z.object({ pinHash: z.string(), pinSalt: z.string() });

export type PinVerdict = 'accepted' | 'rejected' | 'lockedOut' | 'secretMissing' | 'writeFailed';

/** The PIN of one profile, or the child lock's code. */
export interface PinLock {
  getState: () => PinState;
  /** Stores the attempt before it resolves. If that fails, the verdict does not reveal whether `pin` matched. */
  verifyPin: (pin: string) => Promise<PinVerdict>;
  /** Rejects, and changes nothing, if secure storage fails. */
  setPin: (pin: string) => Promise<void>;
  removePin: () => Promise<void>;
  restartLockout: () => void;
}

export function getPinSecretKey(ownerId: string): string {
  return `sconce.pin.${ownerId}`;
}

/** An unreadable child lock record counts as locked. */
export function getPinState({ childLock, profiles }: Stores, ownerId: string): PinState {
  if (ownerId !== CHILD_LOCK_ID) return profiles.findRecord(ownerId) ?? NO_PIN_STATE;
  return childLock.findRecord(ownerId) ?? (childLock.hasUnreadableData ? CLEARED_PIN_STATE : NO_PIN_STATE);
}

export function createPinLock({ crypto, secureStorage }: Services, stores: Stores, ownerId: string): PinLock {
  const secretKey = getPinSecretKey(ownerId);
  const getState = (): PinState => getPinState(stores, ownerId);

  function saveState(state: PinState): Promise<boolean> {
    if (ownerId === CHILD_LOCK_ID) {
      stores.childLock.putRecord({ ...state, id: CHILD_LOCK_ID });
      return stores.childLock.flushChanges();
    }
    stores.profiles.updateRecords((profiles) =>
      profiles.map((profile) => (profile.id === ownerId ? { ...profile, ...state } : profile)),
    );
    return stores.profiles.flushChanges();
  }

  async function matchesSecret(pin: string): Promise<boolean> {
    const { pinHash, pinSalt } = pinSecretSchema.parse(
      JSON.parse((await secureStorage.getItem(secretKey)) ?? 'null'),
    );
    return (await crypto.hashText(pinSalt + pin)) === pinHash;
  }

  return {
    getState,
    verifyPin: async (pin) => {
      if (getRemainingLockoutSec(getState(), new Date()) > 0) return 'lockedOut';
      const isMatch = await matchesSecret(pin).catch(() => null);
      if (isMatch === null) return 'secretMissing';

      const { failedAttempts } = getState();
      const nextState = isMatch ? CLEARED_PIN_STATE : recordFailedAttempt(getState(), new Date());
      if (!(await saveState(nextState))) {
        await saveState({ ...CLEARED_PIN_STATE, failedAttempts });
        return 'writeFailed';
      }
      if (isMatch) return 'accepted';
      return nextState.lockedUntil ? 'lockedOut' : 'rejected';
    },
    setPin: async (pin) => {
      const pinSalt = crypto.createId();
      await secureStorage.setItem(
        secretKey,
        JSON.stringify({ pinHash: await crypto.hashText(pinSalt + pin), pinSalt }),
      );
      await saveState(CLEARED_PIN_STATE);
    },
    removePin: async () => {
      // While storage still says `hasPin`, removing the secret would lock the owner out at the next launch.
      if (await saveState(NO_PIN_STATE)) await secureStorage.removeItem(secretKey);
    },
    restartLockout: () => void saveState(startLockout(new Date())),
  };
}
