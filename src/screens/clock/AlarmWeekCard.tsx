import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../components/Card';
import { CardLabel } from '../../components/CardLabel';
import { Text } from '../../components/Text';
import { useLocale } from '../../hooks/settings/useLocale';
import { useNow } from '../../hooks/time/useNow';
import { isRepeatingAlarm, listOccurrences, type StoredAlarm } from '../../lib/clock/alarm';
import { getAlarmTitle } from '../../lib/clock/alerts';
import { createDayRange, getCalendarDate, listDays, getDayStart } from '../../lib/time/calendarDate';
import { formatDate, formatShortTime } from '../../lib/time/format';
import { getTintColor } from '../../theme/palettes';
import { useTheme } from '../../theme/ThemeProvider';
import { RADIUS, SPACING } from '../../theme/tokens';
import { useScreenLayout } from '../../theme/useScreenLayout';

const DAY_COUNT = 7;
const MAX_DAILY_RING_COUNT = 4;

function listComingRings(alarms: StoredAlarm[], now: Date): { alarm: StoredAlarm; time: Date }[] {
  return alarms
    .filter(({ enabled }) => enabled)
    .flatMap((alarm) =>
      listOccurrences(alarm, now)
        .filter((time) => time > now)
        .slice(0, isRepeatingAlarm(alarm) ? DAY_COUNT : 1)
        .map((time) => ({ alarm, time })),
    )
    .sort((first, second) => first.time.getTime() - second.time.getTime());
}

/** What will ring on each of the next seven days. */
export function AlarmWeekCard({ alarms }: { alarms: StoredAlarm[] }): ReactNode {
  const { colors, scheme } = useTheme();
  const { isLandscape } = useScreenLayout();
  const locale = useLocale();
  const now = useNow();
  const align = isLandscape ? 'center' : 'left';
  const rings = listComingRings(alarms, now);

  return (
    <Card style={styles.card}>
      <CardLabel icon="calendar-week" title="Next 7 days" />
      <View style={[styles.days, isLandscape ? styles.row : null]}>
        {listDays(createDayRange(getCalendarDate(now), DAY_COUNT)).map((day, dayIndex) => {
          const dayRings = rings.filter(({ time }) => getCalendarDate(time) === day);
          const hiddenCount = dayRings.length - MAX_DAILY_RING_COUNT;
          return (
            <View
              key={day}
              style={[isLandscape ? styles.dayColumn : styles.dayRow, { borderColor: colors.hairline }]}
            >
              <Text weight="semibold" align={align} style={styles.dayName}>
                {dayIndex === 0 ? 'Today' : formatDate(getDayStart(day), 'shortWeekday', locale)}
              </Text>
              {dayRings.slice(0, MAX_DAILY_RING_COUNT).map(({ alarm, time }) => (
                <View
                  key={alarm.id}
                  accessible
                  style={[styles.ring, { backgroundColor: getTintColor(colors.accent, scheme) }]}
                >
                  <Text
                    variant="title"
                    size={locale.uses24HourClock ? 28 : 21}
                    weight="medium"
                    align={align}
                    color="accent"
                    numberOfLines={1}
                  >
                    {formatShortTime(time, locale)}
                  </Text>
                  <Text variant="detail" align={align} numberOfLines={1}>
                    {getAlarmTitle(alarm)}
                  </Text>
                </View>
              ))}
              {dayRings.length === 0 || hiddenCount > 0 ? (
                <Text variant="detail" color="muted" align={align}>
                  {hiddenCount > 0 ? `+${hiddenCount}` : 'No alarm'}
                </Text>
              ) : null}
            </View>
          );
        })}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, gap: SPACING.md },
  days: { flexGrow: 1, columnGap: SPACING.sm },
  row: { flexDirection: 'row' },
  dayColumn: {
    flex: 1,
    gap: SPACING.sm,
    padding: SPACING.sm,
    paddingTop: SPACING.md,
    borderWidth: 1,
    borderRadius: RADIUS.tile,
  },
  dayRow: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingVertical: 6,
    borderTopWidth: 1,
  },
  dayName: { minWidth: 84 },
  ring: {
    flexShrink: 1,
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.sm,
    borderRadius: SPACING.md,
  },
});
