import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ConditionImage } from './ConditionImage';
import { TemperatureBar } from './TemperatureBar';
import { PRECIPITATION_COLOR, SKY_MUTED_COLOR } from './weatherColors';
import { useLocale } from '../../hooks/settings/useLocale';
import { formatTemperature } from '../../lib/temperature';
import { formatDayName } from '../../lib/weather/dayLabels';
import type { DailyReading } from '../../lib/weather/forecast';
import { formatNotableChance } from '../../lib/weather/measurements';
import type { TemperatureScale } from '../../lib/weather/temperatureScale';
import { useTheme } from '../../theme/ThemeProvider';
import { Text } from '../Text';

// Widths as multiples of the font size.
const NAME_WIDTH = 3.4;
const IMAGE_WIDTH = 2;
const TEMPERATURE_WIDTH = 2.4;
const MIN_ROW_WIDTH = NAME_WIDTH + IMAGE_WIDTH + 2 * TEMPERATURE_WIDTH;

interface DayRangeProps {
  day: DailyReading;
  localDate: string;
  scale: TemperatureScale;
  /** The chance of rain and then the bar are omitted where they do not fit. */
  width: number;
}

/** One row of a daily forecast, for use on a sky card. */
export function DayRange({ day, localDate, scale, width }: DayRangeProps): ReactNode {
  const locale = useLocale();
  const fontSize = Math.min(17 * useTheme().fontScale, width / MIN_ROW_WIDTH);
  const spareWidth = width / fontSize - MIN_ROW_WIDTH;
  const cellStyle = { width: TEMPERATURE_WIDTH * fontSize };

  return (
    <View style={styles.row}>
      <Text size={fontSize} weight="medium" numberOfLines={1} style={{ width: NAME_WIDTH * fontSize }}>
        {formatDayName(day, localDate, locale)}
      </Text>
      <ConditionImage weatherCode={day.weatherCode} isDay size={Math.min(34, IMAGE_WIDTH * fontSize)} />
      {spareWidth >= 8 ? (
        <Text variant="caption" align="center" style={[styles.chance, cellStyle]}>
          {formatNotableChance(day.precipitationProbability)}
        </Text>
      ) : null}
      <Text size={fontSize} align="right" style={[styles.low, cellStyle]}>
        {formatTemperature(day.lowC, locale.units)}
      </Text>
      {spareWidth >= 3 ? <TemperatureBar day={day} scale={scale} /> : null}
      <Text size={fontSize} weight="semibold" align="right" style={cellStyle}>
        {formatTemperature(day.highC, locale.units)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 1, flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  chance: { color: PRECIPITATION_COLOR },
  low: { color: SKY_MUTED_COLOR },
});
