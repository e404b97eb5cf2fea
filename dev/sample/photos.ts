import { subDays } from 'date-fns/subDays';
import { Asset } from 'expo-asset';

import desertPortrait from './photos/desert-portrait.webp';
import desert from './photos/desert.webp';
import duskPortrait from './photos/dusk-portrait.webp';
import dusk from './photos/dusk.webp';
import lakePortrait from './photos/lake-portrait.webp';
import lake from './photos/lake.webp';
import nightPortrait from './photos/night-portrait.webp';
import night from './photos/night.webp';
import { ALL_PHOTOS_ALBUM, FAVOURITES_ALBUM, type Album, type Photo } from '../../src/lib/photos/photo';
import type { HouseholdSize } from '../fakes/fakeContext';

const PORTRAIT_ASSETS = [desertPortrait, lakePortrait, duskPortrait, nightPortrait];
const ALL_ASSETS = [dusk, desert, night, ...PORTRAIT_ASSETS, lake];
const NEWEST_PHOTO_TIME = '2026-08-28T12:00:00Z';

export interface SampleAlbum extends Album {
  photoCount: number;
  /** The pictures that the album repeats, newest first. */
  assetIds: number[];
}

/** Returns All photos and Favourites, then the user's own albums. */
export function buildSampleAlbums(householdSize: HouseholdSize): SampleAlbum[] {
  if (householdSize === 'empty') return [];
  const isLarge = householdSize === 'large';
  return [
    { ...ALL_PHOTOS_ALBUM, photoCount: isLarge ? 50_000 : 1284, assetIds: [...ALL_ASSETS].reverse() },
    { ...FAVOURITES_ALBUM, photoCount: 3, assetIds: [desert, night, lake] },
    { id: 'summer', title: 'Summer trip', photoCount: isLarge ? 50_000 : 8, assetIds: ALL_ASSETS },
    { id: 'nights', title: 'Under the stars', photoCount: 2, assetIds: [night, nightPortrait] },
    { id: 'evenings', title: 'Evening walks', photoCount: 2, assetIds: [duskPortrait, dusk] },
    { id: 'lake', title: 'The lake', photoCount: 1, assetIds: [lakePortrait] },
    { id: 'postcards', title: 'Postcards', photoCount: 4, assetIds: PORTRAIT_ASSETS },
    { id: 'print', title: 'To print', photoCount: 0, assetIds: [] },
    ...Array.from({ length: isLarge ? 200 : 0 }, (_, index) => ({
      id: `album-${index}`,
      title: `Weekend away with the whole family ${index + 1}`,
      photoCount: 250,
      assetIds: ALL_ASSETS,
    })),
  ];
}

export function buildSamplePhoto({ photoCount, assetIds }: SampleAlbum, index: number): Photo | null {
  const ageDays = photoCount - 1 - index;
  const assetId = assetIds[ageDays % assetIds.length];
  if (ageDays < 0 || assetId === undefined) return null;
  return {
    uri: Asset.fromModule(assetId).uri,
    ...(PORTRAIT_ASSETS.includes(assetId) ? { width: 800, height: 1200 } : { width: 1200, height: 800 }),
    takenAt: subDays(NEWEST_PHOTO_TIME, ageDays).getTime(),
  };
}
