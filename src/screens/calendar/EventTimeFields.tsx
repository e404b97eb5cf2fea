import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { DateTimeInput } from '../../components/DateTimeInput';
import { FieldRow } from '../../components/FieldRow';
import { RowGroup } from '../../components/RowGroup';
import { ErrorText } from '../../components/TextField';
import { ToggleRow } from '../../components/ToggleRow';
import type { EventForm } from '../../lib/calendar/eventForm';
import { SPACING } from '../../theme/tokens';

interface EventTimeFieldsProps {
  form: EventForm;
  error: string | null;
  footer: string | undefined;
  onChange: (patch: Partial<EventForm>) => void;
}

export function EventTimeFields({
  form: { isAllDay, start, end },
  error,
  footer,
  onChange,
}: EventTimeFieldsProps): ReactNode {
  const renderRow = (label: string, time: number, setTime: (time: number) => void): ReactNode => {
    const inputProps = { value: new Date(time), onChange: (date: Date) => setTime(date.getTime()) };
    return (
      <FieldRow label={label}>
        <View style={styles.inputs}>
          <DateTimeInput label={`${label} date`} mode="date" {...inputProps} />
          {isAllDay ? null : <DateTimeInput label={`${label} time`} mode="time" {...inputProps} />}
        </View>
      </FieldRow>
    );
  };

  return (
    <View style={styles.fields}>
      <RowGroup footer={footer}>
        <ToggleRow label="All day" isOn={isAllDay} onChange={(isOn) => onChange({ isAllDay: isOn })} />
        {renderRow('Start', start, (time) => onChange({ start: time, end: time + Math.max(0, end - start) }))}
        {renderRow('End', end, (time) => onChange({ end: time }))}
      </RowGroup>
      <ErrorText message={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { gap: SPACING.sm },
  inputs: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', gap: 6, maxWidth: '78%' },
});
