import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSpring,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { Icon } from './Icon';
import { getIndexAfterMove } from '../lib/lists';
import { clampNumber } from '../lib/math';
import { useServices } from '../services/useServices';
import { useTheme } from '../theme/ThemeProvider';
import { SPRING_CONFIG } from '../theme/tokens';

interface RowDrag {
  index: number;
  /** Distance of the dragged row from the top of the list. */
  offsetY: number;
}

interface RowProps {
  index: number;
  rowCount: number;
  rowHeight: number;
  label: string;
  drag: SharedValue<RowDrag | null>;
  onMove: (fromIndex: number, toIndex: number) => void;
  children: ReactNode;
}

function ReorderableRow({ index, rowCount, rowHeight, label, drag, onMove, children }: RowProps): ReactNode {
  const { haptics } = useServices();
  const { surface } = useTheme().colors;

  const playGrabEffect = (): void => haptics.playEffect('grab');
  const moveRow = (toIndex: number): void => {
    if (toIndex !== index && toIndex >= 0 && toIndex < rowCount) onMove(index, toIndex);
    haptics.playEffect('drop');
    // The drag ends a frame later, when the rows have their new indices.
    requestAnimationFrame(() => drag.set(null));
  };
  const getOffsetY = (translationY: number): number => {
    'worklet';
    return clampNumber(index * rowHeight + translationY, 0, (rowCount - 1) * rowHeight);
  };

  const gesture = Gesture.Pan()
    .withTestId(`reorder-${label}`)
    .minDistance(0)
    .onStart(() => scheduleOnRN(playGrabEffect))
    .onUpdate(({ translationY }) => drag.set({ index, offsetY: getOffsetY(translationY) }))
    .onEnd(({ translationY }, isCompleted) =>
      scheduleOnRN(moveRow, isCompleted ? Math.round(getOffsetY(translationY) / rowHeight) : index),
    );

  const positionStyle = useAnimatedStyle(() => {
    const current = drag.get();
    if (current?.index === index)
      return { zIndex: 1, backgroundColor: surface, transform: [{ translateY: current.offsetY }] };
    const shownIndex = current
      ? getIndexAfterMove(index, current.index, Math.round(current.offsetY / rowHeight))
      : index;
    return {
      zIndex: 0,
      backgroundColor: 'transparent',
      transform: [{ translateY: withSpring(shownIndex * rowHeight, SPRING_CONFIG) }],
    };
  });

  return (
    <Animated.View style={[styles.row, { height: rowHeight }, positionStyle]}>
      <View style={styles.content}>{children}</View>
      <GestureDetector gesture={gesture}>
        <View
          accessible
          role="slider"
          aria-label={`Reorder ${label}`}
          aria-valuetext={`${index + 1} of ${rowCount}`}
          accessibilityActions={[
            { name: 'increment', label: 'Move up' },
            { name: 'decrement', label: 'Move down' },
          ]}
          onAccessibilityAction={({ nativeEvent }) =>
            moveRow(index + (nativeEvent.actionName === 'increment' ? -1 : 1))
          }
          onStartShouldSetResponder={() => true}
          style={styles.handle}
        >
          <Icon name="drag-horizontal-variant" color="muted" />
        </View>
      </GestureDetector>
    </Animated.View>
  );
}

interface ReorderableListProps<Item> extends Pick<RowProps, 'rowHeight' | 'onMove'> {
  items: readonly Item[];
  getKey: (item: Item) => string;
  getLabel: (item: Item) => string;
  renderItem: (item: Item) => ReactNode;
}

/** Rows of equal height, each with a drag handle. It does not scroll or virtualise. */
export function ReorderableList<Item>({
  items,
  rowHeight,
  getKey,
  getLabel,
  renderItem,
  onMove,
}: ReorderableListProps<Item>): ReactNode {
  const drag = useSharedValue<RowDrag | null>(null);
  return (
    <View style={{ height: items.length * rowHeight }}>
      {items.map((item, index) => (
        <ReorderableRow
          key={getKey(item)}
          index={index}
          rowCount={items.length}
          rowHeight={rowHeight}
          label={getLabel(item)}
          drag={drag}
          onMove={onMove}
        >
          {renderItem(item)}
        </ReorderableRow>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { position: 'absolute', top: 0, left: 0, right: 0, flexDirection: 'row' },
  content: { flex: 1, justifyContent: 'center' },
  handle: { alignItems: 'center', justifyContent: 'center', width: 52 },
});
