import { createCookbookProvider } from './cookbookProvider';
import { createMealDbProvider } from './mealDbProvider';
import { parseRecipeId, type RecipeProviderId } from '../../lib/recipes/recipe';
import { ServiceError } from '../../lib/serviceError';
import type { RecipeProvider, RecipeSource } from '../../services/recipes';
import type { HttpClient } from '../httpClient';

export const RECIPE_ENDPOINTS = {
  cookbook: 'https://en.wikibooks.org/w/api.php',
  mealDb: 'https://www.themealdb.com/api/json/v2',
};

export interface RecipeSettings {
  recipeEndpoints: typeof RECIPE_ENDPOINTS;
  /** Without a key, TheMealDB is never called. */
  mealDbKey?: string;
  /** Sent with image requests, which do not use the HTTP client. */
  userAgent?: string;
}

export function createRecipeSource(
  http: HttpClient,
  { recipeEndpoints, mealDbKey = '', userAgent }: RecipeSettings,
): RecipeSource {
  const key = encodeURIComponent(mealDbKey.trim());
  const providers = new Map<RecipeProviderId, RecipeProvider>();
  providers.set('cookbook', createCookbookProvider(http, recipeEndpoints.cookbook));
  if (key) providers.set('mealDb', createMealDbProvider(http, `${recipeEndpoints.mealDb}/${key}`));

  function getProvider(providerId: RecipeProviderId): RecipeProvider {
    const provider = providers.get(providerId);
    if (!provider) throw new ServiceError('refused', `providerId ${providerId} is not configured`);
    return provider;
  }

  return {
    providerIds: [...providers.keys()],
    imageHeaders: userAgent ? { 'User-Agent': userAgent } : undefined,
    searchRecipes: async (request, signal) => getProvider(request.providerId).searchRecipes(request, signal),
    getRecipe: async (recipeId, signal) =>
      getProvider(parseRecipeId(recipeId).providerId).getRecipe(recipeId, signal),
  };
}
