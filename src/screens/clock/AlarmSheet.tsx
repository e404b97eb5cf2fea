import { useState, type ReactNode } from 'react';

import { RepeatDayPicker } from './RepeatDayPicker';
import { Button } from '../../components/Button';
import { DateTimeInput } from '../../components/DateTimeInput';
import { ChoiceRow, FieldRow } from '../../components/FieldRow';
import { Icon } from '../../components/Icon';
import { RowGroup, FieldSection } from '../../components/RowGroup';
import { Sheet } from '../../components/Sheet';
import { ErrorText, TextField } from '../../components/TextField';
import { DEFAULT_ALARM_FIELDS, useAlarmEdits, useSaveAlarm } from '../../hooks/clock/useAlarms';
import { useSoundPreview } from '../../hooks/clock/useSoundPreview';
import { useLocale } from '../../hooks/settings/useLocale';
import { useNow } from '../../hooks/time/useNow';
import { useFormDraft } from '../../hooks/ui/useFormDraft';
import { useCloseSheet } from '../../hooks/ui/useSheets';
import { alarmFieldsSchema, getNextOccurrence, type Alarm } from '../../lib/clock/alarm';
import { formatRepeatDays, formatTimeUntilRing } from '../../lib/clock/clockFormat';
import { SOUND_IDS } from '../../lib/clock/identifiers';
import { resolveSoundId, SOUND_NAMES } from '../../lib/clock/sounds';
import { MAX_NAME_LENGTH } from '../../lib/limits';
import { getLengthError } from '../../lib/text';
import { getTimeOfDay, parseTimeOfDay } from '../../lib/time/timeOfDay';

/** Edits `alarm`, or adds one. Saving turns it on; closing without saving keeps the draft. */
export function AlarmSheet({ alarm }: { alarm?: Alarm }): ReactNode {
  const now = useNow();
  const locale = useLocale();
  const saveAlarm = useSaveAlarm();
  const { deleteAlarm } = useAlarmEdits();
  const closeSheet = useCloseSheet();
  const [playingSoundId, previewSound] = useSoundPreview();
  const [saveError, setSaveError] = useState<string | null>(null);
  const { fields, updateFields, clearDraft } = useFormDraft(
    `alarm/${alarm?.id ?? 'new'}`,
    alarmFieldsSchema,
    alarmFieldsSchema.parse(alarm ?? DEFAULT_ALARM_FIELDS),
  );
  const labelError = getLengthError(fields.label, MAX_NAME_LENGTH);
  const ringTime = getNextOccurrence(fields, now);

  const finishEditing = (): void => {
    clearDraft();
    closeSheet();
  };
  const submitAlarm = (): void => {
    if (labelError) return;
    const { error } = saveAlarm(fields, alarm?.id);
    if (error) setSaveError(error);
    else finishEditing();
  };
  const removeAlarm = (existingAlarm: Alarm): void => {
    deleteAlarm(existingAlarm);
    finishEditing();
  };

  return (
    <Sheet title={alarm ? 'Edit alarm' : 'New alarm'} onSave={submitAlarm}>
      <ErrorText message={saveError} />
      <RowGroup>
        <FieldRow label="Time" detail={ringTime ? formatTimeUntilRing(ringTime, now) : undefined}>
          <DateTimeInput
            label="Time"
            mode="time"
            value={parseTimeOfDay(fields.time)}
            onChange={(value) => updateFields({ time: getTimeOfDay(value) })}
          />
        </FieldRow>
      </RowGroup>
      <FieldSection title={`Repeat: ${formatRepeatDays(fields.repeatDays, locale)}`}>
        <RepeatDayPicker
          repeatDays={fields.repeatDays}
          onChange={(repeatDays) => updateFields({ repeatDays })}
        />
      </FieldSection>
      <TextField
        label="Label"
        placeholder="Alarm"
        returnKeyType="done"
        value={fields.label}
        error={labelError}
        onChangeText={(label) => updateFields({ label })}
      />
      <RowGroup title="Sound">
        {SOUND_IDS.map((soundId) => (
          <ChoiceRow
            key={soundId}
            label={SOUND_NAMES[soundId]}
            leading={
              <Icon name={soundId === playingSoundId ? 'volume-high' : 'play-circle-outline'} color="muted" />
            }
            isSelected={soundId === resolveSoundId(fields.sound)}
            onPress={() => {
              updateFields({ sound: soundId });
              previewSound(soundId);
            }}
          />
        ))}
      </RowGroup>
      {alarm ? (
        <Button
          label="Delete alarm"
          icon="trash-can-outline"
          variant="destructive"
          onPress={() => removeAlarm(alarm)}
        />
      ) : null}
    </Sheet>
  );
}
