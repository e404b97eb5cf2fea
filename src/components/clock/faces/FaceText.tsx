import type { ReactNode } from 'react';
import { G, Text as SvgText } from 'react-native-svg';

import type { Point } from '../../../lib/geometry';
import { FONT_FAMILIES, type FontWeight } from '../../../theme/fonts';

interface FaceTextProps extends Point {
  text: string;
  size: number;
  color: string;
  weight?: FontWeight;
}

/** SVG text that is centred on `x`, with its baseline at `y`. */
export function FaceText({ x, y, text, size, color, weight = 'semibold' }: FaceTextProps): ReactNode {
  return (
    <G transform={`translate(${x.toFixed(2)} ${y.toFixed(2)})`}>
      <SvgText fill={color} fontFamily={FONT_FAMILIES[weight]} fontSize={size} textAnchor="middle">
        {text}
      </SvgText>
    </G>
  );
}
