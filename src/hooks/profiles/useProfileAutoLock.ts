import { useEffect } from 'react';

import { MINUTE_MS } from '../../lib/time/durations';
import { useServices } from '../../services/useServices';
import { useAppState } from '../../store/appState';
import { lockActiveProfile } from '../../store/profileActions';
import { useScreenSettings } from '../settings/useScreenSettings';

/** Locks a profile with a PIN when its screensaver ends, and when the app goes to the background. */
export function useProfileAutoLock(): void {
  const { lifecycle } = useServices();
  const appState = useAppState();
  const { idleMin } = useScreenSettings();

  useEffect(
    () =>
      appState.session.idleMonitor.phase.subscribe((_phase, previousPhase) => {
        if (previousPhase === 'open') lockActiveProfile(appState);
      }),
    [appState],
  );

  useEffect(() => {
    let deactivatedAt: number | null = null;
    return lifecycle.subscribe((state) => {
      // System UI that the app opened is exempt, but only for the idle time.
      const isOverdue = deactivatedAt !== null && Math.abs(Date.now() - deactivatedAt) >= idleMin * MINUTE_MS;
      const hasLeftApp = state === 'background' && !appState.session.systemUi.isSystemUiOpen();
      if (isOverdue || hasLeftApp) lockActiveProfile(appState);
      deactivatedAt = state === 'active' ? null : (deactivatedAt ?? Date.now());
    });
  }, [appState, idleMin, lifecycle]);
}
