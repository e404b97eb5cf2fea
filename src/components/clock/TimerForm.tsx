import { useState, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { z } from 'zod';

import { NumberWheel, WHEEL_ROW_HEIGHT } from './NumberWheel';
import { useStartTimer } from '../../hooks/clock/useTimers';
import { useFormDraft } from '../../hooks/ui/useFormDraft';
import { useShowToast } from '../../hooks/ui/useShowToast';
import { describeDuration } from '../../lib/clock/clockFormat';
import { TIMER_PRESETS_SEC } from '../../lib/clock/timer';
import { MAX_NAME_LENGTH } from '../../lib/limits';
import { getLengthError } from '../../lib/text';
import { useTheme } from '../../theme/ThemeProvider';
import { RADIUS, SPACING } from '../../theme/tokens';
import { Button } from '../Button';
import { TextField } from '../TextField';

const draftSchema = z.object({ label: z.string() });

interface TimerFormProps {
  /** Puts the wheels beside the other controls. */
  isWide?: boolean;
  initialLabel?: string;
  onStarted?: () => void;
}

/** A preset starts a timer at once; Start uses the wheels. Both take the label. */
export function TimerForm({ isWide = false, initialLabel = '', onStarted }: TimerFormProps): ReactNode {
  const { colors } = useTheme();
  const startTimer = useStartTimer();
  const showToast = useShowToast();
  const [hours, setHours] = useState(0);
  const [minutes, setMinutes] = useState(10);
  const [seconds, setSeconds] = useState(0);
  const { fields, updateFields, clearDraft } = useFormDraft(`timer/new${initialLabel}`, draftSchema, {
    label: initialLabel,
  });

  const submitTimer = (durationSec: number): void => {
    const { error } = startTimer(durationSec, fields.label);
    Keyboard.dismiss();
    if (error) {
      showToast({ message: error });
      return;
    }
    updateFields({ label: '' });
    clearDraft();
    onStarted?.();
  };

  const wheels = (
    <View style={[styles.wheels, isWide ? styles.half : null]}>
      <View style={[styles.selectionBand, { backgroundColor: colors.control }]} />
      <NumberWheel label="Hours" unit="h" maximum={23} value={hours} onChange={setHours} />
      <NumberWheel label="Minutes" unit="min" maximum={59} value={minutes} onChange={setMinutes} />
      <NumberWheel label="Seconds" unit="s" maximum={59} value={seconds} onChange={setSeconds} />
    </View>
  );

  return (
    <View style={styles.form}>
      {isWide ? wheels : null}
      <View style={styles.controls}>
        <View style={styles.presets}>
          {TIMER_PRESETS_SEC.map((durationSec) => (
            <Button
              key={durationSec}
              label={describeDuration(durationSec)}
              accessibilityHint="Starts a timer"
              style={styles.preset}
              onPress={() => submitTimer(durationSec)}
            />
          ))}
        </View>
        {isWide ? null : wheels}
        <TextField
          isLabelHidden
          label="Label"
          icon="tag-outline"
          placeholder="Label, such as Pasta"
          returnKeyType="done"
          value={fields.label}
          error={getLengthError(fields.label, MAX_NAME_LENGTH)}
          onChangeText={(label) => updateFields({ label })}
        />
        <Button
          label="Start"
          variant="primary"
          isLarge
          onPress={() => submitTimer(hours * 3600 + minutes * 60 + seconds)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  form: { flexGrow: 1, flexDirection: 'row', gap: SPACING.lg },
  half: { flex: 1 },
  controls: { flex: 1, justifyContent: 'space-between', gap: SPACING.md },
  presets: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  preset: {
    flexBasis: '30%',
    flexGrow: 1,
    minHeight: 50,
    paddingHorizontal: 0,
    borderRadius: RADIUS.control,
  },
  wheels: { flexDirection: 'row', alignItems: 'center' },
  selectionBand: {
    position: 'absolute',
    left: 0,
    right: 0,
    height: WHEEL_ROW_HEIGHT,
    borderRadius: RADIUS.control,
  },
});
