/** Trims `text`, collapses runs of whitespace and composes accents. */
export function normalizeText(text: string): string {
  return text.normalize('NFC').replace(/\s+/g, ' ').trim();
}

/** Returns a comparison key that ignores case, accents and extra whitespace. */
export function foldText(text: string): string {
  return normalizeText(text)
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();
}

/** Counts code points, so that an emoji outside the Basic Multilingual Plane counts once. */
export function countCharacters(text: string): number {
  return Array.from(text).length;
}

/** Returns the message to show beside a field whose `text` exceeds `maxLength`, or null. */
export function getLengthError(text: string, maxLength: number): string | null {
  const excessCount = countCharacters(text.trim()) - maxLength;
  return excessCount > 0 ? `Too long by ${excessCount}. The limit is ${maxLength} characters.` : null;
}

export function formatPercentage(fraction: number): string {
  return `${Math.round(fraction * 100)}%`;
}

export function joinDetails(...details: (string | null | undefined | false)[]): string {
  return details.filter(Boolean).join(' · ');
}
