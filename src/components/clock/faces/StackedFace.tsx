import type { ReactNode } from 'react';
import Svg from 'react-native-svg';

import { FaceFrame } from './FaceFrame';
import type { FaceProps } from './faceProps';
import { FaceText } from './FaceText';
import { getClockParts } from '../../../lib/time/format';

// The box and baseline of two digits at font size 100. SVG text allows tighter lines than native text does.
const PAIR_WIDTH = 136;
const PAIR_HEIGHT = 82;
const BASELINE = 77;

/** Bold hours above bold minutes, or beside them in a shallow box. */
export function StackedFace(props: FaceProps): ReactNode {
  const { size, now, locale, palette } = props;
  const { hours, minutes } = getClockParts(now, locale);
  const isInline = size.width > size.height * 2.6;
  const boxWidth = PAIR_WIDTH * (isInline ? 2 : 1);
  const boxHeight = PAIR_HEIGHT * (isInline ? 1 : 2);

  const renderTime = (): ReactNode => (
    <Svg width="100%" height="100%" viewBox={`0 0 ${boxWidth} ${boxHeight}`}>
      <FaceText
        x={PAIR_WIDTH / 2}
        y={BASELINE}
        text={hours.padStart(2, '0')}
        size={100}
        color={palette.primary}
      />
      <FaceText
        x={boxWidth - PAIR_WIDTH / 2}
        y={boxHeight - PAIR_HEIGHT + BASELINE}
        text={minutes}
        size={100}
        color={palette.accent}
      />
    </Svg>
  );
  return <FaceFrame {...props} aspectRatio={boxWidth / boxHeight} renderTime={renderTime} />;
}
