import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { CATEGORY_ARTWORK } from './dishArtwork';
import { Card } from '../../components/Card';
import { IconDisc } from '../../components/IconDisc';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useSetRecipeSearch } from '../../hooks/recipes/useRecipeSearch';
import { RECIPE_CATEGORIES } from '../../lib/recipes/search';
import { useTheme } from '../../theme/ThemeProvider';
import { RADIUS, SPACING } from '../../theme/tokens';
import { useScreenLayout } from '../../theme/useScreenLayout';

const MIN_TILE_WIDTH = 108;

export function CategoryTiles(): ReactNode {
  const { isPhone, pageSize, gap } = useScreenLayout();
  const { fontScale } = useTheme();
  const setSearch = useSetRecipeSearch();
  const columnCount =
    (isPhone ? [4] : [8, 4]).find((count) => count * MIN_TILE_WIDTH * fontScale <= pageSize.width) ?? 2;
  const width = Math.floor((pageSize.width - gap * (columnCount - 1)) / columnCount);
  return (
    <View style={[styles.tiles, { gap }]}>
      {RECIPE_CATEGORIES.map((category) => (
        <Touchable
          key={category}
          aria-label={category}
          style={{ width }}
          onPress={() => setSearch({ category })}
        >
          <Card style={[styles.tile, isPhone ? styles.compactTile : null]}>
            <IconDisc
              icon={CATEGORY_ARTWORK[category].icon}
              fill={CATEGORY_ARTWORK[category].accentName}
              size={isPhone ? 36 : 48}
            />
            <Text variant="detail" weight="medium" numberOfLines={1}>
              {category}
            </Text>
          </Card>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap' },
  tile: {
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.md,
    borderRadius: RADIUS.tile,
  },
  compactTile: { flexDirection: 'row', paddingVertical: SPACING.sm },
});
