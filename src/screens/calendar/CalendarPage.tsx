import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AgendaView } from './AgendaView';
import { CollectionsSheet } from './CollectionsSheet';
import { MiniMonth, MonthView } from './MonthView';
import { RemindersCard } from './RemindersCard';
import { WeekView } from './WeekView';
import { Button } from '../../components/Button';
import { PageFrame } from '../../components/PageFrame';
import { AccessGate } from '../../components/permissions/AccessGate';
import { Tabs } from '../../components/Tabs';
import { useAccessStatus } from '../../hooks/permissions/usePermissions';
import { useToday } from '../../hooks/time/useToday';
import { useOpenSheet } from '../../hooks/ui/useSheets';
import { hasAccess } from '../../lib/permissions/access';
import type { CalendarDate } from '../../lib/time/calendarDate';
import { useScreenLayout } from '../../theme/useScreenLayout';

const VIEWS = { agenda: AgendaView, week: WeekView, month: MonthView };

const CALENDAR_TABS = [
  { value: 'agenda', label: 'Agenda' },
  { value: 'week', label: 'Week' },
  { value: 'month', label: 'Month' },
] as const;

const PHONE_TABS = [...CALENDAR_TABS, { value: 'lists', label: 'Lists' }] as const;

type TabValue = (typeof PHONE_TABS)[number]['value'];

export function CalendarPage(): ReactNode {
  const { isPhone, isLandscape, isPortraitPhone, isLandscapePhone, gap } = useScreenLayout();
  const today = useToday();
  const openSheet = useOpenSheet();
  const hasCalendarAccess = hasAccess(useAccessStatus('calendar'));
  const [tab, setTab] = useState<TabValue>('agenda');
  // A selection lasts until midnight, so an untouched display returns to the new day.
  const [selection, setSelection] = useState({ day: today, selectedOn: today });
  const dayProps = {
    selectedDay: selection.selectedOn === today ? selection.day : today,
    onSelectDay: (day: CalendarDate) => setSelection({ day, selectedOn: today }),
  };
  const CalendarView = tab === 'lists' ? null : VIEWS[tab];

  const openDay = (day: CalendarDate): void => {
    dayProps.onSelectDay(day);
    setTab('agenda');
  };

  const tabs = (
    <Tabs<TabValue>
      tabs={isPhone ? PHONE_TABS : CALENDAR_TABS}
      selectedValue={tab}
      isVertical={isLandscapePhone}
      onSelect={setTab}
    />
  );

  return (
    <PageFrame title="Calendar">
      {isPortraitPhone ? tabs : null}
      {isPhone ? null : (
        <View style={styles.toolbar}>
          {tabs}
          <Button
            label="Calendars and lists"
            icon="tune-variant"
            onPress={() => openSheet(<CollectionsSheet />)}
          />
        </View>
      )}
      <View style={[styles.columns, { gap }]}>
        {isLandscapePhone ? tabs : null}
        <View style={styles.mainColumn}>
          {CalendarView ? (
            <AccessGate
              permission="calendar"
              pageId="calendar"
              icon="calendar-lock"
              title="See your day here"
              message="Sconce needs access to show and add events from the calendars on this device."
            >
              <CalendarView {...dayProps} onOpenDay={openDay} />
            </AccessGate>
          ) : (
            <RemindersCard />
          )}
        </View>
        {!isPhone && tab === 'agenda' ? (
          <View style={{ gap, width: isLandscape ? 372 : 344 }}>
            {hasCalendarAccess ? <MiniMonth {...dayProps} /> : null}
            <RemindersCard />
          </View>
        ) : null}
      </View>
    </PageFrame>
  );
}

const styles = StyleSheet.create({
  toolbar: { flexDirection: 'row', justifyContent: 'space-between' },
  columns: { flex: 1, flexDirection: 'row' },
  mainColumn: { flex: 1 },
});
