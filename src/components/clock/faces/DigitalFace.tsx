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
  const timeHeight = height - (hasDate ? dateSize * 1.3 : 0);
  const timeWidth = (isStacked ? DIGIT_PAIR_WIDTH : INLINE_TIME_WIDTH) + (period ? PERIOD_WIDTH : 0);
  const timeSize = Math.min(width / timeWidth, timeHeight / ((isStacked ? 2 : 1) * LINE_HEIGHT));
  const dateStyle =
    width >= Math.floor(dateSize * FULL_DATE_WIDTH) ? 'full' : width >= dateSize * 7 ? 'medium' : 'dayMonth';

  return (
    <View style={[styles.clock, { width, height, alignItems: isCentered ? 'center' : 'stretch' }]}>
      <View
        accessible
        role="timer"
        aria-label={formatTime(now, locale)}
        style={[styles.time, { alignItems: isStacked ? 'flex-end' : 'baseline' }]}
      >
        <Text variant="numeral" size={timeSize} style={{ color: palette.primary }}>
          {isStacked ? `${hours.padStart(2, '0')}\n${minutes}` : `${hours}:${minutes}`}
        </Text>
        {period ? (
          <Text
            style={{ color: palette.secondary, marginBottom: isStacked ? timeSize * 0.13 : 0 }}
            size={Math.max(13, timeSize * 0.22)}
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
  time: { flexDirection: 'row', gap: 6 },
});
