import { useLayoutEffect } from 'react';

import { useAppState } from '../../store/appState';
import { lockActiveProfile } from '../../store/profileActions';

/** Replaces the screensaver while the caller is mounted. If the idle time passes, unmounting locks the profile. */
export function useFrameSession(): void {
  const appState = useAppState();

  // A layout effect locks the profile before its pages are painted.
  useLayoutEffect(() => {
    const { idleMonitor, photos } = appState.session;
    const releaseInhibitor = idleMonitor.inhibitScreensaver();
    const initialTimeoutCount = idleMonitor.getTimeoutCount();
    photos.isFrameOpen.setState(true);
    return () => {
      photos.isFrameOpen.setState(false);
      releaseInhibitor();
      if (idleMonitor.getTimeoutCount() > initialTimeoutCount) lockActiveProfile(appState);
    };
  }, [appState]);
}
