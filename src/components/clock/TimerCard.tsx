import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { TimerDial } from './TimerDial';
import { TimerToggleButton } from './TimerToggleButton';
import { useCancelTimer } from '../../hooks/clock/useTimers';
import { extendTimer, getTimerTitle, runTimerFromStart, type Timer } from '../../lib/clock/timer';
import type { Size } from '../../lib/geometry';
import { useStores } from '../../store/appState';
import { transitionRecord } from '../../store/clock/clockActions';
import { SPACING } from '../../theme/tokens';
import { Button } from '../Button';
import { Card } from '../Card';
import { IconButton } from '../IconButton';

export const MIN_TIMER_CARD_SIZE = { width: 330, height: 180 };

const COMPACT_DIAMETER = 152;
const MIN_STACKED_HEIGHT = 290;

/** Without `size`, or in a short one, the controls are beside the dial. */
export function TimerCard({ timer, size }: { timer: Timer; size?: Size }): ReactNode {
  const { timers } = useStores();
  const cancelTimer = useCancelTimer();
  const title = getTimerTitle(timer);
  const isStacked = size !== undefined && size.height >= MIN_STACKED_HEIGHT;
  const diameter = isStacked ? Math.min(size.width * 0.76, size.height * 0.62) : COMPACT_DIAMETER;

  return (
    <Card style={[styles.card, isStacked ? null : styles.row, size]}>
      <TimerDial timer={timer} diameter={diameter} />
      <View style={isStacked ? styles.row : styles.column}>
        <View style={styles.row}>
          <IconButton icon="close" label={`Cancel ${title}`} onPress={() => cancelTimer(timer)} />
          <IconButton
            icon="restart"
            label={`Restart ${title}`}
            onPress={() => transitionRecord(timers, timer.id, runTimerFromStart)}
          />
          <TimerToggleButton timer={timer} size={diameter > 240 ? 72 : 52} variant="primary" />
        </View>
        <Button
          label="+1 min"
          aria-label={`Add 1 min to ${title}`}
          onPress={() => transitionRecord(timers, timer.id, extendTimer)}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    alignItems: 'center',
    justifyContent: 'space-evenly',
    paddingHorizontal: 0,
    paddingVertical: SPACING.md,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  column: { gap: SPACING.md },
});
