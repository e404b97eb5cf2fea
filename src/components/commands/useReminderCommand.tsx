import { useResolveChoice } from './ChoiceSheet';
import { awaitService, useCommandRunner } from '../../hooks/commands/useCommandRunner';
import { useRequireAccess } from '../../hooks/commands/useRequireAccess';
import { useReminderMutation } from '../../hooks/reminders/useReminders';
import { useShowToast } from '../../hooks/ui/useShowToast';
import type { Collection } from '../../lib/calendar/event';
import type { CommandOfType } from '../../lib/commands/command';
import { matchReminderLists } from '../../lib/commands/matchReminderLists';
import type { Reminder } from '../../lib/reminders/reminder';
import { useServices } from '../../services/useServices';
import { useAppState } from '../../store/appState';
import { Icon } from '../Icon';

export function useReminderCommand(): (command: CommandOfType<'addReminder'>) => Promise<void> {
  const { reminders } = useServices();
  const { session, stores } = useAppState();
  const { mutateAsync } = useReminderMutation();
  const requireAccess = useRequireAccess();
  const resolveChoice = useResolveChoice();
  const runStage = useCommandRunner();
  const showToast = useShowToast();

  const deleteReminder = (reminder: Reminder): void =>
    runStage(async () => {
      await mutateAsync((source) =>
        awaitService(source.deleteReminder(reminder), 'Couldn’t remove that reminder.'),
      );
    });

  return async ({ title, listName, dueDate = null }) => {
    const addToList = async (list: Collection): Promise<void> => {
      await mutateAsync(async (source) => {
        const request = source.addReminder({ title, listId: list.id, dueDate });
        const reminder = await awaitService(request, 'Couldn’t add that reminder. Try again.');
        showToast({
          message: `Added “${title}” to ${list.title}`,
          action: { label: 'Undo', onPress: () => deleteReminder(reminder) },
        });
      });
    };

    await requireAccess('reminders');
    const lists = await awaitService(
      reminders.listReminderLists(),
      'Your reminder lists didn’t load. Try again.',
    );
    const hiddenIds =
      stores.calendarPreferences.findRecord(session.activeProfileId.getState())?.hiddenIds ?? [];
    await resolveChoice(
      {
        title: 'Add to which list?',
        items: matchReminderLists(lists, listName, hiddenIds),
        describeItem: (list) => ({
          label: list.title,
          leading: <Icon name="format-list-checks" tint={list.color} />,
        }),
        onChoose: addToList,
      },
      listName
        ? `There’s no list called “${listName}” to add to.`
        : 'Create a reminder list on the Calendar page first.',
    );
  };
}
