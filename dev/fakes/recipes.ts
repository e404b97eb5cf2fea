import type { FakeContext } from './fakeContext';
import { parseRecipeId, type Recipe } from '../../src/lib/recipes/recipe';
import { filterRecipes, type RecipeCategory } from '../../src/lib/recipes/search';
import type { RecipeSource } from '../../src/services/recipes';
import { SAMPLE_DISHES } from '../sample/dishes';
import { buildSampleRecipes } from '../sample/recipes';

const PAGE_SIZE = 20;
const LARGE_VARIANT_COUNT = 650;

/** Dishes with a photo stand in for TheMealDB, whose categories list summaries, and the rest for the Cookbook. */
export function createFakeRecipeSource(context: FakeContext): RecipeSource {
  function buildCatalogue(category: RecipeCategory | null): Recipe[] {
    const dishes = SAMPLE_DISHES.filter(({ categories }) => !category || categories.includes(category));
    const length = context.householdSize === 'large' ? LARGE_VARIANT_COUNT : 1;
    return Array.from({ length }, (_, index) => buildSampleRecipes(index, dishes)).flat();
  }

  return {
    providerIds: ['mealDb', 'cookbook'],
    searchRecipes: async ({ providerId, query, category, offset }) => {
      await context.simulateNetworkCall(providerId);
      const catalogue = buildCatalogue(category).filter(
        ({ id }) => parseRecipeId(id).providerId === providerId,
      );
      const matches = filterRecipes(catalogue, query);
      const endIndex = offset + PAGE_SIZE;
      const recipes = matches.slice(offset, endIndex);
      const listsSummaries = category !== null && providerId === 'mealDb';
      return {
        listings: listsSummaries
          ? recipes.map(({ id, title, imageUrl }) => ({ id, title, imageUrl }))
          : recipes,
        nextOffset: endIndex < matches.length ? endIndex : null,
      };
    },
    getRecipe: async (recipeId) => {
      await context.simulateNetworkCall(parseRecipeId(recipeId).providerId);
      return buildCatalogue(null).find(({ id }) => id === recipeId) ?? null;
    },
  };
}
