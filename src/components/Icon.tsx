import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { ReactNode } from 'react';

import { useTheme } from '../theme/ThemeProvider';
import type { ColorRole } from '../theme/themes';

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorRole;
  /** A literal colour, in place of `color`. */
  tint?: string;
}

export function Icon({ name, size = 22, color = 'text', tint }: IconProps): ReactNode {
  const { colors } = useTheme();
  return <MaterialCommunityIcons aria-hidden name={name} size={size} color={tint ?? colors[color]} />;
}
