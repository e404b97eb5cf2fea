import { useEffect, type ReactNode } from 'react';
import type { ViewProps } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';

import { SPRING_CONFIG } from '../theme/tokens';

interface EntranceProps extends ViewProps {
  /** How far below its position the view starts, in points. */
  offsetY?: number;
}

/** A view that fades and springs into position when it mounts. */
export function Entrance({ offsetY = 0, style, ...props }: EntranceProps): ReactNode {
  const progress = useSharedValue(0);
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ translateY: (1 - progress.get()) * offsetY }],
  }));
  useEffect(() => progress.set(withSpring(1, { ...SPRING_CONFIG, overshootClamping: true })), [progress]);
  return <Animated.View style={[style, animatedStyle]} {...props} />;
}
