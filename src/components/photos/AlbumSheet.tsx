import type { ReactNode } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { AlbumCover } from './AlbumCover';
import { NO_ACCESS_STATE, READ_FAILURE_STATE } from './photoStates';
import { useAccessStatus, useResolveAccess } from '../../hooks/permissions/usePermissions';
import { useAlbums, usePhotoCount } from '../../hooks/photos/useAlbums';
import { useLocale } from '../../hooks/settings/useLocale';
import { useScreenSettings, useUpdateScreenSettings } from '../../hooks/settings/useScreenSettings';
import { useCloseSheet } from '../../hooks/ui/useSheets';
import { hasAccess } from '../../lib/permissions/access';
import type { Album } from '../../lib/photos/photo';
import { formatPhotoCount } from '../../lib/photos/photoText';
import { CARD_PADDING } from '../../theme/tokens';
import { Button } from '../Button';
import { ChoiceRow } from '../FieldRow';
import { RetryButton } from '../RetryButton';
import { Sheet } from '../Sheet';
import { SkeletonRows } from '../Skeleton';
import { StateMessage } from '../StateCard';

function AlbumChoice({ album }: { album: Album }): ReactNode {
  const { albumId } = useScreenSettings();
  const updateSettings = useUpdateScreenSettings();
  const closeSheet = useCloseSheet();
  const locale = useLocale();
  const photoCount = usePhotoCount(album.id).data;
  return (
    <ChoiceRow
      label={album.title}
      detail={photoCount === undefined ? undefined : formatPhotoCount(photoCount, locale)}
      leading={<AlbumCover albumId={album.id} style={styles.cover} />}
      isSelected={album.id === albumId}
      onPress={() => {
        updateSettings({ albumId: album.id });
        closeSheet();
      }}
    />
  );
}

function AlbumChoices(): ReactNode {
  const accessStatus = useAccessStatus('photos');
  const resolveAccess = useResolveAccess('photos');
  const albums = useAlbums();

  if (accessStatus && !hasAccess(accessStatus)) {
    return (
      <StateMessage {...NO_ACCESS_STATE}>
        <Button label="Allow access in Settings" variant="primary" onPress={resolveAccess} />
      </StateMessage>
    );
  }
  if (albums.isError) {
    return (
      <StateMessage {...READ_FAILURE_STATE}>
        <RetryButton onPress={albums.retryRequest} />
      </StateMessage>
    );
  }
  if (!albums.data) return <SkeletonRows rowCount={4} />;
  return (
    <FlatList
      data={albums.data}
      windowSize={3}
      style={styles.list}
      renderItem={({ item }) => <AlbumChoice album={item} />}
    />
  );
}

/** Chooses the album of the screensaver, the photos widget and the photo theme. */
export function AlbumSheet(): ReactNode {
  return (
    <Sheet title="Choose an album" isTall isScrollable={false}>
      <AlbumChoices />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  list: { marginHorizontal: -CARD_PADDING },
  cover: { width: 56, height: 56, borderRadius: 14 },
});
