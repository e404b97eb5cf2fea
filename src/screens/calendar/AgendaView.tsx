import type { ReactElement, ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { AgendaEventRow, AllDayPill } from './AgendaEventRow';
import { CollectionsSheet } from './CollectionsSheet';
import {
  AddEventButton,
  ResultPlaceholder,
  TodayButton,
  ViewCard,
  type CalendarViewProps,
} from './viewParts';
import { IconButton } from '../../components/IconButton';
import { ReminderRow } from '../../components/reminders/ReminderRow';
import { Divider } from '../../components/RowGroup';
import { StateMessage } from '../../components/StateCard';
import { Text } from '../../components/Text';
import { useNextDeparture } from '../../hooks/calendar/useLeaveTime';
import { useSchedule } from '../../hooks/calendar/useSchedule';
import { useReminders } from '../../hooks/reminders/useReminders';
import { useLocale } from '../../hooks/settings/useLocale';
import { useToday } from '../../hooks/time/useToday';
import { useOpenSheet } from '../../hooks/ui/useSheets';
import { buildAgenda, type AgendaItem } from '../../lib/calendar/agenda';
import {
  countDaysBetween,
  createDayRange,
  getDayStart,
  type CalendarDate,
} from '../../lib/time/calendarDate';
import { formatDate, formatRelativeDay } from '../../lib/time/format';
import { SPACING } from '../../theme/tokens';
import { useScreenLayout } from '../../theme/useScreenLayout';

const AGENDA_DAY_COUNT = 30;

function useDayTitles(day: CalendarDate): { title: string; subtitle: string } {
  const today = useToday();
  const locale = useLocale();
  const date = getDayStart(day);
  return Math.abs(countDaysBetween(today, day)) <= 1
    ? {
        title: formatRelativeDay(date, getDayStart(today), locale),
        subtitle: formatDate(date, 'full', locale),
      }
    : { title: formatDate(date, 'weekday', locale), subtitle: formatDate(date, 'dayMonth', locale) };
}

function DayHeading({ day }: { day: CalendarDate }): ReactNode {
  const { title, subtitle } = useDayTitles(day);
  return (
    <View style={styles.heading}>
      <Divider />
      <View style={styles.titles}>
        <Text role="heading" variant="heading">
          {title}
        </Text>
        <Text variant="detail" color="muted">
          {subtitle}
        </Text>
      </View>
    </View>
  );
}

export function AgendaView({ selectedDay, onSelectDay }: CalendarViewProps): ReactNode {
  const { isPhone } = useScreenLayout();
  const today = useToday();
  const openSheet = useOpenSheet();
  const titles = useDayTitles(selectedDay);
  const departure = useNextDeparture();
  const schedule = useSchedule(createDayRange(selectedDay, AGENDA_DAY_COUNT));
  const { data: reminders = [] } = useReminders(null);
  // A tablet shows the reminders beside the agenda.
  const items = schedule.data && buildAgenda(schedule.data, isPhone ? reminders : [], today);

  const renderItem = ({ item }: { item: AgendaItem }): ReactElement => {
    switch (item.kind) {
      case 'heading':
        return <DayHeading day={item.day} />;
      case 'emptyDay':
        return (
          <Text color="muted" style={styles.emptyDay}>
            Nothing planned
          </Text>
        );
      case 'event':
        return item.entry.event.timing.isAllDay ? (
          <AllDayPill entry={item.entry} />
        ) : (
          <AgendaEventRow
            entry={item.entry}
            departure={
              departure?.entry.key === item.entry.key && item.entry.dayNumber === 1 ? departure : null
            }
          />
        );
      case 'reminder':
        return <ReminderRow reminder={item.reminder} />;
    }
  };

  const actions = (
    <>
      <TodayButton selectedDay={selectedDay} onSelectDay={onSelectDay} />
      {isPhone ? (
        <IconButton
          icon="tune-variant"
          label="Calendars and lists"
          onPress={() => openSheet(<CollectionsSheet />)}
        />
      ) : null}
      <AddEventButton day={selectedDay} />
    </>
  );

  return (
    <ViewCard {...titles} actions={actions}>
      {items ? (
        <FlatList
          key={selectedDay}
          data={items.some(({ kind }) => kind !== 'emptyDay') ? items : []}
          renderItem={renderItem}
          initialNumToRender={14}
          windowSize={3}
          showsVerticalScrollIndicator={false}
          contentContainerStyle={styles.list}
          ListEmptyComponent={
            <StateMessage
              icon="calendar-check"
              title="Nothing planned"
              message="There are no events in the next 30 days. Add one with the plus button."
            />
          }
        />
      ) : (
        <ResultPlaceholder result={schedule} subject="calendar" />
      )}
    </ViewCard>
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 1 },
  heading: { gap: SPACING.lg, paddingTop: SPACING.md, paddingBottom: SPACING.xs },
  titles: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: SPACING.md },
  emptyDay: { paddingVertical: SPACING.md },
});
