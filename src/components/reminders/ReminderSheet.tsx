import { useState, type ReactNode } from 'react';

import { ReminderListChoices, useWritableReminderLists } from './ReminderListChoices';
import { useHiddenCollectionIds } from '../../hooks/calendar/useHiddenCollections';
import { useReminderLists, useReminderMutation } from '../../hooks/reminders/useReminders';
import { useToday } from '../../hooks/time/useToday';
import { useConfirmAction } from '../../hooks/ui/useConfirmAction';
import { useFormDraft } from '../../hooks/ui/useFormDraft';
import { useCloseSheet } from '../../hooks/ui/useSheets';
import { getReminderTitleError, reminderFieldsSchema, type Reminder } from '../../lib/reminders/reminder';
import { normalizeText } from '../../lib/text';
import { getCalendarDate, getDayStart } from '../../lib/time/calendarDate';
import { useServices } from '../../services/useServices';
import { Button } from '../Button';
import { DateTimeInput } from '../DateTimeInput';
import { FieldRow } from '../FieldRow';
import { RowGroup } from '../RowGroup';
import { Sheet } from '../Sheet';
import { ErrorText, TextField } from '../TextField';
import { ToggleRow } from '../ToggleRow';

interface ReminderSheetProps {
  /** Absent for a new reminder. */
  reminder?: Reminder;
  preferredListId?: string | null;
}

export function ReminderSheet({ reminder, preferredListId }: ReminderSheetProps): ReactNode {
  const { canMoveReminders } = useServices().reminders;
  const { mutate, isPending, isError } = useReminderMutation();
  const confirmAction = useConfirmAction();
  const closeSheet = useCloseSheet();
  const today = useToday();
  const allLists = useReminderLists().data;
  const writableLists = useWritableReminderLists();
  const hiddenIds = useHiddenCollectionIds();
  const [isSubmitted, setIsSubmitted] = useState(false);
  const { fields, updateFields, clearDraft } = useFormDraft(
    `reminder/${reminder?.id ?? 'new'}`,
    reminderFieldsSchema,
    reminderFieldsSchema.parse(reminder ?? { title: '', listId: preferredListId ?? '', dueDate: null }),
  );

  const list =
    allLists?.find(({ id }) => id === fields.listId) ??
    writableLists.find(({ id }) => !hiddenIds.includes(id));
  const titleError = fields.title === reminder?.title ? null : getReminderTitleError(fields.title);

  const finishEditing = (): void => {
    clearDraft();
    closeSheet();
  };
  const submitReminder = (): void => {
    setIsSubmitted(true);
    if (titleError || !list || isPending) return;
    const savedFields = { ...fields, title: normalizeText(fields.title), listId: list.id };
    mutate((source) =>
      (reminder ? source.updateReminder(reminder, savedFields) : source.addReminder(savedFields)).then(
        finishEditing,
      ),
    );
  };
  const deleteReminder = async (existing: Reminder): Promise<void> => {
    const isConfirmed = await confirmAction({
      title: 'Delete this reminder?',
      message: existing.title,
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) mutate((source) => source.deleteReminder(existing).then(finishEditing));
  };

  return (
    <Sheet title={reminder ? 'Edit reminder' : 'New reminder'} isSaving={isPending} onSave={submitReminder}>
      <ErrorText
        message={isError ? 'Couldn’t save that change. What you typed is kept, so try again.' : null}
      />
      <TextField
        autoFocus={!reminder}
        label="Reminder"
        enterKeyHint="done"
        value={fields.title}
        error={isSubmitted ? titleError : null}
        onChangeText={(title) => updateFields({ title })}
        onSubmitEditing={submitReminder}
      />
      <RowGroup>
        <ToggleRow
          label="Due date"
          isOn={fields.dueDate !== null}
          onChange={(isOn) => updateFields({ dueDate: isOn ? today : null })}
        />
        {fields.dueDate === null ? null : (
          <FieldRow label="Due">
            <DateTimeInput
              label="Due"
              mode="date"
              value={getDayStart(fields.dueDate)}
              onChange={(date) => updateFields({ dueDate: getCalendarDate(date) })}
            />
          </FieldRow>
        )}
      </RowGroup>
      {reminder && !canMoveReminders ? (
        <RowGroup footer="To move it to another list, use the Reminders app.">
          <FieldRow label="List" value={list?.title} />
        </RowGroup>
      ) : (
        <ReminderListChoices selectedId={list?.id ?? null} onSelect={(listId) => updateFields({ listId })} />
      )}
      <ErrorText message={isSubmitted && !list ? 'Choose or create a list first.' : null} />
      {reminder ? (
        <Button
          label="Delete reminder"
          icon="trash-can-outline"
          variant="destructive"
          onPress={() => void deleteReminder(reminder)}
        />
      ) : null}
    </Sheet>
  );
}
