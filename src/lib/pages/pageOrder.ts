import { PAGE_IDS, type PageId } from './pageIds';

export interface PagePreferences {
  pageOrder: string[];
  enabledPages: string[];
}

function isPageId(value: string): value is PageId {
  return PAGE_IDS.some((pageId) => pageId === value);
}

/** Returns every page in the stored order. Pages that `pageOrder` does not list come last. */
export function getOrderedPageIds({ pageOrder }: PagePreferences): PageId[] {
  return [...new Set([...pageOrder.filter(isPageId), ...PAGE_IDS])];
}

/** Returns at least one page. A page that `pageOrder` does not list is newer than the record, and is enabled. */
export function getEnabledPageIds(preferences: PagePreferences): PageId[] {
  const pageIds = getOrderedPageIds(preferences).filter(
    (pageId) => preferences.enabledPages.includes(pageId) || !preferences.pageOrder.includes(pageId),
  );
  return pageIds.length > 0 ? pageIds : ['today'];
}

/** Turns a page on or off. The last enabled page stays on. */
export function setPageEnabled(
  preferences: PagePreferences,
  pageId: PageId,
  isEnabled: boolean,
): PagePreferences {
  const otherPageIds = getEnabledPageIds(preferences).filter((otherId) => otherId !== pageId);
  return {
    pageOrder: getOrderedPageIds(preferences),
    enabledPages: isEnabled || otherPageIds.length === 0 ? [...otherPageIds, pageId] : otherPageIds,
  };
}
