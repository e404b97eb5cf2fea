import { colord } from 'colord';

import { getContrastRatio } from '../../../test/contrast';
import { getArtworkGradient, SECONDARY_TEXT_OPACITY } from '../artworkGradient';
import { applyOpacity, SCHEME_COLORS } from '../palettes';

test('text keeps a contrast of 4.5 on artwork of any colour', () => {
  const { text, control } = SCHEME_COLORS.dark;
  const hues = Array.from({ length: 36 }, (_, index) => colord({ h: index * 10, s: 100, l: 50 }).toHex());

  const ratios = [...hues, '#FFFFFF', '#000000', null]
    .flatMap(getArtworkGradient)
    .flatMap((shade) => [
      getContrastRatio(shade, [shade, applyOpacity(text, SECONDARY_TEXT_OPACITY)]),
      getContrastRatio(text, [shade, control]),
    ]);

  expect(Math.min(...ratios)).toBeGreaterThanOrEqual(4.5);
});
