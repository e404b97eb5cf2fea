import { isValid } from 'date-fns/isValid';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import { useState, type ReactNode } from 'react';

import { Sheet } from '../../src/components/Sheet';
import { TextField } from '../../src/components/TextField';
import { useCloseSheet, useOpenSheet } from '../../src/hooks/ui/useSheets';
import type { DateTimePickerProps } from '../../src/services/nativeViews';

const PATTERNS = { date: 'yyyy-MM-dd', time: 'HH:mm' };

function DateTimeSheet({ label, mode, value, onChange }: DateTimePickerProps): ReactNode {
  const closeSheet = useCloseSheet();
  const [texts, setTexts] = useState({
    date: lightFormat(value, PATTERNS.date),
    time: lightFormat(value, PATTERNS.time),
  });
  const typedValue = parseISO(`${texts.date}T${texts.time}`);

  const submitValue = (): void => {
    if (!isValid(typedValue)) return;
    closeSheet();
    onChange(typedValue);
  };

  return (
    <Sheet title={label} onSave={submitValue}>
      <TextField
        autoFocus
        label="System picker stand-in"
        value={texts[mode]}
        error={isValid(typedValue) ? null : `Use the form ${PATTERNS[mode]}.`}
        onChangeText={(text) => setTexts({ ...texts, [mode]: text })}
        onSubmitEditing={submitValue}
      />
    </Sheet>
  );
}

/** Stands in for the system's date and time picker, which renders nothing in a browser. */
export function TypedDateTimePicker(props: DateTimePickerProps): ReactNode {
  const openSheet = useOpenSheet();
  return props.renderTrigger(() => openSheet(<DateTimeSheet {...props} />));
}
