import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';

import { WHITE } from '../../theme/palettes';
import { RADIUS } from '../../theme/tokens';
import { useScreenLayout } from '../../theme/useScreenLayout';

const PARTICLES_PER_LAYER = 22;
/** A layer with a smaller scale looks further away: smaller, fainter and slower. */
const LAYER_SCALES = [1, 0.65];

const PARTICLE_STYLES = {
  rain: { width: 1.5, height: 22, opacity: 0.2, durationMs: 2200 },
  snow: { width: 6, height: 6, opacity: 0.45, durationMs: 18_000 },
  stars: { width: 3, height: 3, opacity: 0.6, durationMs: 5000 },
};

export type ParticleKind = keyof typeof PARTICLE_STYLES;

/** Returns a repeatable pseudo-random number from 0 to 1. */
function hashToFraction(seed: number): number {
  return Math.abs(Math.sin(seed * seed) * 10_000) % 1;
}

function ParticleLayer({ kind, scale }: { kind: ParticleKind; scale: number }): ReactNode {
  const { windowSize } = useScreenLayout();
  const { width, height, opacity, durationMs } = PARTICLE_STYLES[kind];
  const isFalling = kind !== 'stars';
  // A falling layer repeats its particles one window higher, so that its loop has no visible seam.
  const positions = (isFalling ? [0, -1] : [0]).flatMap((windowOffset) =>
    Array.from({ length: PARTICLES_PER_LAYER }, (_, index) => ({
      left: ((index + hashToFraction(index + 50 * scale)) / PARTICLES_PER_LAYER) * windowSize.width,
      top: (hashToFraction(index + scale) + windowOffset) * windowSize.height,
    })),
  );
  const particleStyle = { width: width * scale, height: height * scale, opacity: opacity * scale };

  return (
    <Animated.View
      style={{
        position: 'absolute',
        inset: 0,
        animationName: isFalling
          ? {
              from: { transform: [{ translateY: 0 }] },
              to: { transform: [{ translateY: windowSize.height }] },
            }
          : { '50%': { opacity: 0.35 } },
        animationDuration: durationMs / scale,
        animationIterationCount: 'infinite',
        animationTimingFunction: 'linear',
      }}
    >
      {positions.map((position, index) => (
        <View key={index} style={[styles.particle, particleStyle, position]} />
      ))}
    </Animated.View>
  );
}

/** Rain, snow or stars, as two layers that animate off the JavaScript thread. */
export function SkyParticles({ kind }: { kind: ParticleKind }): ReactNode {
  return (
    <View testID={`sky-${kind}`} style={StyleSheet.absoluteFill}>
      {LAYER_SCALES.map((scale) => (
        <ParticleLayer key={scale} kind={kind} scale={scale} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  particle: { position: 'absolute', borderRadius: RADIUS.pill, backgroundColor: WHITE },
});
