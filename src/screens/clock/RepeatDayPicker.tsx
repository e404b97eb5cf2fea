import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useLocale } from '../../hooks/settings/useLocale';
import { DAYS_OF_WEEK } from '../../lib/clock/alarm';
import { formatDayOfWeek } from '../../lib/clock/clockFormat';
import { useTheme } from '../../theme/ThemeProvider';
import { RADIUS, SPACING, TOUCH_TARGET_SIZE } from '../../theme/tokens';

interface RepeatDayPickerProps {
  repeatDays: readonly number[];
  onChange: (repeatDays: number[]) => void;
}

export function RepeatDayPicker({ repeatDays, onChange }: RepeatDayPickerProps): ReactNode {
  const { colors } = useTheme();
  const locale = useLocale();
  return (
    <View style={styles.row}>
      {DAYS_OF_WEEK.map((day) => {
        const isChecked = repeatDays.includes(day);
        return (
          <Touchable
            key={day}
            role="checkbox"
            aria-label={formatDayOfWeek(day, 'weekday', locale)}
            aria-checked={isChecked}
            style={[styles.day, { backgroundColor: isChecked ? colors.accent : colors.control }]}
            onPress={() =>
              onChange(isChecked ? repeatDays.filter((other) => other !== day) : [...repeatDays, day])
            }
          >
            <Text size={15} weight="medium" color={isChecked ? 'inverse' : 'text'} numberOfLines={1}>
              {formatDayOfWeek(day, 'shortWeekday', locale)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.xs },
  day: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: TOUCH_TARGET_SIZE,
    borderRadius: RADIUS.control,
  },
});
