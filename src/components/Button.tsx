import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { getButtonColors, type ButtonVariant } from './buttonVariants';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';
import { useTheme } from '../theme/ThemeProvider';
import { RADIUS, SPACING, TOUCH_TARGET_SIZE } from '../theme/tokens';

export interface ButtonProps extends Omit<TouchableProps, 'children'> {
  label: string;
  icon?: IconName;
  /** A literal colour for the icon, which otherwise matches the label. */
  iconTint?: string;
  variant?: ButtonVariant;
  isLarge?: boolean;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
}

export function Button({
  label,
  icon,
  iconTint,
  variant = 'secondary',
  isLarge = false,
  isBusy = false,
  disabled,
  style,
  ...props
}: ButtonProps): ReactNode {
  const theme = useTheme();
  const { fill, content } = getButtonColors(variant, theme);
  return (
    <Touchable
      feedback="spring"
      aria-label={label}
      aria-busy={isBusy}
      disabled={isBusy || disabled}
      style={[styles.button, isLarge ? styles.large : null, { backgroundColor: fill }, style]}
      {...props}
    >
      {isBusy ? <ActivityIndicator color={theme.colors[content]} /> : null}
      {icon && !isBusy ? <Icon name={icon} size={isLarge ? 24 : 20} color={content} tint={iconTint} /> : null}
      <Text
        variant={isLarge ? 'heading' : 'body'}
        size={(isLarge ? 19 : 16) * theme.fontScale}
        weight={content === 'inverse' ? 'semibold' : 'medium'}
        color={content}
        numberOfLines={1}
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    maxWidth: '100%',
    minHeight: TOUCH_TARGET_SIZE,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADIUS.pill,
  },
  large: { minHeight: 56, paddingHorizontal: 28 },
  label: { flexShrink: 1 },
});
