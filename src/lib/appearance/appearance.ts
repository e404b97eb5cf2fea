export const ACCENT_NAMES = ['blue', 'amber', 'orange', 'pink', 'green', 'violet'] as const;

export type AccentName = (typeof ACCENT_NAMES)[number];

export const THEME_IDS = ['midnight', 'linen', 'ember', 'forest', 'blossom', 'photo'] as const;

export type ThemeId = (typeof THEME_IDS)[number];

export const MIN_FONT_SCALE = 1;
export const MAX_FONT_SCALE = 1.3;

/** The choices from which a profile's theme is resolved. */
export interface Appearance {
  themeId: ThemeId;
  /** Null selects the theme's own accent. */
  accentName: AccentName | null;
  fontScale: number;
}
