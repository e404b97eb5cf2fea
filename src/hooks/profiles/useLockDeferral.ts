import { useLayoutEffect } from 'react';

import { useSession } from '../../store/appState';

/** For a screen that is used without touching it: an idle lock of the profile waits until the caller unmounts. */
export function useLockDeferral(): void {
  const { lockDeferralCount } = useSession();

  // A layout effect locks the profile before its pages are painted.
  useLayoutEffect(() => {
    lockDeferralCount.setState((count) => count + 1);
    return () => lockDeferralCount.setState((count) => count - 1);
  }, [lockDeferralCount]);
}
