import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '../components/Card';
import { CardLabel } from '../components/CardLabel';
import type { IconName } from '../components/Icon';
import { countFittingItems, type Size } from '../lib/geometry';
import { splitIntoChunks } from '../lib/lists';
import { CARD_PADDING, SPACING } from '../theme/tokens';

const HEADER_HEIGHT = 26;
const BOTTOM_PADDING = SPACING.sm;
const MIN_COLUMN_WIDTH = 240;
/** Rows spread over a tall widget, up to this multiple of their height. */
const MAX_ROW_STRETCH = 1.5;

function getListSize({ width, height }: Size): Size {
  return { width: width - 2 * CARD_PADDING, height: height - CARD_PADDING - HEADER_HEIGHT - BOTTOM_PADDING };
}

function countRowsPerColumn(size: Size, rowHeight: number): number {
  return countFittingItems(getListSize(size).height, rowHeight, 0);
}

/** Returns how many whole rows a `WidgetList` of `size` holds. */
export function getListCapacity(size: Size, rowHeight: number): number {
  return (
    countRowsPerColumn(size, rowHeight) *
    countFittingItems(getListSize(size).width, MIN_COLUMN_WIDTH, CARD_PADDING)
  );
}

interface WidgetListProps {
  size: Size;
  icon: IconName;
  title: string;
  /** Sits at the end of the header. */
  accessory?: ReactNode;
  rowHeight: number;
  /** Keyed rows, at most `getListCapacity` of them. */
  children: ReactElement[];
}

/** A widget card of labelled rows, in as many columns as they need. */
export function WidgetList({
  size,
  icon,
  title,
  accessory,
  rowHeight,
  children,
}: WidgetListProps): ReactNode {
  const columnCount = Math.ceil(children.length / countRowsPerColumn(size, rowHeight));
  const rowCount = Math.ceil(children.length / columnCount);
  const height = Math.min(getListSize(size).height / rowCount, rowHeight * MAX_ROW_STRETCH);

  return (
    <Card style={[styles.card, size]}>
      <View style={styles.header}>
        <View style={styles.flexible}>
          <CardLabel icon={icon} title={title} />
        </View>
        {accessory}
      </View>
      <View style={styles.columns}>
        {splitIntoChunks(children, rowCount).map((rows, columnIndex) => (
          <View key={columnIndex} style={styles.flexible}>
            {rows.map((row) => (
              <View key={row.key} style={[styles.row, { height }]}>
                {row}
              </View>
            ))}
          </View>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: BOTTOM_PADDING - 1 },
  header: { zIndex: 1, flexDirection: 'row', alignItems: 'flex-start', height: HEADER_HEIGHT },
  columns: { flexDirection: 'row', gap: CARD_PADDING },
  flexible: { flex: 1 },
  row: { justifyContent: 'center' },
});
