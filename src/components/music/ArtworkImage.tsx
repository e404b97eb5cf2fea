import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { clampNumber } from '../../lib/math';
import type { Artwork } from '../../lib/music/catalog';
import { useTheme } from '../../theme/ThemeProvider';
import { RADIUS } from '../../theme/tokens';
import { Icon } from '../Icon';

/** Square artwork. A note shows in its place while it is missing, loading or unreachable. */
export function ArtworkImage({ artwork, size }: { artwork: Artwork | undefined; size: number }): ReactNode {
  const { colors } = useTheme();
  // Sizes are rounded up, so that similar views share one cached image.
  const pixelSize = String(Math.ceil(size / 100) * 200);
  const source =
    typeof artwork?.source === 'string' ? artwork.source.replace(/\{[wh]\}/g, pixelSize) : artwork?.source;
  const borderRadius = clampNumber(size / 10, 8, RADIUS.tile);
  return (
    <View
      aria-hidden
      style={[styles.frame, { width: size, height: size, borderRadius, backgroundColor: colors.control }]}
    >
      <Icon name="music-note" size={Math.round(size * 0.4)} color="muted" />
      {source ? (
        <Image source={source} recyclingKey={String(source)} style={StyleSheet.absoluteFill} />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
});
