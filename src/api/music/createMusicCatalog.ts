import { parseItemPage, parseSearchResults } from './parseResources';
import { hasSameTitles, type ItemPage, type MusicItem, type MusicSectionId } from '../../lib/music/catalog';
import { ServiceError } from '../../lib/serviceError';
import type { MusicCatalog } from '../../services/music';

const MAX_PAGE_SIZE = 100;
const MAX_HISTORY_PAGE_SIZE = 10;
const SEARCH_RESULT_COUNT = 8;

const SECTION_PATHS: Record<MusicSectionId, string> = {
  recentlyPlayed: `/v1/me/recent/played?limit=${MAX_HISTORY_PAGE_SIZE}`,
  playlists: '/v1/me/library/playlists',
  albums: '/v1/me/library/albums',
  liveStations: '/v1/catalog/{storefront}/stations?filter%5Bfeatured%5D=apple-music-live-radio',
  recentStations: `/v1/me/recent/radio-stations?limit=${MAX_HISTORY_PAGE_SIZE}`,
  personalStations: '/v1/catalog/{storefront}/stations?filter%5Bidentity%5D=personal',
};

interface MusicTransport {
  getStorefront: () => Promise<string>;
  fetchResource: (path: string) => Promise<{ status: number; body: string }>;
}

function hasSameMetadata(first: MusicItem, second: MusicItem): boolean {
  return first.kind === second.kind && hasSameTitles(first, second);
}

export function createMusicCatalog({ getStorefront, fetchResource }: MusicTransport): MusicCatalog {
  async function fetchJson(pathTemplate: string): Promise<unknown> {
    const path = pathTemplate.includes('{storefront}')
      ? pathTemplate.replace('{storefront}', await getStorefront())
      : pathTemplate;
    const { status, body } = await fetchResource(path);
    // The API answers 404 for the tracks of an empty playlist.
    if (status === 404 && path.includes('/tracks?')) return { data: [] };
    if (status !== 200)
      throw new ServiceError('refused', `Apple Music replied with status ${status}`, status);
    return JSON.parse(body) as unknown;
  }

  async function fetchPage(path: string): Promise<ItemPage> {
    return parseItemPage(await fetchJson(path));
  }

  async function searchScope(scope: string, types: string, query: string): Promise<MusicItem[]> {
    const parameters = `term=${encodeURIComponent(query)}&types=${types}&limit=${SEARCH_RESULT_COUNT}`;
    return parseSearchResults(await fetchJson(`/v1/${scope}/search?${parameters}`));
  }

  return {
    listSection: (sectionId, cursor) => fetchPage(cursor ?? SECTION_PATHS[sectionId]),
    listTracks: (collectionId, cursor) =>
      fetchPage(cursor ?? `${collectionId}/tracks?limit=${MAX_PAGE_SIZE}`),
    searchItems: async (query) => {
      const [libraryItems, catalogItems] = await Promise.all([
        searchScope('me/library', 'library-songs,library-albums,library-playlists', query),
        searchScope('catalog/{storefront}', 'songs,albums,playlists,stations', query),
      ]);
      return [
        ...libraryItems,
        ...catalogItems.filter((item) => !libraryItems.some((other) => hasSameMetadata(item, other))),
      ];
    },
  };
}
