import type { MusicItem, MusicKind, MusicSectionId } from './catalog';

export const KIND_LABELS: Record<MusicKind, string> = {
  song: 'Song',
  album: 'Album',
  playlist: 'Playlist',
  station: 'Station',
};

export const SECTION_TITLES: Record<MusicSectionId, string> = {
  recentlyPlayed: 'Recently played',
  playlists: 'Playlists',
  albums: 'Albums',
  liveStations: 'Live radio',
  recentStations: 'Recent stations',
  personalStations: 'Made for you',
};

export function describeItem({ kind, subtitle, isLive }: MusicItem): string {
  return subtitle || (isLive ? 'Live' : KIND_LABELS[kind]);
}

/** Returns "Kitchen" or "Kitchen + 1". */
export function describeOutputs([firstName = 'Speakers', ...otherNames]: readonly string[]): string {
  return otherNames.length > 0 ? `${firstName} + ${otherNames.length}` : firstName;
}
