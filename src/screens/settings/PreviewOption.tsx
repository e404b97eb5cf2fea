import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View, type DimensionValue } from 'react-native';

import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useTheme } from '../../theme/ThemeProvider';
import { RADIUS } from '../../theme/tokens';

const RING_WIDTH = 3;
export const PREVIEW_RADIUS = RADIUS.card - 2 * RING_WIDTH;

interface PreviewOptionProps extends PropsWithChildren {
  label: string;
  width: DimensionValue;
  isSelected: boolean;
  onPress: () => void;
}

/** One option of a single choice, shown as a picture (`children`) above its label. */
export function PreviewOption({
  label,
  width,
  isSelected,
  onPress,
  children,
}: PreviewOptionProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Touchable role="radio" aria-label={label} aria-checked={isSelected} style={{ width }} onPress={onPress}>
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
  ring: { marginBottom: 2, padding: RING_WIDTH, borderWidth: RING_WIDTH, borderRadius: RADIUS.card },
});
