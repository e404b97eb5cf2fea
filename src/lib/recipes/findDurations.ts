import { NUMERAL, parseNumeral, RANGE_SEPARATOR } from './quantities';

export interface DurationMatch {
  durationSec: number;
  /** The phrase is `text.slice(startIndex, endIndex)`. */
  startIndex: number;
  endIndex: number;
}

interface DurationTerm extends DurationMatch {
  unitSec: number;
}

const SMALL_NUMBERS =
  'one two three four five six seven eight nine ten eleven twelve thirteen fourteen fifteen sixteen seventeen eighteen nineteen'.split(
    ' ',
  );
const TENS = 'twenty thirty forty fifty sixty seventy eighty ninety'.split(' ');
const UNIT_SEC_BY_INITIAL: Record<string, number> = { s: 1, m: 60, h: 3600, d: 86_400, w: 604_800 };

const DIGIT_WORD = `(?:${SMALL_NUMBERS.slice(0, 9).join('|')})`;
export const TWO_DIGIT_WORDS = `(?:(?:${TENS.join('|')})(?:[ -]${DIGIT_WORD})?|${SMALL_NUMBERS.join('|')})`;
const NUMBER_WORDS = `(?:(?:a|${DIGIT_WORD}) hundred(?: (?:and )?${TWO_DIGIT_WORDS})?|${TWO_DIGIT_WORDS})`;
const FRACTION_WORDS = '(?:three[ -]quarters?|(?:(?:a|one)[ -])?(?:half|quarter))';
const AMOUNT = `(?:${FRACTION_WORDS}|(?:${NUMERAL}|${NUMBER_WORDS})(?:[ -]and[ -]${FRACTION_WORDS})?|(?:an?|another)(?= ))`;
const FILLER = '(?:(?:more|additional|further|extra|full|good|or so|or more|(?:of )?an?)[ -])';
const UNIT = '(?:sec(?:ond)?s?|min(?:ute)?s?|h(?:ou)?rs?|(?<![a-z])h|days?|weeks?)(?![a-zà-ÿ])';

// Groups: the lower bound after "between", the amount, the upper bound, the unit and a trailing fraction.
const TERM_PATTERN = new RegExp(
  `(?<![0-9])(?:(?<![a-z])|(?=[0-9]))(?:between (${AMOUNT}) and )?(${AMOUNT}|(?=hour and a half))(?:${RANGE_SEPARATOR}(${AMOUNT}))?` +
    `[+]?[ -]?${FILLER}?(${UNIT})(?: and (${FRACTION_WORDS})(?![a-z]| (?:of|the|an?|cup|t[a-z]*spoon) ))?`,
  'gi',
);
const FRACTION_SUFFIX_PATTERN = new RegExp(`(?:^|[ -]and[ -])${FRACTION_WORDS}$`);

function addNumberWord(total: number, word: string): number {
  if (word === 'hundred') return Math.max(total, 1) * 100;
  return total + (TENS.includes(word) ? (TENS.indexOf(word) + 2) * 10 : SMALL_NUMBERS.indexOf(word) + 1);
}

export function parseAmount(amount: string): number {
  const suffix = FRACTION_SUFFIX_PATTERN.exec(amount);
  if (suffix) {
    const fraction = suffix[0].includes('half') ? 0.5 : suffix[0].includes('three') ? 0.75 : 0.25;
    return fraction + (suffix.index > 0 ? parseAmount(amount.slice(0, suffix.index)) : 0);
  }
  if (/^(?:an?|another)?$/.test(amount)) return 1;
  return /^[a-z]/.test(amount) ? amount.split(/[ -]/).reduce(addNumberWord, 0) : parseNumeral(amount);
}

function findTerms(text: string): DurationTerm[] {
  return [...text.matchAll(TERM_PATTERN)].flatMap((match) => {
    const [phrase, lowerBound, amount = '', upperBound, unit = '', fraction] = match;
    const unitSec = UNIT_SEC_BY_INITIAL[unit.charAt(0).toLowerCase()] ?? 0;
    const precedingText = text.slice(Math.max(0, match.index - 6), match.index);
    // "A second layer" is an ordinal, and "twice a day" is a frequency.
    const hasArticle = /^(?:an?|another)$/i.test(amount);
    if (hasArticle && (unitSec === 1 || /(?:once|twice|times) $/i.test(precedingText))) return [];

    const bounds = [lowerBound, amount, upperBound].filter((bound) => bound !== undefined);
    const count = Math.min(...bounds.map((bound) => parseAmount(bound.toLowerCase())));
    const durationSec = Math.round((count + (fraction ? parseAmount(fraction.toLowerCase()) : 0)) * unitSec);
    if (!Number.isFinite(durationSec) || durationSec < 1) return [];
    return [{ durationSec, unitSec, startIndex: match.index, endIndex: match.index + phrase.length }];
  });
}

/** Merges each pair of neighbours for which `combineDurations` returns a number of seconds. */
function mergeTerms(
  text: string,
  terms: DurationTerm[],
  combineDurations: (first: DurationTerm, separator: string, second: DurationTerm) => number | null,
): DurationTerm[] {
  const mergedTerms: DurationTerm[] = [];
  for (const term of terms) {
    const previous = mergedTerms.at(-1);
    const durationSec =
      previous && combineDurations(previous, text.slice(previous.endIndex, term.startIndex), term);
    if (previous && durationSec)
      mergedTerms.splice(-1, 1, { ...term, durationSec, startIndex: previous.startIndex });
    else mergedTerms.push(term);
  }
  return mergedTerms;
}

/** Finds the definite durations in written or spoken English, in order. A range gives its lower bound. */
export function findDurations(text: string): DurationMatch[] {
  const compactText = text.replace(/\s+/g, ' ');
  const originalIndexes = [...text.matchAll(/\s+|\S/g)].map(({ index }) => index);
  const sums = mergeTerms(compactText, findTerms(compactText), (first, separator, second) =>
    second.unitSec < first.unitSec && /^,? ?(?:and |& )?$/i.test(separator)
      ? first.durationSec + second.durationSec
      : null,
  );
  return mergeTerms(compactText, sums, (first, separator, second) =>
    /^ ?(?:[-–—]|to) ?$/i.test(separator) ? Math.min(first.durationSec, second.durationSec) : null,
  ).map(({ durationSec, startIndex, endIndex }) => ({
    durationSec,
    startIndex: originalIndexes[startIndex] ?? 0,
    endIndex: originalIndexes[endIndex] ?? text.length,
  }));
}
