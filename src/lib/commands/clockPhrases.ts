import type { Command } from './command';
import { capitalizeText } from './phraseText';
import { parseRepeatDays, REPEAT_PHRASE_PATTERN } from './repeatDays';
import { parseSpokenTime } from './spokenTime';
import { findDurations } from '../recipes/findDurations';
import { normalizeText } from '../text';

/** Its group is a label of up to three words before the noun. */
const OPENING =
  '^(?:(?:set|start|create|make|add|put on|give|i need)(?: me| up)? )?(?:(?:an?|the|my|another) )?(?:new )?((?:\\S+ ){1,3}?)??';
const TIMER_PATTERN = new RegExp(
  `${OPENING}(?:timer|countdown)(?: on)?(?: (?:called|named|labell?ed|for|to)(?: the| my)? (.+))?$`,
  'i',
);
const ALARM_PATTERN = new RegExp(
  `(?:${OPENING}alarm|^(wake(?: me| us)?(?: up)?|get me up)) (.+?)(?: (?:called|named|labell?ed) (.+))?$`,
  'i',
);
/** Matches the time in "a 7 am alarm". */
const LEADING_TIME_PATTERN = /(\d[\d:.]*(?: ?[ap]\.?m\.?| o['’]clock)?) alarm\b/i;
/** Marks a question, or a change to an existing timer or alarm. */
const NON_LABEL_PATTERN =
  /\b(?:an?|the|my|to|no|not|don['’]?t|cancel|stop|delete|remove|clear|pause|resume|reset|extend|snooze|dismiss|disable|change|move|off|is|what|how)\b/i;

function formatLabel(label: string | undefined): string | undefined {
  return label ? capitalizeText(label.trim()) : undefined;
}

export function parseTimerPhrase(phrase: string): Command | null {
  const [duration, secondDuration] = findDurations(phrase);
  if (!duration || secondDuration) return null;
  const precedingText = phrase.slice(0, duration.startIndex).replace(/(?:,| for| of| to) $/i, ' ');
  if (/(?:-|minus )$/i.test(precedingText)) return null;
  const match = TIMER_PATTERN.exec(normalizeText(precedingText + phrase.slice(duration.endIndex)));
  if (!match || NON_LABEL_PATTERN.test(match[1] ?? '')) return null;
  return { type: 'setTimer', durationSec: duration.durationSec, label: formatLabel(match[2] ?? match[1]) };
}

export function parseAlarmPhrase(phrase: string, now: Date): Command | null {
  const repeatPhrase = REPEAT_PHRASE_PATTERN.exec(phrase)?.[0] ?? '';
  const repeatDays = parseRepeatDays(repeatPhrase);
  const [, leadingLabel, wakeVerb, timeText, trailingLabel] =
    ALARM_PATTERN.exec(
      normalizeText(phrase.replace(repeatPhrase, '').replace(LEADING_TIME_PATTERN, 'alarm $1')),
    ) ?? [];
  if (!timeText || !repeatDays || NON_LABEL_PATTERN.test(leadingLabel ?? '')) return null;
  const spokenTime = parseSpokenTime(timeText, now, wakeVerb !== undefined || repeatDays.length > 0);
  return (
    spokenTime && {
      type: 'setAlarm',
      ...spokenTime,
      repeatDays,
      label: formatLabel(trailingLabel ?? leadingLabel),
    }
  );
}
