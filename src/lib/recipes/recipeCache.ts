import { z } from 'zod';

import type { Recipe } from './recipe';

export const MAX_RECENT_RECIPE_COUNT = 50;

// Serialised lengths. Their sum keeps the store under Android's limit of 2 MB for one value.
const MAX_RECENTS_LENGTH = 500_000;
const MAX_FAVOURITES_LENGTH = 1_200_000;

export const favouriteRecipeSchema = z.object({ profileId: z.string().min(1), recipeId: z.string().min(1) });
export type FavouriteRecipe = z.infer<typeof favouriteRecipeSchema>;

export function getProfileRecipeKey({ profileId, recipeId }: FavouriteRecipe): string {
  return `${profileId}/${recipeId}`;
}

/** Puts `recipe` first, and evicts the least recently viewed recipes that are not in `favourites`. */
export function addViewedRecipe(
  cache: readonly Recipe[],
  recipe: Recipe,
  favourites: readonly FavouriteRecipe[],
): Recipe[] {
  const favouriteIds = new Set(favourites.map(({ recipeId }) => recipeId));
  let recentsLength = 0;
  return [recipe, ...cache.filter(({ id }) => id !== recipe.id)].filter((entry, index) => {
    if (favouriteIds.has(entry.id)) return true;
    recentsLength += JSON.stringify(entry).length;
    return index < MAX_RECENT_RECIPE_COUNT && recentsLength <= MAX_RECENTS_LENGTH;
  });
}

export function canStoreFavourites(
  cache: readonly Recipe[],
  favourites: readonly FavouriteRecipe[],
): boolean {
  const favouriteIds = new Set(favourites.map(({ recipeId }) => recipeId));
  return JSON.stringify(cache.filter(({ id }) => favouriteIds.has(id))).length <= MAX_FAVOURITES_LENGTH;
}
