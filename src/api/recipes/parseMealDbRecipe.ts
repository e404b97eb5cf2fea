import { z } from 'zod';

import { convertToPlainText } from './plainText';
import { splitInstructions } from './splitInstructions';
import type { RecipeContent } from '../../lib/recipes/recipe';

const INGREDIENT_SLOT_COUNT = 20;
/** A longer field is treated as missing, which bounds parsing time. */
const MAX_FIELD_LENGTH = 30_000;
const TRAILING_MEASURE = /^(?:to|for|as) /i;

const mealFieldsSchema = z.record(z.string(), z.string().max(MAX_FIELD_LENGTH).catch(''));

/** Parses one element of TheMealDB's `meals`. Returns null unless it has ingredients and steps. */
export function parseMealDbRecipe(raw: unknown): RecipeContent | null {
  const fields = mealFieldsSchema.safeParse(raw).data ?? {};
  const ingredients = Array.from({ length: INGREDIENT_SLOT_COUNT }, (_, index) => ({
    name: convertToPlainText(fields[`strIngredient${index + 1}`] ?? ''),
    measure: convertToPlainText(fields[`strMeasure${index + 1}`] ?? ''),
  }))
    .filter(({ name }) => name !== '')
    .map(({ name, measure }) => ({
      text: TRAILING_MEASURE.test(measure)
        ? `${name}, ${measure.toLowerCase()}`
        : `${measure} ${name}`.trim(),
    }));
  const steps = splitInstructions(fields.strInstructions ?? '');
  return ingredients.length > 0 && steps.length > 0 ? { ingredients, steps } : null;
}
