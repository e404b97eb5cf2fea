import { listWords } from '../recipes/search';
import { foldText } from '../text';

function listNameWords(name: string): string[] {
  const words = listWords(name.replace(/['’]/g, '').replace(/&/g, ' and '));
  // A name that consists of emoji has no words.
  return words.length > 0 ? words : [foldText(name)];
}

/** Ignores case, accents, spacing and punctuation. */
export function isSameName(first: string, second: string): boolean {
  return listNameWords(first).join('') === listNameWords(second).join('');
}

/** Returns the `items` called `name`, or else those whose name contains each of its words. */
export function matchNames<Item>(
  items: readonly Item[],
  name: string,
  getName: (item: Item) => string,
): Item[] {
  const exactMatches = items.filter((item) => isSameName(getName(item), name));
  if (exactMatches.length > 0) return exactMatches;
  const words = listNameWords(name);
  return items.filter((item) => words.every((word) => listNameWords(getName(item)).includes(word)));
}
