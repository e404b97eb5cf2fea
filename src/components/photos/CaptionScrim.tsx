import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { applyOpacity, BLACK } from '../../theme/palettes';
import { ThemeScope } from '../../theme/ThemeProvider';
import { CAPTION_SCRIM_OPACITY } from '../../theme/themes';

function getScrimColor(strength: number): string {
  return applyOpacity(BLACK, strength * CAPTION_SCRIM_OPACITY);
}

// The stops follow an ease-in-out curve, because a linear fade shows a band at each end.
const FADE_COLORS = [
  getScrimColor(0),
  getScrimColor(0.07),
  ...[0.26, 0.5, 0.74, 0.93, 1].map(getScrimColor),
] as const;

/** Darkens the bottom of a photo behind `children`, and fades out over `fadeHeight` above them. */
export function CaptionScrim({ fadeHeight, style, children }: ViewProps & { fadeHeight: number }): ReactNode {
  return (
    <View style={styles.scrim}>
      <LinearGradient colors={FADE_COLORS} style={[styles.fade, { height: Math.round(fadeHeight) }]} />
      <View style={[styles.caption, style]}>
        <ThemeScope isDark>{children}</ThemeScope>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  scrim: { position: 'absolute', right: 0, bottom: 0, left: 0, pointerEvents: 'box-none' },
  fade: { pointerEvents: 'none' },
  caption: { backgroundColor: getScrimColor(1), pointerEvents: 'box-none' },
});
