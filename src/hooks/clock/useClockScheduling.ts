import { useEffect, useLayoutEffect } from 'react';

import { hasAccess } from '../../lib/permissions/access';
import { useServices } from '../../services/useServices';
import { useAppState } from '../../store/appState';
import { startNotificationReconciler } from '../../store/clock/notificationReconciler';
import { startRingScheduler } from '../../store/clock/ringScheduler';
import { useAccessStatus } from '../permissions/usePermissions';
import { useTimeSelector } from '../time/useNow';

const FAILURE_MESSAGE = 'Couldn’t update your alarms and timers in the background. Keep Sconce open for now.';

/** Rings alarms and timers, and keeps their notifications scheduled, while the caller is mounted. */
export function useClockScheduling(): void {
  const services = useServices();
  const appState = useAppState();
  const status = useAccessStatus('notifications');
  // A new offset moves the instant of every alarm, also when no record changes.
  const utcOffsetMin = useTimeSelector((now) => now.getTimezoneOffset());

  // A layout effect expires a ring from the previous run before its overlay is painted.
  useLayoutEffect(() => startRingScheduler(services, appState), [services, appState]);

  useEffect(() => {
    if (status === undefined) return undefined;
    return startNotificationReconciler(services, appState.stores, () => {
      if (hasAccess(status)) appState.session.toast.setState({ message: FAILURE_MESSAGE }, true);
    });
  }, [services, appState, status, utcOffsetMin]);
}
