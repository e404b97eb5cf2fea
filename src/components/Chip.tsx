import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { applyOpacity, INK } from '../theme/palettes';
import { RADIUS, SPACING, TOUCH_TARGET_SIZE } from '../theme/tokens';

interface ChipProps extends PropsWithChildren {
  icon: IconName;
  iconTint: string;
}

/** A status pill that stays legible over black, a photo or video. `children` are its text, in a dark `ThemeScope`. */
export function Chip({ icon, iconTint, children }: ChipProps): ReactNode {
  return (
    <View style={styles.chip}>
      <Icon name={icon} size={20} tint={iconTint} />
      <View style={styles.content}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    maxWidth: '100%',
    minHeight: TOUCH_TARGET_SIZE,
    paddingHorizontal: SPACING.lg,
    paddingVertical: 6,
    borderRadius: RADIUS.card,
    backgroundColor: applyOpacity(INK, 0.8),
  },
  content: { flexShrink: 1 },
});
