import { LinearGradient, type LinearGradientProps } from 'expo-linear-gradient';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { useMeasuredSize } from '../hooks/ui/useMeasuredSize';
import { clampNumber, snapToStep, type SteppedRange } from '../lib/math';
import { WHITE } from '../theme/palettes';
import { useTheme } from '../theme/ThemeProvider';
import { RADIUS, TOUCH_TARGET_SIZE, THUMB_SHADOW } from '../theme/tokens';

const THUMB_SIZE = 22;
const ESTIMATED_SIZE = { width: 200, height: TOUCH_TARGET_SIZE };
const MAX_ACCESSIBILITY_STEP_COUNT = 20;

export interface SliderProps extends SteppedRange {
  label: string;
  value: number;
  formatValue: (value: number) => string;
  /** Receives each new step while the finger moves. */
  onChange?: (value: number) => void;
  /** Receives the final value when the finger lifts. */
  onCommit?: (value: number) => void;
  /** A track that encloses the thumb, for a view's main control. */
  isThick?: boolean;
  /** Replaces the accent fill, for a colour scale. */
  trackColors?: LinearGradientProps['colors'];
}

/** While a finger is down the thumb follows it and ignores `value`. */
export function Slider({
  label,
  value,
  formatValue,
  onChange,
  onCommit,
  isThick = false,
  trackColors,
  ...range
}: SliderProps): ReactNode {
  const { colors } = useTheme();
  const [{ width }, onLayout] = useMeasuredSize(ESTIMATED_SIZE);
  const [draggedValue, setDraggedValue] = useState<number | null>(null);
  const { minimum, maximum, step } = range;
  const shownValue = draggedValue ?? value;
  const inset = isThick ? TOUCH_TARGET_SIZE / 2 : THUMB_SIZE / 2;
  const travel = width - 2 * inset;
  const thumbX = inset + clampNumber((shownValue - minimum) / (maximum - minimum), 0, 1) * travel;

  const getValueAt = (x: number): number =>
    snapToStep(minimum + ((x - inset) / travel) * (maximum - minimum), range);
  const reportValue = (nextValue: number): void => {
    if (nextValue !== shownValue) onChange?.(nextValue);
  };
  const commitValue = (nextValue: number): void => {
    reportValue(nextValue);
    onCommit?.(nextValue);
  };

  // The pan activates sooner than the pager's, so a drag on the slider never turns the page.
  const panGesture = Gesture.Pan()
    .withTestId(`slider-${label}`)
    .runOnJS(true)
    .activeOffsetX([-3, 3])
    .onUpdate(({ x }) => {
      setDraggedValue(getValueAt(x));
      reportValue(getValueAt(x));
    })
    .onEnd(({ x }) => commitValue(getValueAt(x)))
    .onFinalize(() => setDraggedValue(null));
  const tapGesture = Gesture.Tap()
    .runOnJS(true)
    .onStart(({ x }) => commitValue(getValueAt(x)));

  return (
    <GestureDetector gesture={Gesture.Race(panGesture, tapGesture)}>
      <View
        accessible
        role="slider"
        aria-label={label}
        aria-valuetext={formatValue(shownValue)}
        accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
        onAccessibilityAction={({ nativeEvent: { actionName } }) => {
          const increment = Math.max(step, (maximum - minimum) / MAX_ACCESSIBILITY_STEP_COUNT);
          commitValue(snapToStep(value + (actionName === 'increment' ? increment : -increment), range));
        }}
        // Claims the touch, so that holding the thumb is not a long press on the page.
        onStartShouldSetResponder={() => true}
        onLayout={onLayout}
        style={styles.slider}
      >
        <View
          style={[styles.track, { height: isThick ? TOUCH_TARGET_SIZE : 6, backgroundColor: colors.control }]}
        >
          {trackColors ? (
            <LinearGradient colors={trackColors} start={[0, 0]} end={[1, 0]} style={styles.fill} />
          ) : (
            <View
              style={[styles.fill, { width: thumbX + (isThick ? inset : 0), backgroundColor: colors.accent }]}
            />
          )}
        </View>
        <View style={[styles.thumb, { left: thumbX - THUMB_SIZE / 2 }]} />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  slider: { justifyContent: 'center', height: TOUCH_TARGET_SIZE, pointerEvents: 'box-only' },
  track: { borderRadius: RADIUS.pill, overflow: 'hidden' },
  fill: { flex: 1, borderRadius: RADIUS.pill },
  thumb: {
    position: 'absolute',
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: RADIUS.pill,
    backgroundColor: WHITE,
    boxShadow: THUMB_SHADOW,
  },
});
