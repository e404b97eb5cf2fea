import { useIsMutating, useQueryClient } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';

import { Button } from '../../components/Button';
import {
  ReminderListChoices,
  useWritableReminderLists,
} from '../../components/reminders/ReminderListChoices';
import { RetryButton } from '../../components/RetryButton';
import { Sheet } from '../../components/Sheet';
import { SkeletonRows } from '../../components/Skeleton';
import { StateMessage } from '../../components/StateCard';
import { ErrorText } from '../../components/TextField';
import { useAccessStatus, useResolveAccess } from '../../hooks/permissions/usePermissions';
import {
  REMINDER_MUTATION_FILTER,
  useReminderLists,
  useReminderMutation,
} from '../../hooks/reminders/useReminders';
import { useCloseSheet } from '../../hooks/ui/useSheets';
import { useShowToast } from '../../hooks/ui/useShowToast';
import { hasAccess } from '../../lib/permissions/access';
import { describeListAddition, selectMissingTitles } from '../../lib/recipes/shoppingList';
import type { ReminderSource } from '../../services/calendar';
import { applyTimeout } from '../../services/timeout';

const SHOPPING_LIST_PATTERN = /shop|grocer/i;

interface AddToListProps {
  titles: string[];
  onAdded: () => void;
}

/** Reads the list first, so a retry adds only what an earlier attempt did not. Resolves to the number added. */
async function addMissingReminders(
  source: ReminderSource,
  listId: string,
  titles: string[],
): Promise<number> {
  const reminders = (await applyTimeout(source.listReminders())).filter(
    (reminder) => reminder.listId === listId,
  );
  const missingTitles = selectMissingTitles(
    titles,
    reminders.map(({ title }) => title),
  );
  for (const title of missingTitles) await applyTimeout(source.addReminder({ title, listId, dueDate: null }));
  return missingTitles.length;
}

function AddToListForm({ titles, onAdded }: AddToListProps): ReactNode {
  const listsResult = useReminderLists();
  const lists = useWritableReminderLists();
  const { mutate, isError } = useReminderMutation<number>();
  const closeSheet = useCloseSheet();
  const showToast = useShowToast();
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const queryClient = useQueryClient();
  // Includes the writes of a sheet that was dismissed before they finished.
  const isPending = useIsMutating(REMINDER_MUTATION_FILTER) > 0;
  const list =
    lists.find(({ id }) => id === selectedId) ??
    lists.find(({ title }) => SHOPPING_LIST_PATTERN.test(title)) ??
    lists[0];

  const submitTitles = (): void => {
    // `isPending` changes only with the next render, which a second tap can precede.
    if (!list || queryClient.isMutating(REMINDER_MUTATION_FILTER) > 0) return;
    mutate((source) => addMissingReminders(source, list.id, titles), {
      onSuccess: (addedCount) => {
        showToast({ message: describeListAddition(addedCount, titles.length, list.title) });
        closeSheet();
        onAdded();
      },
    });
  };

  if (!listsResult.data) {
    return listsResult.isError ? (
      <StateMessage
        icon="alert-circle-outline"
        title="Lists unavailable"
        message="Your reminder lists didn’t load."
      >
        <RetryButton onPress={listsResult.retryRequest} />
      </StateMessage>
    ) : (
      <SkeletonRows rowCount={2} />
    );
  }
  return (
    <>
      <ReminderListChoices selectedId={list?.id ?? null} onSelect={setSelectedId} />
      <ErrorText
        message={isError ? 'Couldn’t add everything. Try again: nothing will be added twice.' : null}
      />
      <Button
        isLarge
        label={titles.length === 1 ? 'Add 1 ingredient' : `Add ${titles.length} ingredients`}
        variant="primary"
        disabled={!list}
        isBusy={isPending}
        onPress={submitTitles}
      />
    </>
  );
}

export function AddToListSheet(props: AddToListProps): ReactNode {
  const status = useAccessStatus('reminders');
  const resolveAccess = useResolveAccess('reminders');
  return (
    <Sheet title="Add to list">
      {status === undefined || hasAccess(status) ? (
        <AddToListForm {...props} />
      ) : (
        <StateMessage
          icon="format-list-checks"
          title="Shop from your lists"
          message="Sconce needs access to your reminders to add ingredients."
        >
          <Button label="Allow access in Settings" variant="primary" onPress={resolveAccess} />
        </StateMessage>
      )}
    </Sheet>
  );
}
