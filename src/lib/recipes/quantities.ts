import { numericQuantity } from 'numeric-quantity';

const FRACTION = String.raw`(?:[¼-¾⅐-⅞]|\d{1,2}[/⁄]\d{1,2}(?!\d))`;

/** Regular expression source for a numeral such as 2, 1.5, 1,000, ½ or 1 1/2. */
export const NUMERAL = String.raw`(?:(?:\d{1,3}(?: and |[ -])?(?=[¼-¾⅐-⅞])|\d{1,3}(?: and |[ -]))?${FRACTION}|\d{1,6}(?:[.,]\d{1,3})?|\B\.\d{1,3})`;

/** Regular expression source for the text between the bounds of a range. */
export const RANGE_SEPARATOR = '(?: ?[-‐‑–—−~] ?|[ -](?:to|or)[ -])';

/** Regular expression source for a metric unit of weight or volume. */
export const METRIC_UNIT = '(?:[km]?g|gr|[mcd]?l|(?:kilo)?gram|kilo|(?:milli)?lit(?:re|er))s?';

/** Regular expression source for any unit of weight or volume. */
export const MEASURE_UNIT = String.raw`(?:${METRIC_UNIT}|(?:cup|t[bl]{0,2}sp?|(?:tea|table|dessert)spoon|fl|fluid|oz|ounce|lb|pound|pint|pt|quart|qt|gallon|stick)s?)\b`;

/** Returns the value of a match of `NUMERAL`, or NaN. */
export function parseNumeral(numeral: string): number {
  return numericQuantity(numeral.replace(/-| and /, ' ').replace(/,(?=\d{1,2}$)/, '.'), { round: false });
}
