import type { ReactNode } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { useSession } from '../store/appState';
import { FONT_FAMILIES } from '../theme/fonts';
import { useTheme } from '../theme/ThemeProvider';
import { RADIUS, SPACING } from '../theme/tokens';

export interface TextFieldProps extends TextInputProps {
  label: string;
  /** Leaves `label` to assistive technology, where an icon and placeholder already explain the field. */
  isLabelHidden?: boolean;
  value: string;
  onChangeText: (text: string) => void;
  error?: string | null;
  icon?: IconName;
  /** A control at the end of the field. */
  accessory?: ReactNode;
}

export function ErrorText({ message }: { message: string | null | undefined }): ReactNode {
  return message ? (
    <Text role="alert" variant="detail" color="attention">
      {message}
    </Text>
  ) : null;
}

export function TextField({
  label,
  isLabelHidden = false,
  onChangeText,
  error,
  icon,
  accessory,
  style,
  ...props
}: TextFieldProps): ReactNode {
  const { colors, scheme, fontScale } = useTheme();
  const { idleMonitor } = useSession();
  return (
    <View style={styles.field}>
      {isLabelHidden ? null : (
        <Text aria-hidden variant="label" color="muted">
          {label}
        </Text>
      )}
      <View
        style={[
          styles.box,
          { backgroundColor: colors.card, borderColor: error ? colors.attention : colors.hairline },
        ]}
      >
        {icon ? <Icon name={icon} color="muted" /> : null}
        <TextInput
          aria-label={label}
          allowFontScaling={false}
          disableFullscreenUI
          keyboardAppearance={scheme}
          placeholderTextColor={colors.muted}
          selectionColor={colors.accent}
          style={[styles.input, { color: colors.text, fontSize: 17 * fontScale }, style]}
          onChangeText={(text) => {
            // Touches on the keyboard do not reach the app.
            idleMonitor.recordActivity();
            onChangeText(text);
          }}
          {...props}
        />
        {accessory}
      </View>
      <ErrorText message={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.sm },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingLeft: 16,
    paddingRight: SPACING.xs,
    borderWidth: 1,
    borderRadius: RADIUS.control,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 50,
    paddingVertical: SPACING.md,
    paddingRight: SPACING.md,
    fontFamily: FONT_FAMILIES.regular,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
});
