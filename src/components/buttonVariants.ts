import { getTintColor } from '../theme/palettes';
import type { ColorRole, Theme } from '../theme/themes';

export type ButtonVariant = 'primary' | 'secondary' | 'selected' | 'tinted' | 'destructive' | 'plain';

export function getButtonColors(
  variant: ButtonVariant,
  { colors, scheme }: Theme,
): { fill: string; content: ColorRole } {
  switch (variant) {
    case 'primary':
      return { fill: colors.accent, content: 'inverse' };
    case 'secondary':
      return { fill: colors.control, content: 'text' };
    case 'selected':
      return { fill: colors.text, content: 'inverse' };
    case 'tinted':
      return { fill: getTintColor(colors.accent, scheme), content: 'accent' };
    case 'destructive':
      return { fill: getTintColor(colors.attention, scheme), content: 'attention' };
    case 'plain':
      return { fill: 'transparent', content: 'text' };
  }
}
