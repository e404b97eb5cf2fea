import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { getTemperatureColor } from './weatherColors';
import type { DailyReading } from '../../lib/weather/forecast';
import { getScaleFraction, type TemperatureScale } from '../../lib/weather/temperatureScale';
import { applyOpacity, BLACK } from '../../theme/palettes';
import { RADIUS } from '../../theme/tokens';

const BAR_HEIGHT = 6;

interface TemperatureBarProps {
  day: DailyReading;
  scale: TemperatureScale;
}

/** A day's range from low to high, on the scale that all days share. */
export function TemperatureBar({ day: { lowC, highC }, scale }: TemperatureBarProps): ReactNode {
  return (
    <View style={styles.track}>
      {lowC !== null && highC !== null ? (
        <LinearGradient
          colors={[
            getTemperatureColor(lowC),
            getTemperatureColor((lowC + highC) / 2),
            getTemperatureColor(highC),
          ]}
          start={{ x: 0, y: 0 }}
          end={{ x: 1, y: 0 }}
          style={[
            styles.range,
            {
              left: `${getScaleFraction(lowC, scale) * 100}%`,
              right: `${(1 - getScaleFraction(highC, scale)) * 100}%`,
            },
          ]}
        />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flex: 1,
    height: BAR_HEIGHT,
    marginLeft: 12,
    marginRight: 4,
    borderRadius: RADIUS.pill,
    backgroundColor: applyOpacity(BLACK, 0.25),
  },
  range: { position: 'absolute', height: BAR_HEIGHT, minWidth: BAR_HEIGHT, borderRadius: RADIUS.pill },
});
