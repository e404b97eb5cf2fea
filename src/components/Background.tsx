import { LinearGradient } from 'expo-linear-gradient';
import { useId, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Defs, RadialGradient, Rect, Stop } from 'react-native-svg';

import { PhotoBackground } from './photos/PhotoBackground';
import { GLOW_OPACITY } from '../theme/palettes';
import { useTheme } from '../theme/ThemeProvider';

interface BackgroundProps {
  /** Omits the photo theme's photo. */
  isPlain?: boolean;
}

/** The theme's page background. Dark themes have a glow of the area's accent at top left. */
export function Background({ isPlain = false }: BackgroundProps): ReactNode {
  const { gradient, colors, scheme, background } = useTheme();
  const glowId = useId();
  return (
    <LinearGradient colors={gradient} style={styles.background}>
      {scheme === 'dark' ? (
        <Svg width="100%" height="100%">
          <Defs>
            <RadialGradient id={glowId} cx="8%" cy="0%" r="70%">
              <Stop offset={0} stopColor={colors.accent} stopOpacity={GLOW_OPACITY} />
              <Stop offset={1} stopColor={colors.accent} stopOpacity={0} />
            </RadialGradient>
          </Defs>
          <Rect width="100%" height="100%" fill={`url(#${glowId})`} />
        </Svg>
      ) : null}
      {background === 'photo' && !isPlain ? <PhotoBackground /> : null}
    </LinearGradient>
  );
}

const styles = StyleSheet.create({ background: { position: 'absolute', inset: 0, pointerEvents: 'none' } });
