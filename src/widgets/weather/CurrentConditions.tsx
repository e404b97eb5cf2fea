import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { WeatherContentProps } from './defineWeatherWidget';
import { getLineHeight, Text } from '../../components/Text';
import { CurrentConditionImage } from '../../components/weather/CurrentConditionImage';
import { StaleLabel } from '../../components/weather/StaleLabel';
import { useLocale } from '../../hooks/settings/useLocale';
import { useTimeSelector } from '../../hooks/time/useNow';
import { useLocalDate } from '../../hooks/weather/useForecastSelectors';
import { formatTemperature } from '../../lib/temperature';
import { getCondition } from '../../lib/weather/conditions';
import { selectDaysFrom } from '../../lib/weather/forecastSelectors';
import { formatHighAndLow } from '../../lib/weather/measurements';
import { describeOutlook } from '../../lib/weather/outlook';
import { useTheme } from '../../theme/ThemeProvider';
import { SPACING } from '../../theme/tokens';

const MIN_TWO_COLUMN_WIDTH = 270;
const MIN_OUTLOOK_WIDTH = 170;

interface CurrentConditionsProps extends WeatherContentProps {
  isAboveHours: boolean;
}

export function CurrentConditions({
  forecast,
  isStale,
  locationName,
  size,
  isAboveHours,
}: CurrentConditionsProps): ReactNode {
  const locale = useLocale();
  const { fontScale } = useTheme();
  const outlook = useTimeSelector((now) => describeOutlook(forecast, now, locale));
  const [today] = selectDaysFrom(forecast, useLocalDate(forecast));

  const { temperatureC, weatherCode } = forecast.current;
  const temperature = formatTemperature(temperatureC, locale.units);
  const { width } = size;
  const height = isAboveHours ? size.height * 0.88 : size.height;
  const nameHeight = getLineHeight('body', fontScale);
  const summaryHeight = 2 * getLineHeight('detail', fontScale) + 2;
  const hasOutlookWidth = width >= MIN_OUTLOOK_WIDTH * fontScale;

  const name = (
    <Text weight="semibold" numberOfLines={1}>
      {locationName}
    </Text>
  );
  const summary = (
    <>
      {isStale ? (
        <StaleLabel fetchedAt={forecast.fetchedAt} hasIcon={hasOutlookWidth} />
      ) : (
        <Text variant="detail" weight="semibold" numberOfLines={1}>
          {hasOutlookWidth && outlook ? outlook : getCondition(weatherCode).label}
        </Text>
      )}
      <Text variant="detail" numberOfLines={1}>
        {today ? formatHighAndLow(today, locale.units) : null}
      </Text>
    </>
  );

  if (width >= MIN_TWO_COLUMN_WIDTH * Math.sqrt(fontScale) && width > height) {
    const temperatureSize = Math.min(
      (height - nameHeight) / 1.15,
      (width - MIN_OUTLOOK_WIDTH * fontScale) / (temperature.length * 0.56),
    );
    return (
      <View style={[styles.columns, { height }]}>
        <View style={styles.startColumn}>
          {name}
          <Text variant="numeral" size={temperatureSize}>
            {temperature}
          </Text>
        </View>
        <View style={styles.endColumn}>
          <CurrentConditionImage forecast={forecast} size={Math.min(height - summaryHeight, width * 0.3)} />
          <View style={styles.endColumn}>{summary}</View>
        </View>
      </View>
    );
  }

  const availableHeight = height - nameHeight - summaryHeight;
  const isStacked = availableHeight > width * 0.9;
  const glyphSize = isStacked
    ? Math.min(availableHeight / 2.3, width / (temperature.length * 0.58))
    : Math.min(availableHeight / 1.12, width / (temperature.length * 0.56 + 1));
  return (
    <View style={[styles.stack, { height }]}>
      {name}
      <View style={isStacked ? styles.stackedReading : styles.reading}>
        <Text variant="numeral" size={glyphSize}>
          {temperature}
        </Text>
        <CurrentConditionImage forecast={forecast} size={glyphSize} />
      </View>
      <View style={styles.summary}>{summary}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row', gap: SPACING.sm },
  startColumn: { flex: 1, justifyContent: 'space-between' },
  endColumn: { alignItems: 'flex-end', justifyContent: 'space-between' },
  stack: { justifyContent: 'space-between' },
  reading: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  stackedReading: { flexDirection: 'column-reverse' },
  summary: { alignItems: 'flex-start' },
});
