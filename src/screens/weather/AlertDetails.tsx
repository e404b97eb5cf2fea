import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useAlerts } from './useAlerts';
import { Card } from '../../components/Card';
import { CardLabel } from '../../components/CardLabel';
import { StateMessage } from '../../components/StateCard';
import { Text } from '../../components/Text';
import { isSevereAlert } from '../../lib/weather/alerts';
import type { WeatherCache } from '../../lib/weather/weatherCache';
import { SPACING } from '../../theme/tokens';

/** The full text of each active alert. */
export function AlertDetails({ forecast }: { forecast: WeatherCache }): ReactNode {
  const alerts = useAlerts(forecast);
  if (alerts.length === 0)
    return <StateMessage icon="clock-check-outline" title="Alert ended" message="It is no longer listed." />;

  return alerts.map((alert) => (
    <Card key={alert.id} style={styles.card}>
      {isSevereAlert(alert) ? <CardLabel icon="alert" title={alert.severity} color="attention" /> : null}
      <Text role="heading" variant="heading">
        {alert.summary}
      </Text>
      {alert.description ? <Text>{alert.description}</Text> : null}
      {alert.instruction ? <Text weight="semibold">{alert.instruction}</Text> : null}
      <Text variant="detail" color="muted">
        {alert.issuer === null
          ? 'From the forecast, not an official warning. Sconce has no official alerts for this place, so check your national weather service.'
          : `Issued by ${alert.issuer}`}
      </Text>
    </Card>
  ));
}

const styles = StyleSheet.create({ card: { gap: SPACING.md } });
