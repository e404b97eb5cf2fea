import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps, type TextStyle } from 'react-native';

import { FONT_FAMILIES, type FontWeight } from '../theme/fonts';
import { useTheme } from '../theme/ThemeProvider';
import type { ColorRole } from '../theme/themes';

interface VariantStyle {
  fontSize: number;
  weight: FontWeight;
  /** Line height as a multiple of the font size. */
  leading: number;
  /** Letter spacing as a multiple of the font size. */
  tracking: number;
}

const VARIANTS = {
  numeral: { fontSize: 56, weight: 'light', leading: 1.12, tracking: -0.03 },
  display: { fontSize: 40, weight: 'semibold', leading: 1.18, tracking: -0.02 },
  title: { fontSize: 26, weight: 'semibold', leading: 1.25, tracking: -0.01 },
  heading: { fontSize: 20, weight: 'semibold', leading: 1.3, tracking: 0 },
  body: { fontSize: 17, weight: 'regular', leading: 1.3, tracking: 0 },
  detail: { fontSize: 15, weight: 'regular', leading: 1.33, tracking: 0 },
  caption: { fontSize: 13, weight: 'medium', leading: 1.35, tracking: 0 },
  label: { fontSize: 13, weight: 'semibold', leading: 1.35, tracking: 0.05 },
} satisfies Record<string, VariantStyle>;

export type TextVariant = keyof typeof VARIANTS;

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorRole;
  weight?: FontWeight;
  align?: TextStyle['textAlign'];
  /** A font size computed to fit a box. The theme's `fontScale` does not apply to it. */
  size?: number;
  /** Gives every digit the same width, for values that count. */
  isTabular?: boolean;
}

export function getLineHeight(variant: TextVariant, fontScale: number): number {
  return Math.round(VARIANTS[variant].fontSize * fontScale * VARIANTS[variant].leading);
}

export function Text({
  variant = 'body',
  color = 'text',
  weight,
  align,
  size,
  isTabular = false,
  style,
  ...props
}: TextProps): ReactNode {
  const { colors, fontScale } = useTheme();
  const variantStyle = VARIANTS[variant];
  const fontSize = size ?? variantStyle.fontSize * fontScale;
  const themedStyle: TextStyle = {
    color: colors[color],
    fontFamily: FONT_FAMILIES[weight ?? variantStyle.weight],
    fontSize,
    fontVariant: isTabular ? ['tabular-nums'] : undefined,
    letterSpacing: fontSize * variantStyle.tracking,
    lineHeight: Math.round(fontSize * variantStyle.leading),
    textAlign: align,
    textTransform: variant === 'label' ? 'uppercase' : undefined,
  };
  // The theme's `fontScale` already includes the system text size.
  return <NativeText allowFontScaling={false} style={[themedStyle, style]} {...props} />;
}
