import { useEffect, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { ClockScreensaver } from './ClockScreensaver';
import { DimOverlay } from './DimOverlay';
import { NightClock } from './NightClock';
import { PhotoScreensaver } from './PhotoScreensaver';
import { WakeTarget } from './WakeTarget';
import { useIsNight } from '../../hooks/screensaver/useNightDim';
import { useScreensaverPhase } from '../../hooks/screensaver/useScreensaver';
import { useScreenSettings } from '../../hooks/settings/useScreenSettings';
import { WAKE_GUARD_MS } from '../../store/session/idleMonitor';
import { BLACK } from '../../theme/palettes';
import { ThemeScope } from '../../theme/ThemeProvider';

const SCREENSAVERS = { clock: ClockScreensaver, photos: PhotoScreensaver };

export function Screensaver(): ReactNode {
  const { saverType, hasNightClock } = useScreenSettings();
  const isNight = useIsNight();
  const phase = useScreensaverPhase();
  const opacity = useSharedValue(0);
  const fadeStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  const Content = isNight && hasNightClock ? NightClock : SCREENSAVERS[saverType];

  useEffect(
    () => opacity.set(withTiming(phase === 'open' ? 1 : 0, { duration: WAKE_GUARD_MS })),
    [opacity, phase],
  );

  return (
    <WakeTarget>
      <Animated.View style={[styles.cover, fadeStyle]}>
        <ThemeScope isDark>
          <Content />
        </ThemeScope>
        {isNight ? <DimOverlay /> : null}
      </Animated.View>
    </WakeTarget>
  );
}

const styles = StyleSheet.create({ cover: { flex: 1, backgroundColor: BLACK } });
