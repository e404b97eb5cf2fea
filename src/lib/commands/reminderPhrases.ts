import { parse } from 'chrono-node/en';

import type { Command } from './command';
import { capitalizeText } from './phraseText';
import { getCalendarDate } from '../time/calendarDate';

const LIST_PATTERN =
  /^(?:add|put) (.+) (?:to(?! do list)|on|onto) (?:(?:the|my|our) )?(?:list|reminders|(shopping|groceries)|(.+) list)$/i;
const REMINDER_PATTERN =
  /^(?:remind (?:me|us)|(?:add|set|create|make) (?:a )?(?:new )?reminder) (?:(?:((?:on|at|in|for|this|next|today|tonight|tomorrow)\b.*?) )?(?:to|about|that) )?(.+)$/i;
/** Excludes the dates that chrono finds in "sit in the sun" and "call April". */
const DUE_PHRASE_PATTERN = /^(?:on|at|in|this|next|tomorrow|tonight|\w+day)\b/i;

/** A reminder has a due date but no time, so a phrase that names a time stays in the title. */
function extractDueDate(text: string, now: Date): { title: string; dueDate?: string } {
  const result = parse(text, now, { forwardDate: true }).at(-1);
  if (!result?.index || !text.endsWith(result.text) || !DUE_PHRASE_PATTERN.test(result.text))
    return { title: text };
  return {
    title: result.start.isCertain('hour')
      ? text
      : text.slice(0, result.index).replace(/(?: by| for)? $/i, ''),
    dueDate: getCalendarDate(result.start.date()),
  };
}

export function parseReminderPhrase(phrase: string, now: Date): Command | null {
  const [, item, bareListName, listName] = LIST_PATTERN.exec(phrase) ?? [];
  if (item) return { type: 'addReminder', title: capitalizeText(item), listName: listName ?? bareListName };
  const [, duePhrase, task] = REMINDER_PATTERN.exec(phrase) ?? [];
  if (!task || /^(?:to|about|that)$/i.test(task)) return null;
  return {
    type: 'addReminder',
    ...extractDueDate(capitalizeText(duePhrase ? `${task} ${duePhrase}` : task), now),
  };
}
