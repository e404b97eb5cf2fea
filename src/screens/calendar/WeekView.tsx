import type { ReactNode } from 'react';

import {
  AddEventButton,
  ResultPlaceholder,
  StepButtons,
  TodayButton,
  ViewCard,
  type CalendarViewProps,
} from './viewParts';
import { WeekList } from './WeekList';
import { WeekTimeGrid } from './WeekTimeGrid';
import { useSchedule } from '../../hooks/calendar/useSchedule';
import { useLocale } from '../../hooks/settings/useLocale';
import { getWeekRange } from '../../lib/calendar/ranges';
import { addCalendarDays, getDayStart, type CalendarDate } from '../../lib/time/calendarDate';
import { formatDate } from '../../lib/time/format';
import { useScreenLayout } from '../../theme/useScreenLayout';

export function WeekView({ selectedDay, onSelectDay, onOpenDay }: CalendarViewProps): ReactNode {
  const { isPhone, isLandscape } = useScreenLayout();
  const locale = useLocale();
  const range = getWeekRange(selectedDay, locale.weekStartsOn);
  const schedule = useSchedule(range);
  const formatDay = (day: CalendarDate): string => formatDate(getDayStart(day), 'dayMonth', locale);
  const Week = isLandscape && !isPhone ? WeekTimeGrid : WeekList;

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
        <Week schedule={schedule.data} onOpenDay={onOpenDay} />
      ) : (
        <ResultPlaceholder result={schedule} subject="calendar" />
      )}
    </ViewCard>
  );
}
