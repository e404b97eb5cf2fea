import type { ReactNode } from 'react';

import { DriftingClock } from './DriftingClock';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { useNextAlarmTime } from '../../hooks/clock/useAlarms';
import { useLocale } from '../../hooks/settings/useLocale';
import { formatDate, formatTime } from '../../lib/time/format';
import { NIGHT_TINT } from '../../theme/palettes';

/** A red clock on black, with the next alarm. */
export function NightClock(): ReactNode {
  const alarmTime = useNextAlarmTime();
  const locale = useLocale();
  return (
    <DriftingClock tint={NIGHT_TINT}>
      {alarmTime ? (
        <>
          <Icon name="alarm" size={28} tint={NIGHT_TINT} />
          <Text variant="title" weight="regular" style={{ color: NIGHT_TINT }}>
            {`${formatDate(alarmTime, 'shortWeekday', locale)} ${formatTime(alarmTime, locale)}`}
          </Text>
        </>
      ) : null}
    </DriftingClock>
  );
}
