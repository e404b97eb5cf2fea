import { PinEntry } from './PinEntry';
import { useHasChildLock } from '../../hooks/pin/usePinLock';
import { useOpenSheet } from '../../hooks/ui/useSheets';
import type { Profile } from '../../lib/profiles/profile';

/** Returns a function that runs `action` at once, or after the PIN of `profile` if it has one. */
export function usePinGuard(): (profile: Profile, action: () => void) => void {
  const openSheet = useOpenSheet();
  return (profile, action) =>
    profile.hasPin ? openSheet(<PinEntry profile={profile} onVerified={action} />) : action();
}

/** Returns a function that runs `action` at once, or after the child lock's code if one is set. */
export function useChildLockGuard(): (action: () => void) => void {
  const openSheet = useOpenSheet();
  const hasChildLock = useHasChildLock();
  return (action) => (hasChildLock ? openSheet(<PinEntry profile={null} onVerified={action} />) : action());
}
