import type { ReactNode } from 'react';

import { RecipeBanner } from './RecipeBanner';
import { RecipeGrid, RecipeGridSkeleton } from './RecipeGrid';
import { SavedResults } from './SavedResults';
import { Button } from '../../components/Button';
import { RetryButton } from '../../components/RetryButton';
import { StateCard } from '../../components/StateCard';
import { useRecipeResults } from '../../hooks/recipes/useRecipeResults';
import { useIsOnline } from '../../hooks/system/useIsOnline';
import { PROVIDER_NAMES } from '../../lib/recipes/attribution';
import type { RecipeSearch } from '../../lib/recipes/search';

export function SearchResults({ query, category }: RecipeSearch): ReactNode {
  const isOnline = useIsOnline();
  const { listings, failedProviderIds, isLoading, hasNextPage, fetchNextPage, retryFailures } =
    useRecipeResults({ query, category });
  const searchText = category ?? query;
  const failedNames = failedProviderIds.map((providerId) => PROVIDER_NAMES[providerId]).join(' and ');
  const isEmpty = listings.length === 0 && !isLoading && !hasNextPage;

  if (!isOnline || (isEmpty && failedNames))
    return <SavedResults query={searchText} onRetry={retryFailures} />;
  if (isEmpty) {
    return (
      <StateCard
        icon="magnify"
        title="No recipes found"
        message={`Nothing matches “${searchText}”. Try a dish or a single ingredient.`}
      />
    );
  }

  const failureBanner = (
    <RecipeBanner
      icon="alert-circle-outline"
      title="Some recipes are missing"
      message={`${failedNames} didn’t answer.`}
    >
      <RetryButton onPress={retryFailures} />
    </RecipeBanner>
  );
  const moreButton = hasNextPage ? <Button label="More recipes" onPress={fetchNextPage} /> : null;
  return (
    <RecipeGrid
      sections={[{ listings }]}
      header={failedNames ? failureBanner : null}
      footer={isLoading ? <RecipeGridSkeleton rowCount={listings.length > 0 ? 1 : 3} /> : moreButton}
      onEndReached={fetchNextPage}
    />
  );
}
