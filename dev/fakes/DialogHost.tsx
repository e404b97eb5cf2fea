import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import type { FakeDialogs } from './system';
import { Button } from '../../src/components/Button';
import { Card } from '../../src/components/Card';
import { Text } from '../../src/components/Text';
import { applyOpacity, BLACK } from '../../src/theme/palettes';
import { useTheme } from '../../src/theme/ThemeProvider';
import { SPACING } from '../../src/theme/tokens';

/** Stands in for the system alert, which does nothing in a browser. */
export function DialogHost({ dialogs }: { dialogs: FakeDialogs }): ReactNode {
  const { colors } = useTheme();
  const dialog = useStore(dialogs.openDialog);
  if (!dialog) return null;

  return (
    <View aria-modal role="alertdialog" style={styles.backdrop}>
      <Card style={[styles.dialog, { backgroundColor: colors.surface }]}>
        <Text variant="heading" align="center">
          {dialog.title}
        </Text>
        <Text color="muted" align="center">
          {dialog.message}
        </Text>
        <Button
          label={dialog.confirmLabel}
          variant={dialog.isDestructive ? 'destructive' : 'primary'}
          onPress={() => dialog.onAnswer(true)}
        />
        <Button label="Cancel" onPress={() => dialog.onAnswer(false)} />
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  backdrop: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: applyOpacity(BLACK, 0.55),
  },
  dialog: { width: 340, gap: SPACING.md },
});
