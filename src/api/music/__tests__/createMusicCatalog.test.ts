import { buildMusicResource } from '../../../../test/builders/music';
import { createMusicCatalog } from '../createMusicCatalog';

function createCatalog(getBody, status = 200) {
  const paths = [];
  const fetchResource = async (path) => {
    paths.push(path);
    return { status, body: JSON.stringify(getBody(path)) };
  };
  return { paths, ...createMusicCatalog({ getStorefront: async () => 'gb', fetchResource }) };
}

test('maps a song, and keeps its whole resource for playback', async () => {
  const artwork = { url: 'https://example.com/{w}x{h}.jpg', bgColor: '7b2d6b', width: 3000 };
  const resource = buildMusicResource('library-songs', 'Tide', {
    artistName: 'Inês',
    durationInMillis: 187_500,
    artwork,
  });

  const { items } = await createCatalog(() => ({ data: [resource] })).listTracks(
    '/v1/me/library/albums/l.1',
    null,
  );

  expect(items).toEqual([
    {
      id: '/v1/me/library/songs/Tide',
      kind: 'song',
      title: 'Tide',
      subtitle: 'Inês',
      artwork: { source: artwork.url, color: '#7b2d6b' },
      durationSec: 187.5,
      isLive: false,
      resource,
    },
  ]);
});

test('omits what cannot be played, and keeps a playlist without a name or artwork', async () => {
  const data = [
    buildMusicResource('artists', 'Inês'),
    buildMusicResource('songs', 'Withdrawn', { playParams: undefined }),
    { id: '1', type: 'albums' },
    buildMusicResource('library-playlists', 'p.1', { name: null, artwork: null }),
  ];

  const { items } = await createCatalog(() => ({ data })).listSection('recentlyPlayed', null);

  expect(items).toMatchObject([{ title: 'Untitled', artwork: { source: null } }]);
});

test('requests the next page only when given its cursor', async () => {
  const next = '/v1/me/library/albums?offset=25';
  const catalog = createCatalog(() => ({ data: [], next }));

  const { nextCursor } = await catalog.listSection('albums', null);
  await catalog.listSection('albums', nextCursor);

  expect(catalog.paths).toEqual(['/v1/me/library/albums', next]);
});

test('a search term stays one parameter of both requests', async () => {
  const catalog = createCatalog(() => ({ results: {} }));
  const term = 'R&B + café #1 {storefront}';

  await catalog.searchItems(term);

  const urls = catalog.paths.map((path) => new URL(path, 'https://example.com'));
  expect(urls.map((url) => [url.pathname, url.searchParams.get('term')])).toEqual([
    ['/v1/me/library/search', term],
    ['/v1/catalog/gb/search', term],
  ]);
});

test('a match in both the library and the catalogue is listed once', async () => {
  const catalog = createCatalog((path) => {
    const type = path.includes('library') ? 'library-albums' : 'albums';
    return { results: { [type]: { data: [buildMusicResource(type, 'Tide')] } } };
  });

  expect(await catalog.searchItems('tide')).toMatchObject([{ id: '/v1/me/library/albums/Tide' }]);
});

test('status 404 is an empty list for tracks, and a failure for a section', async () => {
  const catalog = createCatalog(() => '', 404);

  expect(await catalog.listTracks('/v1/me/library/playlists/p.1', null)).toEqual({
    items: [],
    nextCursor: null,
  });
  await expect(catalog.listSection('albums', null)).rejects.toMatchObject({ kind: 'refused', status: 404 });
});

test('rejects a reply of another shape', async () => {
  await expect(createCatalog(() => ({})).listSection('albums', null)).rejects.toMatchObject({
    kind: 'invalidResponse',
  });
});
