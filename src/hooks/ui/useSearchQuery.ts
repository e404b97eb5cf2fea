import { useDebounce } from 'use-debounce';

import { MAX_QUERY_LENGTH } from '../../lib/limits';
import { getLengthError, normalizeText } from '../../lib/text';

const DEBOUNCE_DELAY_MS = 300;

export interface SearchQuery {
  /** Normalised and debounced. Empty while there is nothing valid to search for. */
  query: string;
  /** The message to show beside the search field. */
  error: string | null;
}

export function useSearchQuery(typedText: string): SearchQuery {
  const normalizedText = normalizeText(typedText);
  const error = getLengthError(normalizedText, MAX_QUERY_LENGTH);
  const validText = error ? '' : normalizedText;
  const [debouncedText] = useDebounce(validText, DEBOUNCE_DELAY_MS);
  return { query: validText === '' ? '' : debouncedText, error };
}
