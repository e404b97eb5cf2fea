import { useState, type ReactNode } from 'react';

import { useReminderLists, useReminderMutation } from '../../hooks/reminders/useReminders';
import { useCloseSheet, useOpenSheet } from '../../hooks/ui/useSheets';
import type { Collection } from '../../lib/calendar/event';
import { MAX_NAME_LENGTH } from '../../lib/limits';
import { foldText, getLengthError, normalizeText } from '../../lib/text';
import { CollectionChoices } from '../calendar/CollectionChoices';
import { ActionRow } from '../FieldRow';
import { Icon } from '../Icon';
import { Sheet } from '../Sheet';
import { TextField } from '../TextField';

export function useWritableReminderLists(): Collection[] {
  return (useReminderLists().data ?? []).filter(({ isReadOnly }) => !isReadOnly);
}

/** Creates a list. A name that is already taken selects that list. */
function NewListSheet({ onCreate }: { onCreate: (listId: string) => void }): ReactNode {
  const lists = useWritableReminderLists();
  const { mutate, isPending, isError } = useReminderMutation<Collection>();
  const closeSheet = useCloseSheet();
  const [title, setTitle] = useState('');
  const [isSubmitted, setIsSubmitted] = useState(false);
  const titleError = title.trim() === '' ? 'Enter a name.' : getLengthError(title, MAX_NAME_LENGTH);
  const error = titleError ?? (isError ? 'Couldn’t create the list. Try again.' : null);

  const selectList = ({ id }: Collection): void => {
    closeSheet();
    onCreate(id);
  };
  const submitList = (): void => {
    setIsSubmitted(true);
    const existingList = lists.find((list) => foldText(list.title) === foldText(title));
    if (existingList) selectList(existingList);
    else if (!titleError && !isPending)
      mutate((source) => source.createList(normalizeText(title)), { onSuccess: selectList });
  };

  return (
    <Sheet title="New list" isSaving={isPending} onSave={submitList}>
      <TextField
        autoFocus
        label="List name"
        value={title}
        error={isSubmitted ? error : null}
        onChangeText={setTitle}
        onSubmitEditing={submitList}
      />
    </Sheet>
  );
}

interface ReminderListChoicesProps {
  selectedId: string | null;
  onSelect: (listId: string) => void;
}

/** The lists that accept reminders, and a row that creates one. */
export function ReminderListChoices({ selectedId, onSelect }: ReminderListChoicesProps): ReactNode {
  const lists = useWritableReminderLists();
  const openSheet = useOpenSheet();
  return (
    <CollectionChoices title="List" collections={lists} selectedId={selectedId} onSelect={onSelect}>
      <ActionRow
        label="New list"
        labelColor="accent"
        leading={<Icon name="plus" size={16} color="accent" />}
        onPress={() => openSheet(<NewListSheet onCreate={onSelect} />)}
      />
    </CollectionChoices>
  );
}
