import { createContext, use } from 'react';

import type { MusicItem, MusicSectionId } from '../../../lib/music/catalog';

export const TILE_GAP = 16;

export type BrowserRoute = { sectionId: MusicSectionId } | { collection: MusicItem };

interface Browser {
  columnCount: number;
  tileSize: number;
  pushRoute: (route: BrowserRoute) => void;
}

export const BrowserContext = createContext<Browser | null>(null);

export function useBrowser(): Browser {
  const browser = use(BrowserContext);
  if (!browser) throw new Error('useBrowser requires a BrowserContext provider');
  return browser;
}
