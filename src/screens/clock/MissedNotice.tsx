import type { ReactNode } from 'react';

import { ToastView } from '../../components/ToastHost';
import { useMissedAlerts } from '../../hooks/clock/useClockAlerts';
import { useLocale } from '../../hooks/settings/useLocale';
import { formatMissedAlerts } from '../../lib/clock/alerts';
import { useStores } from '../../store/appState';
import { dismissAlert } from '../../store/clock/clockActions';

/** Stays on every screen, also across a relaunch, until it is dismissed. */
export function MissedNotice(): ReactNode {
  const stores = useStores();
  const alerts = useMissedAlerts();
  const message = formatMissedAlerts(alerts, useLocale());
  const dismissAlerts = (): void => alerts.forEach((alert) => dismissAlert(stores, alert));
  return message ? (
    <ToastView message={message} action={{ label: 'Dismiss', onPress: dismissAlerts }} />
  ) : null;
}
