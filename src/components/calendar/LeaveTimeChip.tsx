import type { ReactNode } from 'react';

import { useNextDeparture } from '../../hooks/calendar/useLeaveTime';
import { useActiveProfile } from '../../hooks/profiles/useActiveProfile';
import { useNow } from '../../hooks/time/useNow';
import { getDisplayTitle } from '../../lib/calendar/event';
import { MINUTE_MS } from '../../lib/time/durations';
import { DISC_COLORS } from '../../theme/palettes';
import { Chip } from '../Chip';
import { Text } from '../Text';
import { TRAVEL_MODE_DESCRIPTIONS } from './travelModes';

const NOTICE_PERIOD_MIN = 30;

/** The screensaver's countdown to the next departure. A profile with a PIN does not name the event. */
export function LeaveTimeChip(): ReactNode {
  const departure = useNextDeparture();
  const { hasPin } = useActiveProfile();
  const now = useNow();
  if (!departure) return null;
  const remainingMin = (departure.time - now.getTime()) / MINUTE_MS;
  if (remainingMin > NOTICE_PERIOD_MIN) return null;

  const countdown =
    remainingMin > 0 ? `Leave in ${departure.isApproximate ? 'about ' : ''}${remainingMin} min` : 'Leave now';
  return (
    <Chip icon={TRAVEL_MODE_DESCRIPTIONS[departure.mode].icon} iconTint={DISC_COLORS.green}>
      <Text weight="medium" numberOfLines={1}>
        {hasPin ? countdown : `${countdown} for ${getDisplayTitle(departure.entry.event)}`}
      </Text>
    </Chip>
  );
}
