import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import { useCoverPhoto } from '../../hooks/photos/useAlbums';
import { useTheme } from '../../theme/ThemeProvider';
import { Icon } from '../Icon';

/** The album's newest photo, over an icon that shows where there is none. */
export function AlbumCover({ albumId, style }: { albumId: string; style: ViewStyle }): ReactNode {
  const { colors } = useTheme();
  const photo = useCoverPhoto(albumId);
  return (
    <View style={[styles.cover, { backgroundColor: colors.control }, style]}>
      <Icon name="image-outline" size={28} color="muted" />
      {photo ? (
        <Image source={{ uri: photo.uri }} cachePolicy="none" style={StyleSheet.absoluteFill} />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  cover: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
});
