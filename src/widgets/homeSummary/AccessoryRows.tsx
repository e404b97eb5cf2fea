import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ACCESSORY_DISC_SIZE, AccessoryDisc } from '../../components/home/AccessoryDisc';
import { ItemLabel } from '../../components/ItemLabel';
import { getLineHeight } from '../../components/Text';
import { useAccessoryStatus, useHomeAccessories } from '../../hooks/home/useAccessories';
import { countFittingItems, divideLength, type Size } from '../../lib/geometry';
import { sortByRelevance } from '../../lib/home/summary';
import { useTheme } from '../../theme/ThemeProvider';
import { SPACING } from '../../theme/tokens';

const MIN_COLUMN_WIDTH = 190;
const MIN_WIDTH_WITH_DISC = 170;

export function getRowHeight(fontScale: number): number {
  return Math.max(ACCESSORY_DISC_SIZE, getLineHeight('body', fontScale) + getLineHeight('detail', fontScale));
}

function AccessoryRow({ accessoryId, width }: { accessoryId: string; width: number }): ReactNode {
  const status = useAccessoryStatus(accessoryId);
  if (!status) return null;
  const { accessory, statusText, tone } = status;
  return (
    <View accessible style={[styles.row, { width }]}>
      {width >= MIN_WIDTH_WITH_DISC ? <AccessoryDisc accessory={accessory} tone={tone} /> : null}
      <ItemLabel
        title={accessory.name}
        detail={statusText}
        detailColor={tone === 'attention' ? 'attention' : 'muted'}
        style={styles.labels}
      />
    </View>
  );
}

/** As many of the most relevant accessories as fit. */
export function AccessoryRows({ homeId, width, height }: Size & { homeId: string }): ReactNode {
  const { fontScale } = useTheme();
  const columnCount = countFittingItems(width, MIN_COLUMN_WIDTH * fontScale, SPACING.sm);
  const rowHeight = getRowHeight(fontScale);
  const rowCount = countFittingItems(height, rowHeight, height < 3 * rowHeight ? SPACING.xs : SPACING.md);
  const accessoryIds = useHomeAccessories(homeId, (accessories, now) =>
    sortByRelevance(accessories, now)
      .slice(0, columnCount * rowCount)
      .map(({ id }) => id),
  );
  const columnWidth = Math.floor(divideLength(width, columnCount, SPACING.sm));
  return (
    <View style={styles.rows}>
      {accessoryIds.map((accessoryId) => (
        <AccessoryRow key={accessoryId} accessoryId={accessoryId} width={columnWidth} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  rows: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'space-around',
    columnGap: SPACING.sm,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  labels: { flex: 1 },
});
