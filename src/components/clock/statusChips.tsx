import type { ReactNode } from 'react';

import { TimerSummary } from './TimerSummary';
import { useMissedAlerts } from '../../hooks/clock/useClockAlerts';
import { useRunningTimers } from '../../hooks/clock/useTimers';
import { useLocale } from '../../hooks/settings/useLocale';
import { formatMissedAlerts } from '../../lib/clock/alerts';
import { AREA_ACCENTS, DISC_COLORS } from '../../theme/palettes';
import { Chip } from '../Chip';
import { Text } from '../Text';

export function TimerChip(): ReactNode {
  const [timer, ...otherTimers] = useRunningTimers();
  return timer ? (
    <Chip icon="timer-outline" iconTint={DISC_COLORS[AREA_ACCENTS.clock]}>
      <TimerSummary timer={timer} otherCount={otherTimers.length} />
    </Chip>
  ) : null;
}

export function MissedChip(): ReactNode {
  const message = formatMissedAlerts(useMissedAlerts(), useLocale());
  return message ? (
    <Chip icon="alarm-off" iconTint={DISC_COLORS.attention}>
      <Text weight="medium" numberOfLines={1}>
        {message}
      </Text>
    </Chip>
  ) : null;
}
