import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from './IconButton';
import { Text } from './Text';
import { HEADER_HEIGHT, PHONE_TITLE_SIZE, SPACING } from '../theme/tokens';
import { useScreenLayout } from '../theme/useScreenLayout';

export interface TitleBarProps {
  title: string;
  onClose: () => void;
  /** Shows a back arrow in place of the close cross. */
  isNested?: boolean;
  /** Shows the accent check. */
  onSave?: () => void;
  isSaving?: boolean;
  /** Further controls after the title. */
  actions?: ReactNode;
}

/** The header of a pushed screen or a sheet: close at the start, save at the end. */
export function TitleBar({
  title,
  titleVariant,
  onClose,
  isNested = false,
  onSave,
  isSaving,
  actions,
}: TitleBarProps & { titleVariant: 'title' | 'heading' }): ReactNode {
  const { isPhone } = useScreenLayout();
  return (
    <View style={styles.bar}>
      <IconButton
        icon={isNested ? 'arrow-left' : 'close'}
        label={isNested ? 'Back' : 'Close'}
        onPress={onClose}
      />
      <Text
        role="heading"
        variant={titleVariant}
        size={isPhone ? PHONE_TITLE_SIZE : undefined}
        numberOfLines={1}
        style={styles.title}
      >
        {title}
      </Text>
      {actions}
      {onSave ? (
        <IconButton icon="check" label="Save" variant="primary" isBusy={isSaving} onPress={onSave} />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, height: HEADER_HEIGHT },
  title: { flex: 1 },
});
