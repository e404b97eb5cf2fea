import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { AgendaView } from './AgendaView';
import { DAY_NUMBER_SIZE } from './DayNumber';
import { MonthTable } from './MonthTable';
import {
  AddEventButton,
  ResultPlaceholder,
  StepButtons,
  TodayButton,
  ViewCard,
  type CalendarViewProps,
  type DaySelectionProps,
} from './viewParts';
import { getLineHeight } from '../../components/Text';
import { useSchedule } from '../../hooks/calendar/useSchedule';
import { useLocale } from '../../hooks/settings/useLocale';
import type { PolledResult } from '../../hooks/system/usePolledQuery';
import { useToday } from '../../hooks/time/useToday';
import { buildSchedule, type DaySchedule } from '../../lib/calendar/dayEntries';
import { getMonthGridRange, stepMonth } from '../../lib/calendar/ranges';
import { getDayStart } from '../../lib/time/calendarDate';
import { formatDate } from '../../lib/time/format';
import { useTheme } from '../../theme/ThemeProvider';
import { useScreenLayout } from '../../theme/useScreenLayout';

/** The tabs, the card's header and the weekday names. */
const HEIGHT_ABOVE_GRID = 156;

interface Month {
  title: string;
  result: PolledResult<DaySchedule[]>;
  /** Has empty days while `result` has no data. */
  schedule: DaySchedule[];
  stepButtons: ReactNode;
}

function useMonth({ selectedDay, onSelectDay }: DaySelectionProps): Month {
  const locale = useLocale();
  const today = useToday();
  const range = getMonthGridRange(selectedDay, locale.weekStartsOn);
  const result = useSchedule(range);
  return {
    title: formatDate(getDayStart(selectedDay), 'monthYear', locale),
    result,
    schedule: result.data ?? buildSchedule([], [], range),
    stepButtons: (
      <StepButtons
        unit="month"
        onStep={(direction) => onSelectDay(stepMonth(selectedDay, direction, today))}
      />
    ),
  };
}

export function MiniMonth(props: DaySelectionProps): ReactNode {
  const { title, schedule, stepButtons } = useMonth(props);
  return (
    <ViewCard isFitted title={title} actions={stepButtons}>
      <MonthTable {...props} schedule={schedule} lineCount={0} />
    </ViewCard>
  );
}

function FullMonth({ onOpenDay, ...selection }: CalendarViewProps): ReactNode {
  const { isPhone, pageSize } = useScreenLayout();
  const { fontScale } = useTheme();
  const { title, result, schedule, stepButtons } = useMonth(selection);
  const weekHeight = (pageSize.height - HEIGHT_ABOVE_GRID) / (schedule.length / 7);
  const lineCount = isPhone
    ? 0
    : Math.floor((weekHeight - DAY_NUMBER_SIZE - 8) / (getLineHeight('caption', fontScale) + 2));

  const actions = (
    <>
      {isPhone ? null : <TodayButton {...selection} />}
      {stepButtons}
      <AddEventButton day={selection.selectedDay} />
    </>
  );

  return (
    <ViewCard title={title} actions={actions}>
      {result.isError ? (
        <ResultPlaceholder result={result} subject="calendar" />
      ) : (
        <ScrollView
          alwaysBounceVertical={false}
          showsVerticalScrollIndicator={false}
          contentContainerStyle={styles.grid}
        >
          <MonthTable
            schedule={schedule}
            lineCount={lineCount}
            selectedDay={selection.selectedDay}
            onSelectDay={onOpenDay}
          />
        </ScrollView>
      )}
    </ViewCard>
  );
}

/** A portrait phone has no room for titles in the grid, so it lists the events from the selected day below it. */
export function MonthView(props: CalendarViewProps): ReactNode {
  const { isPortraitPhone, gap } = useScreenLayout();
  return isPortraitPhone ? (
    <View style={[styles.stack, { gap }]}>
      <MiniMonth {...props} />
      <AgendaView {...props} />
    </View>
  ) : (
    <FullMonth {...props} />
  );
}

const styles = StyleSheet.create({ grid: { flexGrow: 1 }, stack: { flex: 1 } });
