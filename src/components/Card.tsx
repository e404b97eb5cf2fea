import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { useTheme } from '../theme/ThemeProvider';
import { CARD_PADDING, RADIUS } from '../theme/tokens';

export function Card({ style, ...props }: ViewProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View
      style={[styles.card, { backgroundColor: colors.card, borderColor: colors.hairline }, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  // The border is part of the padding, so content is inset by exactly CARD_PADDING.
  card: { padding: CARD_PADDING - 1, borderWidth: 1, borderRadius: RADIUS.card, overflow: 'hidden' },
});
