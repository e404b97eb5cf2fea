import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { WidgetView } from './WidgetView';
import { useTheme } from '../theme/ThemeProvider';
import { RADIUS } from '../theme/tokens';

/** A live widget that ignores touches, on a card so that a widget without one shows its extent. */
export function WidgetPreview(props: ComponentProps<typeof WidgetView>): ReactNode {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={[styles.preview, { backgroundColor: colors.card }]}>
      <WidgetView {...props} />
    </View>
  );
}

const styles = StyleSheet.create({
  preview: {
    flexGrow: 1,
    flexShrink: 1,
    borderRadius: RADIUS.card,
    overflow: 'hidden',
    pointerEvents: 'box-only',
  },
});
