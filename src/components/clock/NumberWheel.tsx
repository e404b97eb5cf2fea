import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  Easing,
  useAnimatedReaction,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { clampNumber } from '../../lib/math';
import { Text } from '../Text';

export const WHEEL_ROW_HEIGHT = 44;

const WHEEL_HEIGHT = 5 * WHEEL_ROW_HEIGHT;
// Rows beyond the visible five stay mounted, because `value` trails the position during a fling.
const MOUNTED_ROW_OFFSETS = [-5, -4, -3, -2, -1, 0, 1, 2, 3, 4, 5];
const FLING_PROJECTION_SEC = 0.2;
const SETTLE_CONFIG = { duration: 350, easing: Easing.out(Easing.cubic) };

interface WheelRowProps {
  index: number;
  position: SharedValue<number>;
  /** Null unless the row is selected. */
  unit: string | null;
}

function WheelRow({ index, position, unit }: WheelRowProps): ReactNode {
  const animatedStyle = useAnimatedStyle(() => {
    const offset = clampNumber(index - position.get(), -3, 3);
    return {
      opacity: 0.48 ** Math.abs(offset),
      transform: [
        { translateY: offset * WHEEL_ROW_HEIGHT },
        { rotateX: `${offset * -25}deg` },
        { scale: 1 - Math.abs(offset) * 0.1 },
      ],
    };
  });
  return (
    <Animated.View style={[styles.row, animatedStyle]}>
      <Text size={23} weight={unit ? 'semibold' : 'regular'} isTabular>
        {unit ? `${index} ${unit}` : index}
      </Text>
    </Animated.View>
  );
}

interface NumberWheelProps {
  label: string;
  unit: string;
  maximum: number;
  /** Must change only through `onChange`. */
  value: number;
  onChange: (value: number) => void;
}

/** Chooses an integer from 0 to `maximum` by drag, fling or tap. The parent draws the selection band. */
export function NumberWheel({ label, unit, maximum, value, onChange }: NumberWheelProps): ReactNode {
  const position = useSharedValue(value);
  const dragOrigin = useSharedValue(value);

  useAnimatedReaction(
    () => Math.round(position.get()),
    (index, previousIndex) => {
      if (previousIndex !== null && index !== previousIndex) scheduleOnRN(onChange, index);
    },
  );

  const settleAfterDistance = (distance: number): void => {
    'worklet';
    const index = clampNumber(Math.round(position.get() + distance / WHEEL_ROW_HEIGHT), 0, maximum);
    position.set(withTiming(index, SETTLE_CONFIG));
  };
  // The pan activates sooner than an enclosing scroll view or the pager.
  const panGesture = Gesture.Pan()
    .activeOffsetY([-3, 3])
    .onStart(() => dragOrigin.set(position.get()))
    .onUpdate(({ translationY }) =>
      position.set(clampNumber(dragOrigin.get() - translationY / WHEEL_ROW_HEIGHT, 0, maximum)),
    )
    .onEnd(({ velocityY }) => settleAfterDistance(-velocityY * FLING_PROJECTION_SEC));
  const tapGesture = Gesture.Tap().onStart(({ y }) => settleAfterDistance(y - WHEEL_HEIGHT / 2));

  return (
    <GestureDetector gesture={Gesture.Race(panGesture, tapGesture)}>
      <View
        accessible
        role="slider"
        aria-label={label}
        aria-valuetext={`${value} ${unit}`}
        accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
        onAccessibilityAction={({ nativeEvent: { actionName } }) => {
          const index = clampNumber(value + (actionName === 'increment' ? 1 : -1), 0, maximum);
          position.set(index);
          onChange(index);
        }}
        // Claims the touch, so that holding the wheel is not a long press on the page.
        onStartShouldSetResponder={() => true}
        style={styles.wheel}
      >
        {MOUNTED_ROW_OFFSETS.map((offset) => value + offset)
          .filter((index) => index >= 0 && index <= maximum)
          .map((index) => (
            <WheelRow key={index} index={index} position={position} unit={index === value ? unit : null} />
          ))}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  wheel: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    height: WHEEL_HEIGHT,
    overflow: 'hidden',
    pointerEvents: 'box-only',
  },
  row: { position: 'absolute' },
});
