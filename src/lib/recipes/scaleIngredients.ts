import { formatQuantity } from 'format-quantity';

import { inflectNoun } from './inflectNoun';
import { MEASURE_UNIT, METRIC_UNIT, NUMERAL, parseNumeral, RANGE_SEPARATOR } from './quantities';
import type { Ingredient } from './recipe';

export const RECIPE_SCALES = [0.5, 1, 2] as const;
export type RecipeScale = (typeof RECIPE_SCALES)[number];

export interface ScaledIngredient extends Ingredient {
  /** Whether `text` still gives the amount for the original recipe. */
  isUnscaled: boolean;
}

const NUMERAL_PATTERN = new RegExp(NUMERAL, 'g');
// Groups: the number or range, then either a unit of weight or volume, or a unit that gives a size.
const QUANTITY_PATTERN = new RegExp(
  String.raw`(${NUMERAL}(?:${RANGE_SEPARATOR}${NUMERAL})?)(?:( ?${MEASURE_UNIT})|([ -]?(?:[cm]m\b|inch|in\b|["”″%°])|-${MEASURE_UNIT}))?`,
  'gi',
);
const METRIC_UNIT_PATTERN = new RegExp(`^ ?${METRIC_UNIT}$`, 'i');
const AMOUNT_PREFIX_PATTERN = /(?:^|\b(?:of|about|approx\.?|approximately|around|up to|scant) |~ ?|[,:] )$/i;
/** A zero is a flour grade, as in "00 flour", or an invalid denominator. */
const ZERO_PATTERN = /(?<![\d.,])0{1,2}(?![\d.,%])/;
const PACKAGE_PATTERN =
  /\b(?:(?:can|tin|jar|pack|packet|package|bottle|tub|carton|bag|sachet|envelope)s?|box(?:es)?|each|per)\b/i;
/** The weight in "2 cans (2 lb)" or "1 can or 400 g" can be that of one package or the total. */
const AMBIGUOUS_SIZE_PATTERN = /\bor\b|^\S+ [a-z]+s \((?![^()]*each)/i;

export function formatScale(scale: RecipeScale): string {
  return `${formatQuantity(scale, true) ?? scale}×`;
}

function scaleQuantity(amount: string, unit: string, scale: RecipeScale): string {
  let value = 0;
  const scaledAmount = amount.replace(NUMERAL_PATTERN, (numeral) => {
    value = parseNumeral(numeral) * scale;
    const decimal = String(Number(value.toFixed(4)));
    return METRIC_UNIT_PATTERN.test(unit) ? decimal : (formatQuantity(decimal, true) ?? decimal);
  });
  return (
    scaledAmount +
    unit.replace(/(cup|spoon|ounce|pound|pint|quart|stick|litre)s?$/i, value > 1 ? '$1s' : '$1')
  );
}

/** Turns "2 onion" into "2 onions". `text` starts with its count or range. */
function inflectCountedNoun(text: string): string {
  const quantity = getLeadingQuantity(text);
  const count = Math.max(...(quantity.match(NUMERAL_PATTERN) ?? []).map(parseNumeral));
  return quantity + inflectNoun(text.slice(quantity.length), count);
}

/** Returns null if `text` has no amount, or has a number whose meaning is ambiguous. */
function scaleText(text: string, scale: RecipeScale): string | null {
  const [first, ...others] = [...text.matchAll(QUANTITY_PATTERN)].filter(([, , , sizeUnit]) => !sizeUnit);
  if (!first || !AMOUNT_PREFIX_PATTERN.test(text.slice(0, first.index))) return null;
  if (others.some(([, , unit]) => !unit) || ZERO_PATTERN.test(text)) return null;

  // In "2 x 400 g tins" and "4 (6 oz) fillets", the weight is that of one item.
  const isCount = !first[2];
  const remainder = text.slice(first.index + first[0].length);
  const hasItemSize = PACKAGE_PATTERN.test(text) || (isCount && /^ ?[x×(]? ?\d/i.test(remainder));
  if (hasItemSize && others.length > 0 && (!isCount || AMBIGUOUS_SIZE_PATTERN.test(text))) return null;

  const scaledText = text.replace(
    QUANTITY_PATTERN,
    (quantity, amount: string, unit: string | undefined, sizeUnit: string | undefined, index: number) =>
      sizeUnit || (hasItemSize && index > first.index) ? quantity : scaleQuantity(amount, unit ?? '', scale),
  );
  return isCount
    ? text.slice(0, first.index) + inflectCountedNoun(scaledText.slice(first.index))
    : scaledText;
}

export function scaleIngredients(ingredients: readonly Ingredient[], scale: RecipeScale): ScaledIngredient[] {
  return ingredients.map((ingredient) => {
    const text = scale === 1 ? ingredient.text : scaleText(ingredient.text, scale);
    return { ...ingredient, text: text ?? ingredient.text, isUnscaled: text === null };
  });
}

/** Returns the number and unit at the start of `text`, or an empty string. */
export function getLeadingQuantity(text: string): string {
  const [first] = text.matchAll(QUANTITY_PATTERN);
  return first?.index === 0 ? first[0] : '';
}
