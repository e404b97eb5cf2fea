import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { applyOpacity, WHITE } from '../../theme/palettes';

interface ArcGaugeProps extends PropsWithChildren {
  size: number;
  strokeWidth: number;
  color: string;
  /** Where the track starts, in degrees clockwise from three o'clock. */
  startAngle: number;
  sweepAngle: number;
  /** The start and end of the coloured part, as fractions of the track. */
  filledRange: readonly [number, number] | null;
}

/** A circular track for a dark background, with `children` at its centre. */
export function ArcGauge({
  size,
  strokeWidth,
  color,
  startAngle,
  sweepAngle,
  filledRange,
  children,
}: ArcGaugeProps): ReactNode {
  const center = size / 2;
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
      <Svg width={size} height={size}>
        {renderArc([0, 1], applyOpacity(WHITE, 0.14))}
        {filledRange ? renderArc(filledRange, color) : null}
      </Svg>
      <View style={styles.content}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  content: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center' },
});
