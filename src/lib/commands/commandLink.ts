import { z } from 'zod';

import type { Command } from './command';
import { findPageTarget } from './pageNames';
import { parseRepeatDays } from './repeatDays';
import { MAX_LINK_LENGTH, MAX_NAME_LENGTH } from '../limits';
import { PAGE_IDS } from '../pages/pageIds';
import { normalizeText } from '../text';
import { timeOfDaySchema } from '../time/schemas';

const LINK_PATTERN = /^sconce:\/{0,3}([\w-]+)\/?(?:\?([^#]*))?$/i;

/** Validates a parameter with `parseValue`, which returns null or undefined for an invalid one. */
function createParsedSchema<Value>(
  expectation: string,
  parseValue: (text: string) => Value | null | undefined,
): z.ZodType<Value, string> {
  return z.string(expectation).transform((text, context) => {
    const value = parseValue(text);
    if (value === null || value === undefined) context.addIssue(expectation);
    // An issue makes zod discard the returned value.
    return value as Value;
  });
}

/** The parameters of each action. An issue's message completes the sentence "That link needs …". */
const LINK_SCHEMAS = new Map<string, z.ZodType<Command>>(
  Object.entries({
    timer: z
      .strictObject({
        seconds: z.string('“seconds” as a whole number').regex(/^\d+$/),
        label: z.string().optional(),
      })
      .transform(({ seconds, label }): Command => ({
        type: 'setTimer',
        durationSec: Number(seconds),
        label,
      })),
    alarm: z
      .strictObject({
        time: createParsedSchema(
          'a 24-hour “time”, such as 06:30',
          (time) => timeOfDaySchema.safeParse(time.padStart(5, '0')).data,
        ),
        days: createParsedSchema('“days” such as mon,wed or weekdays', parseRepeatDays).optional(),
        label: z.string().optional(),
      })
      .transform(({ time, days = [], label }): Command => ({
        type: 'setAlarm',
        time,
        repeatDays: days,
        label,
      })),
    music: z
      .strictObject({ query: z.string().optional() })
      .transform(({ query }): Command => ({ type: 'playMusic', query })),
    scene: z
      .strictObject({ name: z.string('the “name” of a scene') })
      .transform(({ name }): Command => ({ type: 'runScene', name })),
    page: z
      .strictObject({
        name: createParsedSchema(`the “name” of a page: ${PAGE_IDS.join(', ')}`, findPageTarget),
      })
      .transform(({ name }): Command => ({ type: 'openPage', ...name })),
    reminder: z
      .strictObject({
        title: z.string('a “title” for the reminder'),
        list: z.string().optional(),
        due: z.iso.date('a “due” date such as 2027-04-30').optional(),
      })
      .transform(({ title, list, due }): Command => ({
        type: 'addReminder',
        title,
        listName: list,
        dueDate: due,
      })),
    recipe: z
      .strictObject({ query: z.string('a “query” to search for') })
      .transform(({ query }): Command => ({ type: 'showRecipe', query })),
  }),
);

/** Omits empty parameters. Null if one is repeated or is not valid UTF-8. */
function parseParameters(query: string): Record<string, string> | null {
  const entries = [...new URLSearchParams(query)].map(
    ([name, value]) => [name.toLowerCase(), normalizeText(value)] as const,
  );
  const hasDuplicates = new Set(entries.map(([name]) => name)).size < entries.length;
  if (hasDuplicates || entries.some(([, value]) => value.includes('\ufffd'))) return null;
  return Object.fromEntries(entries.filter(([, value]) => value !== ''));
}

function describeIssue(issue: z.core.$ZodIssue): string {
  return issue.code === 'unrecognized_keys'
    ? `has the unknown option “${issue.keys.join(', ').slice(0, MAX_NAME_LENGTH)}”`
    : `needs ${issue.message}`;
}

/** Returns the command, or the reason for refusal in the user's words. */
export function parseCommandLink(link: string): { command: Command } | { error: string } {
  if (link.length > MAX_LINK_LENGTH)
    return {
      error: `That link is too long. The limit is ${MAX_LINK_LENGTH.toLocaleString('en')} characters.`,
    };
  const [, action, query = ''] = LINK_PATTERN.exec(link.trim()) ?? [];
  const parameters = parseParameters(query);
  if (!action || !parameters) return { error: 'That link isn’t written correctly.' };
  const result = LINK_SCHEMAS.get(action.toLowerCase())?.safeParse(parameters);
  if (!result) return { error: 'Sconce doesn’t know that link. See Settings, under Voice and shortcuts.' };
  return result.success
    ? { command: result.data }
    : { error: `That link ${result.error.issues.map(describeIssue).join(' and ')}.` };
}

export function buildCommandLink(action: string, parameters: Record<string, string>): string {
  return `sconce://${action}?${new URLSearchParams(parameters).toString()}`;
}
