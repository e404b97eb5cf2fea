import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { EventButton } from './EventButton';
import { EventSummary } from '../../components/calendar/EventSummary';
import { TRAVEL_MODE_DESCRIPTIONS } from '../../components/calendar/travelModes';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import type { Departure } from '../../hooks/calendar/useLeaveTime';
import { useLocale } from '../../hooks/settings/useLocale';
import { useTimeSelector } from '../../hooks/time/useNow';
import { hasEnded, type DayEntry } from '../../lib/calendar/dayEntries';
import { formatShortTime } from '../../lib/time/format';
import { getTintColor } from '../../theme/palettes';
import { useTheme } from '../../theme/ThemeProvider';
import { RADIUS, SPACING } from '../../theme/tokens';
import { useScreenLayout } from '../../theme/useScreenLayout';

function DepartureLabel({ departure: { time, mode, isApproximate } }: { departure: Departure }): ReactNode {
  const { accents, scheme } = useTheme();
  const locale = useLocale();
  const isDue = useTimeSelector((now) => now.getTime() >= time);
  return (
    <View style={[styles.departure, { backgroundColor: getTintColor(accents.green, scheme) }]}>
      <Icon name={TRAVEL_MODE_DESCRIPTIONS[mode].icon} size={18} tint={accents.green} />
      <Text variant="detail" weight="medium" style={{ color: accents.green }}>
        {isDue
          ? 'Leave now'
          : `Leave at ${isApproximate ? 'about ' : ''}${formatShortTime(new Date(time), locale)}`}
      </Text>
    </View>
  );
}

export function AgendaEventRow({
  entry,
  departure,
}: {
  entry: DayEntry;
  departure: Departure | null;
}): ReactNode {
  const { isPhone, isLandscape } = useScreenLayout();
  const isOver = useTimeSelector((now) => hasEnded(entry, now));
  return (
    <EventButton entry={entry} style={[styles.row, { paddingVertical: isPhone ? 9 : 13 }]}>
      <View style={isLandscape ? styles.sharedLine : styles.ownLine}>
        <EventSummary entry={entry} isLarge={!isPhone} isMuted={isOver} />
      </View>
      {departure ? <DepartureLabel departure={departure} /> : null}
    </EventButton>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.sm },
  sharedLine: { flex: 1 },
  ownLine: { width: '100%' },
  departure: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    marginLeft: 16,
    paddingHorizontal: 14,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.pill,
  },
});
