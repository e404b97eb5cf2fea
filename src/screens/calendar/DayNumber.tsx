import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '../../components/Text';
import { getDayStart, type CalendarDate } from '../../lib/time/calendarDate';
import { useTheme } from '../../theme/ThemeProvider';
import { RADIUS } from '../../theme/tokens';

export const DAY_NUMBER_SIZE = 32;

interface DayNumberProps {
  day: CalendarDate;
  isToday: boolean;
  isSelected?: boolean;
  isMuted?: boolean;
}

export function DayNumber({ day, isToday, isSelected = false, isMuted = false }: DayNumberProps): ReactNode {
  const { colors } = useTheme();
  const plainColor = isMuted ? 'muted' : 'text';
  return (
    <View
      style={[
        styles.disc,
        {
          backgroundColor: isToday ? colors.accent : 'transparent',
          borderColor: isSelected ? colors.accent : 'transparent',
        },
      ]}
    >
      <Text
        variant="detail"
        weight={isToday ? 'semibold' : 'medium'}
        color={isToday ? 'inverse' : plainColor}
      >
        {getDayStart(day).getDate()}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    width: DAY_NUMBER_SIZE,
    height: DAY_NUMBER_SIZE,
    borderWidth: 2,
    borderRadius: RADIUS.pill,
  },
});
