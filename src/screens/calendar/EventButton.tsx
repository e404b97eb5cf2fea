import type { ReactNode } from 'react';

import { EventDetailSheet } from './EventDetailSheet';
import { Touchable, type TouchableProps } from '../../components/Touchable';
import { useLocale } from '../../hooks/settings/useLocale';
import { useOpenSheet } from '../../hooks/ui/useSheets';
import type { DayEntry } from '../../lib/calendar/dayEntries';
import { describeEntryTime } from '../../lib/calendar/descriptions';
import { getDisplayTitle } from '../../lib/calendar/event';

/** Opens the details of `entry`. */
export function EventButton({ entry, ...props }: TouchableProps & { entry: DayEntry }): ReactNode {
  const openSheet = useOpenSheet();
  const locale = useLocale();
  return (
    <Touchable
      aria-label={`${getDisplayTitle(entry.event)}, ${describeEntryTime(entry, locale)}`}
      onPress={() => openSheet(<EventDetailSheet entry={entry} />)}
      {...props}
    />
  );
}
