import type { ReactNode } from 'react';

import { DriftingClock } from './DriftingClock';
import { InlineWeather } from '../../components/weather/InlineWeather';
import { useScreenLayout } from '../../theme/useScreenLayout';

export function ClockScreensaver(): ReactNode {
  const { isPhone } = useScreenLayout();
  return (
    <DriftingClock>
      <InlineWeather fontSize={isPhone ? 22 : 34} />
    </DriftingClock>
  );
}
