import { useInfiniteQuery, type InfiniteData, type UseInfiniteQueryResult } from '@tanstack/react-query';

import type { RecipeListing, RecipeProviderId } from '../../lib/recipes/recipe';
import type { RecipeSearch } from '../../lib/recipes/search';
import { HOUR_MS } from '../../lib/time/durations';
import type { RecipeResultPage } from '../../services/recipes';
import { useServices } from '../../services/useServices';
import { useIsOnline } from '../system/useIsOnline';
import { useIsVisible } from '../ui/visibility';

interface RecipeResults {
  listings: RecipeListing[];
  failedProviderIds: RecipeProviderId[];
  isLoading: boolean;
  hasNextPage: boolean;
  fetchNextPage: () => void;
  retryFailures: () => void;
}

function useProviderResults(
  providerId: RecipeProviderId,
  { query, category }: RecipeSearch,
): UseInfiniteQueryResult<InfiniteData<RecipeResultPage & { receivedAt: number }>> {
  const { recipes } = useServices();
  const isOnline = useIsOnline();
  return useInfiniteQuery({
    queryKey: ['recipeSearch', providerId, query.toLowerCase(), category],
    queryFn: async ({ pageParam, signal }) => ({
      ...(await recipes.searchRecipes({ providerId, query, category, offset: pageParam }, signal)),
      receivedAt: Date.now(),
    }),
    initialPageParam: 0,
    getNextPageParam: ({ nextOffset }) => nextOffset,
    enabled: isOnline && recipes.providerIds.includes(providerId),
    subscribed: useIsVisible(),
    staleTime: Infinity,
    // The page is unsubscribed while a recipe covers it, and must keep its results and scroll position.
    gcTime: HOUR_MS,
  });
}

/** Queries each provider separately, so that a slow or failing one does not delay the other. */
export function useRecipeResults(search: RecipeSearch): RecipeResults {
  const { providerIds } = useServices().recipes;
  const results = {
    mealDb: useProviderResults('mealDb', search),
    cookbook: useProviderResults('cookbook', search),
  };
  const activeResults = providerIds.map((providerId) => results[providerId]);
  const pageableResults = activeResults.filter(
    ({ hasNextPage, isError, isFetching }) => hasNextPage && !isError && !isFetching,
  );
  // Pages are listed in order of arrival, so a late reply moves no card that is already on screen.
  const listings = activeResults
    .flatMap(({ data }) => data?.pages ?? [])
    .sort((first, second) => first.receivedAt - second.receivedAt)
    .flatMap((page) => page.listings);

  return {
    listings: [...new Map(listings.map((listing) => [listing.id, listing])).values()],
    failedProviderIds: providerIds.filter((providerId) => results[providerId].isError),
    isLoading: activeResults.some(({ isPending, isFetching }) => isPending || isFetching),
    hasNextPage: pageableResults.length > 0,
    fetchNextPage: () =>
      pageableResults.forEach((result) => void result.fetchNextPage({ cancelRefetch: false })),
    retryFailures: () =>
      activeResults
        .filter(({ isError }) => isError)
        .forEach((result) => void (result.isFetchNextPageError ? result.fetchNextPage() : result.refetch())),
  };
}
