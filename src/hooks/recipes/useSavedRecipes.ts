import type { Recipe } from '../../lib/recipes/recipe';
import {
  canStoreFavourites,
  getProfileRecipeKey,
  MAX_RECENT_RECIPE_COUNT,
} from '../../lib/recipes/recipeCache';
import { useRecords, useStores } from '../../store/appState';
import { useActiveProfileId } from '../profiles/useActiveProfile';
import { useShowToast } from '../ui/useShowToast';

function useFavouriteIds(): string[] {
  const profileId = useActiveProfileId();
  return useRecords(useStores().favouriteRecipes, (favourites) =>
    favourites.filter((favourite) => favourite.profileId === profileId).map(({ recipeId }) => recipeId),
  );
}

export function useCachedRecipe(recipeId: string): Recipe | undefined {
  return useRecords(useStores().recipeCache, (cache) => cache.find(({ id }) => id === recipeId));
}

/** Returns the active profile's favourites and the device's other recent recipes, last viewed first. */
export function useSavedRecipes(): { favourites: Recipe[]; recents: Recipe[] } {
  const favouriteIds = new Set(useFavouriteIds());
  const cache = useRecords(useStores().recipeCache, (recipes) => recipes);
  return {
    favourites: cache.filter(({ id }) => favouriteIds.has(id)),
    recents: cache.slice(0, MAX_RECENT_RECIPE_COUNT).filter(({ id }) => !favouriteIds.has(id)),
  };
}

export function useFavourite(recipeId: string): { isFavourite: boolean; toggleFavourite: () => void } {
  const { favouriteRecipes, recipeCache } = useStores();
  const favourite = { profileId: useActiveProfileId(), recipeId };
  const isFavourite = useFavouriteIds().includes(recipeId);
  const showToast = useShowToast();
  return {
    isFavourite,
    toggleFavourite: () => {
      if (isFavourite) favouriteRecipes.removeRecord(getProfileRecipeKey(favourite));
      else if (canStoreFavourites(recipeCache.getRecords(), [...favouriteRecipes.getRecords(), favourite]))
        favouriteRecipes.putRecord(favourite);
      else showToast({ message: 'There’s no room for more favourites. Remove one first.' });
    },
  };
}
