import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { NewTimerSheet } from '../../components/clock/NewTimerSheet';
import { TimerListSheet } from '../../components/clock/TimerListSheet';
import type { CookingControls } from '../../hooks/recipes/useCookingControls';
import { useOpenSheet } from '../../hooks/ui/useSheets';
import { describeDuration } from '../../lib/clock/clockFormat';
import { SPACING } from '../../theme/tokens';
import { useScreenLayout } from '../../theme/useScreenLayout';

/** While a duration's timer is active its button opens the timer list, so a second tap starts no duplicate. */
export function StepTimerButtons({ controls }: { controls: CookingControls }): ReactNode {
  const { stepTimers, timerLabel, startStepTimer } = controls;
  const isLarge = !useScreenLayout().isPhone;
  const openSheet = useOpenSheet();
  return (
    <View style={styles.buttons}>
      {stepTimers.map(({ durationSec, timer }) => (
        <Button
          key={durationSec}
          isLarge={isLarge}
          icon={timer ? 'timer-sand' : 'timer-outline'}
          label={
            timer
              ? `${describeDuration(durationSec)} timer ${timer.state}`
              : `Start ${describeDuration(durationSec)} timer`
          }
          variant={timer ? 'primary' : 'tinted'}
          onPress={() => (timer ? openSheet(<TimerListSheet />) : startStepTimer(durationSec))}
        />
      ))}
      <Button
        isLarge={isLarge}
        icon="timer-plus-outline"
        label={stepTimers.length > 0 ? 'Other timer' : 'Set a timer'}
        onPress={() => openSheet(<NewTimerSheet initialLabel={timerLabel} />)}
      />
    </View>
  );
}

const styles = StyleSheet.create({ buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm } });
