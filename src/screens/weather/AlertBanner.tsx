import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AlertDetails } from './AlertDetails';
import { ForecastSheet } from './ForecastSheet';
import { useAlerts } from './useAlerts';
import { Icon, type IconName } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { ALERT_COLORS } from '../../components/weather/weatherColors';
import { useOpenSheet } from '../../hooks/ui/useSheets';
import type { AvailableForecast } from '../../hooks/weather/useForecast';
import { joinDetails } from '../../lib/text';
import { isSevereAlert } from '../../lib/weather/alerts';
import type { CityConfig } from '../../lib/weather/locations';
import type { WeatherCache } from '../../lib/weather/weatherCache';
import { CARD_PADDING, RADIUS, SPACING } from '../../theme/tokens';

type AlertStatus = WeatherCache['alertStatus'];

const STATUS_MESSAGES: Record<AlertStatus, { icon: IconName; text: string }> = {
  pending: { icon: 'timer-sand', text: 'Checking for alerts…' },
  checked: { icon: 'check-circle-outline', text: 'No alerts' },
  notCovered: { icon: 'information-outline', text: 'Official alerts: not covered here' },
  failed: { icon: 'alert-circle-outline', text: 'Couldn’t check for alerts' },
};

function AlertStatusLine({ status }: { status: AlertStatus }): ReactNode {
  const { icon, text } = STATUS_MESSAGES[status];
  return (
    <View style={styles.status}>
      <Icon name={icon} size={18} />
      <Text variant="detail" style={styles.text}>
        {text}
      </Text>
    </View>
  );
}

export function AlertBanner({ city, forecast, isStale }: AvailableForecast & CityConfig): ReactNode {
  const [alert, ...otherAlerts] = useAlerts(forecast);
  const openSheet = useOpenSheet();
  // An old "no alerts" says nothing about the present.
  const status = isStale && forecast.alertStatus === 'checked' ? 'failed' : forecast.alertStatus;
  if (!alert) return <AlertStatusLine status={status} />;

  const detail = joinDetails(
    alert.issuer === null ? 'From the forecast' : null,
    otherAlerts.length > 0 ? `${otherAlerts.length} more` : null,
    status === 'failed' ? 'Couldn’t check for updates' : null,
  );
  const openDetails = (): void =>
    openSheet(
      <ForecastSheet
        city={city}
        title="Alerts"
        renderContent={(entry) => <AlertDetails forecast={entry} />}
      />,
    );

  return (
    <Touchable
      aria-label={detail ? `${alert.summary}. ${detail}` : alert.summary}
      style={[styles.banner, { backgroundColor: ALERT_COLORS[isSevereAlert(alert) ? 'severe' : 'standard'] }]}
      onPress={openDetails}
    >
      <Icon name="alert" color="inverse" />
      <View style={styles.text}>
        <Text weight="semibold" color="inverse">
          {alert.summary}
        </Text>
        {detail ? (
          <Text variant="caption" color="inverse">
            {detail}
          </Text>
        ) : null}
      </View>
      <Icon name="chevron-right" color="inverse" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  status: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: 52,
    paddingHorizontal: CARD_PADDING,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.tile,
  },
  text: { flex: 1 },
});
