import { z } from 'zod';

import { parseMealDbRecipe } from './parseMealDbRecipe';
import { convertToPlainText } from './plainText';
import { createRecipeId, parseRecipeId, type RecipeListing } from '../../lib/recipes/recipe';
import { normalizeText } from '../../lib/text';
import type { RecipeProvider } from '../../services/recipes';
import type { HttpClient, QueryParameters } from '../httpClient';
import { parseResponse } from '../parseResponse';

const mealSchema = z.looseObject({
  idMeal: z.string(),
  strMeal: z.string(),
  strMealThumb: z.string().catch(''),
});

// Without a match, `meals` is null, a string or an object.
const responseSchema = z.object({ meals: z.array(mealSchema.nullable().catch(null)).catch([]) });

function parseListing(meal: z.infer<typeof mealSchema>): RecipeListing {
  const summary = {
    id: createRecipeId('mealDb', meal.idMeal),
    title: convertToPlainText(meal.strMeal),
    imageUrl: meal.strMealThumb,
  };
  const content = parseMealDbRecipe(meal);
  return content ? { ...summary, ...content, fetchedAt: new Date().toISOString() } : summary;
}

/** `baseUrl` includes the API version and key. TheMealDB has no pagination. */
export function createMealDbProvider(http: HttpClient, baseUrl: string): RecipeProvider {
  async function fetchListings(
    path: string,
    parameters: QueryParameters,
    signal?: AbortSignal,
  ): Promise<RecipeListing[]> {
    const { meals } = parseResponse(
      responseSchema,
      await http.fetchJson(`${baseUrl}/${path}`, parameters, signal),
    );
    return meals.filter((meal) => meal !== null).map(parseListing);
  }

  return {
    searchRecipes: async ({ query, category }, signal) => ({
      listings: await (category
        ? fetchListings('filter.php', { c: category }, signal)
        : fetchListings(
            'search.php',
            { s: normalizeText(query).toLowerCase().replaceAll('’', "'") },
            signal,
          )),
      nextOffset: null,
    }),
    getRecipe: async (recipeId, signal) => {
      const [listing] = await fetchListings('lookup.php', { i: parseRecipeId(recipeId).remoteId }, signal);
      return listing && 'steps' in listing ? listing : null;
    },
  };
}
