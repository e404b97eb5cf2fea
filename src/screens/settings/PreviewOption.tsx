import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useTheme } from '../../theme/ThemeProvider';
import { RADIUS } from '../../theme/tokens';
import { useScreenLayout } from '../../theme/useScreenLayout';

const RING_WIDTH = 3;
export const PREVIEW_RADIUS = RADIUS.card - 2 * RING_WIDTH;

interface PreviewOptionProps extends PropsWithChildren {
  label: string;
  isSelected: boolean;
  onPress: () => void;
}

/** One option of a single choice, shown as a picture (`children`) above its label. */
export function PreviewOption({ label, isSelected, onPress, children }: PreviewOptionProps): ReactNode {
  const { colors } = useTheme();
  const { isPortraitPhone } = useScreenLayout();
  return (
    <Touchable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      style={isPortraitPhone ? styles.halfWidth : styles.flexibleWidth}
      onPress={onPress}
    >
      <View aria-hidden style={[styles.ring, { borderColor: isSelected ? colors.accent : 'transparent' }]}>
        {children}
      </View>
      <Text variant="detail" weight="medium" align="center">
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  halfWidth: { width: '50%' },
  flexibleWidth: { flexGrow: 1, width: '33%', minWidth: 180 },
  ring: { marginBottom: 2, padding: RING_WIDTH, borderWidth: RING_WIDTH, borderRadius: RADIUS.card },
});
