import type { FakeContext } from './fakeContext';
import { parseRecipeId } from '../../src/lib/recipes/recipe';
import { filterRecipes } from '../../src/lib/recipes/search';
import type { RecipeSource } from '../../src/services/recipes';
import { SAMPLE_DISHES } from '../sample/dishes';
import { buildSampleRecipes } from '../sample/recipes';

const PAGE_SIZE = 20;
const LARGE_VARIANT_COUNT = 650;

/** Dishes with a photo stand in for TheMealDB, whose categories list summaries, and the rest for the Cookbook. */
export function createFakeRecipeSource(context: FakeContext): RecipeSource {
  const variantCount = context.householdSize === 'large' ? LARGE_VARIANT_COUNT : 1;

  return {
    providerIds: ['mealDb', 'cookbook'],
    searchRecipes: async ({ providerId, query, category, offset }) => {
      await context.simulateNetworkCall(providerId);
      const dishes = SAMPLE_DISHES.filter(
        (dish) =>
          (!category || dish.categories.includes(category)) &&
          filterRecipes(buildSampleRecipes(0, [dish]), query).some(
            ({ id }) => parseRecipeId(id).providerId === providerId,
          ),
      );
      const endIndex = offset + PAGE_SIZE;
      // A provider searches on its own server, so only the variants up to this page are built.
      const variants = Array.from({ length: Math.min(variantCount, endIndex) }, (_, index) =>
        buildSampleRecipes(index, dishes),
      );
      const recipes = variants.flat().slice(offset, endIndex);
      const listsSummaries = category !== null && providerId === 'mealDb';
      return {
        listings: listsSummaries
          ? recipes.map(({ id, title, imageUrl }) => ({ id, title, imageUrl }))
          : recipes,
        nextOffset: endIndex < dishes.length * variantCount ? endIndex : null,
      };
    },
    getRecipe: async (recipeId) => {
      await context.simulateNetworkCall(parseRecipeId(recipeId).providerId);
      const variantIndex = Number(recipeId.split('-').at(-1));
      return buildSampleRecipes(variantIndex).find(({ id }) => id === recipeId) ?? null;
    },
  };
}
