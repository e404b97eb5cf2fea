import { normalizeText } from '../text';

const OPENING_PATTERN =
  /^(?:(?:hey|ok|okay|sconce|please|(?:can|could|would|will) you|i(?: want|['’]d like)(?: you)? to),? )+/i;
const CLOSING_PATTERN = /(?:,? (?:please|thanks|thank you))*[.!?,]*$/i;

/** Removes the courtesies and punctuation around a command. */
export function cleanTranscript(transcript: string): string {
  return normalizeText(transcript).replace(CLOSING_PATTERN, '').replace(OPENING_PATTERN, '');
}

export function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}
