import { useEffect, useRef, useState } from 'react';

import { usePinLock } from './usePinLock';
import { getRemainingLockoutSec, LOCKOUT_SEC } from '../../lib/pin/pinState';
import { useServices } from '../../services/useServices';
import type { PinVerdict } from '../../store/pinLock';
import { useTimeSelector } from '../time/useNow';

interface PinVerification {
  lastVerdict: PinVerdict | null;
  remainingLockoutSec: number;
  /** Resolves to null if the caller unmounted, or the app went to the background, before the verdict. */
  verifyPin: (pin: string) => Promise<PinVerdict | null>;
}

export function usePinVerification(ownerId: string): PinVerification {
  const { lifecycle } = useServices();
  const isMountedRef = useRef(false);
  const pinLock = usePinLock(ownerId);
  const [lastVerdict, setLastVerdict] = useState<PinVerdict | 'pending' | null>(null);
  const remainingSec = useTimeSelector((now) => getRemainingLockoutSec(pinLock.getState(), now), 'second');
  const isClockSetBack = remainingSec > LOCKOUT_SEC;

  useEffect(() => {
    isMountedRef.current = true;
    return () => {
      isMountedRef.current = false;
    };
  }, []);

  useEffect(() => {
    if (isClockSetBack) pinLock.restartLockout();
  }, [isClockSetBack, pinLock]);

  return {
    lastVerdict: lastVerdict === 'pending' ? null : lastVerdict,
    // A lockout would reveal the result of an attempt that is still being stored.
    remainingLockoutSec: lastVerdict === 'pending' ? 0 : Math.min(remainingSec, LOCKOUT_SEC),
    verifyPin: async (pin) => {
      setLastVerdict('pending');
      const verdict = await pinLock.verifyPin(pin);
      setLastVerdict(verdict);
      return isMountedRef.current && lifecycle.getState() !== 'background' ? verdict : null;
    },
  };
}
