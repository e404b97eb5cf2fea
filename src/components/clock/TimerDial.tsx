import type { ReactNode } from 'react';

import { TimerDigits } from './TimerDigits';
import { TimerRing } from './TimerRing';
import { useLocale } from '../../hooks/settings/useLocale';
import { getTimerTitle, type Timer } from '../../lib/clock/timer';
import { formatShortTime, type TimeFormat } from '../../lib/time/format';
import { Text } from '../Text';

function formatStatus({ state, endsAt }: Timer, format: TimeFormat): string {
  if (!endsAt) return state === 'paused' ? 'Paused' : 'Ended';
  return `${state === 'done' ? 'Ended' : 'Ends'} ${formatShortTime(new Date(endsAt), format)}`;
}

/** A timer's title, digits and status inside its ring. */
export function TimerDial({ timer, diameter }: { timer: Timer; diameter: number }): ReactNode {
  const locale = useLocale();
  const hasHours = timer.remainingSec >= 3600;
  return (
    <TimerRing timer={timer} diameter={diameter}>
      <Text
        weight="medium"
        size={Math.max(14, diameter * 0.072)}
        numberOfLines={1}
        style={{ maxWidth: diameter * 0.66 }}
      >
        {getTimerTitle(timer)}
      </Text>
      <TimerDigits timer={timer} variant="numeral" size={diameter * (hasHours ? 0.185 : 0.255)} />
      <Text color="muted" size={Math.max(13, diameter * 0.058)}>
        {formatStatus(timer, locale)}
      </Text>
    </TimerRing>
  );
}
