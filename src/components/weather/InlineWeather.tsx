import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { CurrentConditionImage } from './CurrentConditionImage';
import { StaleLabel } from './StaleLabel';
import { useLocale } from '../../hooks/settings/useLocale';
import { useForecast } from '../../hooks/weather/useForecast';
import { useMainCity } from '../../hooks/weather/useWeatherLocation';
import { formatTemperature } from '../../lib/temperature';
import { SPACING } from '../../theme/tokens';
import { Text } from '../Text';

/** The condition and temperature at the profile's main location. Renders nothing while they are unavailable. */
export function InlineWeather({ fontSize }: { fontSize: number }): ReactNode {
  const state = useForecast(useMainCity());
  const { units } = useLocale();
  if (state.status !== 'ready') return null;

  const { forecast, isStale } = state;
  return (
    <View testID="inline-weather" style={styles.row}>
      <CurrentConditionImage forecast={forecast} size={fontSize * 1.4} />
      <Text size={fontSize}>{formatTemperature(forecast.current.temperatureC, units)}</Text>
      {isStale ? <StaleLabel fetchedAt={forecast.fetchedAt} /> : null}
    </View>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm } });
