import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useCachedRecipe } from './useSavedRecipes';
import type { Recipe, RecipeListing } from '../../lib/recipes/recipe';
import { addViewedRecipe } from '../../lib/recipes/recipeCache';
import { useServices } from '../../services/useServices';
import { useStores } from '../../store/appState';

interface ViewedRecipe {
  /** Undefined until it has loaded, and null if the provider no longer has it. */
  recipe: Recipe | null | undefined;
  isError: boolean;
  retryRequest: () => void;
}

/** Completes `listing` from the cache or its provider, and caches it as the last viewed recipe. */
export function useViewedRecipe(listing: RecipeListing): ViewedRecipe {
  const { recipes } = useServices();
  const { recipeCache, favouriteRecipes } = useStores();
  const cachedRecipe = useCachedRecipe(listing.id);
  const localRecipe = 'steps' in listing ? listing : cachedRecipe;
  const { data, isError, refetch } = useQuery({
    queryKey: ['recipe', listing.id],
    queryFn: ({ signal }) => recipes.getRecipe(listing.id, signal),
    enabled: !localRecipe,
    refetchOnReconnect: true,
  });
  const recipe = localRecipe ?? data;

  useEffect(() => {
    if (recipe)
      recipeCache.updateRecords((cache) => addViewedRecipe(cache, recipe, favouriteRecipes.getRecords()));
  }, [favouriteRecipes, recipe, recipeCache]);

  return { recipe, isError, retryRequest: () => void refetch() };
}
