import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { useTabSize } from './useTabSize';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { CardLabel } from '../../components/CardLabel';
import { NewTimerSheet } from '../../components/clock/NewTimerSheet';
import { NotificationNotice } from '../../components/clock/NotificationNotice';
import { MIN_TIMER_CARD_SIZE, TimerCard } from '../../components/clock/TimerCard';
import { TimerForm } from '../../components/clock/TimerForm';
import { IconButton } from '../../components/IconButton';
import { StateCard } from '../../components/StateCard';
import { useTimers } from '../../hooks/clock/useTimers';
import { useMeasuredSize } from '../../hooks/ui/useMeasuredSize';
import { useOpenSheet } from '../../hooks/ui/useSheets';
import type { Timer } from '../../lib/clock/timer';
import { divideLength, fitTiles } from '../../lib/geometry';
import { CARD_PADDING, SPACING } from '../../theme/tokens';
import { useScreenLayout } from '../../theme/useScreenLayout';

function TimerGrid({ timers }: { timers: readonly Timer[] }): ReactNode {
  const { gap } = useScreenLayout();
  const [bounds, onLayout] = useMeasuredSize(useTabSize());
  const { columnCount, rowCount } = fitTiles(timers.length, bounds, MIN_TIMER_CARD_SIZE, gap);
  // Part of the next row stays in view when the grid scrolls.
  const visibleRowCount = timers.length > columnCount * rowCount ? rowCount + 0.3 : rowCount;
  const size = {
    width: Math.floor(divideLength(bounds.width, columnCount, gap)),
    height: Math.max(MIN_TIMER_CARD_SIZE.height, divideLength(bounds.height, visibleRowCount, gap)),
  };
  return (
    <ScrollView
      alwaysBounceVertical={false}
      showsVerticalScrollIndicator={false}
      style={styles.fill}
      contentContainerStyle={[styles.grid, { gap }]}
      onLayout={onLayout}
    >
      {timers.map((timer) => (
        <TimerCard key={timer.id} timer={timer} size={size} />
      ))}
    </ScrollView>
  );
}

function TimerFormCard(): ReactNode {
  const { isLandscape } = useScreenLayout();
  return (
    <Card style={[styles.formCard, isLandscape ? styles.sideCard : null]}>
      <KeyboardAwareScrollView
        enabled={isLandscape}
        bottomOffset={90}
        alwaysBounceVertical={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.formContent}
      >
        <CardLabel icon="plus" title="New timer" />
        <TimerForm isWide={!isLandscape} />
      </KeyboardAwareScrollView>
    </Card>
  );
}

/** A tablet shows the form with the timers; a phone opens it in a sheet. */
export function TimersTab(): ReactNode {
  const timers = useTimers();
  const { isPhone, isLandscape, gap } = useScreenLayout();
  const openSheet = useOpenSheet();
  const hasTimers = timers.length > 0;
  const AddButton = isLandscape && hasTimers ? IconButton : Button;
  const addButton = isPhone ? (
    <AddButton label="New timer" icon="plus" variant="primary" onPress={() => openSheet(<NewTimerSheet />)} />
  ) : null;
  // On a portrait tablet the form is at the top, clear of the keyboard.
  const portraitDirection = isPhone ? 'column' : 'column-reverse';

  return (
    <>
      <NotificationNotice hasItems={hasTimers} />
      <View style={[styles.fill, { gap, flexDirection: isLandscape ? 'row' : portraitDirection }]}>
        {hasTimers ? (
          <>
            <TimerGrid timers={timers} />
            {addButton}
          </>
        ) : (
          <StateCard
            icon="timer-outline"
            title="No timers"
            message="Run several at once, each with its own label."
          >
            {addButton}
          </StateCard>
        )}
        {isPhone ? null : <TimerFormCard />}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  formCard: { padding: 0 },
  sideCard: { width: 360 },
  formContent: { flexGrow: 1, gap: SPACING.lg, padding: CARD_PADDING },
});
