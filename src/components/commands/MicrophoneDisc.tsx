import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { applyOpacity } from '../../theme/palettes';
import { useTheme } from '../../theme/ThemeProvider';
import { RADIUS } from '../../theme/tokens';
import { Icon, type IconName } from '../Icon';

interface MicrophoneDiscProps {
  size: number;
  isListening: boolean;
  /** Shown while the microphone is closed. */
  idleIcon: IconName;
}

/** The listening indicator: filled and ringed only while the microphone is open. */
export function MicrophoneDisc({ size, isListening, idleIcon }: MicrophoneDiscProps): ReactNode {
  const { colors } = useTheme();
  const ringColor = applyOpacity(colors.accent, 0.16);
  const stateStyle = isListening
    ? {
        backgroundColor: colors.accent,
        boxShadow: `0 0 0 ${size / 8}px ${ringColor}, 0 0 0 ${size / 4}px ${ringColor}`,
      }
    : { backgroundColor: colors.control };
  return (
    <View style={[styles.disc, { width: size, height: size, margin: size / 4 }, stateStyle]}>
      <Icon
        name={isListening ? 'microphone' : idleIcon}
        size={size * 0.56}
        color={isListening ? 'inverse' : 'text'}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.pill },
});
