import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { applyOpacity, DISC_COLORS, INK } from '../theme/palettes';
import { useTheme } from '../theme/ThemeProvider';
import { RADIUS } from '../theme/tokens';

export type DiscFill = keyof typeof DISC_COLORS;

interface IconDiscProps {
  icon: IconName;
  size?: number;
  /** A solid fill. Without it the disc is a tint of the area's accent. */
  fill?: DiscFill;
}

export function IconDisc({ icon, size = 38, fill }: IconDiscProps): ReactNode {
  const { colors } = useTheme();
  const backgroundColor = fill ? DISC_COLORS[fill] : applyOpacity(colors.accent, 0.16);
  return (
    <View style={[styles.disc, { width: size, height: size, backgroundColor }]}>
      <Icon name={icon} size={Math.round(size * 0.52)} tint={fill ? INK : colors.accent} />
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.pill },
});
