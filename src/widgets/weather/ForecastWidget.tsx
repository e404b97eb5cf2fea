import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { DayColumns } from './DayColumns';
import { defineWeatherWidget, type WeatherContentProps } from './defineWeatherWidget';
import { getLineHeight, Text } from '../../components/Text';
import { DayRange } from '../../components/weather/DayRange';
import { STALE_LABEL_HEIGHT, StaleLabel } from '../../components/weather/StaleLabel';
import { useSkyGradient } from '../../components/weather/useSkyGradient';
import { SKY_CARD_COLOR } from '../../components/weather/weatherColors';
import { useLocale } from '../../hooks/settings/useLocale';
import { useLocalDate } from '../../hooks/weather/useForecastSelectors';
import { describeDay } from '../../lib/weather/dayLabels';
import { selectDaysFrom } from '../../lib/weather/forecastSelectors';
import { createTemperatureScale } from '../../lib/weather/temperatureScale';
import { ThemeScope, useTheme } from '../../theme/ThemeProvider';
import { CARD_PADDING, RADIUS, SPACING } from '../../theme/tokens';

const MIN_ROW_HEIGHT = 37;
const MIN_ROW_COUNT = 4;
const MIN_INLINE_HEADER_WIDTH = 220;

function ForecastWidget({ forecast, isStale, locationName, size }: WeatherContentProps): ReactNode {
  const locale = useLocale();
  const { fontScale } = useTheme();
  const gradient = useSkyGradient(forecast);
  const localDate = useLocalDate(forecast);

  const width = size.width - 2 * CARD_PADDING;
  const isHeaderStacked = isStale && width < MIN_INLINE_HEADER_WIDTH;
  const headerHeight = getLineHeight('body', fontScale) + (isHeaderStacked ? STALE_LABEL_HEIGHT : 0);
  const height = size.height - 2 * CARD_PADDING - headerHeight - SPACING.xs;
  const rowCount = Math.floor(height / MIN_ROW_HEIGHT);
  const days = selectDaysFrom(forecast, localDate);
  const rowDays = days.slice(0, rowCount);
  const scale = createTemperatureScale(rowDays.flatMap(({ lowC, highC }) => [lowC, highC]));

  return (
    <ThemeScope isDark>
      <LinearGradient colors={gradient} style={[styles.sky, size]}>
        <View style={styles.content}>
          <View style={isHeaderStacked ? styles.stackedHeader : styles.header}>
            <Text weight="semibold" numberOfLines={1} style={styles.name}>
              {locationName}
            </Text>
            {isStale ? <StaleLabel fetchedAt={forecast.fetchedAt} hasIcon={!isHeaderStacked} /> : null}
          </View>
          {rowCount < MIN_ROW_COUNT ? (
            <DayColumns days={days} localDate={localDate} size={{ width, height }} />
          ) : (
            <View style={styles.rows}>
              {rowDays.map((day) => (
                <View key={day.date} accessible aria-label={describeDay(day, locale)} style={styles.rows}>
                  <DayRange day={day} localDate={localDate} scale={scale} width={width} />
                </View>
              ))}
            </View>
          )}
        </View>
      </LinearGradient>
    </ThemeScope>
  );
}

export const forecastWidget = defineWeatherWidget({
  title: 'Forecast',
  description: 'Highs and lows for the days ahead',
  icon: 'calendar-week',
  accentName: null,
  sizeLimits: { minimum: { w: 3, h: 2 }, default: { w: 4, h: 3 }, maximum: { w: 6, h: 6 } },
  Content: ForecastWidget,
});

const styles = StyleSheet.create({
  sky: { borderRadius: RADIUS.card, overflow: 'hidden' },
  content: { flex: 1, gap: SPACING.xs, padding: CARD_PADDING, backgroundColor: SKY_CARD_COLOR },
  header: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: SPACING.sm },
  stackedHeader: { alignItems: 'flex-start' },
  name: { flexShrink: 1, maxWidth: '100%' },
  rows: { flex: 1 },
});
