import { parseAlarmPhrase, parseTimerPhrase } from './clockPhrases';
import type { Command } from './command';
import { findPageTarget } from './pageNames';
import { cleanTranscript } from './phraseText';
import { parseReminderPhrase } from './reminderPhrases';
import { MUSIC_KINDS } from '../music/catalog';

const MAX_TRANSCRIPT_LENGTH = 500;

const SHOW_VERB =
  '(?:open|show|find|get|give|go to|switch to|take me to|look up|search for|bring up)(?: me| us)?';
const PAGE_PATTERN = new RegExp(
  `^(?:${SHOW_VERB}|go|what(?:['’]s| is)(?: on)?) (?:the |my |our )?(.+?)(?: page| screen)?$`,
  'i',
);
const RECIPE_PATTERNS = [
  new RegExp(`^(?:${SHOW_VERB} )?(?:(?:a|the|some) )?recipes? (?:for|with) (?:an? )?(.+)$`, 'i'),
  new RegExp(`^${SHOW_VERB} (?:(?:an?|the|some|my) )?(.*?) ?recipes?$`, 'i'),
  /^(?:show me )?how (?:do (?:i|you)|to) (?:make|cook|bake) (?:an? )?(.+)$/i,
];
const SCENE_PATTERNS = [
  /^(?:run|set|start|activate|turn on) (?:the |my )?scene (?:called |to )?(.+)$/i,
  /^(?:run|set|start|activate|turn on) (?:the |my )?(.+) scene$/i,
  /^(?:run|activate) (?:the |my )?(.+)$/i,
];
const KIND = `(${MUSIC_KINDS.join('|')})`;
const MUSIC_KIND_PATTERN = new RegExp(
  `^(?:(?:the|my) ${KIND} (?:called )?(.+)|(?:the |my |our )?(.+) ${KIND})$`,
  'i',
);

function findCapture(patterns: RegExp[], phrase: string): string | undefined {
  return patterns.map((pattern) => pattern.exec(phrase)?.[1]).find((capture) => capture !== undefined);
}

function parsePagePhrase(phrase: string): Command | null {
  const name = findCapture([PAGE_PATTERN], phrase);
  const target = name && findPageTarget(name);
  return target ? { type: 'openPage', ...target } : null;
}

function parseRecipePhrase(phrase: string): Command | null {
  const query = findCapture(RECIPE_PATTERNS, phrase);
  if (query === undefined) return null;
  return query ? { type: 'showRecipe', query } : { type: 'openPage', pageId: 'recipes' };
}

function parseScenePhrase(phrase: string): Command | null {
  const name = findCapture(SCENE_PATTERNS, phrase);
  return name ? { type: 'runScene', name } : null;
}

function parseMusicPhrase(phrase: string): Command | null {
  if (/^(?:play|resume|(?:play|resume|start|put on) (?:(?:some |the |my )?music|something))$/i.test(phrase))
    return { type: 'playMusic' };
  const query = findCapture(
    [/^(?:play|listen to) (?:some )?(?:(?:music|songs|something) by )?(.+)$/i],
    phrase,
  );
  if (!query) return null;
  const [, leadingKind, trailingTitle, leadingTitle, trailingKind] = MUSIC_KIND_PATTERN.exec(query) ?? [];
  const kind = MUSIC_KINDS.find((candidate) => candidate === (leadingKind ?? trailingKind)?.toLowerCase());
  return { type: 'playMusic', query: trailingTitle ?? leadingTitle ?? query, kind };
}

/** Returns the command that an English `transcript` states, or null if it states none. */
export function parseVoiceCommand(transcript: string, now: Date): Command | null {
  if (transcript.length > MAX_TRANSCRIPT_LENGTH) return null;
  const phrase = cleanTranscript(transcript);
  // A reminder or a title can contain any other phrase, so those come first.
  return (
    parseReminderPhrase(phrase, now) ??
    parseMusicPhrase(phrase) ??
    parseTimerPhrase(phrase) ??
    parseAlarmPhrase(phrase, now) ??
    parsePagePhrase(phrase) ??
    parseRecipePhrase(phrase) ??
    parseScenePhrase(phrase)
  );
}
