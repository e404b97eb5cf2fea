import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { Button } from '../../components/Button';
import { ColorDot } from '../../components/calendar/ColorMarks';
import { FieldRow } from '../../components/FieldRow';
import { Icon } from '../../components/Icon';
import { useChildLockGuard } from '../../components/pin/usePinGuards';
import { RowGroup } from '../../components/RowGroup';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { useLocale } from '../../hooks/settings/useLocale';
import { useCloseSheet } from '../../hooks/ui/useSheets';
import { useShowToast } from '../../hooks/ui/useShowToast';
import type { DayEntry, EventCopy } from '../../lib/calendar/dayEntries';
import { describeTiming } from '../../lib/calendar/descriptions';
import { getDisplayTitle } from '../../lib/calendar/event';
import type { CalendarDate } from '../../lib/time/calendarDate';
import { useServices } from '../../services/useServices';
import { useSession } from '../../store/appState';

function CalendarCopyRow({ event, calendar, day }: EventCopy & { day: CalendarDate }): ReactNode {
  const source = useServices().calendar;
  const { systemUi } = useSession();
  const navigation = useNavigation();
  const requireChildLock = useChildLockGuard();
  const closeSheet = useCloseSheet();
  const showToast = useShowToast();
  const needsSystemEditor = event.isRecurring && !source.canEditOccurrences;

  const editEvent = (): void => {
    closeSheet();
    if (needsSystemEditor)
      systemUi
        .trackRequest(source.openSystemEditor(event))
        .catch(() => showToast({ message: 'Couldn’t open a calendar app.' }));
    else navigation.navigate('EventEditor', { day, event });
  };

  const editNote = needsSystemEditor ? 'Opens in your calendar app' : undefined;
  return (
    <FieldRow
      label={calendar.title}
      detail={calendar.isReadOnly ? 'This calendar is read-only' : editNote}
      leading={<ColorDot color={calendar.color} />}
    >
      {calendar.isReadOnly ? null : (
        <Button
          label="Edit"
          aria-label={`Edit in ${calendar.title}`}
          variant="tinted"
          onPress={() => requireChildLock(editEvent)}
        />
      )}
    </FieldRow>
  );
}

export function EventDetailSheet({ entry: { event, copies, day } }: { entry: DayEntry }): ReactNode {
  const locale = useLocale();
  return (
    <Sheet title="Event">
      <Text variant="title">{getDisplayTitle(event)}</Text>
      <RowGroup>
        <FieldRow
          label={describeTiming(event.timing, locale)}
          detail={event.isRecurring ? 'Repeats' : undefined}
          leading={<Icon name="clock-outline" color="muted" />}
        />
        {event.location === '' ? null : (
          <FieldRow label={event.location} leading={<Icon name="map-marker-outline" color="muted" />} />
        )}
      </RowGroup>
      <RowGroup title={copies.length === 1 ? 'Calendar' : 'Calendars'}>
        {copies.map((copy) => (
          <CalendarCopyRow key={copy.event.id} {...copy} day={day} />
        ))}
      </RowGroup>
    </Sheet>
  );
}
