import { foldText } from '../text';

/**
 * Returns the `titles` that are not yet in `existingTitles`. Each existing title accounts for one occurrence,
 * because a recipe can list the same ingredient twice.
 */
export function selectMissingTitles(titles: readonly string[], existingTitles: readonly string[]): string[] {
  const unmatchedKeys = existingTitles.map(foldText);
  return titles.filter((title) => {
    const index = unmatchedKeys.indexOf(foldText(title));
    if (index >= 0) unmatchedKeys.splice(index, 1);
    return index < 0;
  });
}

export function describeListAddition(addedCount: number, requestedCount: number, listTitle: string): string {
  if (addedCount === 0) return `Already on ${listTitle}`;
  const summary = `Added ${addedCount} to ${listTitle}`;
  return addedCount < requestedCount ? `${summary}, ${requestedCount - addedCount} already there` : summary;
}
