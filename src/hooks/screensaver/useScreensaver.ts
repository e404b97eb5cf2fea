import { useEffect } from 'react';
import { useStore } from 'zustand';

import { MINUTE_MS } from '../../lib/time/durations';
import { useSession } from '../../store/appState';
import type { ScreensaverPhase } from '../../store/session/idleMonitor';
import { useIsOnboarded } from '../profiles/useOnboarding';
import { useScreenSettings } from '../settings/useScreenSettings';

export function useScreensaverPhase(): ScreensaverPhase {
  return useStore(useSession().idleMonitor.phase);
}

/** Applies the active profile's idle time, once onboarding is complete. */
export function useIdleTimeout(): void {
  const { idleMonitor } = useSession();
  const { idleMin } = useScreenSettings();
  const isOnboarded = useIsOnboarded();

  useEffect(() => {
    idleMonitor.setIdleTimeout(isOnboarded ? idleMin * MINUTE_MS : null);
    return () => idleMonitor.setIdleTimeout(null);
  }, [idleMin, idleMonitor, isOnboarded]);
}
