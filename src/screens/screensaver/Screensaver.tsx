import { useEffect, type ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { ScreensaverChips } from './ScreensaverChips';
import { DigitalClock } from '../../components/clock/DigitalClock';
import { useScreensaverPhase } from '../../hooks/screensaver/useScreensaver';
import { useNow } from '../../hooks/time/useNow';
import { getDriftPosition } from '../../lib/screensaver/driftPosition';
import { useSession } from '../../store/appState';
import { WAKE_GUARD_MS } from '../../store/session/idleMonitor';
import { BLACK } from '../../theme/palettes';
import { ThemeScope } from '../../theme/ThemeProvider';
import { useScreenLayout } from '../../theme/useScreenLayout';

function DriftingClock(): ReactNode {
  const { safeSize, safePadding } = useScreenLayout();
  const width = Math.min(safeSize.width * 0.8, safeSize.height * 0.9);
  const size = { width, height: width * 0.55 };
  const { x, y } = getDriftPosition(useNow(), size, safeSize);
  return (
    <View
      style={[styles.clock, { width, left: safePadding.paddingLeft + x, top: safePadding.paddingTop + y }]}
    >
      <DigitalClock size={size} hasDate />
      <ScreensaverChips />
    </View>
  );
}

export function Screensaver(): ReactNode {
  const { idleMonitor } = useSession();
  const phase = useScreensaverPhase();
  const opacity = useSharedValue(0);
  const fadeStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(
    () => opacity.set(withTiming(phase === 'open' ? 1 : 0, { duration: WAKE_GUARD_MS })),
    [opacity, phase],
  );

  return (
    <Pressable
      role="button"
      aria-label="Wake the display"
      style={StyleSheet.absoluteFill}
      onPress={idleMonitor.wakeScreen}
    >
      <Animated.View style={[styles.cover, fadeStyle]}>
        <ThemeScope isDark>
          <DriftingClock />
        </ThemeScope>
      </Animated.View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  cover: { flex: 1, backgroundColor: BLACK },
  clock: { position: 'absolute', alignItems: 'flex-start', gap: 8 },
});
