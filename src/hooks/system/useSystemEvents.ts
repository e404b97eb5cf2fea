import { focusManager, onlineManager } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useServices } from '../../services/useServices';
import { useSession } from '../../store/appState';

/** Passes connectivity and lifecycle changes to the query client and the session. */
export function useSystemEvents(): void {
  const { connectivity, lifecycle, locale } = useServices();
  const session = useSession();

  useEffect(() => connectivity.subscribe((isOnline) => onlineManager.setOnline(isOnline)), [connectivity]);

  useEffect(() => {
    focusManager.setFocused(lifecycle.getState() === 'active');
    return lifecycle.subscribe((state) => {
      focusManager.setFocused(state === 'active');
      if (state !== 'active') return;
      session.locale.setState(locale.getLocale());
      session.ticker.emitTick();
      session.idleMonitor.wakeScreen();
    });
  }, [lifecycle, locale, session]);
}
