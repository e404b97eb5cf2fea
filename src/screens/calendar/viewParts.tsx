import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { useChildLockGuard } from '../../components/pin/usePinGuards';
import { RetryButton } from '../../components/RetryButton';
import { SkeletonRows } from '../../components/Skeleton';
import { StateMessage } from '../../components/StateCard';
import { Text } from '../../components/Text';
import type { PolledResult } from '../../hooks/system/usePolledQuery';
import { useToday } from '../../hooks/time/useToday';
import type { DaySchedule } from '../../lib/calendar/dayEntries';
import type { CalendarDate } from '../../lib/time/calendarDate';
import { SPACING } from '../../theme/tokens';
import { useScreenLayout } from '../../theme/useScreenLayout';

export interface DaySelectionProps {
  selectedDay: CalendarDate;
  onSelectDay: (day: CalendarDate) => void;
}

export interface CalendarViewProps extends DaySelectionProps {
  /** Shows the agenda from `day`. */
  onOpenDay: (day: CalendarDate) => void;
}

export interface WeekProps extends Pick<CalendarViewProps, 'onOpenDay'> {
  schedule: DaySchedule[];
}

interface ViewCardProps extends PropsWithChildren {
  title: string;
  subtitle?: string;
  actions: ReactNode;
  /** Sizes the card to its content rather than to its parent. */
  isFitted?: boolean;
}

export function ViewCard({ title, subtitle, actions, isFitted = false, children }: ViewCardProps): ReactNode {
  const { isPhone } = useScreenLayout();
  return (
    <Card style={[styles.card, isFitted ? null : styles.filling]}>
      <View style={styles.header}>
        <View style={styles.titles}>
          <Text role="heading" variant={subtitle && !isPhone ? 'title' : 'heading'} numberOfLines={1}>
            {title}
          </Text>
          {subtitle ? (
            <Text variant={isPhone ? 'detail' : 'body'} color="muted" numberOfLines={1}>
              {subtitle}
            </Text>
          ) : null}
        </View>
        {actions}
      </View>
      {children}
    </Card>
  );
}

/** Fills a `ViewCard` while `result` has no data. */
export function ResultPlaceholder({
  result,
  subject,
}: {
  result: PolledResult<unknown>;
  subject: string;
}): ReactNode {
  if (!result.isError) return <SkeletonRows rowCount={4} />;
  return (
    <ScrollView contentContainerStyle={styles.scrollContent}>
      <StateMessage
        icon="calendar-alert"
        title={`Can’t read your ${subject}`}
        message="Sconce will keep trying. Check its access in Settings if this lasts."
      >
        <RetryButton onPress={result.retryRequest} />
      </StateMessage>
    </ScrollView>
  );
}

export function AddEventButton({ day }: { day: CalendarDate }): ReactNode {
  const navigation = useNavigation();
  const requireChildLock = useChildLockGuard();
  const { isPhone } = useScreenLayout();
  const AddButton = isPhone ? IconButton : Button;
  return (
    <AddButton
      icon="plus"
      label="Event"
      aria-label="Add event"
      variant="primary"
      onPress={() => requireChildLock(() => navigation.navigate('EventEditor', { day }))}
    />
  );
}

/** Renders nothing unless `count` is positive. */
export function MoreEventsButton({ count, onPress }: { count: number; onPress: () => void }): ReactNode {
  return count > 0 ? (
    <Button label={`+${count}`} aria-label={`Show ${count} more`} onPress={onPress} />
  ) : null;
}

export function TodayButton({ selectedDay, onSelectDay }: DaySelectionProps): ReactNode {
  const today = useToday();
  return selectedDay === today ? null : (
    <IconButton icon="calendar-today" label="Go to today" onPress={() => onSelectDay(today)} />
  );
}

export function StepButtons({
  unit,
  onStep,
}: {
  unit: string;
  onStep: (direction: -1 | 1) => void;
}): ReactNode {
  return (
    <View style={styles.steps}>
      <IconButton icon="chevron-left" label={`Previous ${unit}`} variant="plain" onPress={() => onStep(-1)} />
      <IconButton icon="chevron-right" label={`Next ${unit}`} variant="plain" onPress={() => onStep(1)} />
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.xs, paddingTop: SPACING.md, paddingBottom: SPACING.sm },
  filling: { flex: 1 },
  header: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  titles: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: SPACING.md },
  scrollContent: { flexGrow: 1 },
  steps: { flexDirection: 'row' },
});
