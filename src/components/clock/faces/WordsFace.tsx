import type { ReactNode } from 'react';

import { FaceFrame } from './FaceFrame';
import type { FaceProps } from './faceProps';
import { spellTime } from '../../../lib/clock/timeInWords';
import { Text } from '../../Text';

// Dimensions of the longest phrase, as multiples of the font size.
const STACKED_SIZE = { width: 6.8, height: 3.5 };
const INLINE_SIZE = { width: 16, height: 1.2 };

export function WordsFace(props: FaceProps): ReactNode {
  const { size, now, palette } = props;
  const [firstLine, secondLine, thirdLine] = spellTime(now);
  const isInline = size.width > size.height * 6;
  const textSize = isInline ? INLINE_SIZE : STACKED_SIZE;
  const separator = isInline ? ' ' : '\n';

  const renderTime = (height: number): ReactNode => {
    const font = { variant: 'numeral', size: height / textSize.height, align: 'center' } as const;
    return (
      <Text {...font} weight="semibold" style={{ color: palette.primary }}>
        {firstLine + separator}
        <Text {...font} style={{ color: palette.secondary }}>
          {secondLine + separator}
        </Text>
        <Text {...font} weight="semibold" style={{ color: palette.accent }}>
          {thirdLine}
        </Text>
      </Text>
    );
  };
  // Below this height three lines and a date would be too small to read.
  const hasDate = props.hasDate && (isInline || size.height >= 80);
  return (
    <FaceFrame
      {...props}
      hasDate={hasDate}
      aspectRatio={textSize.width / textSize.height}
      renderTime={renderTime}
    />
  );
}
