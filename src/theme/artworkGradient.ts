import { colord } from 'colord';

import { SCHEME_COLORS } from './palettes';

export const SECONDARY_TEXT_OPACITY = 0.82;

const MAX_SATURATION = 55;

/** Returns two shades of an artwork's colour, dark enough for light text whatever the hue. */
export function getArtworkGradient(artworkColor: string | null): [string, string] {
  const { h, s } = colord(artworkColor ?? SCHEME_COLORS.dark.muted).toHsl();
  const baseColor = colord({ h, s: Math.min(s, MAX_SATURATION), l: 50 });
  const { r, g, b } = baseColor.toRgb();
  const getShade = (brightness: number): string => {
    const scale = brightness / baseColor.brightness();
    return colord({ r: r * scale, g: g * scale, b: b * scale }).toHex();
  };
  return [getShade(0.25), getShade(0.11)];
}
