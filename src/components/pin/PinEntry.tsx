import type { ReactNode } from 'react';

import { usePinVerification } from '../../hooks/pin/usePinVerification';
import { useResetForgottenPin } from '../../hooks/pin/useResetForgottenPin';
import { useCloseSheet } from '../../hooks/ui/useSheets';
import { CHILD_LOCK_ID } from '../../lib/pin/pinState';
import type { Profile } from '../../lib/profiles/profile';
import { useServices } from '../../services/useServices';
import type { PinVerdict } from '../../store/pinLock';
import { Button } from '../Button';
import { PinPad } from './PinPad';

function describeFailure(verdict: PinVerdict | null, noun: string): string | null {
  switch (verdict) {
    case 'rejected':
      return `Wrong ${noun}`;
    case 'secretMissing':
      return `This ${noun} can’t be checked on this device`;
    case 'writeFailed':
      return `Free up space on this device to enter a ${noun}`;
    default:
      return null;
  }
}

interface PinEntryProps {
  /** Null stands for the child lock. */
  profile: Profile | null;
  onVerified: () => void;
}

export function PinEntry({ profile, onVerified }: PinEntryProps): ReactNode {
  const { haptics } = useServices();
  const { lastVerdict, remainingLockoutSec, verifyPin } = usePinVerification(profile?.id ?? CHILD_LOCK_ID);
  const resetForgottenPin = useResetForgottenPin(profile);
  const closeSheet = useCloseSheet();
  const noun = profile ? 'PIN' : 'code';
  const error =
    remainingLockoutSec > 0 ? `Try again in ${remainingLockoutSec} s` : describeFailure(lastVerdict, noun);

  const submitPin = async (pin: string): Promise<void> => {
    if ((await verifyPin(pin)) === 'accepted') {
      closeSheet();
      onVerified();
    } else {
      haptics.playEffect('reject');
    }
  };
  const resetPin = async (): Promise<void> => {
    if (await resetForgottenPin()) closeSheet();
  };

  return (
    <PinPad
      profile={profile}
      message={error ?? `Enter your ${noun}`}
      isError={error !== null}
      disabled={remainingLockoutSec > 0}
      onSubmit={submitPin}
    >
      <Button label={`Forgot ${noun}`} variant="plain" onPress={() => void resetPin()} />
    </PinPad>
  );
}
