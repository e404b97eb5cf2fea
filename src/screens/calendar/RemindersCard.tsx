import { useState, type ReactNode } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { ResultPlaceholder, ViewCard } from './viewParts';
import { IconButton } from '../../components/IconButton';
import { AccessGate } from '../../components/permissions/AccessGate';
import { ListFilterChoices, type ListFilterProps } from '../../components/reminders/ListFilterChoices';
import { ReminderRow } from '../../components/reminders/ReminderRow';
import { ReminderSheet } from '../../components/reminders/ReminderSheet';
import { Sheet } from '../../components/Sheet';
import { StateMessage } from '../../components/StateCard';
import { useReminderLists, useReminders } from '../../hooks/reminders/useReminders';
import { useCloseSheet, useOpenSheet } from '../../hooks/ui/useSheets';

function ListFilterSheet({ selectedId, onSelect }: ListFilterProps): ReactNode {
  const closeSheet = useCloseSheet();
  const selectList = (listId: string | null): void => {
    closeSheet();
    onSelect(listId);
  };
  return (
    <Sheet title="Choose a list">
      <ListFilterChoices selectedId={selectedId} onSelect={selectList} />
    </Sheet>
  );
}

function ReminderList(): ReactNode {
  const openSheet = useOpenSheet();
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const list = useReminderLists().data?.find(({ id }) => id === selectedId);
  const listId = list?.id ?? null;
  const reminders = useReminders(listId);

  const actions = (
    <>
      <IconButton
        icon="format-list-bulleted"
        label="Choose a list"
        variant="plain"
        onPress={() => openSheet(<ListFilterSheet selectedId={listId} onSelect={setSelectedId} />)}
      />
      <IconButton
        icon="plus"
        label="Add reminder"
        onPress={() => openSheet(<ReminderSheet preferredListId={listId} />)}
      />
    </>
  );

  return (
    <ViewCard title={list?.title ?? 'Reminders'} actions={actions}>
      {reminders.data ? (
        <FlatList
          data={reminders.data}
          renderItem={({ item }) => <ReminderRow reminder={item} />}
          windowSize={3}
          showsVerticalScrollIndicator={false}
          contentContainerStyle={styles.list}
          ListEmptyComponent={
            <StateMessage icon="check-all" title="All done" message="Add a reminder with the plus button." />
          }
        />
      ) : (
        <ResultPlaceholder result={reminders} subject="reminders" />
      )}
    </ViewCard>
  );
}

export function RemindersCard(): ReactNode {
  return (
    <AccessGate
      permission="reminders"
      pageId="calendar"
      icon="format-list-checks"
      title="See your lists here"
      message="Sconce needs access to show and add reminders."
    >
      <ReminderList />
    </AccessGate>
  );
}

const styles = StyleSheet.create({ list: { flexGrow: 1, paddingLeft: 1 } });
