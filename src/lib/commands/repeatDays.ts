import { DAYS_OF_WEEK } from '../clock/alarm';
import { listWords } from '../recipes/search';

/** Indexed by the values of an alarm's `repeatDays`. */
export const WEEKDAY_WORDS = ['sunday', 'monday', 'tuesday', 'wednesday', 'thursday', 'friday', 'saturday'];

const DAY = `(?:${WEEKDAY_WORDS.join('|')}|week ?day|weekend)`;
const RANGE_WORD = '(?:to|through)';
const FURTHER_DAYS = `(?:,? (?:and |${RANGE_WORD} )?${DAY}s?)`;

/** Matches "every day", "on weekdays" and "Monday to Friday", but not "on Monday", which is a date. */
export const REPEAT_PHRASE_PATTERN = new RegExp(
  `\\b(?:daily|every ?day|(?:every|each)(?= (?:morning|afternoon|evening|night))|(?:every|each) ${DAY}${FURTHER_DAYS}*|` +
    `(?:(?:on|at) )?(?:the )?(?:${DAY}s?${FURTHER_DAYS}+|${DAY}s|weekday|weekend))\\b`,
  'i',
);

function parseDayWord(word: string): number[] {
  if (/^(?:daily|day|everyday)$/.test(word)) return DAYS_OF_WEEK;
  if (/^weekdays?$/.test(word)) return [1, 2, 3, 4, 5];
  if (/^weekends?$/.test(word)) return [6, 0];
  const stem = word.replace(/s$/, '');
  return DAYS_OF_WEEK.filter((day) => stem.length >= 3 && WEEKDAY_WORDS[day]?.startsWith(stem));
}

/** Parses day names, their abbreviations, ranges, "weekdays", "weekends" and "daily". Null for any other word. */
export function parseRepeatDays(text: string): number[] | null {
  const words = listWords(
    text
      .replace(/^(?:every|each)$/i, 'daily')
      .replace(/week day/gi, 'weekday')
      .replace(/-/g, ' to '),
  );
  const days: number[] = [];
  for (const [index, word] of words.entries()) {
    if (/^(?:on|at|the|every|each|and|to|through)$/.test(word)) continue;
    const wordDays = parseDayWord(word);
    if (wordDays.length === 0) return null;
    const rangeStart = /^(?:to|through)$/.test(words[index - 1] ?? '') ? days.at(-1) : undefined;
    for (let day = rangeStart; day !== undefined && day !== wordDays[0]; day = (day + 1) % 7) days.push(day);
    days.push(...wordDays);
  }
  return [...new Set(days)].sort((first, second) => first - second);
}
