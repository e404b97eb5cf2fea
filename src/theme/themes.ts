import { colord } from 'colord';

import { ACCENT_COLORS, applyOpacity, SCHEME_COLORS, type ColorScheme, type SchemeColors } from './palettes';
import type { AccentName, Appearance, ThemeId } from '../lib/appearance/appearance';

/** Black at this opacity gives the text colour 4.5:1 over a white photo. */
export const CAPTION_SCRIM_OPACITY = 0.57;
/** Gives every text colour of the photo theme 4.5:1 over a white photo. Black would turn warm colours olive. */
export const BACKGROUND_SCRIM_COLOR = applyOpacity('#0A0028', 0.77);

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
  ember: {
    name: 'Ember',
    background: 'dark',
    accentName: 'orange',
    gradient: ['#231310', '#130B09'],
    surface: '#2C1C18',
  },
  forest: {
    name: 'Forest',
    background: 'dark',
    accentName: 'green',
    gradient: ['#0C1C16', '#07110D'],
    surface: '#15261F',
  },
  blossom: {
    name: 'Blossom',
    background: 'light',
    accentName: 'pink',
    gradient: ['#FEF0F3', '#F5E1E8'],
    surface: '#FEF0F3',
  },
  photo: {
    name: 'Your photo',
    background: 'photo',
    accentName: 'amber',
    gradient: ['#1A1229', '#0E0A18'],
    surface: '#221D31',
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

/** Above this, an accent cannot be told from white. */
const MAX_LIGHTNESS = 88;

function lightenColors<Name extends string>(colors: Record<Name, string>): Record<Name, string> {
  const entries = Object.entries<string>(colors).map(([name, color]) => {
    const hsl = colord(color).toHsl();
    return [name, colord({ ...hsl, l: Math.min(hsl.l + 12, MAX_LIGHTNESS) }).toHex()];
  });
  return Object.fromEntries(entries) as Record<Name, string>;
}

/** Paler text colours let the photo theme use a thinner scrim. */
const PHOTO_ACCENTS = lightenColors(ACCENT_COLORS.dark);
const PHOTO_COLORS = {
  ...SCHEME_COLORS.dark,
  ...lightenColors({ muted: SCHEME_COLORS.dark.muted, attention: SCHEME_COLORS.dark.attention }),
};

export function resolveTheme({ themeId, accentName: chosenAccentName, fontScale }: Appearance): Theme {
  const { surface, ...definition } = THEME_DEFINITIONS[themeId];
  const scheme = definition.background === 'light' ? 'light' : 'dark';
  const accentName = chosenAccentName ?? definition.accentName;
  const hasPhoto = definition.background === 'photo';
  const accents = hasPhoto ? PHOTO_ACCENTS : ACCENT_COLORS[scheme];
  const colors = {
    ...(hasPhoto ? PHOTO_COLORS : SCHEME_COLORS[scheme]),
    accent: accents[accentName],
    surface,
  };
  return { ...definition, id: themeId, scheme, accentName, fontScale, colors, accents };
}
