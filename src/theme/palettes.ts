import { colord } from 'colord';

import type { AccentName } from '../lib/appearance/appearance';

export type ColorScheme = 'dark' | 'light';

export const SPLASH_COLOR = '#0A0D14';
export const GLOW_OPACITY = 0.15;
export const BLACK = '#000000';
export const WHITE = '#FFFFFF';
export const INK = '#1A1D24';
export const NIGHT_TINT = '#FF4538';

export function applyOpacity(color: string, opacity: number): string {
  return colord(color).alpha(opacity).toRgbString();
}

/** Returns a faint fill on which text of `color` stays legible. */
export function getTintColor(color: string, scheme: ColorScheme): string {
  return scheme === 'dark'
    ? applyOpacity(color, 0.12)
    : colord({ ...colord(color).toHsl(), s: 75, l: 93 }).toHex();
}

const DARK_COLORS = {
  text: '#F3F5F9',
  muted: '#A3ACBD',
  /** Text on a fill of the accent, attention or text colour. */
  inverse: '#10151F',
  attention: '#FF8A75',
  card: applyOpacity(WHITE, 0.06),
  control: applyOpacity(WHITE, 0.1),
  hairline: applyOpacity(WHITE, 0.07),
};

export type SchemeColors = typeof DARK_COLORS;

export const SCHEME_COLORS: Record<ColorScheme, SchemeColors> = {
  dark: DARK_COLORS,
  light: {
    text: INK,
    muted: '#5F6572',
    inverse: WHITE,
    attention: '#B3321B',
    card: WHITE,
    control: applyOpacity(INK, 0.07),
    hairline: applyOpacity(INK, 0.07),
  },
};

export const ACCENT_COLORS: Record<ColorScheme, Record<AccentName, string>> = {
  dark: {
    blue: '#62AEFF',
    amber: '#FFC15E',
    orange: '#FF9B6B',
    pink: '#FF7D9C',
    green: '#6BD9A2',
    violet: '#A99BFF',
  },
  light: {
    blue: '#125FBA',
    amber: '#875708',
    orange: '#A94413',
    pink: '#B82650',
    green: '#147044',
    violet: '#5B47D6',
  },
};

/** Fills for avatars and solid icon discs, which carry `INK` in both schemes. */
export const DISC_COLORS = { ...ACCENT_COLORS.dark, attention: DARK_COLORS.attention, neutral: '#AEB6C6' };

export const AREA_ACCENTS = {
  home: 'amber',
  clock: 'orange',
  music: 'pink',
  photos: 'pink',
  recipes: 'green',
  calendar: 'violet',
} satisfies Record<string, AccentName>;
