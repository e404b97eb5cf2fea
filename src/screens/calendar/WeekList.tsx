import { useRef, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View, type LayoutChangeEvent } from 'react-native';

import { EventBlock } from './EventBlock';
import { MoreEventsButton, type WeekProps } from './viewParts';
import { WeekdayButton } from './WeekdayButton';
import { Text } from '../../components/Text';
import { useToday } from '../../hooks/time/useToday';
import { useTheme } from '../../theme/ThemeProvider';
import { SPACING } from '../../theme/tokens';
import { useScreenLayout } from '../../theme/useScreenLayout';

const MAX_BLOCK_COUNT = 7;

/** A week as one row for each day, scrolled to today. */
export function WeekList({ schedule, onOpenDay }: WeekProps): ReactNode {
  const { colors } = useTheme();
  const { isPhone } = useScreenLayout();
  const today = useToday();
  const listRef = useRef<ScrollView>(null);
  const scrollToRow = ({ nativeEvent: { layout } }: LayoutChangeEvent): void =>
    listRef.current?.scrollTo({ y: layout.y, animated: false });

  return (
    <ScrollView ref={listRef} showsVerticalScrollIndicator={false} contentContainerStyle={styles.week}>
      {schedule.map(({ day, entries }) => (
        <View
          key={day}
          onLayout={day === today ? scrollToRow : undefined}
          style={[styles.day, { borderColor: colors.hairline }]}
        >
          <View style={styles.row}>
            <WeekdayButton day={day} direction="column" onOpenDay={onOpenDay} />
            <View style={styles.blocks}>
              {entries.length === 0 ? (
                <Text variant="detail" color="muted">
                  Nothing planned
                </Text>
              ) : null}
              {entries.slice(0, MAX_BLOCK_COUNT).map((entry) => (
                <EventBlock
                  key={entry.key}
                  entry={entry}
                  titleLineCount={2}
                  isCompact={false}
                  style={isPhone ? styles.phoneBlock : styles.tabletBlock}
                />
              ))}
              <MoreEventsButton count={entries.length - MAX_BLOCK_COUNT} onPress={() => onOpenDay(day)} />
            </View>
          </View>
        </View>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  week: { flexGrow: 1 },
  day: { flexGrow: 1, justifyContent: 'center', paddingVertical: SPACING.sm, borderTopWidth: 1 },
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.md },
  tabletBlock: { width: '32.5%', minHeight: 76 },
  phoneBlock: { flexGrow: 1, maxWidth: 280, flexShrink: 1 },
  blocks: { flex: 1, alignSelf: 'center', flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
});
