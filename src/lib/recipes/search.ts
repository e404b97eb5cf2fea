import type { Recipe } from './recipe';
import { foldText } from '../text';

export const RECIPE_CATEGORIES = [
  'Breakfast',
  'Vegetarian',
  'Chicken',
  'Pasta',
  'Seafood',
  'Beef',
  'Vegan',
  'Dessert',
] as const;
export type RecipeCategory = (typeof RECIPE_CATEGORIES)[number];

/** A `category` takes precedence over `query`. */
export interface RecipeSearch {
  query: string;
  category: RecipeCategory | null;
}

export interface ProfileRecipeSearch extends RecipeSearch {
  profileId: string;
}

/** Splits `text` into lower-case words without accents or punctuation. */
export function listWords(text: string): string[] {
  return foldText(text).match(/[a-z\d\u00df-\u1fff\u3040-\ud7ff]+/g) ?? [];
}

/** Returns the `recipes` whose title and ingredients contain every word of `query`. */
export function filterRecipes(recipes: readonly Recipe[], query: string): Recipe[] {
  const words = listWords(query);
  if (words.length === 0) return [...recipes];
  return recipes.filter(({ title, ingredients }) => {
    const searchableText = foldText([title, ...ingredients.map(({ text }) => text)].join(' '));
    return words.every((word) => searchableText.includes(word));
  });
}
