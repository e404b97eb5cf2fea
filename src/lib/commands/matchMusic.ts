import { isSameName } from './matchNames';
import { hasSameTitles, type MusicItem, type MusicKind } from '../music/catalog';

const MAX_CHOICE_COUNT = 6;

export type MusicMatch = { artistSongs: MusicItem[] } | { candidates: MusicItem[] };

/** Narrows search `results` to those titled `query`, or else the songs of that artist, or else the first few. */
export function matchMusic(results: readonly MusicItem[], query: string, kind?: MusicKind): MusicMatch {
  // The library and the catalogue can each return the same item.
  const items = results.filter(
    (item, index) =>
      item.kind === (kind ?? item.kind) &&
      results.findIndex((other) => other.kind === item.kind && hasSameTitles(other, item)) === index,
  );
  const titleMatches = items.filter(
    ({ title, subtitle }) => isSameName(title, query) || isSameName(`${title} by ${subtitle}`, query),
  );
  const artistSongs = items.filter((item) => item.kind === 'song' && isSameName(item.subtitle, query));
  if (titleMatches.length === 0 && artistSongs.length > 0) return { artistSongs };
  return { candidates: (titleMatches.length > 0 ? titleMatches : items).slice(0, MAX_CHOICE_COUNT) };
}
