import type { ReactNode } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { useTheme } from '../../src/theme/ThemeProvider';
import { RADIUS, SPACING, TOUCH_TARGET_SIZE } from '../../src/theme/tokens';

/** A text input for tools outside `App`, where the session that `TextField` requires is unavailable. */
export function PlainTextInput({ style, ...props }: TextInputProps): ReactNode {
  const { colors } = useTheme();
  const colorStyle = { color: colors.text, backgroundColor: colors.surface, borderColor: colors.accent };
  return (
    <TextInput
      autoCapitalize="none"
      placeholderTextColor={colors.muted}
      style={[styles.input, colorStyle, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    minHeight: TOUCH_TARGET_SIZE,
    paddingHorizontal: SPACING.md,
    borderWidth: 1,
    borderRadius: RADIUS.control,
    fontSize: 17,
  },
});
