import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import Svg, { Circle, Polyline } from 'react-native-svg';

import { getLineHeight, Text } from '../../components/Text';
import { ConditionImage } from '../../components/weather/ConditionImage';
import { PRECIPITATION_COLOR, SKY_MUTED_COLOR, SUN_COLOR } from '../../components/weather/weatherColors';
import { useLocale } from '../../hooks/settings/useLocale';
import { formatTemperature } from '../../lib/temperature';
import { convertToTimeZone, formatHour, formatTime } from '../../lib/time/format';
import { getCondition } from '../../lib/weather/conditions';
import type { HourlyReading } from '../../lib/weather/forecast';
import { formatNotableChance } from '../../lib/weather/measurements';
import { createTemperatureScale, getScaleFraction } from '../../lib/weather/temperatureScale';
import { WHITE } from '../../theme/palettes';
import { useTheme } from '../../theme/ThemeProvider';
import { CARD_PADDING, SPACING } from '../../theme/tokens';

const COLUMN_WIDTH = 56;
const CURVE_HEIGHT = 48;
const POINT_RADIUS = 4;

interface HourStripProps {
  hours: HourlyReading[];
  timeZone: string;
  /** Labels the first hour "Now". */
  startsNow?: boolean;
}

/** Scrolling hours with their chance of rain and a temperature curve. It extends to the edges of its card. */
export function HourStrip({ hours, timeZone, startsNow = false }: HourStripProps): ReactNode {
  const locale = useLocale();
  const { fontScale } = useTheme();
  const columnWidth = COLUMN_WIDTH * fontScale;
  const scale = createTemperatureScale(hours.map(({ temperatureC }) => temperatureC));
  const getCurveY = (temperatureC: number): number =>
    POINT_RADIUS + (1 - getScaleFraction(temperatureC, scale)) * (CURVE_HEIGHT - 2 * POINT_RADIUS);
  const points = hours.flatMap(({ temperatureC }, index) =>
    temperatureC === null ? [] : { x: (index + 0.5) * columnWidth, y: getCurveY(temperatureC) },
  );

  return (
    <ScrollView
      horizontal
      nestedScrollEnabled
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.content}
    >
      <View style={styles.columns}>
        {hours.map(({ time, weatherCode, isDay, temperatureC, precipitationProbability }, index) => {
          const date = convertToTimeZone(time, timeZone);
          const isNow = startsNow && index === 0;
          const temperature = formatTemperature(temperatureC, locale.units);
          const chance = formatNotableChance(precipitationProbability);
          const label = `${isNow ? 'Now' : formatTime(date, locale)}, ${getCondition(weatherCode).label}, ${temperature}`;
          return (
            <View
              key={time}
              accessible
              testID="forecast-hour"
              aria-label={chance ? `${label}, ${chance} chance of precipitation` : label}
              style={[styles.column, { width: columnWidth }]}
            >
              <Text variant="detail" numberOfLines={1} style={styles.hour}>
                {isNow ? 'Now' : formatHour(date, locale)}
              </Text>
              <ConditionImage weatherCode={weatherCode} isDay={isDay} size={36} />
              <Text
                variant="caption"
                style={[styles.chance, { height: getLineHeight('caption', fontScale) }]}
              >
                {chance}
              </Text>
              <Text
                weight="semibold"
                style={temperatureC === null ? null : { top: getCurveY(temperatureC) - 6 }}
              >
                {temperature}
              </Text>
            </View>
          );
        })}
      </View>
      <Svg width={hours.length * columnWidth} height={CURVE_HEIGHT}>
        <Polyline
          points={points.map(({ x, y }) => `${x},${y}`).join(' ')}
          fill="none"
          stroke={SUN_COLOR}
          strokeWidth={3}
        />
        {points.map(({ x, y }) => (
          <Circle key={x} cx={x} cy={y} r={POINT_RADIUS} fill={WHITE} />
        ))}
      </Svg>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { marginHorizontal: -CARD_PADDING },
  content: { flexDirection: 'column', paddingHorizontal: SPACING.sm },
  columns: { flexDirection: 'row' },
  column: { alignItems: 'center', gap: 2 },
  hour: { color: SKY_MUTED_COLOR },
  chance: { marginBottom: SPACING.xs, color: PRECIPITATION_COLOR },
});
