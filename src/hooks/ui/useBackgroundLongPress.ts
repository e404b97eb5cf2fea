import { useEffect, useRef } from 'react';
import type { ViewProps } from 'react-native';

import type { Point } from '../../lib/geometry';

const LONG_PRESS_DELAY_MS = 600;
const MAX_TRAVEL_DISTANCE = 8;

/**
 * Returns view props that detect a long press which no descendant claims. Unlike `Pressable`, the view never
 * becomes the responder: on iOS a scroll view does not scroll while one of its ancestors is the responder.
 */
export function useBackgroundLongPress(onLongPress: () => void): ViewProps {
  const timeoutRef = useRef<ReturnType<typeof setTimeout>>(undefined);
  const originRef = useRef<Point>({ x: 0, y: 0 });
  const cancelPress = (): void => clearTimeout(timeoutRef.current);

  useEffect(() => () => clearTimeout(timeoutRef.current), []);

  return {
    onStartShouldSetResponder: ({ nativeEvent }) => {
      cancelPress();
      originRef.current = { x: nativeEvent.pageX, y: nativeEvent.pageY };
      timeoutRef.current = setTimeout(onLongPress, LONG_PRESS_DELAY_MS);
      return false;
    },
    onMoveShouldSetResponderCapture: ({ nativeEvent }) => {
      const distance = Math.hypot(
        nativeEvent.pageX - originRef.current.x,
        nativeEvent.pageY - originRef.current.y,
      );
      if (distance > MAX_TRAVEL_DISTANCE) cancelPress();
      return false;
    },
    onTouchEnd: cancelPress,
    onTouchCancel: cancelPress,
    onPointerUp: cancelPress,
    onPointerCancel: cancelPress,
  };
}
