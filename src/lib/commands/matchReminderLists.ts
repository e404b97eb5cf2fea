import { matchNames } from './matchNames';
import type { Collection } from '../calendar/event';

function removeListSuffix(name: string): string {
  return name.replace(/ list$/i, '');
}

/** Returns the writable `lists` called `listName`. Without a name, the first that is not in `hiddenIds`, if any. */
export function matchReminderLists(
  lists: readonly Collection[],
  listName: string | undefined,
  hiddenIds: readonly string[],
): Collection[] {
  const writableLists = lists.filter(({ isReadOnly }) => !isReadOnly);
  if (listName)
    return matchNames(writableLists, removeListSuffix(listName), ({ title }) => removeListSuffix(title));
  const defaultList = writableLists.find(({ id }) => !hiddenIds.includes(id));
  return defaultList ? [defaultList] : writableLists;
}
