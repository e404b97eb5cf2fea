import { ACCENT_COLORS, SCHEME_COLORS, type ColorScheme, type SchemeColors } from './palettes';
import type { AccentName, Appearance, ThemeId } from '../lib/appearance/appearance';

interface ThemeDefinition {
  name: string;
  background: 'dark' | 'light' | 'photo';
  accentName: AccentName;
  /** Top and bottom of the page background. */
  gradient: readonly [string, string];
  /** Opaque fill of sheets and of anything that floats above a page. */
  surface: string;
}

export const THEME_DEFINITIONS: Record<ThemeId, ThemeDefinition> = {
  midnight: {
    name: 'Midnight',
    background: 'dark',
    accentName: 'blue',
    gradient: ['#10151F', '#0A0D14'],
    surface: '#1B212D',
  },
  linen: {
    name: 'Linen',
    background: 'light',
    accentName: 'blue',
    gradient: ['#F7F3EC', '#ECE6DC'],
    surface: '#F7F3EC',
  },
};

export type ColorRole = keyof SchemeColors | 'accent' | 'surface';

export interface Theme extends Omit<ThemeDefinition, 'surface'> {
  id: ThemeId;
  scheme: ColorScheme;
  fontScale: number;
  colors: Record<ColorRole, string>;
  /** Every accent, in the shade that is legible on this theme. */
  accents: Record<AccentName, string>;
}

export function resolveTheme({ themeId, accentName: chosenAccentName, fontScale }: Appearance): Theme {
  const { surface, ...definition } = THEME_DEFINITIONS[themeId];
  const scheme = definition.background === 'light' ? 'light' : 'dark';
  const accentName = chosenAccentName ?? definition.accentName;
  const accents = ACCENT_COLORS[scheme];
  const colors = { ...SCHEME_COLORS[scheme], accent: accents[accentName], surface };
  return { ...definition, id: themeId, scheme, accentName, fontScale, colors, accents };
}
