import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { HourStrip } from './HourStrip';
import { ReadingTile, TileRow } from './ReadingTile';
import { SkyCard } from './SkyCard';
import { SunTile } from './SunTile';
import { StateMessage } from '../../components/StateCard';
import { Text } from '../../components/Text';
import { ConditionImage } from '../../components/weather/ConditionImage';
import { getSkyGradient } from '../../components/weather/skyGradients';
import { useLocale } from '../../hooks/settings/useLocale';
import { getCondition } from '../../lib/weather/conditions';
import type { Forecast } from '../../lib/weather/forecast';
import { selectHoursOfDay } from '../../lib/weather/forecastSelectors';
import {
  describePrecipitation,
  describeUvIndex,
  describeWind,
  formatHighAndLow,
} from '../../lib/weather/measurements';
import { ThemeScope } from '../../theme/ThemeProvider';
import { RADIUS, SPACING } from '../../theme/tokens';

export function DayDetails({ forecast, date }: { forecast: Forecast; date: string }): ReactNode {
  const { units } = useLocale();
  const day = forecast.daily.find((candidate) => candidate.date === date);
  if (!day)
    return (
      <StateMessage
        icon="calendar-check"
        title="This day is over"
        message="Close this to see the days ahead."
      />
    );

  const { kind, label } = getCondition(day.weatherCode);
  return (
    <ThemeScope isDark>
      <LinearGradient colors={getSkyGradient(day.weatherCode, 'day')} style={styles.sky}>
        <View style={styles.summary}>
          <ConditionImage weatherCode={day.weatherCode} isDay size={72} />
          <View style={styles.description}>
            <Text variant="heading">{label}</Text>
            <Text>{formatHighAndLow(day, units)}</Text>
          </View>
        </View>
        <SkyCard icon="clock-outline" title="Hour by hour">
          <HourStrip hours={selectHoursOfDay(forecast, date)} timeZone={forecast.timeZone} />
        </SkyCard>
        <TileRow>
          <ReadingTile
            icon="umbrella-outline"
            title={kind === 'snow' ? 'Snow' : 'Rain'}
            {...describePrecipitation(day, units)}
          />
          <ReadingTile icon="weather-windy" title="Top wind" {...describeWind(day, units)} />
        </TileRow>
        <TileRow>
          <ReadingTile icon="white-balance-sunny" title="Top UV" {...describeUvIndex(day.uvIndex)} />
          <SunTile day={day} timeZone={forecast.timeZone} />
        </TileRow>
      </LinearGradient>
    </ThemeScope>
  );
}

const styles = StyleSheet.create({
  sky: { gap: SPACING.md, padding: SPACING.md, borderRadius: RADIUS.card },
  summary: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  description: { flex: 1 },
});
