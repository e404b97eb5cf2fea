import { createContext, use, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { useTheme } from '../theme/ThemeProvider';

const GeometryContext = createContext({ size: 0, strokeWidth: 0, startAngle: 0, sweepAngle: 0 });

interface ArcProps {
  /** The start and end, as fractions of the track. Null draws nothing. */
  range: readonly [number, number] | null;
  color: string;
}

/** Part of the track of the enclosing `ArcGauge`. */
export function Arc({ range, color }: ArcProps): ReactNode {
  const { size, strokeWidth, startAngle, sweepAngle } = use(GeometryContext);
  if (!range) return null;
  const [start, end] = range;
  // Svg truncates a fractional size, which would clip the track.
  const center = Math.floor(size) / 2;
  const radius = center - strokeWidth / 2;
  const circumference = 2 * Math.PI * radius;
  return (
    <Circle
      cx={center}
      cy={center}
      r={radius}
      fill="none"
      stroke={color}
      strokeWidth={strokeWidth}
      strokeLinecap="round"
      strokeDasharray={[(Math.max(end - start, 0) * circumference * sweepAngle) / 360, circumference]}
      transform={`rotate(${startAngle + start * sweepAngle} ${center} ${center})`}
    />
  );
}

interface ArcGaugeProps extends PropsWithChildren {
  size: number;
  strokeWidth: number;
  /** Where the track starts, in degrees clockwise from three o'clock. */
  startAngle?: number;
  sweepAngle?: number;
  /** Renders an `Arc`. It is an element so that it can update without rendering the gauge. */
  arc: ReactNode;
}

/** A circular track with `children` at its centre. By default it is a whole ring that starts at the top. */
export function ArcGauge({
  size,
  strokeWidth,
  startAngle = 270,
  sweepAngle = 360,
  arc,
  children,
}: ArcGaugeProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View style={{ width: size, height: size }}>
      <GeometryContext value={{ size, strokeWidth, startAngle, sweepAngle }}>
        <Svg aria-hidden width={size} height={size}>
          <Arc range={[0, 1]} color={colors.control} />
          {arc}
        </Svg>
      </GeometryContext>
      <View style={styles.content}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  content: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center' },
});
