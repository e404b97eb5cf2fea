import type { MusicItem, MusicKind, MusicSectionId } from '../../src/lib/music/catalog';
import cover1 from '../assets/music/cover-1.webp';
import cover2 from '../assets/music/cover-2.webp';
import cover3 from '../assets/music/cover-3.webp';
import cover4 from '../assets/music/cover-4.webp';
import cover5 from '../assets/music/cover-5.webp';
import cover6 from '../assets/music/cover-6.webp';
import cover7 from '../assets/music/cover-7.webp';
import cover8 from '../assets/music/cover-8.webp';
import type { HouseholdSize } from '../fakes/fakeContext';

const COVERS = [cover1, cover2, cover3, cover4, cover5, cover6, cover7, cover8];
const COVER_COLORS = ['#7B2D6B', '#0F4C5C', '#E4572E', '#5B5BD6', '#B8C4B0', '#3A1024', '#2957C7', '#2F5D3A'];
const ARTISTS = ['Marlowe Finch', 'The Estuary', 'Inês Valadão', 'Static Bloom', 'Okoro & Wren'];

const TITLES: Record<MusicKind, string[]> = {
  song: [
    'Slow Sunrise',
    'Harbour Lights',
    'Paper Boats',
    'Café Lisboa',
    'Second Cup',
    'Open Windows',
    'The Long Way Round by the Old Canal',
    'Salt and Honey',
    'Northbound',
    'Low Cloud',
    'Porch Light',
    'Night Swimming',
    'Last Tram Home',
  ],
  album: ['First Light', 'Low Tide', 'Marmalade', 'Night Signals', 'Two Rooms', 'Afterglow'],
  playlist: ['Dinner', 'Sunday Morning', 'Garden', 'Kitchen Disco', 'Night Shift', 'Golden Hour'],
  station: [
    'Signal One',
    'Coast FM',
    'Late Lounge',
    'Blue Hour',
    'Acoustic',
    'Soul',
    'Piano',
    'Summer Hits',
    'Your Station',
  ],
};
const FIRST_COVER_INDICES: Record<MusicKind, number> = { song: 0, album: 0, playlist: 5, station: 3 };
const LIVE_STATION_COUNT = 4;
const ALBUM_TRACK_COUNT = 10;
const LARGE_TRACK_COUNT = 20_000;

/** A list whose items are built on request. */
export interface LazyList {
  length: number;
  buildItem: (index: number) => MusicItem;
}

function buildItem(kind: MusicKind, index: number): MusicItem {
  const titles = TITLES[kind];
  const volume = Math.floor(index / titles.length) + 1;
  const coverIndex = (FIRST_COVER_INDICES[kind] + index) % COVERS.length;
  return {
    id: `${kind}/${index}`,
    kind,
    title: `${titles[index % titles.length] ?? ''}${volume > 1 ? ` ${volume}` : ''}`,
    subtitle: kind === 'song' || kind === 'album' ? (ARTISTS[index % ARTISTS.length] ?? '') : '',
    artwork: { source: COVERS[coverIndex] ?? null, color: COVER_COLORS[coverIndex] ?? null },
    durationSec: kind === 'song' ? 160 + ((60 + index * 37) % 120) : null,
    isLive: kind === 'station' && index < LIVE_STATION_COUNT,
    resource: null,
  };
}

export function listSampleItems(kind: MusicKind, length = TITLES[kind].length, offset = 0): LazyList {
  return { length, buildItem: (index) => buildItem(kind, offset + index) };
}

export function sliceList(list: LazyList, startIndex = 0, endIndex = list.length): MusicItem[] {
  const length = Math.min(endIndex, list.length) - startIndex;
  return Array.from({ length }, (_, index) => list.buildItem(startIndex + index));
}

export function listSampleSection(sectionId: MusicSectionId, householdSize: HouseholdSize): LazyList {
  const chooseLength = (sample: number, large = sample): number =>
    ({ empty: 0, sample, large })[householdSize];
  switch (sectionId) {
    case 'recentlyPlayed':
      return {
        length: chooseLength(5),
        buildItem: (index) => (index === 1 ? buildItem('playlist', 5) : buildItem('album', index + 1)),
      };
    case 'playlists':
      return listSampleItems('playlist', chooseLength(6, 300));
    case 'albums':
      return listSampleItems('album', chooseLength(6, LARGE_TRACK_COUNT / ALBUM_TRACK_COUNT));
    case 'liveStations':
      return listSampleItems('station', LIVE_STATION_COUNT);
    case 'recentStations':
      return listSampleItems('station', chooseLength(4), LIVE_STATION_COUNT);
    case 'personalStations':
      return listSampleItems('station', chooseLength(1), TITLES.station.length - 1);
  }
}

/** In the large household, every playlist is as long as the library. */
export function listSampleTracks(collectionId: string, householdSize: HouseholdSize): LazyList {
  const [kind, indexText] = collectionId.split('/');
  const offset = Number(indexText);
  if (kind === 'playlist') {
    const length = householdSize === 'large' ? LARGE_TRACK_COUNT : TITLES.song.length;
    return { length, buildItem: (index) => buildItem('song', (offset + index) % length) };
  }
  const { artwork, subtitle } = buildItem('album', offset);
  return {
    length: ALBUM_TRACK_COUNT,
    buildItem: (index) => ({
      ...buildItem('song', (offset + index) % TITLES.song.length),
      artwork,
      subtitle,
    }),
  };
}
