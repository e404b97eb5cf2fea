import { decode } from 'html-entities';

import { normalizeText } from '../../lib/text';

/** Removes HTML tags, entities, invisible characters and checkbox glyphs from one line. */
export function convertToPlainText(line: string): string {
  return normalizeText(
    decode(decode(line))
      .replace(/<\/?(?:br|p|li|div)\b[^<>]*>|[\u2610-\u2612\u25a0-\u25ff\ufffd]/gi, ' ')
      .replace(/(\d)<sup>(?=\d)/gi, '$1 ')
      .replace(/<\/?[a-z][^<>]*>|[\u200b-\u200f\u2060]/gi, '')
      // Text that was copied from a PDF has soft hyphens in place of visible ones.
      .replaceAll('\u00ad', '-'),
  );
}

export function hasWords(text: string): boolean {
  return /[a-z\u00c0-\u1fff\u3040-\ud7ff]/i.test(text);
}
