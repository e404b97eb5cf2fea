import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { TimerDial } from '../../components/clock/TimerDial';
import { TimerDigits } from '../../components/clock/TimerDigits';
import { TimerRing } from '../../components/clock/TimerRing';
import { TimerToggleButton } from '../../components/clock/TimerToggleButton';
import { Text } from '../../components/Text';
import { formatCountdown } from '../../lib/clock/clockFormat';
import { getTimerTitle, type Timer } from '../../lib/clock/timer';
import type { Size } from '../../lib/geometry';
import { clampNumber } from '../../lib/math';
import { SPACING, TOUCH_TARGET_SIZE } from '../../theme/tokens';

const MIN_DIAL_DIAMETER = 132;
// The average width of a character of the countdown, as a multiple of the font size.
const CHARACTER_WIDTH = 0.58;

/** A full dial if `size` allows, and otherwise a small ring beside the digits. */
export function TimerTile({ timer, size }: { timer: Timer; size: Size }): ReactNode {
  const dialDiameter = Math.min(size.width, size.height) * 0.94;
  if (dialDiameter >= MIN_DIAL_DIAMETER)
    return (
      <View style={[styles.tile, size]}>
        <TimerDial timer={timer} diameter={dialDiameter} />
      </View>
    );

  const diameter = clampNumber(Math.min(size.height * 0.85, size.width * 0.3), TOUCH_TARGET_SIZE, 84);
  const digitsWidth = formatCountdown(timer.remainingSec).length * CHARACTER_WIDTH;
  return (
    <View style={[styles.tile, size]}>
      <TimerRing timer={timer} diameter={diameter}>
        <TimerToggleButton timer={timer} variant="plain" />
      </TimerRing>
      <View style={styles.texts}>
        <TimerDigits
          timer={timer}
          variant="numeral"
          size={Math.min(diameter * 0.58, (size.width - diameter - SPACING.sm) / digitsWidth)}
        />
        <Text variant="caption" color="muted" numberOfLines={1}>
          {getTimerTitle(timer)}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: SPACING.sm },
  texts: { flex: 1 },
});
