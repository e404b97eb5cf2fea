import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { useRemainingSec } from '../../hooks/clock/useTimers';
import type { Timer } from '../../lib/clock/timer';
import { useTheme } from '../../theme/ThemeProvider';

type CircleGeometry = Record<'cx' | 'cy' | 'r' | 'strokeWidth', number>;

function TimerArc({ timer, circle }: { timer: Timer; circle: CircleGeometry }): ReactNode {
  const { colors } = useTheme();
  const fraction = useRemainingSec(timer) / Math.max(timer.durationSec, timer.remainingSec);
  const circumference = 2 * Math.PI * circle.r;
  return fraction > 0 ? (
    <Circle
      {...circle}
      fill="none"
      stroke={timer.state === 'running' ? colors.accent : colors.muted}
      strokeLinecap="round"
      strokeDasharray={[circumference * fraction, circumference]}
      transform={`rotate(-90 ${circle.cx} ${circle.cy})`}
    />
  ) : null;
}

/** The remaining fraction of `timer`, around `children`. */
export function TimerRing({
  timer,
  diameter,
  children,
}: PropsWithChildren<{ timer: Timer; diameter: number }>): ReactNode {
  const { colors } = useTheme();
  const strokeWidth = Math.max(4, diameter * 0.045);
  const circle = { cx: diameter / 2, cy: diameter / 2, r: (diameter - strokeWidth) / 2, strokeWidth };
  return (
    <View>
      <Svg aria-hidden width={diameter} height={diameter}>
        <Circle {...circle} fill="none" stroke={colors.control} />
        <TimerArc timer={timer} circle={circle} />
      </Svg>
      <View style={styles.content}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  content: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center' },
});
