import { usePinLock } from './usePinLock';
import { CHILD_LOCK_ID } from '../../lib/pin/pinState';
import type { Profile } from '../../lib/profiles/profile';
import { useServices } from '../../services/useServices';
import { useSession } from '../../store/appState';
import { useDeleteProfile } from '../profiles/useProfiles';
import { useConfirmAction } from '../ui/useConfirmAction';
import { useShowToast } from '../ui/useShowToast';

const FAILURE_MESSAGES = {
  noPasscode: 'Set a passcode on this device first, so that Sconce can check you’re its owner.',
  failed: 'Couldn’t confirm that you own this device. Nothing has changed.',
};

/**
 * Returns a function that authenticates the device's owner and then erases `profile`, or turns the child lock
 * off if `profile` is null. It never opens the profile, and resolves to whether it changed anything.
 */
export function useResetForgottenPin(profile: Profile | null): () => Promise<boolean> {
  const { ownerAuthentication } = useServices();
  const { systemUi } = useSession();
  const childLock = usePinLock(CHILD_LOCK_ID);
  const deleteProfile = useDeleteProfile();
  const confirmAction = useConfirmAction();
  const showToast = useShowToast();

  return async () => {
    const outcome = await systemUi
      .trackRequest(ownerAuthentication.authenticateOwner('Confirm that you own this device'))
      .catch(() => 'failed' as const);
    if (outcome !== 'authenticated') {
      showToast({ message: FAILURE_MESSAGES[outcome] });
      return false;
    }
    if (profile) return deleteProfile(profile);

    const isConfirmed = await confirmAction({
      title: 'Turn off the child lock?',
      message: 'You can set a new code in Settings.',
      confirmLabel: 'Turn off',
      isDestructive: true,
    });
    if (isConfirmed) await childLock.removePin();
    return isConfirmed;
  };
}
