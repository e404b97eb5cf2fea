import { z } from 'zod';

import type { ItemPage, MusicItem, MusicKind } from '../../lib/music/catalog';
import { SECOND_MS } from '../../lib/time/durations';
import { parseResponse } from '../parseResponse';

const KINDS_BY_TYPE: Record<string, MusicKind> = {
  songs: 'song',
  'music-videos': 'song',
  albums: 'album',
  playlists: 'playlist',
  stations: 'station',
};

// Unknown fields are kept, because MusicKit decodes the resource again to play it.
const resourceSchema = z.looseObject({
  type: z.string(),
  href: z.string().nullish(),
  attributes: z
    .looseObject({
      name: z.string().nullish(),
      artistName: z.string().nullish(),
      curatorName: z.string().nullish(),
      durationInMillis: z.number().nullish(),
      isLive: z.boolean().nullish(),
      artwork: z.looseObject({ url: z.string().nullish(), bgColor: z.string().nullish() }).nullish(),
    })
    .nullish(),
});

const pageSchema = z.object({ data: z.array(resourceSchema), next: z.string().nullish() });

const searchSchema = z.object({ results: z.record(z.string(), pageSchema) });

function mapResource(resource: z.infer<typeof resourceSchema>): MusicItem | [] {
  const { type, href, attributes } = resource;
  const kind = KINDS_BY_TYPE[type.replace('library-', '')];
  // A song without playParams has been withdrawn, and cannot be queued.
  if (!kind || !href || !attributes || (kind === 'song' && !attributes.playParams)) return [];
  const { name, artistName, curatorName, durationInMillis, isLive, artwork } = attributes;
  return {
    id: href.replace(/\?.*/, ''),
    kind,
    title: name?.trim() || 'Untitled',
    subtitle: artistName ?? curatorName ?? '',
    artwork: { source: artwork?.url ?? null, color: artwork?.bgColor ? `#${artwork.bgColor}` : null },
    durationSec: durationInMillis ? durationInMillis / SECOND_MS : null,
    isLive: isLive ?? false,
    resource,
  };
}

/** Maps a page of Apple Music resources. An item's `id` is its path in the API. */
export function parseItemPage(raw: unknown): ItemPage {
  const { data, next } = parseResponse(pageSchema, raw);
  return { items: data.flatMap(mapResource), nextCursor: next ?? null };
}

export function parseSearchResults(raw: unknown): MusicItem[] {
  return Object.values(parseResponse(searchSchema, raw).results).flatMap(({ data }) =>
    data.flatMap(mapResource),
  );
}
