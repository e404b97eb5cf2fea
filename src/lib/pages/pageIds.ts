/** Every page, in default order. */
export const PAGE_IDS = [
  'today',
  'home',
  'clock',
  'weather',
  'music',
  'photos',
  'recipes',
  'calendar',
] as const;

export type PageId = (typeof PAGE_IDS)[number];
