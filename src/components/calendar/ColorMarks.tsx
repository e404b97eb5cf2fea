import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS } from '../../theme/tokens';

/** A vertical bar, split among the colours of an event's calendars. */
export function ColorBar({ colors }: { colors: string[] }): ReactNode {
  return (
    <View style={styles.bar}>
      {colors.map((color) => (
        <View key={color} testID="calendar-color" style={[styles.segment, { backgroundColor: color }]} />
      ))}
    </View>
  );
}

export function ColorDot({ color, size = 14 }: { color: string; size?: number }): ReactNode {
  return <View style={{ width: size, height: size, borderRadius: RADIUS.pill, backgroundColor: color }} />;
}

const styles = StyleSheet.create({
  bar: { alignSelf: 'stretch', width: 4, borderRadius: 2, overflow: 'hidden' },
  segment: { flex: 1 },
});
