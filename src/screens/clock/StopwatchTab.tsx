import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { LapList } from './LapList';
import { useTabSize } from './useTabSize';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Text } from '../../components/Text';
import { useFrameTime, useStopwatch, useUpdateStopwatch } from '../../hooks/clock/useStopwatch';
import { useShowToast } from '../../hooks/ui/useShowToast';
import { formatStopwatchTime } from '../../lib/clock/clockFormat';
import {
  getCurrentLapMs,
  getElapsedMs,
  INITIAL_STOPWATCH,
  recordLap,
  toggleStopwatch,
  type Stopwatch,
} from '../../lib/clock/stopwatch';
import { SPACING } from '../../theme/tokens';
import { useScreenLayout } from '../../theme/useScreenLayout';

function StopwatchDigits({ stopwatch, width }: { stopwatch: Stopwatch; width: number }): ReactNode {
  const now = useFrameTime(stopwatch.startedAt !== null);
  const text = formatStopwatchTime(getElapsedMs(stopwatch, now));
  return (
    <View style={styles.digits}>
      <Text role="timer" variant="numeral" size={(width * 1.5) / Math.max(8, text.length)} isTabular>
        {text}
      </Text>
      <Text variant="heading" weight="regular" color="muted" isTabular>
        {`Lap ${stopwatch.laps.length + 1} · ${formatStopwatchTime(getCurrentLapMs(stopwatch, now))}`}
      </Text>
    </View>
  );
}

export function StopwatchTab(): ReactNode {
  const stopwatch = useStopwatch();
  const updateStopwatch = useUpdateStopwatch();
  const showToast = useShowToast();
  const { isLandscape, gap } = useScreenLayout();
  const tabSize = useTabSize();
  const width = tabSize.width * (isLandscape ? 0.58 : 1);
  const isRunning = stopwatch.startedAt !== null;
  const canReset = !isRunning && stopwatch.elapsedMs > 0;

  const resetStopwatch = (): void => {
    updateStopwatch(() => INITIAL_STOPWATCH);
    showToast({
      message: 'Stopwatch reset',
      action: { label: 'Undo', onPress: () => updateStopwatch(() => stopwatch) },
    });
  };

  return (
    <View style={[styles.fill, { gap, flexDirection: isLandscape ? 'row' : 'column' }]}>
      <Card style={[styles.card, isLandscape ? { width } : styles.fill]}>
        <StopwatchDigits stopwatch={stopwatch} width={Math.min(width, tabSize.height * 1.5)} />
        <View style={styles.buttons}>
          <Button
            isLarge
            label={canReset ? 'Reset' : 'Lap'}
            disabled={!isRunning ? !canReset : null}
            style={styles.fill}
            onPress={canReset ? resetStopwatch : () => updateStopwatch(recordLap)}
          />
          <Button
            isLarge
            label={isRunning ? 'Stop' : 'Start'}
            variant="primary"
            style={styles.fill}
            onPress={() => updateStopwatch(toggleStopwatch)}
          />
        </View>
      </Card>
      <LapList laps={stopwatch.laps} />
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  card: { alignItems: 'center', justifyContent: 'space-evenly' },
  digits: { alignItems: 'center' },
  buttons: { flexDirection: 'row', gap: SPACING.md, width: '100%', maxWidth: 440 },
});
