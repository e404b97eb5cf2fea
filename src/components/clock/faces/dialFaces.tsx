import type { ReactNode } from 'react';
import Svg, { Circle, Path } from 'react-native-svg';

import { FaceFrame } from './FaceFrame';
import type { FaceProps } from './faceProps';
import { FaceText } from './FaceText';
import type { Point } from '../../../lib/geometry';

const HOURS = Array.from({ length: 12 }, (_, index) => index + 1);

/** `turn` is the clockwise fraction of a revolution from twelve. The dial's radius is 100. */
function getDialPoint(turn: number, radius: number): Point {
  return { x: radius * Math.sin(turn * 2 * Math.PI), y: -radius * Math.cos(turn * 2 * Math.PI) };
}

function getRadialPath(turn: number, startRadius: number, endRadius: number): string {
  const points = [startRadius, endRadius].map((radius) => getDialPoint(turn, radius));
  return `M${points.map(({ x, y }) => `${x.toFixed(2)} ${y.toFixed(2)}`).join('L')}`;
}

function getTickPath(tickCount: number, startRadius: number, endRadius: number): string {
  return Array.from({ length: tickCount }, (_, index) =>
    getRadialPath(index / tickCount, startRadius, endRadius),
  ).join('');
}

function getHandTurns(now: Date): { hourTurn: number; minuteTurn: number } {
  const minuteTurn = now.getMinutes() / 60;
  return { hourTurn: (now.getHours() + minuteTurn) / 12, minuteTurn };
}

function Dial({ children, ...props }: FaceProps & { children: ReactNode }): ReactNode {
  const renderTime = (height: number): ReactNode => (
    <Svg width={height} height={height} viewBox="-100 -100 200 200">
      {children}
    </Svg>
  );
  return <FaceFrame {...props} aspectRatio={1} renderTime={renderTime} />;
}

function Stroke({ path, color, width }: { path: string; color: string; width: number }): ReactNode {
  return <Path d={path} stroke={color} strokeWidth={width} strokeLinecap="round" />;
}

export function AnalogueFace(props: FaceProps): ReactNode {
  const { primary, secondary, accent, panel } = props.palette;
  const { hourTurn, minuteTurn } = getHandTurns(props.now);
  return (
    <Dial {...props}>
      <Circle r={100} fill={panel} />
      <Stroke path={getTickPath(60, 90, 94)} color={secondary} width={0.7} />
      <Stroke path={getTickPath(12, 87, 94)} color={primary} width={2} />
      {HOURS.map((hour) => {
        const { x, y } = getDialPoint(hour / 12, 72);
        return (
          <FaceText
            key={hour}
            x={x}
            y={y + 6.5}
            text={String(hour)}
            size={18}
            color={primary}
            weight="medium"
          />
        );
      })}
      <Stroke
        path={getRadialPath(hourTurn, 0, 14) + getRadialPath(minuteTurn, 0, 14)}
        color={primary}
        width={2.5}
      />
      <Stroke path={getRadialPath(hourTurn, 14, 48)} color={primary} width={7} />
      <Stroke path={getRadialPath(minuteTurn, 14, 82)} color={accent} width={4.5} />
      <Circle r={4.5} fill={accent} />
    </Dial>
  );
}

export function MinimalFace(props: FaceProps): ReactNode {
  const { primary, secondary, accent } = props.palette;
  const { hourTurn, minuteTurn } = getHandTurns(props.now);
  return (
    <Dial {...props}>
      <Stroke path={getTickPath(12, 94.9, 95)} color={secondary} width={4} />
      <Stroke path={getTickPath(4, 86, 97)} color={primary} width={4} />
      <Stroke path={getRadialPath(hourTurn, 0, 54)} color={primary} width={7} />
      <Stroke path={getRadialPath(minuteTurn, -14, 84)} color={accent} width={3} />
      <Circle r={5} fill={accent} />
    </Dial>
  );
}
