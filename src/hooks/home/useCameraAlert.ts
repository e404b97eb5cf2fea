import { useStore } from 'zustand';

import { describeMissedRing } from '../../lib/home/cameraText';
import { useSession } from '../../store/appState';
import { useLocale } from '../settings/useLocale';
import { useTimeSelector } from '../time/useNow';

/** True while a camera fills the screen, for an alert or as a live view. */
export function useIsCameraAlertOpen(): boolean {
  return useStore(useSession().home.cameraPresenter.view, (view) => view !== null);
}

/** Describes the last unanswered ring, until it is cleared. */
export function useMissedRingText(): string | null {
  const rangAt = useStore(useSession().home.cameraPresenter.missedRingAt);
  const locale = useLocale();
  return useTimeSelector((now) =>
    rangAt === null ? null : describeMissedRing(new Date(rangAt), now, locale),
  );
}
