import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { CurrentConditions } from './CurrentConditions';
import { defineWeatherWidget, type WeatherContentProps } from './defineWeatherWidget';
import { HourColumns } from './HourColumns';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { useSkyGradient } from '../../components/weather/useSkyGradient';
import { ALERT_COLORS } from '../../components/weather/weatherColors';
import { useSevereAlertSummary } from '../../hooks/weather/useForecastSelectors';
import { clampNumber } from '../../lib/math';
import { ThemeScope, useTheme } from '../../theme/ThemeProvider';
import { CARD_PADDING, RADIUS, SPACING } from '../../theme/tokens';

const MIN_HEIGHT_WITH_HOURS = 180;
const ALERT_HEIGHT = 30;

function WeatherWidget({ forecast, isStale, locationName, size }: WeatherContentProps): ReactNode {
  const { fontScale } = useTheme();
  const gradient = useSkyGradient(forecast);
  const alertSummary = useSevereAlertSummary(forecast);

  const paddingTop = alertSummary ? ALERT_HEIGHT + SPACING.sm : CARD_PADDING;
  const width = size.width - 2 * CARD_PADDING;
  const height = size.height - paddingTop - CARD_PADDING;
  const hoursHeight =
    height >= MIN_HEIGHT_WITH_HOURS * Math.sqrt(fontScale)
      ? clampNumber(height * 0.34, 74 * fontScale, 124)
      : 0;

  return (
    <ThemeScope isDark>
      <LinearGradient colors={gradient} style={[styles.sky, size, { paddingTop }]}>
        {alertSummary ? (
          <View style={styles.alert}>
            <Icon name="alert" size={16} color="inverse" />
            <Text
              variant="caption"
              weight="semibold"
              color="inverse"
              numberOfLines={1}
              style={styles.alertText}
            >
              {alertSummary}
            </Text>
          </View>
        ) : null}
        <CurrentConditions
          forecast={forecast}
          isStale={isStale}
          locationName={locationName}
          size={{ width, height: height - hoursHeight }}
          isAboveHours={hoursHeight > 0}
        />
        {hoursHeight > 0 ? <HourColumns forecast={forecast} size={{ width, height: hoursHeight }} /> : null}
      </LinearGradient>
    </ThemeScope>
  );
}

export const weatherWidget = defineWeatherWidget({
  title: 'Weather',
  description: 'Now and the next few hours',
  icon: 'weather-partly-cloudy',
  accentName: null,
  sizeLimits: { minimum: { w: 2, h: 2 }, default: { w: 4, h: 2 }, maximum: { w: 8, h: 4 } },
  Content: WeatherWidget,
});

const styles = StyleSheet.create({
  sky: {
    justifyContent: 'space-between',
    padding: CARD_PADDING,
    borderRadius: RADIUS.card,
    overflow: 'hidden',
  },
  alert: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    height: ALERT_HEIGHT,
    paddingHorizontal: CARD_PADDING,
    backgroundColor: ALERT_COLORS.severe,
  },
  alertText: { flex: 1 },
});
