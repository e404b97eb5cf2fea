import type { ReactNode } from 'react';

import { useReminderLists } from '../../hooks/reminders/useReminders';
import { CollectionChoices } from '../calendar/CollectionChoices';
import { ChoiceRow } from '../FieldRow';
import { Icon } from '../Icon';

export interface ListFilterProps {
  /** Null stands for every list. */
  selectedId: string | null;
  onSelect: (listId: string | null) => void;
}

export function ListFilterChoices({ selectedId, onSelect }: ListFilterProps): ReactNode {
  const { data: lists = [] } = useReminderLists();
  return (
    <CollectionChoices title="Show" collections={lists} selectedId={selectedId} onSelect={onSelect}>
      <ChoiceRow
        label="All lists"
        leading={<Icon name="format-list-bulleted" size={14} color="muted" />}
        isSelected={!lists.some(({ id }) => id === selectedId)}
        onPress={() => onSelect(null)}
      />
    </CollectionChoices>
  );
}
