import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { TimerDigits } from './TimerDigits';
import type { Timer } from '../../lib/clock/timer';
import { useTheme } from '../../theme/ThemeProvider';
import { Text } from '../Text';

const MAX_LABEL_WIDTH = 165;

/** The text of a chip, such as "Eggs · 4:12 +2". */
export function TimerSummary({ timer, otherCount }: { timer: Timer; otherCount: number }): ReactNode {
  const { fontScale } = useTheme();
  return (
    <View style={styles.summary}>
      {timer.label ? (
        <>
          <Text
            weight="medium"
            numberOfLines={1}
            style={[styles.label, { maxWidth: MAX_LABEL_WIDTH * fontScale }]}
          >
            {timer.label}
          </Text>
          <Text aria-hidden color="muted">
            ·
          </Text>
        </>
      ) : null}
      <TimerDigits timer={timer} weight="medium" />
      {otherCount > 0 ? <Text color="muted">{`+${otherCount}`}</Text> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', gap: 6 },
  label: { flexShrink: 1 },
});
