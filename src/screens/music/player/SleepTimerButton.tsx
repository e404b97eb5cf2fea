import type { ReactNode } from 'react';

import { Button } from '../../../components/Button';
import { ChoiceRow } from '../../../components/FieldRow';
import { IconButton } from '../../../components/IconButton';
import { RowGroup } from '../../../components/RowGroup';
import { Sheet } from '../../../components/Sheet';
import { usePlayerState } from '../../../hooks/music/usePlayer';
import { useSleepTimer } from '../../../hooks/music/useSleepTimer';
import { useCloseSheet, useOpenSheet } from '../../../hooks/ui/useSheets';
import { formatCountdown } from '../../../lib/clock/clockFormat';
import { useSession } from '../../../store/appState';
import { SLEEP_DURATIONS, type SleepDuration } from '../../../store/session/sleepTimer';

function SleepTimerSheet(): ReactNode {
  const { startTimer, cancelTimer } = useSession().sleepTimer;
  const closeSheet = useCloseSheet();
  const { duration, timeLeft } = useSleepTimer((remainingSec) => `${formatCountdown(remainingSec)} left`);
  const hasTrackEnd = usePlayerState((state) => Boolean(state.currentEntry?.durationSec));

  const selectDuration = (selection: SleepDuration | null): void => {
    if (selection) startTimer(selection);
    else cancelTimer();
    closeSheet();
  };

  return (
    <Sheet title="Sleep timer">
      <RowGroup footer="The music pauses when the time is up.">
        {SLEEP_DURATIONS.map((option) => (
          <ChoiceRow
            key={option}
            label={option === 'endOfTrack' ? 'End of track' : `${option} minutes`}
            detail={option === duration && timeLeft ? timeLeft : undefined}
            isSelected={option === duration}
            disabled={option === 'endOfTrack' ? !hasTrackEnd : false}
            onPress={() => selectDuration(option)}
          />
        ))}
      </RowGroup>
      {duration ? (
        <Button label="Cancel timer" variant="destructive" onPress={() => selectDuration(null)} />
      ) : null}
    </Sheet>
  );
}

export function SleepTimerButton(): ReactNode {
  const openSheet = useOpenSheet();
  const { duration, timeLeft } = useSleepTimer((remainingSec) => `${Math.ceil(remainingSec / 60)} min`);
  const props = { icon: 'power-sleep', onPress: () => openSheet(<SleepTimerSheet />) } as const;
  const label = timeLeft ?? 'Track';
  return duration ? (
    <Button {...props} label={label} aria-label={`Sleep timer, ${label}`} />
  ) : (
    <IconButton {...props} label="Sleep timer" />
  );
}
