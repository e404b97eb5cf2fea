import type { Recipe, RecipeListing, RecipeProviderId } from '../lib/recipes/recipe';
import type { RecipeSearch } from '../lib/recipes/search';

export interface RecipePageRequest extends RecipeSearch {
  providerId: RecipeProviderId;
  offset: number;
}

export interface RecipeResultPage {
  listings: RecipeListing[];
  /** Null on the last page. */
  nextOffset: number | null;
}

export interface RecipeProvider {
  searchRecipes: (request: RecipePageRequest, signal?: AbortSignal) => Promise<RecipeResultPage>;
  /** Resolves to null if `recipeId` no longer names a recipe. */
  getRecipe: (recipeId: string, signal?: AbortSignal) => Promise<Recipe | null>;
}

export interface RecipeSource extends RecipeProvider {
  /** The providers that this build can call. */
  providerIds: readonly RecipeProviderId[];
  /** The headers of a request for a recipe's `imageUrl`. */
  imageHeaders?: Record<string, string>;
}
