import { z } from 'zod';

import { findDurations } from './findDurations';
import { MEASURE_UNIT } from './quantities';
import type { Ingredient } from './recipe';
import { favouriteRecipeSchema } from './recipeCache';
import { RECIPE_SCALES } from './scaleIngredients';
import { listWords } from './search';
import { getTimerDurationError } from '../clock/timer';
import { MAX_NAME_LENGTH } from '../limits';

export const cookingPositionSchema = favouriteRecipeSchema.extend({
  stepIndex: z.int().nonnegative(),
  scale: z.literal(RECIPE_SCALES),
});
export type CookingPosition = z.infer<typeof cookingPositionSchema>;

/** Words of an ingredient line that do not identify the ingredient. */
const STOP_WORD_PATTERN = new RegExp(
  `^(?:.{1,2}|\\d.*|.{2,}[^e]ed|.{3,}[^l]ly|${MEASURE_UNIT}|and|the|for|with|into|about|plus|more|each|large|medium|small|` +
    'fresh|ground|whole|hot|cold|warm|thin|thick|taste|serve|pinch|dash|handful|bunch|optional|half|(?:can|tin|piece|slice)s?)$',
);
/** Stems that name a form of an ingredient, as in "garlic cloves" and "thyme leaves". */
const FORM_STEMS = ['clov', 'leav', 'leaf', 'sprig', 'fillet', 'breast', 'thigh', 'chees', 'seed', 'stalk'];

function listStems(text: string): string[] {
  return listWords(text)
    .filter((word) => !STOP_WORD_PATTERN.test(word))
    .map((word) => word.replace(/(?:ies|es|[esyi])$/, ''));
}

/** Returns the `ingredients` that `step` names. Of "olive oil" and "sesame oil", the closer match wins. */
export function selectStepIngredients<Item extends Ingredient>(
  ingredients: readonly Item[],
  step: string,
): Item[] {
  const stepStems = new Set(listStems(step));
  const candidates = ingredients.map((ingredient) => {
    const clauses = ingredient.text
      .replace(/\([^()]*\)/g, '')
      .split(/,| for /)
      .map(listStems);
    const nameStems = clauses.find((clause) => clause.length > 0) ?? [];
    const specificStems = nameStems.filter((stem) => !FORM_STEMS.includes(stem));
    const stems = specificStems.length > 0 ? specificStems : nameStems;
    const matches = stems.filter((stem) => stepStems.has(stem));
    return { ingredient, matches, score: matches.length + Number(matches.length === stems.length) };
  });
  return candidates
    .filter(({ matches, score }) =>
      matches.some(
        (stem) => !candidates.some((other) => other.score > score && other.matches.includes(stem)),
      ),
    )
    .map(({ ingredient }) => ingredient);
}

/** Returns the distinct durations in `step` that a timer can run for, in seconds. */
export function listTimerDurations(step: string): number[] {
  const durations = new Set(findDurations(step).map(({ durationSec }) => durationSec));
  return [...durations].filter((durationSec) => getTimerDurationError(durationSec) === null);
}

/** Shortens `title` so that the label fits `MAX_NAME_LENGTH`. */
export function createStepTimerLabel(title: string, stepIndex: number): string {
  const suffix = ` (step ${stepIndex + 1})`;
  const characters = Array.from(title);
  const maxLength = MAX_NAME_LENGTH - suffix.length;
  return (characters.length > maxLength ? `${characters.slice(0, maxLength - 1).join('')}…` : title) + suffix;
}
