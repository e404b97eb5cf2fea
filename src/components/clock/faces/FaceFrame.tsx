import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { FaceProps } from './faceProps';
import { clampNumber } from '../../../lib/math';
import { formatDate, formatTime } from '../../../lib/time/format';
import { Text } from '../../Text';

// Dimensions of the date, as multiples of its font size.
const FULL_DATE_WIDTH = 13;
const WEEKDAY_WIDTH = 7;
const DATE_HEIGHT = 1.9;

const MIN_SIDE_DATE_WIDTH = 64;

interface FaceFrameProps extends FaceProps {
  aspectRatio: number;
  renderTime: (height: number) => ReactNode;
}

/** Centres a drawing of `aspectRatio` in `size`. The date goes beside it if there is room, and otherwise below. */
export function FaceFrame({
  size,
  hasDate,
  now,
  locale,
  palette,
  aspectRatio,
  renderTime,
}: FaceFrameProps): ReactNode {
  const spareWidth = size.width - size.height * aspectRatio;
  const isDateBeside = spareWidth >= Math.max(MIN_SIDE_DATE_WIDTH, size.height * 0.6);
  const fittedDateSize = isDateBeside
    ? Math.min(size.height * 0.2, spareWidth / WEEKDAY_WIDTH)
    : Math.min(size.height * 0.08, size.width / FULL_DATE_WIDTH);
  const dateSize = clampNumber(Math.floor(fittedDateSize), 13, 40);
  const dateText = isDateBeside
    ? `${formatDate(now, spareWidth >= dateSize * WEEKDAY_WIDTH ? 'weekday' : 'shortWeekday', locale)}\n${formatDate(now, 'dayMonth', locale)}`
    : formatDate(now, size.width >= dateSize * FULL_DATE_WIDTH ? 'full' : 'dayMonth', locale);
  const dateHeight = hasDate && !isDateBeside ? dateSize * DATE_HEIGHT : 0;
  const height = Math.max(1, Math.min(size.height - dateHeight, size.width / aspectRatio));

  return (
    <View
      style={[
        styles.frame,
        size,
        isDateBeside ? { flexDirection: 'row', gap: dateSize } : { gap: dateSize / 2 },
      ]}
    >
      <View
        accessible
        role="timer"
        aria-label={formatTime(now, locale)}
        style={[styles.frame, { width: height * aspectRatio, height }]}
      >
        {renderTime(height)}
      </View>
      {hasDate ? (
        <Text size={dateSize} numberOfLines={isDateBeside ? 2 : 1} style={{ color: palette.secondary }}>
          {dateText}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({ frame: { alignItems: 'center', justifyContent: 'center' } });
