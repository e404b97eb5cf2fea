import { useEffect } from 'react';

import { useActiveProfile } from './useActiveProfile';
import { MINUTE_MS, SECOND_MS } from '../../lib/time/durations';
import { useAppState, type AppState } from '../../store/appState';
import { lockActiveProfile } from '../../store/profileActions';
import { useScreenSettings } from '../settings/useScreenSettings';
import { useAppExit } from '../system/useAppExit';

/** Lets the profile's own screensaver open first. */
const SCREENSAVER_LEAD_MS = SECOND_MS;

/** An alarm or a camera keeps the screensaver closed, so this timeout counts from the last touch instead. */
function startLockTimeout(appState: AppState, timeoutMs: number): () => void {
  const { idleMonitor, lockDeferralCount } = appState.session;
  let isLockDue = false;
  let timeoutId: ReturnType<typeof setTimeout> | undefined;

  function lockIfDue(): void {
    const isDeferred = lockDeferralCount.getState() > 0 || idleMonitor.phase.getState() === 'open';
    if (isLockDue && !isDeferred) lockActiveProfile(appState);
  }

  function restartTimeout(): void {
    if (isLockDue) return;
    clearTimeout(timeoutId);
    timeoutId = setTimeout(() => {
      isLockDue = true;
      timeoutId = setTimeout(lockIfDue, SCREENSAVER_LEAD_MS);
    }, timeoutMs);
  }

  const subscriptions = [
    idleMonitor.subscribeToActivity(restartTimeout),
    lockDeferralCount.subscribe(lockIfDue),
  ];
  restartTimeout();

  return () => {
    clearTimeout(timeoutId);
    subscriptions.forEach((unsubscribe) => unsubscribe());
  };
}

/** Locks a profile with a PIN after the idle time, and when the user leaves the app. */
export function useProfileAutoLock(): void {
  const appState = useAppState();
  const { id: profileId, hasPin } = useActiveProfile();
  const { idleMin } = useScreenSettings();

  useAppExit(() => lockActiveProfile(appState));

  useEffect(
    () =>
      appState.session.idleMonitor.phase.subscribe((_phase, previousPhase) => {
        if (previousPhase === 'open') lockActiveProfile(appState);
      }),
    [appState],
  );

  useEffect(
    () => (hasPin ? startLockTimeout(appState, idleMin * MINUTE_MS) : undefined),
    [appState, hasPin, idleMin, profileId],
  );
}
