import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useScreenSettings } from '../../hooks/settings/useScreenSettings';
import { getOverlayOpacity } from '../../lib/screensaver/nightDim';
import { BLACK } from '../../theme/palettes';

/** Darkens its siblings, because the lowest backlight level is still bright in a dark room. */
export function DimOverlay(): ReactNode {
  const { dimLevel } = useScreenSettings();
  return <View testID="dim-overlay" style={[styles.overlay, { opacity: getOverlayOpacity(dimLevel) }]} />;
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', inset: 0, backgroundColor: BLACK, pointerEvents: 'none' },
});
