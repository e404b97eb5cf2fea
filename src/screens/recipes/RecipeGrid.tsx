import type { ReactElement, ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { RecipeTile } from './RecipeTile';
import { SkeletonTiles } from '../../components/Skeleton';
import { Text } from '../../components/Text';
import { countFittingItems, divideLength } from '../../lib/geometry';
import { splitIntoChunks } from '../../lib/lists';
import type { RecipeListing } from '../../lib/recipes/recipe';
import { SPACING } from '../../theme/tokens';
import { useScreenLayout } from '../../theme/useScreenLayout';

const MIN_CARD_WIDTH = 210;
const MIN_ROW_WIDTH = 320;

function useColumns(): { columnCount: number; tileWidth: number } {
  const { isPhone, pageSize, gap } = useScreenLayout();
  const columnCount = countFittingItems(pageSize.width, isPhone ? MIN_ROW_WIDTH : MIN_CARD_WIDTH, 0);
  return { columnCount, tileWidth: divideLength(pageSize.width, columnCount, gap) };
}

export function RecipeGridSkeleton({ rowCount }: { rowCount: number }): ReactNode {
  const { isPhone } = useScreenLayout();
  const { columnCount, tileWidth } = useColumns();
  return (
    <SkeletonTiles
      columnCounts={Array<number>(rowCount).fill(columnCount)}
      tileHeight={tileWidth * (isPhone ? 0.24 : 0.96)}
    />
  );
}

interface RecipeGridProps {
  /** A section without listings is omitted. */
  sections: { title?: string; listings: readonly RecipeListing[] }[];
  header?: ReactElement | null;
  footer?: ReactElement | null;
  /** Fills the remaining height if there are no listings. */
  emptyState?: ReactElement | null;
  onEndReached?: () => void;
}

export function RecipeGrid({
  sections,
  header,
  footer,
  emptyState,
  onEndReached,
}: RecipeGridProps): ReactNode {
  const { isPhone, gap } = useScreenLayout();
  const { columnCount, tileWidth } = useColumns();
  const rows = sections.flatMap(({ title, listings }) => [
    ...(title && listings.length > 0 ? [title] : []),
    ...splitIntoChunks(listings, columnCount),
  ]);
  return (
    <FlatList
      testID="recipe-grid"
      data={rows}
      initialNumToRender={isPhone ? 8 : 3}
      windowSize={5}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, { gap }]}
      ListHeaderComponent={header}
      ListFooterComponent={footer}
      ListEmptyComponent={emptyState}
      onEndReached={onEndReached}
      onEndReachedThreshold={0.5}
      renderItem={({ item }) =>
        typeof item === 'string' ? (
          <Text role="heading" variant="heading" style={styles.title}>
            {item}
          </Text>
        ) : (
          <View style={[styles.row, { gap }]}>
            {item.map((listing) => (
              <RecipeTile key={listing.id} listing={listing} width={tileWidth} />
            ))}
          </View>
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  title: { marginTop: SPACING.xs },
  row: { flexDirection: 'row' },
});
