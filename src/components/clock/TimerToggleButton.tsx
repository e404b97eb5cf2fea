import type { ReactNode } from 'react';

import { getTimerTitle, pauseTimer, resumeTimer, runTimerFromStart, type Timer } from '../../lib/clock/timer';
import { useStores } from '../../store/appState';
import { transitionRecord } from '../../store/clock/clockActions';
import type { ButtonVariant } from '../buttonVariants';
import { IconButton } from '../IconButton';

const ACTIONS = {
  running: { verb: 'Pause', icon: 'pause', getNextTimer: pauseTimer },
  paused: { verb: 'Resume', icon: 'play', getNextTimer: resumeTimer },
  done: { verb: 'Repeat', icon: 'play', getNextTimer: runTimerFromStart },
} as const;

interface TimerToggleButtonProps {
  timer: Timer;
  size?: number;
  variant: ButtonVariant;
}

export function TimerToggleButton({ timer, ...buttonProps }: TimerToggleButtonProps): ReactNode {
  const { timers } = useStores();
  const { verb, icon, getNextTimer } = ACTIONS[timer.state];
  return (
    <IconButton
      {...buttonProps}
      icon={icon}
      label={`${verb} ${getTimerTitle(timer)}`}
      onPress={() => transitionRecord(timers, timer.id, getNextTimer)}
    />
  );
}
