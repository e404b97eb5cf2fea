import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import type { ButtonProps } from './Button';
import { getButtonColors } from './buttonVariants';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';
import { useTheme } from '../theme/ThemeProvider';
import { RADIUS, TOUCH_TARGET_SIZE } from '../theme/tokens';

interface IconButtonProps extends Omit<ButtonProps, 'isLarge'> {
  icon: IconName;
  size?: number;
}

/** A round button. `label` is read by assistive technology only. */
export function IconButton({
  label,
  icon,
  iconTint,
  size = TOUCH_TARGET_SIZE,
  variant = 'secondary',
  isBusy = false,
  disabled,
  style,
  ...props
}: IconButtonProps): ReactNode {
  const theme = useTheme();
  const { fill, content } = getButtonColors(variant, theme);
  const discStyle = [styles.button, { width: size, height: size, backgroundColor: fill }, style];
  return (
    <Touchable
      style={discStyle}
      feedback="spring"
      aria-label={label}
      aria-busy={isBusy}
      disabled={isBusy || disabled}
      {...props}
    >
      {isBusy ? (
        <ActivityIndicator color={theme.colors[content]} />
      ) : (
        <Icon name={icon} size={Math.round(size * 0.52)} color={content} tint={iconTint} />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.pill },
});
