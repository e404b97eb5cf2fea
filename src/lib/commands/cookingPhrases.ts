import { cleanTranscript } from './phraseText';

export type CookingAction = 'next' | 'back' | 'repeat' | 'startTimer' | 'stop';

const ACTION_PATTERNS: [CookingAction, RegExp][] = [
  ['next', /^(?:(?:go to (?:the )?|what['’]s )?next(?: step| one)?|continue)$/i],
  ['back', /^(?:(?:go )?back(?: a step| one)?|previous(?: step)?)$/i],
  ['repeat', /^(?:repeat(?: that| (?:the )?step)?|(?:say|read) (?:that|it) again)$/i],
  ['startTimer', /^(?:start|set) (?:the |a )?timer$/i],
  ['stop', /^stop(?: listening)?$/i],
];

/** The whole of `transcript` must be the command, so that conversation in the kitchen changes nothing. */
export function parseCookingAction(transcript: string): CookingAction | null {
  const phrase = cleanTranscript(transcript);
  return ACTION_PATTERNS.find(([, pattern]) => pattern.test(phrase))?.[0] ?? null;
}
