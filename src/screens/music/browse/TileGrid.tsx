import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { TILE_GAP, useBrowser } from './browserContext';
import { ItemLabel } from '../../../components/ItemLabel';
import { ArtworkImage } from '../../../components/music/ArtworkImage';
import { Touchable } from '../../../components/Touchable';
import { useRunPlayerCommand } from '../../../hooks/music/usePlayer';
import { splitIntoChunks } from '../../../lib/lists';
import { isCollection, type MusicItem } from '../../../lib/music/catalog';
import { describeItem } from '../../../lib/music/descriptions';
import { SPACING } from '../../../theme/tokens';

/** A tap opens an album or a playlist, and plays a station. */
function ItemTile({ item }: { item: MusicItem }): ReactNode {
  const { tileSize, pushRoute } = useBrowser();
  const runCommand = useRunPlayerCommand();
  const description = describeItem(item);

  const openItem = (): void => {
    if (isCollection(item)) pushRoute({ collection: item });
    else runCommand((player) => player.playItem(item, false));
  };

  return (
    <Touchable aria-label={`${item.title}, ${description}`} style={{ width: tileSize }} onPress={openItem}>
      <ArtworkImage artwork={item.artwork} size={tileSize} />
      <ItemLabel title={item.title} detail={description} style={styles.title} />
    </Touchable>
  );
}

/** Rows are explicit, because a wrapping row loses a column when the measured width is rounded up. */
export function TileGrid({ items }: { items: MusicItem[] }): ReactNode {
  const { columnCount } = useBrowser();
  return splitIntoChunks(items, columnCount).map((rowItems, rowIndex) => (
    <View key={rowIndex} style={styles.row}>
      {rowItems.map((item, index) => (
        <ItemTile key={index} item={item} />
      ))}
    </View>
  ));
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: TILE_GAP, paddingBottom: TILE_GAP },
  title: { marginTop: SPACING.sm },
});
