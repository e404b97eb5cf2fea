import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { DayNumber } from './DayNumber';
import type { DaySelectionProps } from './viewParts';
import { ColorBar, ColorDot } from '../../components/calendar/ColorMarks';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useLocale } from '../../hooks/settings/useLocale';
import { useToday } from '../../hooks/time/useToday';
import { getEntryColors, type DayEntry, type DaySchedule } from '../../lib/calendar/dayEntries';
import { describeEventCount } from '../../lib/calendar/descriptions';
import { getDisplayTitle } from '../../lib/calendar/event';
import { isSameMonth } from '../../lib/calendar/ranges';
import { splitIntoChunks } from '../../lib/lists';
import { getDayStart } from '../../lib/time/calendarDate';
import { formatDate } from '../../lib/time/format';
import { useTheme } from '../../theme/ThemeProvider';
import { TOUCH_TARGET_SIZE } from '../../theme/tokens';

const MAX_DOT_COUNT = 3;

function EntryDots({ entries }: { entries: DayEntry[] }): ReactNode {
  const colors = [...new Set(entries.flatMap(getEntryColors))].slice(0, MAX_DOT_COUNT);
  return (
    <View style={styles.dots}>
      {colors.map((color) => (
        <ColorDot key={color} color={color} size={5} />
      ))}
    </View>
  );
}

function EntryLines({ entries, lineCount }: { entries: DayEntry[]; lineCount: number }): ReactNode {
  const hiddenCount = entries.length - lineCount;
  return (
    <>
      {hiddenCount > 0 ? (
        <Text variant="caption" color="muted" style={styles.hiddenCount}>{`+${hiddenCount}`}</Text>
      ) : null}
      {entries.slice(0, lineCount).map((entry) => (
        <View key={entry.key} style={styles.line}>
          <ColorBar colors={getEntryColors(entry)} />
          <Text variant="caption" numberOfLines={1} style={styles.flexible}>
            {getDisplayTitle(entry.event)}
          </Text>
        </View>
      ))}
    </>
  );
}

interface MonthTableProps extends DaySelectionProps {
  /** Whole weeks. */
  schedule: DaySchedule[];
  /** How many titles each day shows. With none, a day shows dots. */
  lineCount: number;
}

export function MonthTable({ schedule, lineCount, selectedDay, onSelectDay }: MonthTableProps): ReactNode {
  const { colors } = useTheme();
  const locale = useLocale();
  const today = useToday();
  const hasTitles = lineCount > 0;

  return (
    <>
      <View aria-hidden style={styles.weekdays}>
        {schedule.slice(0, 7).map(({ day }) => (
          <Text
            key={day}
            variant="caption"
            color="muted"
            align={hasTitles ? 'left' : 'center'}
            style={styles.weekday}
          >
            {formatDate(getDayStart(day), hasTitles ? 'shortWeekday' : 'narrowWeekday', locale)}
          </Text>
        ))}
      </View>
      {splitIntoChunks(schedule, 7).map((week, weekIndex) => (
        <View
          key={weekIndex}
          style={[styles.week, hasTitles ? { borderTopWidth: 1, borderColor: colors.hairline } : null]}
        >
          {week.map(({ day, entries }) => (
            <Touchable
              key={day}
              aria-label={`${formatDate(getDayStart(day), 'full', locale)}, ${describeEventCount(entries.length)}`}
              aria-selected={day === selectedDay}
              style={hasTitles ? styles.titleCell : styles.dotCell}
              onPress={() => onSelectDay(day)}
            >
              <DayNumber
                day={day}
                isToday={day === today}
                isSelected={day === selectedDay}
                isMuted={!isSameMonth(day, selectedDay)}
              />
              {hasTitles ? (
                <EntryLines entries={entries} lineCount={lineCount} />
              ) : (
                <EntryDots entries={entries} />
              )}
            </Touchable>
          ))}
        </View>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  flexible: { flex: 1 },
  weekdays: { flexDirection: 'row', paddingBottom: 4 },
  weekday: { flex: 1, paddingHorizontal: 6 },
  week: { flexGrow: 1, flexBasis: TOUCH_TARGET_SIZE, flexDirection: 'row' },
  titleCell: { flex: 1, gap: 2, padding: 3, overflow: 'hidden' },
  dotCell: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 2 },
  dots: { flexDirection: 'row', gap: 3, height: 5 },
  line: { flexDirection: 'row', gap: 5, paddingLeft: 4 },
  hiddenCount: { position: 'absolute', top: 10, left: 42 },
});
