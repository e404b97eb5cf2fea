import { useEffect, useEffectEvent } from 'react';

import { MINUTE_MS } from '../../lib/time/durations';
import { useServices } from '../../services/useServices';
import { useSession } from '../../store/appState';
import { useScreenSettings } from '../settings/useScreenSettings';

/** Calls `onExit` when the user leaves the app. System UI that the app opened is exempt for the idle time. */
export function useAppExit(onExit: () => void): void {
  const { lifecycle } = useServices();
  const { systemUi } = useSession();
  const { idleMin } = useScreenSettings();
  const handleExit = useEffectEvent(onExit);

  useEffect(() => {
    let deactivatedAt: number | null = null;
    return lifecycle.subscribe((state) => {
      const isOverdue = deactivatedAt !== null && Math.abs(Date.now() - deactivatedAt) >= idleMin * MINUTE_MS;
      if (isOverdue || (state === 'background' && !systemUi.isSystemUiOpen())) handleExit();
      deactivatedAt = state === 'active' ? null : (deactivatedAt ?? Date.now());
    });
  }, [idleMin, lifecycle, systemUi]);
}
