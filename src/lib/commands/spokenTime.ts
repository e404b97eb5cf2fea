import { parse } from 'chrono-node/en';
import { addMinutes } from 'date-fns/addMinutes';

import { findDurations, parseAmount, TWO_DIGIT_WORDS } from '../recipes/findDurations';
import { normalizeText } from '../text';
import { getCalendarDate, type CalendarDate } from '../time/calendarDate';
import { getTimeOfDay, parseTimeOfDay } from '../time/timeOfDay';

const NUMBER_WORDS_PATTERN = new RegExp(`\\b${TWO_DIGIT_WORDS}\\b`, 'g');
const OFFSET_PATTERN = /\b(?:a )?(half|quarter|\d\d?)(?: minutes?)? (past|after|to) (?=\d)/;
const NAMED_OFFSETS_MIN: Record<string, number> = { half: 30, quarter: 15 };
const EARLIEST_MORNING_HOUR = 5;
const EVENING_LOOKAHEAD_MIN = 4 * 60;

interface SpokenTime {
  time: string;
  /** Present if the phrase names a day. */
  date?: CalendarDate;
}

/** Rewrites the spoken forms that chrono does not read, such as "six oh five in the evening". */
function convertToDigits(text: string): string {
  return text
    .toLowerCase()
    .replace(NUMBER_WORDS_PATTERN, (words) => String(parseAmount(words)))
    .replace(/\b(?:12 )?(?:noon|midday)\b/, '12 pm')
    .replace(/\b(?:12 )?midnight\b/, '12 am')
    .replace(/ o['’ ]?clock/, '')
    .replace(/([ap])\. ?m\b\.?/, '$1m')
    .replace(/\bhalf (?=\d)/, 'half past ')
    .replace(/\b(\d\d?) oh? (\d)\b/, '$1:0$2')
    .replace(/\b(\d\d?)[ .-]?(\d\d)(?!\d)/, '$1:$2');
}

/** Without am or pm, an hour is in the morning unless that is very early or the later time is soon. */
function inferHour(hour: number, minute: number, now: Date): number {
  const minutesUntilLaterTime = (hour + 12 - now.getHours()) * 60 + minute - now.getMinutes();
  const lookaheadMin = hour < EARLIEST_MORNING_HOUR ? 12 * 60 : EVENING_LOOKAHEAD_MIN;
  return hour < 12 && minutesUntilLaterTime > 0 && minutesUntilLaterTime <= lookaheadMin ? hour + 12 : hour;
}

function applyDayPeriod(hour: number, dayPeriod: string): number {
  const isAfterMidnight = dayPeriod.endsWith('night') && hour % 12 < EARLIEST_MORNING_HOUR;
  return hour > 12 ? hour : (hour % 12) + (dayPeriod === 'morning' || isAfterMidnight ? 0 : 12);
}

function parseRelativeTime(text: string, now: Date): SpokenTime | null {
  const durationText = text.replace(/^(?:(?:in|for) )+| from now$/gi, '');
  const [duration] = findDurations(durationText);
  if (duration?.startIndex !== 0 || duration.endIndex < durationText.length) return null;
  const instant = addMinutes(now, Math.ceil(duration.durationSec / 60));
  return { time: getTimeOfDay(instant), date: getCalendarDate(instant) };
}

function parseClockTime(text: string, now: Date, prefersMorning: boolean): SpokenTime | null {
  const digitText = convertToDigits(text);
  const [periodPhrase = '', dayPeriod] =
    /\b(?:in the |this |at )?(morning|afternoon|evening|(?:to)?night)s?\b/.exec(digitText) ?? [];
  const [offsetPhrase = '', amount = '0', direction] = OFFSET_PATTERN.exec(digitText) ?? [];
  const offsetMin = (NAMED_OFFSETS_MIN[amount] ?? Number(amount)) * (direction === 'to' ? -1 : 1);
  const clockText = normalizeText(
    digitText
      .replace(periodPhrase, '')
      .replace(offsetPhrase, '')
      .replace(/\b(?:at|for|to)\b|,/g, ''),
  ).replace(/\d/, 'at $&');

  const [result] = parse(clockText, now, { forwardDate: true });
  if (result?.text !== clockText || !result.start.isCertain('hour')) return null;
  const { start } = result;
  const hasDate = start.isCertain('day') || start.isCertain('weekday');
  const minute = (start.get('minute') ?? 0) + offsetMin;
  let hour = start.get('hour') ?? 0;
  if (!start.isCertain('meridiem')) {
    if (dayPeriod) hour = applyDayPeriod(hour, dayPeriod);
    else if (!prefersMorning && !hasDate && !clockText.includes('at 0')) hour = inferHour(hour, minute, now);
  }
  return {
    time: getTimeOfDay(addMinutes(parseTimeOfDay('00:00'), hour * 60 + minute)),
    date: hasDate ? getCalendarDate(start.date()) : undefined,
  };
}

/** Null unless all of `text` is a time, so that no qualifier is silently dropped. */
export function parseSpokenTime(text: string, now: Date, prefersMorning: boolean): SpokenTime | null {
  return parseRelativeTime(text, now) ?? parseClockTime(text, now, prefersMorning);
}
