import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';
import { useStore } from 'zustand';

import { CompactTile } from './CompactTile';
import { useTileGestures, type TileGestureOptions } from './useTileGestures';
import { WidgetOptionsSheet } from './WidgetOptionsSheet';
import { useOpenSheet } from '../../hooks/ui/useSheets';
import { getRectFrame } from '../../lib/layout/gridGeometry';
import { getAdjustedRect } from '../../lib/layout/layoutEdits';
import { useTheme } from '../../theme/ThemeProvider';
import { FLOATING_SHADOW, TOUCH_TARGET_SIZE } from '../../theme/tokens';
import { WIDGET_REGISTRY } from '../../widgets/registry';
import { WidgetPreview } from '../../widgets/WidgetPreview';

/** How far the resize handle's touch target extends beyond the tile. */
const HANDLE_OVERHANG = 14;

/** An arc that follows the tile's bottom right corner. */
function ResizeArc({ cornerRadius }: { cornerRadius: number }): ReactNode {
  const { colors } = useTheme();
  const edge = TOUCH_TARGET_SIZE - HANDLE_OVERHANG;
  const start = edge - cornerRadius;
  return (
    <Svg width={TOUCH_TARGET_SIZE} height={TOUCH_TARGET_SIZE}>
      <Path
        d={`M${edge} ${start}A${cornerRadius} ${cornerRadius} 0 0 1 ${start} ${edge}`}
        fill="none"
        stroke={colors.text}
        strokeWidth={2 + cornerRadius / 5}
        strokeLinecap="round"
      />
    </Svg>
  );
}

interface EditorTileProps extends TileGestureOptions {
  cornerRadius: number;
  isCompact: boolean;
}

export function EditorTile({
  draft,
  placement,
  geometry,
  trashFrame,
  cornerRadius,
  isCompact,
}: EditorTileProps): ReactNode {
  const { colors } = useTheme();
  const openSheet = useOpenSheet();
  const { frame, moveGesture, resizeGesture } = useTileGestures({ draft, placement, geometry, trashFrame });
  const { id, type, config, x, y, w, h } = placement;
  const { title, sizeLimits } = WIDGET_REGISTRY[type];

  const isDragged = useStore(draft.state, ({ drag }) => drag?.placement.id === id);
  const resize = useStore(draft.state, ({ drag }) =>
    drag?.placement.id === id && drag.adjustment.kind === 'resize' ? drag.adjustment : null,
  );
  const { width, height } = getRectFrame(
    resize ? getAdjustedRect(placement, resize, sizeLimits) : placement,
    geometry,
  );

  const frameStyle = useAnimatedStyle(() => {
    const current = frame.get();
    return {
      width: current.width,
      height: current.height,
      transform: [{ translateX: current.x }, { translateY: current.y }],
    };
  });

  const openOptions = (): void => openSheet(<WidgetOptionsSheet draft={draft} widgetId={id} />);
  const tapGesture = Gesture.Tap().withTestId(`tap-${type}`).runOnJS(true).onStart(openOptions);

  return (
    <Animated.View
      testID={`editor-tile-${type}`}
      style={[styles.tile, { zIndex: isDragged ? 2 : 0 }, frameStyle]}
    >
      <GestureDetector gesture={Gesture.Race(moveGesture, tapGesture)}>
        <View
          collapsable={false}
          style={[
            styles.body,
            isDragged ? styles.lifted : null,
            { borderRadius: cornerRadius, backgroundColor: colors.surface },
          ]}
        >
          {isCompact ? (
            <CompactTile type={type} width={width} height={height} cornerRadius={cornerRadius} />
          ) : (
            <WidgetPreview type={type} config={config} width={width} height={height} />
          )}
          <View
            accessible
            role="button"
            aria-label={`${title}, ${w} by ${h}, column ${x + 1}, row ${y + 1}`}
            accessibilityHint="Opens options for position, size and removal"
            accessibilityActions={[{ name: 'activate' }]}
            onAccessibilityAction={openOptions}
            style={StyleSheet.absoluteFill}
          />
        </View>
      </GestureDetector>
      <GestureDetector gesture={resizeGesture}>
        <View testID={`resize-handle-${type}`} collapsable={false} style={styles.handle}>
          <ResizeArc cornerRadius={cornerRadius} />
        </View>
      </GestureDetector>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  tile: { position: 'absolute', left: 0, top: 0 },
  body: { flex: 1 },
  lifted: { boxShadow: FLOATING_SHADOW },
  handle: {
    position: 'absolute',
    right: -HANDLE_OVERHANG,
    bottom: -HANDLE_OVERHANG,
    pointerEvents: 'box-only',
  },
});
