import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { SkyParticles, type ParticleKind } from './SkyParticles';
import { useSkyGradient } from '../../components/weather/useSkyGradient';
import { useIsVisible } from '../../hooks/ui/visibility';
import { useIsDay } from '../../hooks/weather/useForecastSelectors';
import { getCondition, type ConditionKind } from '../../lib/weather/conditions';
import type { Forecast } from '../../lib/weather/forecast';

type ParticleKinds = Partial<Record<ConditionKind, ParticleKind>>;

const DAY_PARTICLES: ParticleKinds = { drizzle: 'rain', rain: 'rain', thunderstorm: 'rain', snow: 'snow' };
const NIGHT_PARTICLES: ParticleKinds = { ...DAY_PARTICLES, clear: 'stars', partlyCloudy: 'stars' };

export function Sky({ forecast }: { forecast: Forecast }): ReactNode {
  const gradient = useSkyGradient(forecast);
  const isVisible = useIsVisible();
  const isMotionReduced = useReducedMotion();
  const particleKinds = useIsDay(forecast) ? DAY_PARTICLES : NIGHT_PARTICLES;
  const particleKind = particleKinds[getCondition(forecast.current.weatherCode).kind];

  return (
    <LinearGradient colors={gradient} style={styles.sky}>
      {particleKind && isVisible && !isMotionReduced ? (
        <SkyParticles key={particleKind} kind={particleKind} />
      ) : null}
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  sky: { position: 'absolute', inset: 0, overflow: 'hidden', pointerEvents: 'none' },
});
