import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '../../components/Text';
import { CurrentConditionImage } from '../../components/weather/CurrentConditionImage';
import { StaleLabel } from '../../components/weather/StaleLabel';
import { useLocale } from '../../hooks/settings/useLocale';
import { useTimeSelector } from '../../hooks/time/useNow';
import type { AvailableForecast } from '../../hooks/weather/useForecast';
import { useLocalDate } from '../../hooks/weather/useForecastSelectors';
import { formatTemperature } from '../../lib/temperature';
import { joinDetails } from '../../lib/text';
import { getCondition } from '../../lib/weather/conditions';
import { selectDaysFrom } from '../../lib/weather/forecastSelectors';
import { formatHighAndLow } from '../../lib/weather/measurements';
import { describeOutlook, describeSteadyOutlook } from '../../lib/weather/outlook';
import { ThemeScope } from '../../theme/ThemeProvider';
import { SPACING } from '../../theme/tokens';
import { useScreenLayout } from '../../theme/useScreenLayout';

export function CurrentSummary({
  forecast,
  isStale,
  width,
}: AvailableForecast & { width: number }): ReactNode {
  const locale = useLocale();
  const { isPortraitPhone, isPhone } = useScreenLayout();
  const [today] = selectDaysFrom(forecast, useLocalDate(forecast));
  const outlook = useTimeSelector(
    (now) => describeOutlook(forecast, now, locale) ?? describeSteadyOutlook(forecast, now),
  );

  const { temperatureC, apparentTemperatureC, weatherCode } = forecast.current;
  const temperature = formatTemperature(temperatureC, locale.units);
  const glyphSize = Math.min(
    164,
    (width * (isPortraitPhone ? 1.15 : 0.7)) / Math.max(3.6, temperature.length),
  );
  const details = [
    apparentTemperatureC === null
      ? null
      : `Feels like ${formatTemperature(apparentTemperatureC, locale.units)}`,
    today ? formatHighAndLow(today, locale.units) : null,
  ];

  const description = (
    <View style={[styles.description, isPortraitPhone ? null : styles.inlineDescription]}>
      <Text variant={isPhone ? 'heading' : 'title'} weight="medium">
        {getCondition(weatherCode).label}
      </Text>
      <Text>{joinDetails(...details)}</Text>
      {outlook ? <Text>{outlook}</Text> : null}
      {isStale ? <StaleLabel fetchedAt={forecast.fetchedAt} /> : null}
    </View>
  );

  return (
    <View testID="current-weather" style={styles.summary}>
      <View style={[styles.reading, { gap: isPhone ? SPACING.md : SPACING.xl }]}>
        <Text variant="numeral" weight="extraLight" size={glyphSize}>
          {temperature}
        </Text>
        {isPortraitPhone ? null : (
          <ThemeScope maxFontScale={isPhone ? 1 : undefined}>{description}</ThemeScope>
        )}
        <CurrentConditionImage forecast={forecast} size={glyphSize * 1.1} />
      </View>
      {isPortraitPhone ? description : null}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { flexGrow: 1, justifyContent: 'center' },
  reading: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  description: { alignItems: 'flex-start', gap: SPACING.xs },
  inlineDescription: { flex: 1 },
});
