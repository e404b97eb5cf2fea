import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { getSkyGradient } from '../../components/weather/skyGradients';
import { useForecast } from '../../hooks/weather/useForecast';
import { getLocationName } from '../../lib/cities/city';
import { clampNumber } from '../../lib/math';
import { ThemeScope, useTheme } from '../../theme/ThemeProvider';
import { CARD_PADDING, RADIUS } from '../../theme/tokens';
import { defineWidget, type WidgetProps } from '../defineWidget';
import { WidgetNotice, WidgetSkeleton } from '../WidgetNotice';
import { cityConfigSchema, CityOptions, type CityConfig } from './CityOptions';
import { CurrentConditions } from './CurrentConditions';
import { HourColumns } from './HourColumns';

const MIN_HEIGHT_WITH_HOURS = 180;

function WeatherWidget({ config, size }: WidgetProps<CityConfig>): ReactNode {
  const state = useForecast(config.city);
  const { fontScale } = useTheme();

  if (state.status === 'loading') return <WidgetSkeleton size={size} />;
  if (state.status === 'unavailable') {
    return (
      <WidgetNotice
        size={size}
        icon="cloud-off-outline"
        title="Weather unavailable"
        detail="Try again"
        onPress={state.retryRequest}
      />
    );
  }

  const { forecast, isStale } = state;
  const width = size.width - 2 * CARD_PADDING;
  const height = size.height - 2 * CARD_PADDING;
  const hoursHeight =
    height >= MIN_HEIGHT_WITH_HOURS * Math.sqrt(fontScale)
      ? clampNumber(height * 0.34, 74 * fontScale, 124)
      : 0;

  return (
    <ThemeScope isDark>
      <LinearGradient
        colors={getSkyGradient(forecast.current.weatherCode, forecast.current.isDay)}
        style={[styles.sky, size]}
      >
        <CurrentConditions
          forecast={forecast}
          isStale={isStale}
          locationName={getLocationName(config.city)}
          size={{ width, height: height - hoursHeight }}
          isAboveHours={hoursHeight > 0}
        />
        {hoursHeight > 0 ? <HourColumns forecast={forecast} size={{ width, height: hoursHeight }} /> : null}
      </LinearGradient>
    </ThemeScope>
  );
}

export const weatherWidget = defineWidget({
  title: 'Weather',
  description: 'Now and the next few hours',
  icon: 'weather-partly-cloudy',
  accentName: null,
  sizeLimits: { minimum: { w: 2, h: 2 }, default: { w: 4, h: 2 }, maximum: { w: 8, h: 4 } },
  targetPageId: null,
  configSchema: cityConfigSchema,
  getRequiredPermission: ({ city }) => (city ? null : 'location'),
  Content: WeatherWidget,
  Options: CityOptions,
});

const styles = StyleSheet.create({
  sky: {
    justifyContent: 'space-between',
    padding: CARD_PADDING,
    borderRadius: RADIUS.card,
    overflow: 'hidden',
  },
});
