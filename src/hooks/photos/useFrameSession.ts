import { useLayoutEffect } from 'react';

import { useSession } from '../../store/appState';
import { useLockDeferral } from '../profiles/useLockDeferral';

/** Replaces the screensaver while the caller is mounted. */
export function useFrameSession(): void {
  const { idleMonitor, photos } = useSession();
  useLockDeferral();

  useLayoutEffect(() => {
    const releaseInhibitor = idleMonitor.inhibitScreensaver();
    photos.isFrameOpen.setState(true);
    return () => {
      photos.isFrameOpen.setState(false);
      releaseInhibitor();
    };
  }, [idleMonitor, photos]);
}
