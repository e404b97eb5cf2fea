import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { DayNumber } from './DayNumber';
import { EventButton } from './EventButton';
import {
  AddEventButton,
  ResultPlaceholder,
  StepButtons,
  TodayButton,
  ViewCard,
  type CalendarViewProps,
} from './viewParts';
import { Button } from '../../components/Button';
import { ColorBar } from '../../components/calendar/ColorMarks';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useSchedule } from '../../hooks/calendar/useSchedule';
import { useLocale } from '../../hooks/settings/useLocale';
import { useToday } from '../../hooks/time/useToday';
import { getEntryColors, type DayEntry, type DaySchedule } from '../../lib/calendar/dayEntries';
import { describeEntryTime } from '../../lib/calendar/descriptions';
import { getDisplayTitle } from '../../lib/calendar/event';
import { getWeekRange } from '../../lib/calendar/ranges';
import { addCalendarDays, parseCalendarDate, type CalendarDate } from '../../lib/time/calendarDate';
import { formatDate } from '../../lib/time/format';
import { applyOpacity } from '../../theme/palettes';
import { useTheme } from '../../theme/ThemeProvider';
import { SPACING, TOUCH_TARGET_SIZE } from '../../theme/tokens';
import { useScreenLayout } from '../../theme/useScreenLayout';

const MAX_BLOCK_COUNT = 7;

function EventBlock({ entry }: { entry: DayEntry }): ReactNode {
  const { colors } = useTheme();
  const locale = useLocale();
  const entryColors = getEntryColors(entry);
  return (
    <EventButton
      entry={entry}
      style={[styles.block, { backgroundColor: applyOpacity(entryColors[0] ?? colors.accent, 0.16) }]}
    >
      <ColorBar colors={entryColors} />
      <View style={styles.blockText}>
        <Text variant="detail" weight="semibold" numberOfLines={3}>
          {getDisplayTitle(entry.event)}
        </Text>
        <Text variant="caption" weight="regular">
          {describeEntryTime(entry, locale)}
        </Text>
      </View>
    </EventButton>
  );
}

/** A column in landscape, and a row in portrait. */
function WeekDay({ day, entries, onOpenDay }: DaySchedule & Pick<CalendarViewProps, 'onOpenDay'>): ReactNode {
  const { colors } = useTheme();
  const { isLandscape } = useScreenLayout();
  const locale = useLocale();
  const today = useToday();
  const date = parseCalendarDate(day);
  const hiddenCount = entries.length - MAX_BLOCK_COUNT;

  return (
    <View style={[isLandscape ? styles.dayColumn : styles.dayRow, { borderColor: colors.hairline }]}>
      <Touchable
        aria-label={formatDate(date, 'full', locale)}
        style={styles.dayHeader}
        onPress={() => onOpenDay(day)}
      >
        <Text variant="label" color="muted">
          {formatDate(date, 'shortWeekday', locale)}
        </Text>
        <DayNumber day={day} isToday={day === today} />
      </Touchable>
      <View
        style={[
          styles.blocks,
          isLandscape ? [styles.stackedBlocks, { borderColor: colors.hairline }] : styles.wrappedBlocks,
        ]}
      >
        {entries.slice(0, MAX_BLOCK_COUNT).map((entry) => (
          <EventBlock key={entry.key} entry={entry} />
        ))}
        {hiddenCount > 0 ? (
          <Button
            label={`+${hiddenCount}`}
            aria-label={`${hiddenCount} more events`}
            onPress={() => onOpenDay(day)}
          />
        ) : null}
      </View>
    </View>
  );
}

export function WeekView({ selectedDay, onSelectDay, onOpenDay }: CalendarViewProps): ReactNode {
  const { isPhone, isLandscape } = useScreenLayout();
  const locale = useLocale();
  const range = getWeekRange(selectedDay, locale.weekStartsOn);
  const schedule = useSchedule(range);
  const formatDay = (day: CalendarDate): string => formatDate(parseCalendarDate(day), 'dayMonth', locale);

  const actions = (
    <>
      {isPhone ? null : <TodayButton selectedDay={selectedDay} onSelectDay={onSelectDay} />}
      <StepButtons
        unit="week"
        onStep={(direction) => onSelectDay(addCalendarDays(selectedDay, 7 * direction))}
      />
      <AddEventButton day={selectedDay} />
    </>
  );

  return (
    <ViewCard title={`${formatDay(range.firstDay)} – ${formatDay(range.lastDay)}`} actions={actions}>
      {schedule.data ? (
        <ScrollView
          showsVerticalScrollIndicator={false}
          contentContainerStyle={[styles.week, { flexDirection: isLandscape ? 'row' : 'column' }]}
        >
          {schedule.data.map((daySchedule) => (
            <WeekDay key={daySchedule.day} {...daySchedule} onOpenDay={onOpenDay} />
          ))}
        </ScrollView>
      ) : (
        <ResultPlaceholder result={schedule} subject="calendar" />
      )}
    </ViewCard>
  );
}

const styles = StyleSheet.create({
  week: { flexGrow: 1, columnGap: 6, paddingBottom: SPACING.sm },
  dayColumn: { flex: 1, gap: SPACING.sm },
  dayRow: {
    flexGrow: 1,
    flexDirection: 'row',
    gap: SPACING.md,
    paddingVertical: SPACING.sm,
    borderTopWidth: 1,
  },
  dayHeader: { alignItems: 'center', gap: 2, minWidth: TOUCH_TARGET_SIZE, paddingTop: SPACING.xs },
  blocks: { flexGrow: 1, gap: 6 },
  stackedBlocks: { padding: SPACING.xs, borderWidth: 1, borderRadius: 16 },
  wrappedBlocks: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignContent: 'flex-start' },
  block: {
    flexDirection: 'row',
    gap: SPACING.sm,
    maxWidth: '100%',
    padding: SPACING.sm,
    paddingVertical: 10,
    borderRadius: 12,
  },
  blockText: { flexShrink: 1 },
});
