import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useBackgroundImage } from '../../hooks/photos/useBackgroundImage';
import { useScreenSettings } from '../../hooks/settings/useScreenSettings';
import { BACKGROUND_SCRIM_COLOR } from '../../theme/themes';

function ScrimmedCover({ albumId }: { albumId: string }): ReactNode {
  const image = useBackgroundImage(albumId);
  return image ? (
    <>
      <Image testID="background-photo" source={image} style={StyleSheet.absoluteFill} />
      <View style={styles.scrim} />
    </>
  ) : null;
}

/** The cover of the chosen album. Renders nothing while there is none. */
export function PhotoBackground(): ReactNode {
  const { albumId } = useScreenSettings();
  return albumId === null ? null : <ScrimmedCover albumId={albumId} />;
}

const styles = StyleSheet.create({
  scrim: { position: 'absolute', inset: 0, backgroundColor: BACKGROUND_SCRIM_COLOR },
});
