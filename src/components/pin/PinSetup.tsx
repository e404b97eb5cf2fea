import { useState, type ReactNode } from 'react';

import { PinPad } from './PinPad';
import { usePinLock } from '../../hooks/pin/usePinLock';
import { useCloseSheet } from '../../hooks/ui/useSheets';
import { useShowToast } from '../../hooks/ui/useShowToast';
import { CHILD_LOCK_ID } from '../../lib/pin/pinState';
import type { Profile } from '../../lib/profiles/profile';

/** Asks for a new PIN twice and stores it for `profile`, or as the child lock's code if `profile` is null. */
export function PinSetup({ profile }: { profile: Profile | null }): ReactNode {
  const pinLock = usePinLock(profile?.id ?? CHILD_LOCK_ID);
  const closeSheet = useCloseSheet();
  const showToast = useShowToast();
  const [firstPin, setFirstPin] = useState<string | null>(null);
  const [error, setError] = useState<string | null>(null);
  const noun = profile ? 'PIN' : 'code';

  const finishSetup = (): void => {
    closeSheet();
    showToast({ message: `Your ${noun} is set` });
  };
  const submitPin = async (pin: string): Promise<void> => {
    setFirstPin(firstPin === null ? pin : null);
    setError(firstPin === null || pin === firstPin ? null : 'Those didn’t match. Start again');
    if (pin === firstPin)
      await pinLock.setPin(pin).then(finishSetup, () => setError(`Couldn’t store the ${noun}. Start again`));
  };

  const prompt = firstPin === null ? `Choose a four-digit ${noun}` : 'Enter it again';
  return <PinPad profile={profile} message={error ?? prompt} isError={error !== null} onSubmit={submitPin} />;
}
