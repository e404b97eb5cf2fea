import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { BLOCK_PADDING, EventBlock } from './EventBlock';
import { getHourOfDay, getVisibleHours, layOutBlocks, type HourRange } from './timeGridLayout';
import { MoreEventsButton, type WeekProps } from './viewParts';
import { WeekdayButton } from './WeekdayButton';
import { ColorDot } from '../../components/calendar/ColorMarks';
import { getLineHeight, Text } from '../../components/Text';
import { useLocale } from '../../hooks/settings/useLocale';
import { useTimeSelector } from '../../hooks/time/useNow';
import { useToday } from '../../hooks/time/useToday';
import { useMeasuredSize } from '../../hooks/ui/useMeasuredSize';
import { formatHour, formatTime } from '../../lib/time/format';
import { useTheme } from '../../theme/ThemeProvider';
import { SPACING, TOUCH_TARGET_SIZE } from '../../theme/tokens';

const MIN_HOUR_HEIGHT = 30;
const HOUR_LABEL_WIDTH = 48;
const GRID_PADDING = SPACING.md;
const MAX_ALL_DAY_COUNT = 2;

interface TimeScale {
  hours: HourRange;
  hourHeight: number;
}

function HourLines({ hours, hourHeight }: TimeScale): ReactNode {
  const { colors, fontScale } = useTheme();
  const locale = useLocale();
  const formatLabel = locale.uses24HourClock ? formatTime : formatHour;
  return Array.from({ length: hours.end - hours.start + 1 }, (_, index) => (
    <View key={index} aria-hidden style={[styles.marker, { top: index * hourHeight - GRID_PADDING }]}>
      <Text variant="caption" weight="regular" color="muted" style={{ width: HOUR_LABEL_WIDTH * fontScale }}>
        {formatLabel(new Date(2000, 0, 1, hours.start + index), locale)}
      </Text>
      <View style={[styles.line, { backgroundColor: colors.hairline }]} />
    </View>
  ));
}

function CurrentTimeLine({ hours, hourHeight }: TimeScale): ReactNode {
  const { colors } = useTheme();
  const hour = useTimeSelector(getHourOfDay);
  return hour >= hours.start && hour <= hours.end ? (
    <View style={[styles.marker, { top: (hour - hours.start) * hourHeight - GRID_PADDING }]}>
      <ColorDot color={colors.accent} size={8} />
      <View style={[styles.line, styles.thickLine, { backgroundColor: colors.accent }]} />
    </View>
  ) : null;
}

/** A week as seven columns against the hours of the day, under a row of all-day events. */
export function WeekTimeGrid({ schedule, onOpenDay }: WeekProps): ReactNode {
  const { colors, fontScale } = useTheme();
  const today = useToday();
  const [viewportSize, handleLayout] = useMeasuredSize({ width: 0, height: 0 });
  const hours = getVisibleHours(schedule.flatMap(({ entries }) => entries));
  const hourCount = hours.end - hours.start;
  const hourHeight = Math.max(MIN_HOUR_HEIGHT, (viewportSize.height - 2 * GRID_PADDING) / hourCount);
  const lineHeight = getLineHeight('caption', fontScale);
  const minBlockHeight = Math.max(TOUCH_TARGET_SIZE, 2 * (lineHeight + BLOCK_PADDING));
  const rowStyle = [styles.row, { marginLeft: HOUR_LABEL_WIDTH * fontScale }];
  const days = schedule.map(({ day, entries }) => {
    const allDayEntries = entries.filter(({ event }) => event.timing.isAllDay).slice(0, MAX_ALL_DAY_COUNT);
    const blocks = layOutBlocks(entries, hours, minBlockHeight / hourHeight);
    return { day, allDayEntries, blocks, hiddenCount: entries.length - allDayEntries.length - blocks.length };
  });

  return (
    <>
      <View style={rowStyle}>
        {days.map(({ day, allDayEntries, hiddenCount }) => (
          <View key={day} style={styles.dayHeader}>
            <WeekdayButton day={day} direction="row" onOpenDay={onOpenDay} />
            {allDayEntries.map((entry) => (
              <EventBlock
                key={entry.key}
                isCompact
                entry={entry}

                titleLineCount={1}
              />
            ))}
            <MoreEventsButton count={hiddenCount} onPress={() => onOpenDay(day)} />
          </View>
        ))}
      </View>
      <ScrollView alwaysBounceVertical={false} showsVerticalScrollIndicator={false} onLayout={handleLayout}>
        <View style={styles.grid}>
          <HourLines hours={hours} hourHeight={hourHeight} />
          <View style={[rowStyle, { height: hourCount * hourHeight }]}>
            {days.map(({ day, blocks }) => (
              <View key={day} style={[styles.dayColumn, { borderColor: colors.hairline }]}>
                {blocks.map(({ entry, start, end, laneIndex, laneCount }) => {
                  const height = (end - start) * hourHeight;
                  const lineCount = Math.max(2, Math.floor((height - 2 * BLOCK_PADDING) / lineHeight));
                  const hasTime = laneCount === 1;
                  return (
                    <EventBlock
                      hasTime={hasTime}
                      key={entry.key}
                      isCompact
                      entry={entry}
                      titleLineCount={lineCount - Number(hasTime)}
                      style={{
                        position: 'absolute',
                        top: (start - hours.start) * hourHeight,
                        left: `${(98 * laneIndex) / laneCount + 2}%`,
                        width: `${98 / laneCount - 2}%`,
                        height: height - 1,
                      }}
                    />
                  );
                })}
                {day === today ? <CurrentTimeLine hours={hours} hourHeight={hourHeight} /> : null}
              </View>
            ))}
          </View>
        </View>
      </ScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  grid: { marginVertical: GRID_PADDING },
  dayHeader: { flex: 1, gap: SPACING.xs, paddingHorizontal: 3 },
  dayColumn: { flex: 1, borderLeftWidth: 1 },
  marker: {
    position: 'absolute',
    left: 0,
    right: 0,
    flexDirection: 'row',
    alignItems: 'center',
    height: 2 * GRID_PADDING,
    pointerEvents: 'none',
  },
  line: { flex: 1, height: 1 },
  thickLine: { height: 2 },
});
