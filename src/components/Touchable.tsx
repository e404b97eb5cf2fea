import { createContext, use, type ReactNode } from 'react';
import { Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';

import { SPRING_CONFIG } from '../theme/tokens';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

/** The long-press handler for descendants that have none of their own. */
export const DefaultLongPressContext = createContext<(() => void) | undefined>(undefined);

export interface TouchableProps extends Omit<PressableProps, 'style' | 'children'> {
  /** `dim` costs nothing to mount and suits rows and cells; `spring` suits buttons. */
  feedback?: 'dim' | 'spring';
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

function SpringPressable({ style, onPressIn, onPressOut, ...props }: TouchableProps): ReactNode {
  const scale = useSharedValue(1);
  const animatedStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  return (
    <AnimatedPressable
      {...props}
      style={[style, animatedStyle]}
      onPressIn={(event) => {
        scale.set(0.95);
        onPressIn?.(event);
      }}
      onPressOut={(event) => {
        scale.set(withSpring(1, SPRING_CONFIG));
        onPressOut?.(event);
      }}
    />
  );
}

/** The base of every pressable control. Its role is `button` unless one is given. */
export function Touchable({ feedback = 'dim', style, ...props }: TouchableProps): ReactNode {
  const onLongPress = use(DefaultLongPressContext);
  const baseStyle = [style, props.disabled ? styles.disabled : null];
  return feedback === 'spring' ? (
    <SpringPressable role="button" onLongPress={onLongPress} {...props} style={baseStyle} />
  ) : (
    <Pressable
      role="button"
      onLongPress={onLongPress}
      {...props}
      style={({ pressed }) => [baseStyle, pressed ? styles.pressed : null]}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.4 },
});
