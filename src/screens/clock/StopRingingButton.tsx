import type { ReactNode } from 'react';

import { Button } from '../../components/Button';
import { useRingingAlerts } from '../../hooks/clock/useClockAlerts';
import { useStores } from '../../store/appState';
import { dismissAlert } from '../../store/clock/clockActions';

/** Stops everything that is ringing. */
export function StopRingingButton(): ReactNode {
  const stores = useStores();
  const alerts = useRingingAlerts();
  const [firstAlert] = alerts;
  return (
    <Button
      isLarge
      label={firstAlert && alerts.length === 1 ? `Stop ${firstAlert.title}` : 'Stop all'}
      icon="alarm-off"
      variant="selected"
      onPress={() => alerts.forEach((alert) => dismissAlert(stores, alert))}
    />
  );
}
