import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { getLineHeight, Text } from '../../components/Text';
import { ConditionImage } from '../../components/weather/ConditionImage';
import { SKY_MUTED_COLOR } from '../../components/weather/weatherColors';
import { useLocale } from '../../hooks/settings/useLocale';
import type { Size } from '../../lib/geometry';
import { clampNumber } from '../../lib/math';
import { formatTemperature } from '../../lib/temperature';
import { describeDay, formatDayName } from '../../lib/weather/dayLabels';
import type { DailyReading } from '../../lib/weather/forecast';
import { useTheme } from '../../theme/ThemeProvider';

const MIN_COLUMN_WIDTH = 52;

interface DayColumnsProps {
  days: DailyReading[];
  localDate: string;
  size: Size;
}

/** As many of `days` as fit `size`, side by side. */
export function DayColumns({ days, localDate, size }: DayColumnsProps): ReactNode {
  const locale = useLocale();
  const { fontScale } = useTheme();
  const textHeight = 2 * getLineHeight('caption', fontScale) + getLineHeight('body', fontScale);
  const imageSize = clampNumber(size.height - textHeight, 16, 42);

  return (
    <View style={[styles.row, size]}>
      {days.slice(0, Math.floor(size.width / (MIN_COLUMN_WIDTH * fontScale))).map((day) => (
        <View key={day.date} accessible aria-label={describeDay(day, locale)} style={styles.column}>
          <Text variant="caption">{formatDayName(day, localDate, locale)}</Text>
          <ConditionImage weatherCode={day.weatherCode} isDay size={imageSize} />
          <Text weight="semibold">{formatTemperature(day.highC, locale.units)}</Text>
          <Text variant="caption" style={styles.low}>
            {formatTemperature(day.lowC, locale.units)}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', justifyContent: 'space-between' },
  column: { alignItems: 'center', justifyContent: 'space-between' },
  low: { color: SKY_MUTED_COLOR },
});
