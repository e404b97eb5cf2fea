import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { EventButton } from './EventButton';
import { ColorDot } from '../../components/calendar/ColorMarks';
import { EventSummary } from '../../components/calendar/EventSummary';
import { TRAVEL_MODE_DESCRIPTIONS } from '../../components/calendar/travelModes';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import type { Departure } from '../../hooks/calendar/useLeaveTime';
import { useLocale } from '../../hooks/settings/useLocale';
import { useTimeSelector } from '../../hooks/time/useNow';
import { getEntryColors, hasEnded, type DayEntry } from '../../lib/calendar/dayEntries';
import { describeEntryTime } from '../../lib/calendar/descriptions';
import { getDisplayTitle } from '../../lib/calendar/event';
import { formatShortTime } from '../../lib/time/format';
import { applyOpacity, getTintColor } from '../../theme/palettes';
import { useTheme } from '../../theme/ThemeProvider';
import { RADIUS, SPACING, TOUCH_TARGET_SIZE } from '../../theme/tokens';
import { useScreenLayout } from '../../theme/useScreenLayout';

function DepartureLabel({ departure: { time, mode, isApproximate } }: { departure: Departure }): ReactNode {
  const { accents, scheme } = useTheme();
  const locale = useLocale();
  const isDue = useTimeSelector((now) => now.getTime() >= time);
  return (
    <View style={[styles.pill, styles.departure, { backgroundColor: getTintColor(accents.green, scheme) }]}>
      <Icon name={TRAVEL_MODE_DESCRIPTIONS[mode].icon} size={18} tint={accents.green} />
      <Text variant="detail" weight="medium" style={{ color: accents.green }}>
        {isDue
          ? 'Leave now'
          : `Leave at ${isApproximate ? 'about ' : ''}${formatShortTime(new Date(time), locale)}`}
      </Text>
    </View>
  );
}

export function AllDayPill({ entry }: { entry: DayEntry }): ReactNode {
  const { colors } = useTheme();
  const locale = useLocale();
  const entryColors = getEntryColors(entry);
  return (
    <EventButton entry={entry} style={styles.pillTarget}>
      <View style={[styles.pill, { backgroundColor: applyOpacity(entryColors[0] ?? colors.accent, 0.2) }]}>
        {entryColors.map((color) => (
          <ColorDot key={color} color={color} size={8} />
        ))}
        <Text variant="detail" weight="semibold" numberOfLines={1} style={styles.pillTitle}>
          {getDisplayTitle(entry.event)}
        </Text>
        <Text variant="detail">{describeEntryTime(entry, locale)}</Text>
      </View>
    </EventButton>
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
  departure: { marginLeft: 16 },
  pillTarget: {
    alignSelf: 'flex-start',
    justifyContent: 'center',
    maxWidth: '100%',
    minHeight: TOUCH_TARGET_SIZE,
    paddingVertical: 6,
  },
  pillTitle: { flexShrink: 1 },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: 14,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.pill,
  },
});
