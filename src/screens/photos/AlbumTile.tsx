import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../../components/Icon';
import { ItemLabel } from '../../components/ItemLabel';
import { AlbumCover } from '../../components/photos/AlbumCover';
import { Touchable } from '../../components/Touchable';
import { usePhotoCount } from '../../hooks/photos/useAlbums';
import { useLocale } from '../../hooks/settings/useLocale';
import type { Size } from '../../lib/geometry';
import type { Album } from '../../lib/photos/photo';
import { formatPhotoCount } from '../../lib/photos/photoText';
import { applyOpacity, INK, WHITE } from '../../theme/palettes';
import { RADIUS, SPACING } from '../../theme/tokens';

export function AlbumTile({ album, coverSize }: { album: Album; coverSize: Size }): ReactNode {
  const navigation = useNavigation();
  const locale = useLocale();
  const photoCount = usePhotoCount(album.id).data;
  const countText = photoCount === undefined ? '…' : formatPhotoCount(photoCount, locale);
  return (
    <Touchable
      aria-label={`Play ${album.title}, ${countText}`}
      style={{ width: coverSize.width }}
      onPress={() => navigation.navigate('PhotoFrame', { albumId: album.id })}
    >
      <View>
        <AlbumCover albumId={album.id} style={{ ...coverSize, borderRadius: RADIUS.tile }} />
        {photoCount ? (
          <View style={styles.badge}>
            <Icon name="play" tint={INK} />
          </View>
        ) : null}
      </View>
      <ItemLabel title={album.title} detail={countText} style={styles.caption} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  badge: {
    position: 'absolute',
    right: SPACING.md,
    bottom: SPACING.md,
    padding: 6,
    borderRadius: RADIUS.pill,
    backgroundColor: applyOpacity(WHITE, 0.88),
  },
  caption: { paddingTop: SPACING.sm, paddingHorizontal: SPACING.xs },
});
