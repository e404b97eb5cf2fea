import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import type { LayoutDraft } from './layoutDraft';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import type { Frame } from '../../lib/geometry';
import { getTintColor } from '../../theme/palettes';
import { useTheme } from '../../theme/ThemeProvider';
import { RADIUS, SPACING, TOUCH_TARGET_SIZE } from '../../theme/tokens';

/** The drop area that removes a widget. Between drags it explains the gestures. */
export function TrashTarget({
  draft,
  frame: { x, y, ...size },
}: {
  draft: LayoutDraft;
  frame: Frame;
}): ReactNode {
  const { colors, scheme } = useTheme();
  const isMoving = useStore(draft.state, ({ drag }) => drag?.adjustment.kind === 'move');
  const isTargeted = useStore(draft.state, ({ drag }) => drag?.isOverTrash === true);
  const contentColor = isTargeted ? 'inverse' : 'attention';

  return (
    <View testID="trash-target" style={[styles.area, size, { left: x, top: y }]}>
      {isMoving ? (
        <View
          style={[
            styles.pill,
            { backgroundColor: isTargeted ? colors.attention : getTintColor(colors.attention, scheme) },
          ]}
        >
          <Icon name="trash-can-outline" size={20} color={contentColor} />
          <Text weight="medium" color={contentColor}>
            {isTargeted ? 'Let go to remove' : 'Drop here to remove'}
          </Text>
        </View>
      ) : (
        <Text variant="detail" color="muted" align="center">
          Drag to move. Tap for options.
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  area: {
    position: 'absolute',
    zIndex: 3,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    height: TOUCH_TARGET_SIZE,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADIUS.pill,
  },
});
