import { useId, type ReactNode } from 'react';
import Svg, { ClipPath, Defs, G, Path, Rect } from 'react-native-svg';

import { FaceFrame } from './FaceFrame';
import type { FaceProps } from './faceProps';
import { FaceText } from './FaceText';
import { getClockParts } from '../../../lib/time/format';

/** Two split-flap cards. The hinge is clipped out, so that any background shows through it. */
export function FlipFace(props: FaceProps): ReactNode {
  const { now, locale, palette } = props;
  const { hours, minutes, period } = getClockParts(now, locale);
  const clipId = useId();

  const renderTime = (): ReactNode => (
    <Svg width="100%" height="100%" viewBox="0 0 206 100">
      <Defs>
        <ClipPath id={clipId}>
          <Path d="M0 0H100V49.2H0Z M0 50.8H100V100H0Z" />
        </ClipPath>
      </Defs>
      {[period ? hours : hours.padStart(2, '0'), minutes].map((digits, index) => (
        <G key={index} transform={`translate(${index * 106} 0)`} clipPath={`url(#${clipId})`}>
          <Rect width={100} height={100} rx={11} fill={palette.panel} />
          <FaceText x={50} y={74} text={digits} size={66} color={palette.primary} />
        </G>
      ))}
      {period ? <FaceText x={17} y={92} text={period} size={11} color={palette.secondary} /> : null}
    </Svg>
  );
  return <FaceFrame {...props} aspectRatio={2.06} renderTime={renderTime} />;
}
