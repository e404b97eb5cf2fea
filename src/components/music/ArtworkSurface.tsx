import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import type { ViewProps } from 'react-native';

import { usePlayerState } from '../../hooks/music/usePlayer';
import { getArtworkGradient } from '../../theme/artworkGradient';
import { ThemeScope } from '../../theme/ThemeProvider';

/** A dark background in the colour of the current artwork. */
export function ArtworkSurface({ children, ...props }: ViewProps): ReactNode {
  const color = usePlayerState(({ currentEntry }) => currentEntry?.artwork.color ?? null);
  return (
    <LinearGradient colors={getArtworkGradient(color)} start={[0.2, 0]} end={[0.8, 1]} {...props}>
      <ThemeScope isDark>{children}</ThemeScope>
    </LinearGradient>
  );
}
