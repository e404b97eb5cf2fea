import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useStartTimer } from '../../hooks/clock/useTimers';
import { useShowToast } from '../../hooks/ui/useShowToast';
import { describeDuration } from '../../lib/clock/clockFormat';
import type { Size } from '../../lib/geometry';
import { clampNumber } from '../../lib/math';
import { useTheme } from '../../theme/ThemeProvider';
import { RADIUS } from '../../theme/tokens';

export function PresetTile({ durationSec, size }: { durationSec: number; size: Size }): ReactNode {
  const { colors } = useTheme();
  const startTimer = useStartTimer();
  const showToast = useShowToast();

  const startPreset = (): void => {
    const { error } = startTimer(durationSec);
    if (error) showToast({ message: error });
  };

  return (
    <Touchable
      aria-label={`Start a ${describeDuration(durationSec)} timer`}
      style={[styles.tile, size, { backgroundColor: colors.control }]}
      onPress={startPreset}
    >
      <Text
        variant="numeral"
        weight="regular"
        size={clampNumber(Math.min(size.width, size.height) * 0.38, 18, 64)}
      >
        {durationSec / 60}
      </Text>
      <Text size={13}>min</Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.control },
});
