import { useStore } from 'zustand';

import type { PageId } from '../../lib/pages/pageIds';
import { getEnabledPageIds, setPageEnabled } from '../../lib/pages/pageOrder';
import { useSession } from '../../store/appState';
import { useActiveProfile, useUpdateActiveProfile } from '../profiles/useActiveProfile';
import { useShowToast } from '../ui/useShowToast';

export function useEnabledPageIds(): PageId[] {
  const { pageOrder, enabledPages } = useActiveProfile();
  return getEnabledPageIds({ pageOrder, enabledPages });
}

export function useSelectedPageIndex(): number {
  const pageIds = useEnabledPageIds();
  const selectedPageId = useStore(useSession().selectedPageId);
  return Math.max(
    0,
    pageIds.findIndex((pageId) => pageId === selectedPageId),
  );
}

/** Returns a function that turns the pager to a page, or tells the user that the page is off. */
export function useSelectPage(): (pageId: PageId) => void {
  const { selectedPageId } = useSession();
  const pageIds = useEnabledPageIds();
  const showToast = useShowToast();
  return (pageId) => {
    if (pageIds.includes(pageId)) selectedPageId.setState(pageId);
    else showToast({ message: 'That page is turned off. Turn it on in Settings, under Pages.' });
  };
}

export function useSetPageEnabled(): (pageId: PageId, isEnabled: boolean) => void {
  const profile = useActiveProfile();
  const updateProfile = useUpdateActiveProfile();
  return (pageId, isEnabled) => updateProfile(setPageEnabled(profile, pageId, isEnabled));
}
