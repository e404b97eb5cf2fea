import { getContrastRatio } from '../../../../test/contrast';
import { THEME_IDS } from '../../../lib/appearance/appearance';
import { ACCENT_COLORS, SCHEME_COLORS, WHITE } from '../../../theme/palettes';
import { resolveTheme } from '../../../theme/themes';
import { CLIMATE_STYLES, getTileColors, SCRIM_COLOR } from '../homeColors';

const { text, muted, attention } = SCHEME_COLORS.dark;

function getLowestContrast(textColors, layers) {
  return Math.min(...textColors.map((color) => getContrastRatio(color, layers)));
}

test.each(THEME_IDS)('every tile is legible in %s', (themeId) => {
  const theme = resolveTheme({ themeId, accentName: 'amber', fontScale: 1 });
  for (const tone of ['attention', 'active', 'inactive']) {
    const { fill, title, detail } = getTileColors(tone, theme);
    expect(getLowestContrast([title, detail], [theme.gradient[0], fill])).toBeGreaterThanOrEqual(4.5);
  }
});

test.each(Object.entries(CLIMATE_STYLES))(
  'the thermostat is legible in %s mode',
  (_mode, { accentName, gradient }) => {
    expect(
      getLowestContrast([muted, attention, ACCENT_COLORS.dark[accentName]], [gradient[0]]),
    ).toBeGreaterThanOrEqual(4.5);
  },
);

test('camera captions are legible over a white picture', () => {
  expect(getContrastRatio(text, [WHITE, SCRIM_COLOR])).toBeGreaterThanOrEqual(4.5);
});
