import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { getLineHeight, Text } from '../../components/Text';
import { ConditionImage } from '../../components/weather/ConditionImage';
import { useLocale } from '../../hooks/settings/useLocale';
import { useTimeSelector } from '../../hooks/time/useNow';
import type { Size } from '../../lib/geometry';
import { formatTemperature } from '../../lib/temperature';
import { convertToTimeZone, formatHour } from '../../lib/time/format';
import type { Forecast } from '../../lib/weather/forecast';
import { useTheme } from '../../theme/ThemeProvider';

const HOUR_STEP = 2;
const MIN_COLUMN_WIDTH = 52;

/** Every second hour from the next one, as many as fit `size`. */
export function HourColumns({ forecast, size }: { forecast: Forecast; size: Size }): ReactNode {
  const locale = useLocale();
  const { fontScale } = useTheme();
  const startIndex = useTimeSelector(
    (now) => forecast.hourly.filter(({ time }) => time <= now.getTime()).length,
  );

  const imageSize = Math.min(
    56,
    size.height - getLineHeight('detail', fontScale) - getLineHeight('body', fontScale),
  );
  const columnCount = Math.floor(size.width / Math.max(MIN_COLUMN_WIDTH * fontScale, imageSize * 1.2));
  const hours = forecast.hourly
    .slice(startIndex)
    .filter((_, index) => index % HOUR_STEP === 0)
    .slice(0, columnCount);

  return (
    <View style={[styles.row, size]}>
      {hours.map(({ time, weatherCode, isDay, temperatureC }) => (
        <View key={time} accessible style={styles.column}>
          <Text variant="detail">{formatHour(convertToTimeZone(time, forecast.timeZone), locale)}</Text>
          <ConditionImage weatherCode={weatherCode} isDay={isDay} size={imageSize} />
          <Text weight="semibold">{formatTemperature(temperatureC, locale.units)}</Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', justifyContent: 'space-between' },
  column: { alignItems: 'center', justifyContent: 'space-between' },
});
