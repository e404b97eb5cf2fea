import { useState, type ReactNode } from 'react';

import { EventTimeFields } from './EventTimeFields';
import { Button } from '../../components/Button';
import { CollectionChoices } from '../../components/calendar/CollectionChoices';
import { FormScrollView } from '../../components/FormScrollView';
import { ScreenFrame } from '../../components/ScreenFrame';
import { ErrorText, TextField } from '../../components/TextField';
import { useHiddenCollectionIds } from '../../hooks/calendar/useHiddenCollections';
import { useCalendarMutation, useCalendars } from '../../hooks/calendar/useSchedule';
import { useConfirmAction } from '../../hooks/ui/useConfirmAction';
import { useFormDraft } from '../../hooks/ui/useFormDraft';
import { getDisplayTitle, getOccurrenceKey, type CalendarEvent } from '../../lib/calendar/event';
import {
  convertEventToForm,
  convertFormToFields,
  createEventForm,
  eventFormSchema,
  getEventChanges,
  getEventFormErrors,
} from '../../lib/calendar/eventForm';
import type { ScreenProps } from '../../navigation/types';
import { useServices } from '../../services/useServices';
import { AREA_ACCENTS } from '../../theme/palettes';
import { ThemeScope } from '../../theme/ThemeProvider';

/** Edits the event in the route, or adds one on the route's day. Closing without saving keeps the draft. */
export function EventEditorScreen({ navigation, route }: ScreenProps<'EventEditor'>): ReactNode {
  const { day, event } = route.params;
  const { canMoveEvents } = useServices().calendar;
  const { mutate, isPending, isError } = useCalendarMutation();
  const confirmAction = useConfirmAction();
  const hiddenIds = useHiddenCollectionIds();
  const [isSubmitted, setIsSubmitted] = useState(false);
  const [initialForm] = useState(() =>
    event ? convertEventToForm(event) : createEventForm(day, new Date()),
  );
  const {
    fields: form,
    updateFields,
    clearDraft,
  } = useFormDraft(`event/${event ? getOccurrenceKey(event) : day}`, eventFormSchema, initialForm);

  // Moving one occurrence to another calendar would move its whole series.
  const isCalendarFixed = event !== undefined && (!canMoveEvents || event.isRecurring);
  const calendars = (useCalendars().data ?? []).filter(({ id, isReadOnly }) =>
    isCalendarFixed ? id === event.calendarId : !isReadOnly,
  );
  const calendar =
    calendars.find(({ id }) => id === form.calendarId) ?? calendars.find(({ id }) => !hiddenIds.includes(id));
  const errors = getEventFormErrors(form, event);

  const finishEditing = (): void => {
    clearDraft();
    if (navigation.isFocused()) navigation.goBack();
  };
  const submitEvent = (): void => {
    setIsSubmitted(true);
    if (!calendar || Object.values(errors).some(Boolean)) return;
    const fields = convertFormToFields({ ...form, calendarId: calendar.id });
    const changes = event ? getEventChanges(event, fields) : fields;
    if (Object.keys(changes).length === 0) finishEditing();
    else
      mutate((source) =>
        (event ? source.updateEvent(event, changes) : source.addEvent(fields)).then(finishEditing),
      );
  };
  const deleteEvent = async (existing: CalendarEvent): Promise<void> => {
    const isConfirmed = await confirmAction({
      title: `Delete ${getDisplayTitle(existing)}?`,
      message: existing.isRecurring
        ? 'Only this one is deleted. The others in the series stay.'
        : 'It is deleted from everyone who shares this calendar.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) mutate((source) => source.deleteEvent(existing).then(finishEditing));
  };

  return (
    <ThemeScope accentName={AREA_ACCENTS.calendar}>
      <ScreenFrame
        title={event ? 'Edit event' : 'New event'}
        isSaving={isPending}
        onClose={() => navigation.goBack()}
        onSave={submitEvent}
      >
        <FormScrollView>
          <ErrorText
            message={isError ? 'Couldn’t save that change. What you typed is kept, so try again.' : null}
          />
          <TextField
            autoFocus={!event}
            label="Title"
            value={form.title}
            error={isSubmitted ? errors.title : null}
            onChangeText={(title) => updateFields({ title })}
          />
          <TextField
            label="Location"
            icon="map-marker-outline"
            placeholder="An address or place, for time to leave"
            value={form.location}
            error={errors.location}
            onChangeText={(location) => updateFields({ location })}
          />
          <EventTimeFields
            form={form}
            error={errors.end}
            footer={event?.isRecurring ? 'This event repeats. Changes apply to this one only.' : undefined}
            onChange={updateFields}
          />
          {calendars.length > 0 ? (
            <CollectionChoices
              title="Calendar"
              footer={isCalendarFixed ? 'This event can’t move to another calendar from here.' : undefined}
              collections={calendars}
              selectedId={calendar?.id ?? null}
              onSelect={(calendarId) => updateFields({ calendarId })}
            />
          ) : null}
          <ErrorText
            message={
              isSubmitted && !calendar
                ? 'Choose a calendar. If none is listed, add a calendar account in your device’s Settings.'
                : null
            }
          />
          {event ? (
            <Button
              label="Delete event"
              icon="trash-can-outline"
              variant="destructive"
              onPress={() => void deleteEvent(event)}
            />
          ) : null}
        </FormScrollView>
      </ScreenFrame>
    </ThemeScope>
  );
}
