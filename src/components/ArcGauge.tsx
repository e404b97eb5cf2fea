import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { useTheme } from '../theme/ThemeProvider';

interface ArcGaugeProps extends PropsWithChildren {
  size: number;
  strokeWidth: number;
  color: string;
  /** Where the track starts, in degrees clockwise from three o'clock. */
  startAngle?: number;
  sweepAngle?: number;
  /** The start and end of the coloured part, as fractions of the track. */
  filledRange: readonly [number, number] | null;
}

/** A circular track with `children` at its centre. By default it is a whole ring that starts at the top. */
export function ArcGauge({
  size,
  strokeWidth,
  color,
  startAngle = 270,
  sweepAngle = 360,
  filledRange,
  children,
}: ArcGaugeProps): ReactNode {
  const { colors } = useTheme();
  // Svg truncates a fractional size, which would clip the track.
  const center = Math.floor(size) / 2;
  const radius = center - strokeWidth / 2;
  const circumference = 2 * Math.PI * radius;

  const renderArc = ([start, end]: readonly [number, number], stroke: string): ReactNode => (
    <Circle
      cx={center}
      cy={center}
      r={radius}
      fill="none"
      stroke={stroke}
      strokeWidth={strokeWidth}
      strokeLinecap="round"
      strokeDasharray={[(Math.max(end - start, 0) * circumference * sweepAngle) / 360, circumference]}
      transform={`rotate(${startAngle + start * sweepAngle} ${center} ${center})`}
    />
  );

  return (
    <View style={{ width: size, height: size }}>
      <Svg aria-hidden width={size} height={size}>
        {renderArc([0, 1], colors.control)}
        {filledRange ? renderArc(filledRange, color) : null}
      </Svg>
      <View style={styles.content}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  content: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center' },
});
