import { getContrastRatio } from '../../../../test/contrast';
import { SCHEME_COLORS } from '../../../theme/palettes';
import { SKY_GRADIENTS } from '../skyGradients';
import { ALERT_COLORS, PRECIPITATION_COLOR, SKY_CARD_COLOR, SKY_MUTED_COLOR } from '../weatherColors';

const { text, inverse, control } = SCHEME_COLORS.dark;
const gradients = Object.values(SKY_GRADIENTS).flatMap(Object.values);

test.each([
  ['text on every sky', text, gradients.flat(), []],
  ['a tab at the top of every sky', text, gradients.map(([top]) => top), [control]],
  ['secondary text on a card', SKY_MUTED_COLOR, gradients.flat(), [SKY_CARD_COLOR]],
  ['the chance of rain on a card', PRECIPITATION_COLOR, gradients.flat(), [SKY_CARD_COLOR]],
  ['an alert banner', inverse, Object.values(ALERT_COLORS), []],
])('%s has a contrast of at least 4.5', (_description, color, backgrounds, layers) => {
  expect(backgrounds.filter((background) => getContrastRatio(color, [background, ...layers]) < 4.5)).toEqual(
    [],
  );
});
