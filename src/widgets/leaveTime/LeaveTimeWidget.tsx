import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { z } from 'zod';

import { EventSummary } from '../../components/calendar/EventSummary';
import { TRAVEL_MODE_DESCRIPTIONS } from '../../components/calendar/travelModes';
import { Card } from '../../components/Card';
import { CardLabel } from '../../components/CardLabel';
import { ChoiceRow } from '../../components/FieldRow';
import { Icon } from '../../components/Icon';
import { RowGroup } from '../../components/RowGroup';
import { Text } from '../../components/Text';
import { useLeaveTime, type Departure } from '../../hooks/calendar/useLeaveTime';
import { useResolveAccess } from '../../hooks/permissions/usePermissions';
import { useLocale } from '../../hooks/settings/useLocale';
import { useNow } from '../../hooks/time/useNow';
import { describeDay } from '../../lib/calendar/descriptions';
import { getDisplayTitle } from '../../lib/calendar/event';
import { leaveTimeConfigSchema, TRAVEL_MODE_IDS } from '../../lib/calendar/leaveTime';
import type { Size } from '../../lib/geometry';
import { joinDetails } from '../../lib/text';
import { getCalendarDate } from '../../lib/time/calendarDate';
import { MINUTE_MS } from '../../lib/time/durations';
import { getClockParts } from '../../lib/time/format';
import { defineWidget, type WidgetOptionsProps, type WidgetProps } from '../defineWidget';
import { WidgetNotice, WidgetSkeleton } from '../WidgetNotice';

const MAX_COUNTDOWN_MIN = 90;
const MIN_SUMMARY_HEIGHT = 220;

type LeaveTimeConfig = z.infer<typeof leaveTimeConfigSchema>;

function DepartureCard({
  departure: { entry, time, mode, isApproximate },
  size,
}: {
  departure: Departure;
  size: Size;
}): ReactNode {
  const now = useNow();
  const locale = useLocale();
  const remainingMin = (time - now.getTime()) / MINUTE_MS;
  const { hours, minutes, period } = getClockParts(new Date(time), locale);
  const reading =
    remainingMin <= MAX_COUNTDOWN_MIN
      ? { label: isApproximate ? 'In about' : 'Leave in', value: String(remainingMin), unit: 'min' }
      : { label: isApproximate ? 'At about' : 'Leave at', value: `${hours}:${minutes}`, unit: period };
  const numeralSize = Math.min(
    size.height * 0.34,
    (size.width - 70) / (Math.max(2, reading.value.length) * 0.56),
  );
  const [day, today] = [getCalendarDate(time), getCalendarDate(now)];
  const dayLabel = day > today ? describeDay(day, today, locale) : null;

  return (
    <Card style={[styles.card, size]}>
      <CardLabel
        icon={TRAVEL_MODE_DESCRIPTIONS[mode].icon}
        title={remainingMin > 0 ? reading.label : 'Time to go'}
      />
      <View style={styles.reading}>
        {remainingMin > 0 ? (
          <>
            <Text variant="numeral" weight="regular" size={numeralSize}>
              {reading.value}
            </Text>
            <Text color="muted" size={Math.max(17, numeralSize * 0.26)}>
              {reading.unit}
            </Text>
          </>
        ) : (
          <Text variant="title" color="accent" size={Math.min(size.width / 7.2, 48)}>
            Leave now
          </Text>
        )}
      </View>
      {size.height >= MIN_SUMMARY_HEIGHT ? (
        <EventSummary entry={entry} dayLabel={dayLabel} />
      ) : (
        <Text variant="detail" color="muted" numberOfLines={1}>
          {joinDetails(dayLabel, getDisplayTitle(entry.event))}
        </Text>
      )}
    </Card>
  );
}

function LeaveTimeWidget({ config, size }: WidgetProps<LeaveTimeConfig>): ReactNode {
  const state = useLeaveTime(config.travelMode);
  const resolveLocationAccess = useResolveAccess('location');
  const noticeProps = { size, icon: 'map-marker-off-outline', title: 'No place set' } as const;

  switch (state.status) {
    case 'loading':
      return <WidgetSkeleton size={size} />;
    case 'needsLocation':
      return <WidgetNotice {...noticeProps} detail="Allow location access" onPress={resolveLocationAccess} />;
    case 'unavailable':
      return <WidgetNotice {...noticeProps} detail={state.cause} />;
    case 'ready':
      return <DepartureCard departure={state.departure} size={size} />;
  }
}

function LeaveTimeOptions({ config, onChange }: WidgetOptionsProps<LeaveTimeConfig>): ReactNode {
  return (
    <RowGroup title="Travel by">
      {TRAVEL_MODE_IDS.map((travelMode) => {
        const { label, icon } = TRAVEL_MODE_DESCRIPTIONS[travelMode];
        return (
          <ChoiceRow
            key={travelMode}
            label={label}
            leading={<Icon name={icon} color="muted" />}
            isSelected={travelMode === config.travelMode}
            onPress={() => onChange({ travelMode })}
          />
        );
      })}
    </RowGroup>
  );
}

export const leaveTimeWidget = defineWidget({
  title: 'Time to leave',
  description: 'When to set off for the next event',
  icon: 'car-clock',
  accentName: 'green',
  sizeLimits: { minimum: { w: 2, h: 2 }, default: { w: 2, h: 2 }, maximum: { w: 4, h: 3 } },
  targetPageId: 'calendar',
  configSchema: leaveTimeConfigSchema,
  getRequiredPermission: () => 'calendar',
  Content: LeaveTimeWidget,
  Options: LeaveTimeOptions,
});

const styles = StyleSheet.create({
  card: { gap: 2 },
  reading: { flexDirection: 'row', alignItems: 'baseline', gap: 6, marginTop: 'auto' },
});
