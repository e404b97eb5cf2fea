import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLocale } from '../../hooks/settings/useLocale';
import { getClockParts } from '../../lib/time/format';
import type { ColorRole } from '../../theme/themes';
import { Text } from '../Text';

/** A time of day in large numerals, with a smaller AM or PM. */
export function TimeNumerals({
  time,
  size,
  color,
}: {
  time: Date;
  size: number;
  color?: ColorRole;
}): ReactNode {
  const { hours, minutes, period } = getClockParts(time, useLocale());
  return (
    <View style={styles.row}>
      <Text
        variant="numeral"
        size={size}
        color={color}
      >{`${period ? hours : hours.padStart(2, '0')}:${minutes}`}</Text>
      {period ? (
        <Text color="muted" size={Math.max(13, size * 0.3)}>
          {period}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row', alignItems: 'baseline', gap: 4 } });
