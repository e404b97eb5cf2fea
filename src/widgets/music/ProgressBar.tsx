import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { usePositionSec } from '../../hooks/music/usePlayer';
import { applyOpacity, WHITE } from '../../theme/palettes';
import { RADIUS } from '../../theme/tokens';

export function ProgressBar({ durationSec }: { durationSec: number }): ReactNode {
  const percentage = (usePositionSec() / durationSec) * 100;
  return (
    <View style={styles.track}>
      <View style={[styles.fill, { width: `${percentage}%` }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { borderRadius: RADIUS.pill, backgroundColor: applyOpacity(WHITE, 0.2) },
  fill: { height: 4, borderRadius: RADIUS.pill, backgroundColor: WHITE },
});
