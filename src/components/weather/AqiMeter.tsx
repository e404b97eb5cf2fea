import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { getAqiCategory, type AqiScale } from '../../lib/weather/airQuality';
import { RADIUS } from '../../theme/tokens';

/** One segment for each category of `scale`, with that of `aqi` highlighted. */
export function AqiMeter({ aqi, scale }: { aqi: number | null; scale: AqiScale }): ReactNode {
  const activeLabel = aqi === null ? null : getAqiCategory(aqi, scale).label;
  return (
    <View style={styles.meter}>
      {scale.categories.map(({ label, color }) => (
        <View
          key={label}
          style={[styles.segment, label === activeLabel ? styles.active : null, { backgroundColor: color }]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  meter: { flexDirection: 'row', alignItems: 'center', gap: 3, height: 10 },
  segment: { flex: 1, height: 5, borderRadius: RADIUS.pill, opacity: 0.55 },
  active: { flex: 2, height: 10, opacity: 1 },
});
