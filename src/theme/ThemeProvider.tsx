import { createContext, use, type PropsWithChildren, type ReactNode } from 'react';

import { resolveTheme, type Theme } from './themes';
import type { AccentName, Appearance } from '../lib/appearance/appearance';

const ThemeContext = createContext<Theme>(
  resolveTheme({ themeId: 'midnight', accentName: null, fontScale: 1 }),
);

export function useTheme(): Theme {
  return use(ThemeContext);
}

export function ThemeProvider({
  themeId,
  accentName,
  fontScale,
  children,
}: PropsWithChildren<Appearance>): ReactNode {
  return <ThemeContext value={resolveTheme({ themeId, accentName, fontScale })}>{children}</ThemeContext>;
}

interface ThemeScopeProps extends PropsWithChildren {
  /** The area's accent. Null or absent inherits. */
  accentName?: AccentName | null;
  /** Selects light-on-dark colours in every theme, for content over a sky, photo or video. */
  isDark?: boolean;
  /** Limits the text size, for a box that cannot grow. */
  maxFontScale?: number;
}

/** Overrides part of the theme for its descendants. */
export function ThemeScope({
  accentName,
  isDark = false,
  maxFontScale = Infinity,
  children,
}: ThemeScopeProps): ReactNode {
  const theme = useTheme();
  return (
    <ThemeProvider
      themeId={isDark && theme.scheme === 'light' ? 'midnight' : theme.id}
      accentName={accentName ?? theme.accentName}
      fontScale={Math.min(theme.fontScale, maxFontScale)}
    >
      {children}
    </ThemeProvider>
  );
}
