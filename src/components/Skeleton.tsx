import type { ReactNode } from 'react';
import { StyleSheet, View, type DimensionValue } from 'react-native';

import { Card } from './Card';
import { useTheme } from '../theme/ThemeProvider';
import { SPACING } from '../theme/tokens';
import { useScreenLayout } from '../theme/useScreenLayout';

const LINE_WIDTHS = ['72%', '48%', '62%', '40%'] as const;

/** A placeholder shape. It does not animate, so a service that never answers costs no frames. */
function Skeleton({ width, height }: { width: DimensionValue; height: number }): ReactNode {
  const { colors } = useTheme();
  return (
    <View
      style={{ width, height, borderRadius: Math.min(height / 2, 14), backgroundColor: colors.control }}
    />
  );
}

function SkeletonLines({ index }: { index: number }): ReactNode {
  return (
    <>
      <Skeleton width={LINE_WIDTHS[index % LINE_WIDTHS.length] ?? null} height={13} />
      <Skeleton width="30%" height={11} />
    </>
  );
}

export function SkeletonRows({ rowCount }: { rowCount: number }): ReactNode {
  return (
    <View accessible role="progressbar" aria-label="Loading" style={styles.rows}>
      {Array.from({ length: rowCount }, (_, index) => (
        <View key={index} style={styles.row}>
          <Skeleton width={48} height={48} />
          <View style={styles.lines}>
            <SkeletonLines index={index} />
          </View>
        </View>
      ))}
    </View>
  );
}

interface SkeletonTilesProps {
  /** The number of tiles in each row. */
  columnCounts: readonly number[];
  /** Without it, the rows share the height of the parent. */
  tileHeight?: number;
}

export function SkeletonTiles({ columnCounts, tileHeight }: SkeletonTilesProps): ReactNode {
  const { gap } = useScreenLayout();
  const fillStyle = tileHeight === undefined ? styles.filling : null;
  return (
    <View accessible role="progressbar" aria-label="Loading" style={[fillStyle, { gap }]}>
      {columnCounts.map((columnCount, rowIndex) => (
        <View key={rowIndex} style={[styles.tileRow, fillStyle, { gap, height: tileHeight }]}>
          {Array.from({ length: columnCount }, (_, index) => (
            <Card key={index} style={styles.tile}>
              <SkeletonLines index={rowIndex + index} />
            </Card>
          ))}
        </View>
      ))}
    </View>
  );
}

/** Fills a page whose content is loading. */
export function PageSkeleton(): ReactNode {
  return <SkeletonTiles columnCounts={useScreenLayout().isPortraitPhone ? [1, 1, 2, 2] : [2, 3, 3]} />;
}

const styles = StyleSheet.create({
  rows: { gap: SPACING.lg },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  filling: { flex: 1 },
  tileRow: { flexDirection: 'row' },
  tile: { flex: 1, justifyContent: 'flex-end', gap: 10 },
  lines: { flex: 1, gap: 10 },
});
