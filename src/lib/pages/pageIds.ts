/** Every page, in default order. */
export const PAGE_IDS = ['today', 'home', 'clock', 'weather', 'photos', 'calendar'] as const;

export type PageId = (typeof PAGE_IDS)[number];
