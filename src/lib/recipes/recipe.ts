import { z } from 'zod';

import { instantSchema } from '../time/schemas';

export type RecipeProviderId = 'mealDb' | 'cookbook';

const ingredientSchema = z.object({
  text: z.string(),
  /** The heading that the ingredient is listed under, such as "Dough". */
  group: z.string().optional(),
});
export type Ingredient = z.infer<typeof ingredientSchema>;

export const recipeSchema = z.object({
  /** The result of `createRecipeId`. */
  id: z.string().min(1),
  title: z.string(),
  /** Empty if the recipe has no photo. */
  imageUrl: z.string(),
  ingredients: z.array(ingredientSchema),
  steps: z.array(z.string()).min(1),
  servings: z.string().optional(),
  totalTime: z.string().optional(),
  fetchedAt: instantSchema,
});
export type Recipe = z.infer<typeof recipeSchema>;
export type RecipeContent = Pick<Recipe, 'ingredients' | 'steps' | 'servings' | 'totalTime'>;

/** A search result, which is complete unless the provider lists only summaries. */
export type RecipeListing = Recipe | Pick<Recipe, 'id' | 'title' | 'imageUrl'>;

export function createRecipeId(providerId: RecipeProviderId, remoteId: string | number): string {
  return `${providerId}:${remoteId}`;
}

export function parseRecipeId(recipeId: string): { providerId: RecipeProviderId; remoteId: string } {
  const [prefix, remoteId = ''] = recipeId.split(':');
  return { providerId: prefix === 'mealDb' ? prefix : 'cookbook', remoteId };
}
