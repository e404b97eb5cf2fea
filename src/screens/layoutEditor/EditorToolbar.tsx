import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { Text } from '../../components/Text';
import { HEADER_HEIGHT, SPACING } from '../../theme/tokens';
import { useScreenLayout } from '../../theme/useScreenLayout';

interface EditorToolbarProps {
  canUndo: boolean;
  onCancel: () => void;
  onUndo: () => void;
  onAdd: () => void;
  onDone: () => void;
}

export function EditorToolbar({ canUndo, onCancel, onUndo, onAdd, onDone }: EditorToolbarProps): ReactNode {
  const { isPortraitPhone } = useScreenLayout();
  const ToolButton = isPortraitPhone ? IconButton : Button;
  return (
    <View style={styles.toolbar}>
      <Button label="Cancel" onPress={onCancel} />
      <ToolButton label="Undo" icon="undo" disabled={!canUndo} onPress={onUndo} />
      <View style={styles.title}>
        {isPortraitPhone ? null : (
          <Text role="heading" variant="heading" align="center" numberOfLines={1}>
            Edit Today
          </Text>
        )}
      </View>
      <ToolButton label="Add widget" icon="plus" onPress={onAdd} />
      <Button label="Done" variant="primary" onPress={onDone} />
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, height: HEADER_HEIGHT },
  title: { flex: 1 },
});
