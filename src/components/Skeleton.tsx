import type { ReactNode } from 'react';
import { StyleSheet, View, type DimensionValue } from 'react-native';

import { useTheme } from '../theme/ThemeProvider';
import { SPACING } from '../theme/tokens';

const LINE_WIDTHS = ['72%', '48%', '62%', '40%'] as const;

/** A placeholder shape. It does not animate, so a service that never answers costs no frames. */
export function Skeleton({ width, height }: { width: DimensionValue; height: number }): ReactNode {
  const { colors } = useTheme();
  return (
    <View
      style={{ width, height, borderRadius: Math.min(height / 2, 14), backgroundColor: colors.control }}
    />
  );
}

export function SkeletonRows({ rowCount }: { rowCount: number }): ReactNode {
  return (
    <View accessible role="progressbar" aria-label="Loading" style={styles.rows}>
      {Array.from({ length: rowCount }, (_, index) => (
        <View key={index} style={styles.row}>
          <Skeleton width={48} height={48} />
          <View style={styles.lines}>
            <Skeleton width={LINE_WIDTHS[index % LINE_WIDTHS.length] ?? null} height={13} />
            <Skeleton width="30%" height={11} />
          </View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  rows: { gap: SPACING.lg },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  lines: { flex: 1, gap: 10 },
});
