import { Asset } from 'expo-asset';

import { SAMPLE_DISHES } from './dishes';
import { createRecipeId, type Recipe } from '../../src/lib/recipes/recipe';

const FETCHED_AT = '2027-04-01T12:00:00.000Z';

/** Builds one recipe of each sample dish. A `variantIndex` above 0 gives numbered copies. */
export function buildSampleRecipes(variantIndex = 0, dishes = SAMPLE_DISHES): Recipe[] {
  return dishes.map(({ title, photo, ingredients, steps }) => ({
    id: createRecipeId(photo ? 'mealDb' : 'cookbook', `${title}-${variantIndex}`),
    title: variantIndex === 0 ? title : `${title} ${variantIndex + 1}`,
    imageUrl: photo ? Asset.fromModule(photo).uri : '',
    ingredients: ingredients.map((text) => ({ text })),
    steps,
    servings: photo ? undefined : '4',
    fetchedAt: FETCHED_AT,
  }));
}
