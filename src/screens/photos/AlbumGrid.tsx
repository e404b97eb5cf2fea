import type { ReactNode } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { AlbumTile } from './AlbumTile';
import { AlbumToolbar } from './AlbumToolbar';
import { READ_FAILURE_STATE } from '../../components/photos/photoStates';
import { RetryButton } from '../../components/RetryButton';
import { SkeletonTiles } from '../../components/Skeleton';
import { StateCard } from '../../components/StateCard';
import { useAccessStatus } from '../../hooks/permissions/usePermissions';
import { useAlbums, usePhotoCount } from '../../hooks/photos/useAlbums';
import { countFittingItems, divideLength } from '../../lib/geometry';
import { ALL_PHOTOS_ALBUM } from '../../lib/photos/photo';
import { SPACING } from '../../theme/tokens';
import { useScreenLayout } from '../../theme/useScreenLayout';

export function AlbumGrid(): ReactNode {
  const { pageSize, gap, isPhone } = useScreenLayout();
  const albums = useAlbums();
  const isLimited = useAccessStatus('photos') === 'limited';
  const isLibraryEmpty = usePhotoCount(ALL_PHOTOS_ALBUM.id).data === 0;
  const columnCount = countFittingItems(pageSize.width, isPhone ? 140 : 230, gap);
  const width = divideLength(pageSize.width, columnCount, gap);
  const coverSize = { width, height: Math.round(width * 0.94) };

  if (albums.isError) {
    return (
      <StateCard {...READ_FAILURE_STATE}>
        <RetryButton onPress={albums.retryRequest} />
      </StateCard>
    );
  }
  if (!albums.data) return <SkeletonTiles columnCounts={[columnCount]} tileHeight={coverSize.height} />;
  if (isLibraryEmpty && !isLimited) {
    return (
      <StateCard
        icon="image-multiple"
        title="No photos yet"
        message="Photos that you take on this device, or sync to it, will appear here."
      />
    );
  }
  return (
    // FlatList requires a new key when `numColumns` changes.
    <FlatList
      key={columnCount}
      data={albums.data}
      numColumns={columnCount}
      initialNumToRender={Math.ceil(pageSize.height / coverSize.height)}
      windowSize={3}
      showsVerticalScrollIndicator={false}
      columnWrapperStyle={columnCount > 1 ? { gap } : undefined}
      contentContainerStyle={styles.rows}
      ListHeaderComponent={<AlbumToolbar albums={albums.data} isLimited={isLimited} />}
      renderItem={({ item }) => <AlbumTile album={item} coverSize={coverSize} />}
    />
  );
}

const styles = StyleSheet.create({
  rows: { gap: SPACING.lg },
});
