import type { PropsWithChildren, ReactNode } from 'react';

import { useRemainingSec } from '../../hooks/clock/useTimers';
import type { Timer } from '../../lib/clock/timer';
import { useTheme } from '../../theme/ThemeProvider';
import { Arc, ArcGauge } from '../ArcGauge';

function TimerArc({ timer }: { timer: Timer }): ReactNode {
  const { colors } = useTheme();
  const fraction = useRemainingSec(timer) / Math.max(timer.durationSec, timer.remainingSec);
  return (
    <Arc
      range={fraction > 0 ? [0, fraction] : null}
      color={timer.state === 'running' ? colors.accent : colors.muted}
    />
  );
}

/** The remaining fraction of `timer`, around `children`. */
export function TimerRing({
  timer,
  diameter,
  children,
}: PropsWithChildren<{ timer: Timer; diameter: number }>): ReactNode {
  return (
    <ArcGauge size={diameter} strokeWidth={Math.max(4, diameter * 0.05)} arc={<TimerArc timer={timer} />}>
      {children}
    </ArcGauge>
  );
}
