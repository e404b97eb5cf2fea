import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLocale } from '../../hooks/settings/useLocale';
import { getEntryColors, type DayEntry } from '../../lib/calendar/dayEntries';
import { describeEntryTime } from '../../lib/calendar/descriptions';
import { getDisplayTitle } from '../../lib/calendar/event';
import { joinDetails, normalizeText } from '../../lib/text';
import { SPACING } from '../../theme/tokens';
import { Text } from '../Text';
import { ColorBar } from './ColorMarks';
import { describeEntryStart } from './describeEntryStart';

interface EventSummaryProps {
  entry: DayEntry;
  isLarge?: boolean;
  isMuted?: boolean;
  /** Names the day, where no heading does. */
  dayLabel?: string | null;
  hasLocation?: boolean;
  hasEndTime?: boolean;
}

/** An event's colour bar, title, time and location. */
export function EventSummary({
  entry,
  isLarge = false,
  isMuted = false,
  dayLabel = null,
  hasLocation = true,
  hasEndTime = true,
}: EventSummaryProps): ReactNode {
  const locale = useLocale();
  const timeText = hasEndTime ? describeEntryTime(entry, locale) : describeEntryStart(entry, locale);
  return (
    <View style={styles.summary}>
      <ColorBar colors={getEntryColors(entry)} />
      <View style={styles.text}>
        <Text
          variant={isLarge ? 'heading' : 'body'}
          weight="semibold"
          color={isMuted ? 'muted' : 'text'}
          numberOfLines={1}
        >
          {getDisplayTitle(entry.event)}
        </Text>
        <Text variant={isLarge ? 'body' : 'detail'} color="muted" numberOfLines={1}>
          {joinDetails(dayLabel, timeText, hasLocation ? normalizeText(entry.event.location) : null)}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', gap: SPACING.md },
  text: { flex: 1, gap: 1 },
});
