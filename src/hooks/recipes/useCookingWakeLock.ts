import { useEffect, useState } from 'react';

import { HOUR_MS } from '../../lib/time/durations';
import { useSession } from '../../store/appState';
import { useLockDeferral } from '../profiles/useLockDeferral';
import { useWakeLock } from '../system/useWakeLock';

const COOKING_IDLE_TIMEOUT_MS = 2 * HOUR_MS;

/**
 * Keeps the screen on, and inhibits the screensaver until `COOKING_IDLE_TIMEOUT_MS` after the last change of
 * `stepIndex` or call of the returned function.
 */
export function useCookingWakeLock(stepIndex: number): () => void {
  const { idleMonitor } = useSession();
  const [activityCount, setActivityCount] = useState(0);
  useWakeLock('cooking');
  useLockDeferral();

  useEffect(() => {
    const releaseInhibitor = idleMonitor.inhibitScreensaver();
    const timeoutId = setTimeout(releaseInhibitor, COOKING_IDLE_TIMEOUT_MS);
    return () => {
      clearTimeout(timeoutId);
      releaseInhibitor();
    };
  }, [activityCount, idleMonitor, stepIndex]);

  return () => setActivityCount((count) => count + 1);
}
