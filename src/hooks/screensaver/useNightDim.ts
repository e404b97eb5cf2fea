import { useEffect, useState, useSyncExternalStore } from 'react';
import { useStore } from 'zustand';

import { useScreensaverPhase } from './useScreensaver';
import { getBrightnessLimit, isWithinDimWindow } from '../../lib/screensaver/nightDim';
import { useServices } from '../../services/useServices';
import { useSession, useStores } from '../../store/appState';
import { createBrightnessLimiter } from '../../store/screensaver/brightnessLimiter';
import { useIsCameraAlertOpen } from '../home/useCameraAlert';
import { useScreenSettings } from '../settings/useScreenSettings';
import { useTimeSelector } from '../time/useNow';

export function useIsNight(): boolean {
  const { dimStart, dimEnd } = useScreenSettings();
  return useTimeSelector((now) => isWithinDimWindow({ dimStart, dimEnd }, now));
}

/** True at night while the screensaver or an untouched photo frame is showing. */
export function useIsDimmed(): boolean {
  const { idleMonitor, photos } = useSession();
  const isNight = useIsNight();
  const phase = useScreensaverPhase();
  const isIdle = useStore(idleMonitor.isIdle);
  const isFrameOpen = useStore(photos.isFrameOpen);
  return isNight && (phase === 'open' || (isFrameOpen && isIdle));
}

/** Limits the brightness from the first dimming of a night until morning, so it never drops during use. */
export function useNightBrightness(): void {
  const { brightness, lifecycle } = useServices();
  const stores = useStores();
  const [limitBrightness] = useState(() => createBrightnessLimiter(brightness, stores));
  const { dimLevel } = useScreenSettings();
  const isActive = useSyncExternalStore(lifecycle.subscribe, lifecycle.getState) === 'active';
  const isCameraOpen = useIsCameraAlertOpen();
  const isNight = useIsNight();
  const isDimmed = useIsDimmed();
  const [hasDimmed, setHasDimmed] = useState(false);
  if (hasDimmed ? !isNight : isDimmed) setHasDimmed(isDimmed);
  const limit = hasDimmed && isActive && !isCameraOpen ? getBrightnessLimit(dimLevel, isDimmed) : null;

  useEffect(() => limitBrightness(limit), [limit, limitBrightness]);
}
