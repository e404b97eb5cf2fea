import type { AccessoryTone } from '../../hooks/home/useAccessories';
import { applyOpacity, BLACK, getTintColor, SCHEME_COLORS } from '../../theme/palettes';
import type { Theme } from '../../theme/themes';

const ACTIVE_TILE_FILLS = { dark: '#F6F4EE', light: '#FFF1D2' };

/** Keeps light text legible over any picture. */
export const SCRIM_COLOR = applyOpacity(BLACK, 0.62);
export const CLEAR_COLOR = applyOpacity(BLACK, 0);

/** The thermostat card is dark in every theme. */
export const CLIMATE_STYLES = {
  heat: { accentName: 'orange', icon: 'fire', gradient: ['#562B19', '#25181A'] },
  cool: { accentName: 'blue', icon: 'snowflake', gradient: ['#14365A', '#131B2A'] },
  auto: { accentName: 'green', icon: 'sun-snowflake-variant', gradient: ['#164034', '#121F20'] },
  off: { accentName: 'amber', icon: 'power', gradient: ['#2A303C', '#181C25'] },
} as const;

export function getTileColors(
  tone: AccessoryTone,
  { colors, scheme }: Theme,
): Record<'fill' | 'border' | 'title' | 'detail', string> {
  switch (tone) {
    case 'attention':
      return {
        fill: getTintColor(colors.attention, scheme),
        border: applyOpacity(colors.attention, 0.45),
        title: colors.text,
        detail: colors.attention,
      };
    case 'active':
      return {
        fill: ACTIVE_TILE_FILLS[scheme],
        border: applyOpacity(colors.accent, 0.25),
        title: SCHEME_COLORS.light.text,
        detail: SCHEME_COLORS.light.muted,
      };
    case 'inactive':
      return { fill: colors.card, border: colors.hairline, title: colors.text, detail: colors.muted };
  }
}
