import type { ReactNode } from 'react';

import { ColorDot } from '../../components/calendar/ColorMarks';
import { FieldRow } from '../../components/FieldRow';
import { RowGroup } from '../../components/RowGroup';
import { Sheet } from '../../components/Sheet';
import { ToggleRow } from '../../components/ToggleRow';
import { useHiddenCollectionIds, useSetCollectionVisible } from '../../hooks/calendar/useHiddenCollections';
import { useCalendars } from '../../hooks/calendar/useSchedule';
import { useActiveProfile } from '../../hooks/profiles/useActiveProfile';
import { useReminderLists } from '../../hooks/reminders/useReminders';
import type { Collection } from '../../lib/calendar/event';

interface CollectionTogglesProps {
  title: string;
  footer?: string;
  collections: Collection[] | undefined;
}

function CollectionToggles({ collections = [], ...groupProps }: CollectionTogglesProps): ReactNode {
  const hiddenIds = useHiddenCollectionIds();
  const setCollectionVisible = useSetCollectionVisible();
  return (
    <RowGroup {...groupProps}>
      {collections.map(({ id, title, color }) => (
        <ToggleRow
          key={id}
          label={title}
          leading={<ColorDot color={color} />}
          isOn={!hiddenIds.includes(id)}
          onChange={(isOn) => setCollectionVisible(id, isOn)}
        />
      ))}
      {collections.length === 0 ? <FieldRow label="None available" labelColor="muted" /> : null}
    </RowGroup>
  );
}

export function CollectionsSheet(): ReactNode {
  const { name } = useActiveProfile();
  const calendars = useCalendars();
  const lists = useReminderLists();
  return (
    <Sheet title="Calendars and lists">
      <CollectionToggles title="Calendars" collections={calendars.data} />
      <CollectionToggles
        title="Reminder lists"
        collections={lists.data}
        footer={`These choices belong to ${name}.`}
      />
    </Sheet>
  );
}
