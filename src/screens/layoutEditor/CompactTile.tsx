import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import type { Size } from '../../lib/geometry';
import type { WidgetType } from '../../lib/layout/widgetTypes';
import { applyOpacity } from '../../theme/palettes';
import { useTheme } from '../../theme/ThemeProvider';
import { SPACING } from '../../theme/tokens';
import { WIDGET_REGISTRY } from '../../widgets/registry';

const MIN_UPRIGHT_LABEL_WIDTH = 84;
const MIN_STACKED_HEIGHT = 56;

interface CompactTileProps extends Size {
  type: WidgetType;
  cornerRadius: number;
}

/** A widget's icon and title, for a grid too small to show its content. A narrow tile turns them sideways. */
export function CompactTile({ type, width, height, cornerRadius }: CompactTileProps): ReactNode {
  const theme = useTheme();
  const { title, icon, accentName } = WIDGET_REGISTRY[type];
  const accent = theme.accents[accentName ?? theme.accentName];
  const labelStyle: ViewStyle =
    width < MIN_UPRIGHT_LABEL_WIDTH && height > 2 * width
      ? { width: height, flexDirection: 'row', transform: [{ rotate: '-90deg' }] }
      : { width, flexDirection: height < MIN_STACKED_HEIGHT ? 'row' : 'column' };

  return (
    <View
      style={[
        styles.tile,
        {
          borderRadius: cornerRadius,
          backgroundColor: applyOpacity(accent, 0.16),
          borderColor: applyOpacity(accent, 0.3),
        },
      ]}
    >
      <View style={[styles.label, labelStyle]}>
        <Icon name={icon} size={20} tint={accent} />
        <Text variant="caption" weight="semibold" size={13} numberOfLines={1} style={styles.title}>
          {title}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { flex: 1, alignItems: 'center', justifyContent: 'center', borderWidth: 1, overflow: 'hidden' },
  label: { alignItems: 'center', justifyContent: 'center', gap: SPACING.xs, paddingHorizontal: SPACING.xs },
  title: { flexShrink: 1, maxWidth: '100%' },
});
