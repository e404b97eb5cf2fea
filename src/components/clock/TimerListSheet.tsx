import type { ReactNode } from 'react';

import { NotificationNotice } from './NotificationNotice';
import { TimerCard } from './TimerCard';
import { useTimers } from '../../hooks/clock/useTimers';
import { AREA_ACCENTS } from '../../theme/palettes';
import { ThemeScope } from '../../theme/ThemeProvider';
import { Sheet } from '../Sheet';
import { StateMessage } from '../StateCard';

export function TimerListSheet(): ReactNode {
  const timers = useTimers();
  return (
    <ThemeScope accentName={AREA_ACCENTS.clock}>
      <Sheet title="Timers">
        <NotificationNotice hasItems={timers.length > 0} />
        {timers.map((timer) => (
          <TimerCard key={timer.id} timer={timer} />
        ))}
        {timers.length === 0 ? (
          <StateMessage icon="timer-outline" title="No timers" message="Nothing is counting down." />
        ) : null}
      </Sheet>
    </ThemeScope>
  );
}
