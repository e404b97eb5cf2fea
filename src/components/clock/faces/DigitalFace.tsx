import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { FaceProps } from './faceProps';
import { clampNumber } from '../../../lib/math';
import { formatDate, formatTime, getClockParts } from '../../../lib/time/format';
import { Text } from '../../Text';

// Dimensions of the widest values in Inter Light, as multiples of the font size.
const DIGIT_PAIR_WIDTH = 1.25;
const INLINE_TIME_WIDTH = 2.7;
const PERIOD_WIDTH = 0.35;
const LINE_HEIGHT = 1.12;
const FULL_DATE_WIDTH = 13;

/** The time and date, as large as `size` allows. A tall box stacks the hours above the minutes. */
export function DigitalFace({
  size: { width, height },
  hasDate,
  isCentered,
  now,
  locale,
  palette,
}: FaceProps): ReactNode {
  const { hours, minutes, period } = getClockParts(now, locale);

  const isStacked = height > width * 1.2;
  const dateSize = clampNumber(Math.min(8 + height * 0.075, width / FULL_DATE_WIDTH), 13, 40);
  const smallLineCount = Number(hasDate) + Number(isStacked && period !== null);
  const timeHeight = height - smallLineCount * dateSize * 1.3;
  const timeSize = isStacked
    ? Math.min(width / DIGIT_PAIR_WIDTH, timeHeight / (2 * LINE_HEIGHT))
    : Math.min(width / (INLINE_TIME_WIDTH + (period ? PERIOD_WIDTH : 0)), timeHeight / LINE_HEIGHT);
  const dateStyle =
    width >= Math.floor(dateSize * FULL_DATE_WIDTH) ? 'full' : width >= dateSize * 7 ? 'medium' : 'dayMonth';

  return (
    <View style={[styles.clock, { width, height, alignItems: isCentered ? 'center' : 'stretch' }]}>
      <View
        accessible
        role="timer"
        aria-label={formatTime(now, locale)}
        style={isStacked ? null : styles.inlineTime}
      >
        <Text variant="numeral" size={timeSize} style={{ color: palette.primary }}>
          {isStacked ? `${hours.padStart(2, '0')}\n${minutes}` : `${hours}:${minutes}`}
        </Text>
        {period ? (
          <Text
            style={{ color: palette.secondary }}
            size={isStacked ? dateSize : Math.max(13, timeSize * 0.22)}
          >
            {period}
          </Text>
        ) : null}
      </View>
      {hasDate ? (
        <Text style={{ color: palette.secondary }} size={dateSize} numberOfLines={1}>
          {formatDate(now, dateStyle, locale)}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  clock: { justifyContent: 'center' },
  inlineTime: { flexDirection: 'row', alignItems: 'baseline', gap: 6 },
});
