import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withSpring } from 'react-native-reanimated';

import { FieldRow, type FieldRowProps } from './FieldRow';
import { Touchable } from './Touchable';
import { useServices } from '../services/useServices';
import { applyOpacity, WHITE } from '../theme/palettes';
import { useTheme } from '../theme/ThemeProvider';
import { RADIUS, SPRING_CONFIG, THUMB_SHADOW } from '../theme/tokens';

const THUMB_TRAVEL = 20;

interface ToggleRowProps extends Omit<FieldRowProps, 'children'> {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
  disabled?: boolean;
}

/** A form row that is one switch. */
export function ToggleRow({ isOn, onChange, disabled, ...rowProps }: ToggleRowProps): ReactNode {
  const { haptics } = useServices();
  const { colors } = useTheme();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withSpring(isOn ? THUMB_TRAVEL : 0, SPRING_CONFIG) }],
  }));

  const toggleValue = (): void => {
    haptics.playEffect('toggle');
    onChange(!isOn);
  };

  return (
    <Touchable
      role="switch"
      aria-label={rowProps.label}
      aria-checked={isOn}
      accessibilityHint={rowProps.detail}
      disabled={disabled}
      onPress={toggleValue}
    >
      <FieldRow {...rowProps}>
        <View
          style={[styles.track, { backgroundColor: isOn ? colors.accent : applyOpacity(colors.muted, 0.4) }]}
        >
          <Animated.View style={[styles.thumb, thumbStyle]} />
        </View>
      </FieldRow>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  track: { width: 52, padding: 3, borderRadius: RADIUS.pill },
  thumb: {
    width: 26,
    height: 26,
    borderRadius: RADIUS.pill,
    backgroundColor: WHITE,
    boxShadow: THUMB_SHADOW,
  },
});
