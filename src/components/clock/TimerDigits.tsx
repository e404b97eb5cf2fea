import type { ReactNode } from 'react';

import { useRemainingSec } from '../../hooks/clock/useTimers';
import { formatCountdown } from '../../lib/clock/clockFormat';
import type { Timer } from '../../lib/clock/timer';
import { Text, type TextProps } from '../Text';

export function TimerDigits({ timer, ...textProps }: TextProps & { timer: Timer }): ReactNode {
  const remainingSec = useRemainingSec(timer);
  return (
    <Text isTabular {...textProps}>
      {formatCountdown(remainingSec)}
    </Text>
  );
}
