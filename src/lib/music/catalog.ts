export interface Artwork {
  /** A URL, in which `{w}` and `{h}` stand for the size in pixels, or an imported asset. */
  source: string | number | null;
  /** The dominant colour. */
  color: string | null;
}

/** What a row, a tile or the player shows. */
export interface MusicMetadata {
  title: string;
  /** The artist or curator. May be empty. */
  subtitle: string;
  artwork: Artwork;
  durationSec: number | null;
  isLive: boolean;
}

export const MUSIC_KINDS = ['song', 'album', 'playlist', 'station'] as const;

export type MusicKind = (typeof MUSIC_KINDS)[number];

export interface MusicItem extends MusicMetadata {
  /** A song that a playlist contains twice has the same `id` both times. */
  id: string;
  kind: MusicKind;
  /** The source's own representation, which it needs to play the item. */
  resource: unknown;
}

export function isCollection({ kind }: MusicItem): boolean {
  return kind === 'album' || kind === 'playlist';
}

type Titles = Pick<MusicMetadata, 'title' | 'subtitle'>;

/** The library, the catalogue and the queue each have their own identifier for one song. */
export function hasSameTitles(first: Titles, second: Titles): boolean {
  return first.title === second.title && first.subtitle === second.subtitle;
}

export const LIBRARY_SECTION_IDS = ['recentlyPlayed', 'playlists', 'albums'] as const;
export const RADIO_SECTION_IDS = ['liveStations', 'recentStations', 'personalStations'] as const;

export type MusicSectionId = (typeof LIBRARY_SECTION_IDS | typeof RADIO_SECTION_IDS)[number];

export interface ItemPage {
  items: MusicItem[];
  /** Null on the last page. */
  nextCursor: string | null;
}
