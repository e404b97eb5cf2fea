import { getContrastRatio } from '../../../test/contrast';
import { getButtonColors } from '../../components/buttonVariants';
import { ACCENT_NAMES, THEME_IDS } from '../../lib/appearance/appearance';
import { applyOpacity, BLACK, DISC_COLORS, GLOW_OPACITY, INK, SCHEME_COLORS, WHITE } from '../palettes';
import { BACKGROUND_SCRIM_COLOR, CAPTION_SCRIM_OPACITY, resolveTheme } from '../themes';

function listBackdrops({ gradient, colors, scheme, background }) {
  const glow = applyOpacity(colors.accent, scheme === 'dark' ? GLOW_OPACITY : 0);
  const photoBackdrops = background === 'photo' ? [[WHITE, BACKGROUND_SCRIM_COLOR]] : [];
  return [[gradient[0], glow], [gradient[1]], [colors.surface], ...photoBackdrops];
}

describe.each(THEME_IDS)('the %s theme', (themeId) => {
  const themes = ACCENT_NAMES.map((accentName) => resolveTheme({ themeId, accentName, fontScale: 1 }));

  test.each(['text', 'muted', 'accent', 'attention'])('gives %s text 4.5:1 with every accent', (role) => {
    const ratios = themes.flatMap((theme) =>
      listBackdrops(theme)
        .flatMap((layers) => [layers, [...layers, theme.colors.card]])
        .map((layers) => getContrastRatio(theme.colors[role], layers)),
    );

    expect(Math.min(...ratios)).toBeGreaterThanOrEqual(4.5);
  });

  test.each(['primary', 'secondary', 'selected', 'tinted', 'destructive'])(
    'gives a %s button 4.5:1 with every accent',
    (variant) => {
      const ratios = themes.flatMap((theme) => {
        const { fill, content } = getButtonColors(variant, theme);
        return [...listBackdrops(theme), [theme.gradient[0], theme.colors.card]].map((layers) =>
          getContrastRatio(theme.colors[content], [...layers, fill]),
        );
      });

      expect(Math.min(...ratios)).toBeGreaterThanOrEqual(4.5);
    },
  );
});

test('a caption over a white photo has 4.5:1', () => {
  const layers = [WHITE, applyOpacity(BLACK, CAPTION_SCRIM_OPACITY)];

  expect(getContrastRatio(SCHEME_COLORS.dark.text, layers)).toBeGreaterThanOrEqual(4.5);
});

test.each(Object.entries(DISC_COLORS))('an initial on the %s disc has 4.5:1', (_name, fill) => {
  expect(getContrastRatio(INK, [fill])).toBeGreaterThanOrEqual(4.5);
});
