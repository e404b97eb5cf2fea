import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import { EventButton } from './EventButton';
import { ColorBar } from '../../components/calendar/ColorMarks';
import { describeEntryStart } from '../../components/calendar/describeEntryStart';
import { Text } from '../../components/Text';
import { useLocale } from '../../hooks/settings/useLocale';
import { getEntryColors, type DayEntry } from '../../lib/calendar/dayEntries';
import { describeEntryTime } from '../../lib/calendar/descriptions';
import { getDisplayTitle } from '../../lib/calendar/event';
import { applyOpacity } from '../../theme/palettes';
import { useTheme } from '../../theme/ThemeProvider';
import { SPACING, TOUCH_TARGET_SIZE } from '../../theme/tokens';

export const BLOCK_PADDING = SPACING.xs;

interface EventBlockProps {
  entry: DayEntry;
  titleLineCount: number;
  /** Uses the smallest text and omits the end time, for a narrow column. */
  isCompact: boolean;
  hasTime?: boolean;
  style?: ViewStyle;
}

/** An event of the week view, on a tint of its calendar's colour. */
export function EventBlock({
  entry,
  titleLineCount,
  isCompact,
  hasTime = true,
  style,
}: EventBlockProps): ReactNode {
  const { colors } = useTheme();
  const locale = useLocale();
  const entryColors = getEntryColors(entry);
  return (
    <EventButton
      entry={entry}
      style={[styles.block, { backgroundColor: applyOpacity(entryColors[0] ?? colors.accent, 0.2) }, style]}
    >
      <ColorBar colors={entryColors} />
      <View style={[styles.text, isCompact ? null : styles.paddedText]}>
        <Text variant={isCompact ? 'caption' : 'detail'} weight="semibold" numberOfLines={titleLineCount}>
          {getDisplayTitle(entry.event)}
        </Text>
        {hasTime ? (
          <Text variant="caption" weight="regular" numberOfLines={1}>
            {isCompact ? describeEntryStart(entry, locale) : describeEntryTime(entry, locale)}
          </Text>
        ) : null}
      </View>
    </EventButton>
  );
}

const styles = StyleSheet.create({
  block: {
    flexDirection: 'row',
    maxWidth: '100%',
    minHeight: TOUCH_TARGET_SIZE,
    borderRadius: SPACING.sm,
    overflow: 'hidden',
  },
  text: { flexShrink: 1, paddingHorizontal: 6, paddingVertical: BLOCK_PADDING },
  paddedText: { justifyContent: 'center', paddingHorizontal: 10 },
});
