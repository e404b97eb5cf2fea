import { useMutation, useQueryClient, type UseMutationResult } from '@tanstack/react-query';

import type { Collection } from '../../lib/calendar/event';
import { sortReminders, type Reminder } from '../../lib/reminders/reminder';
import type { ReminderSource } from '../../services/calendar';
import { useServices } from '../../services/useServices';
import { useHiddenCollectionIds } from '../calendar/useHiddenCollections';
import { usePolledQuery, type PolledResult } from '../system/usePolledQuery';
import { useShowToast } from '../ui/useShowToast';

const QUERY_KEY_ROOT = 'reminders';
const ITEMS_QUERY_KEY = [QUERY_KEY_ROOT, 'items'];
export const REMINDER_MUTATION_FILTER = { mutationKey: [QUERY_KEY_ROOT] };

export function useReminderLists(): PolledResult<Collection[]> {
  const { reminders } = useServices();
  return usePolledQuery('reminders', [QUERY_KEY_ROOT, 'lists'], reminders.listReminderLists);
}

/** Returns the reminders of `listId`, or of every list that the active profile shows if it is null. */
export function useReminders(listId: string | null): PolledResult<Reminder[]> {
  const { reminders } = useServices();
  const hiddenIds = useHiddenCollectionIds();
  const result = usePolledQuery('reminders', ITEMS_QUERY_KEY, async () =>
    sortReminders(await reminders.listReminders()),
  );
  const data = result.data?.filter((reminder) =>
    listId === null ? !hiddenIds.includes(reminder.listId) : reminder.listId === listId,
  );
  return { ...result, data };
}

/** Applies a change to the reminder source, and then refreshes every view of it. */
export function useReminderMutation<Result = unknown>(): UseMutationResult<
  Result,
  Error,
  (source: ReminderSource) => Promise<Result>
> {
  const { reminders } = useServices();
  const queryClient = useQueryClient();
  return useMutation({
    ...REMINDER_MUTATION_FILTER,
    mutationFn: (applyChange) => applyChange(reminders),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: [QUERY_KEY_ROOT] }),
  });
}

/** A ticked reminder stays in its row until the next refresh, so the row under a second tap is the same one. */
export function useToggleReminder(): (reminder: Reminder) => void {
  const { reminders, haptics } = useServices();
  const queryClient = useQueryClient();
  const showToast = useShowToast();

  const markCompleted = ({ id }: Reminder, isCompleted: boolean): void => {
    void queryClient.cancelQueries({ queryKey: ITEMS_QUERY_KEY });
    queryClient.setQueryData<Reminder[]>(ITEMS_QUERY_KEY, (items) =>
      items?.map((item) => (item.id === id ? { ...item, isCompleted } : item)),
    );
  };

  const saveCompletion = async (reminder: Reminder, isCompleted: boolean): Promise<void> => {
    markCompleted(reminder, isCompleted);
    try {
      await reminders.setCompleted(reminder, isCompleted);
    } catch {
      markCompleted(reminder, !isCompleted);
      showToast({ message: 'Couldn’t update that reminder. Try again.' });
      return;
    }
    if (!isCompleted) await queryClient.invalidateQueries({ queryKey: ITEMS_QUERY_KEY });
  };

  return (reminder) => {
    haptics.playEffect('toggle');
    if (!reminder.isCompleted)
      showToast({
        message: 'Ticked off',
        action: { label: 'Undo', onPress: () => void saveCompletion(reminder, false) },
      });
    void saveCompletion(reminder, !reminder.isCompleted);
  };
}
