import {
  useInfiniteQuery,
  useQueries,
  useQuery,
  useQueryClient,
  type QueryKey,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useEffect } from 'react';

import type { ItemPage, MusicItem, MusicSectionId } from '../../lib/music/catalog';
import { hasAccess } from '../../lib/permissions/access';
import { DAY_MS } from '../../lib/time/durations';
import { applyTimeout } from '../../services/timeout';
import { useServices } from '../../services/useServices';
import { useAccessStatus } from '../permissions/usePermissions';
import type { PolledResult } from '../system/usePolledQuery';
import { useIsVisible } from '../ui/visibility';

const SUBSCRIPTION_KEY = ['music', 'subscription'];

export interface PagedItems extends PolledResult<MusicItem[]> {
  hasNextPage: boolean;
  loadNextPage: () => void;
}

function useSharedOptions(): Record<'enabled' | 'subscribed' | 'refetchOnReconnect', boolean> {
  return {
    enabled: hasAccess(useAccessStatus('music')),
    subscribed: useIsVisible(),
    refetchOnReconnect: true,
  };
}

/** Keeps the last data when a refresh fails. */
function mapResult<Data>({ data, isError, refetch }: UseQueryResult<Data>): PolledResult<Data> {
  return { data, isError, retryRequest: () => void refetch() };
}

/** `data` is false only if the service has said that there is no subscription. */
export function useMusicSubscription(): PolledResult<boolean> {
  const { music } = useServices();
  const queryClient = useQueryClient();
  useEffect(
    () =>
      music.observeSubscription((isSubscribed) => queryClient.setQueryData(SUBSCRIPTION_KEY, isSubscribed)),
    [music, queryClient],
  );
  return mapResult(
    useQuery({
      ...useSharedOptions(),
      queryKey: SUBSCRIPTION_KEY,
      queryFn: () => applyTimeout(music.checkSubscription()),
      staleTime: Infinity,
      gcTime: Infinity,
      refetchOnWindowFocus: 'always',
    }),
  );
}

/** Returns the first page of each of `sectionIds`, in order. */
export function useSectionPreviews(sectionIds: readonly MusicSectionId[]): PolledResult<ItemPage>[] {
  const { catalog } = useServices().music;
  const { subscribed, ...options } = useSharedOptions();
  const queries = sectionIds.map((sectionId) => ({
    ...options,
    queryKey: ['music', 'preview', sectionId],
    queryFn: () => applyTimeout(catalog.listSection(sectionId, null)),
    gcTime: DAY_MS,
  }));
  return useQueries({ queries, subscribed }).map(mapResult);
}

export function useMusicSearch(query: string): PolledResult<MusicItem[]> {
  const { catalog } = useServices().music;
  return mapResult(
    useQuery({
      ...useSharedOptions(),
      queryKey: ['music', 'search', query],
      queryFn: () => applyTimeout(catalog.searchItems(query)),
    }),
  );
}

function usePagedItems(
  queryKey: QueryKey,
  readPage: (cursor: string | null) => Promise<ItemPage>,
): PagedItems {
  const { data, isError, isFetchingNextPage, isFetchNextPageError, hasNextPage, fetchNextPage, refetch } =
    useInfiniteQuery({
      ...useSharedOptions(),
      queryKey,
      queryFn: ({ pageParam }) => applyTimeout(readPage(pageParam)),
      initialPageParam: null as string | null,
      getNextPageParam: (page) => page.nextCursor,
    });
  return {
    data: data?.pages.flatMap(({ items }) => items),
    isError,
    hasNextPage,
    retryRequest: () => void (isFetchNextPageError ? fetchNextPage() : refetch()),
    loadNextPage: () => {
      if (hasNextPage && !isFetchingNextPage && !isFetchNextPageError) void fetchNextPage();
    },
  };
}

export function useSectionItems(sectionId: MusicSectionId): PagedItems {
  const { catalog } = useServices().music;
  return usePagedItems(['music', 'section', sectionId], (cursor) => catalog.listSection(sectionId, cursor));
}

export function useTracks(collectionId: string): PagedItems {
  const { catalog } = useServices().music;
  return usePagedItems(['music', 'tracks', collectionId], (cursor) =>
    catalog.listTracks(collectionId, cursor),
  );
}
