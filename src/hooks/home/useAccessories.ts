import { useSyncExternalStore } from 'react';
import { useShallow } from 'zustand/react/shallow';

import type { TrackedAccessory } from '../../lib/home/accessory';
import { needsAttention } from '../../lib/home/attention';
import { describeStatus } from '../../lib/home/statusText';
import { isAccessoryActive } from '../../lib/home/targetState';
import type { AccessoryMap } from '../../lib/home/tracking';
import { useSession } from '../../store/appState';
import { useLocale } from '../settings/useLocale';
import { useIsVisible } from '../ui/visibility';

/** Selects again after each change and each minute. The caller renders if the selection differs, and only while visible. */
export function useAccessoryMap<Selection>(
  selectValue: (accessories: AccessoryMap, now: number) => Selection,
): Selection {
  const { home, ticker } = useSession();
  const isVisible = useIsVisible();
  const selectStableValue = useShallow((now: number) => selectValue(home.accessories.getState(), now));
  return useSyncExternalStore(
    (listener) => {
      const subscriptions = isVisible
        ? [home.accessories.subscribe(listener), ticker.subscribe('minute', listener)]
        : [];
      return () => subscriptions.forEach((unsubscribe) => unsubscribe());
    },
    () => selectStableValue(Date.now()),
  );
}

/** Like `useAccessoryMap`, for the accessories of one home. */
export function useHomeAccessories<Selection>(
  homeId: string | undefined,
  selectValue: (accessories: TrackedAccessory[], now: number) => Selection,
): Selection {
  return useAccessoryMap((accessories, now) =>
    selectValue(
      [...accessories.values()].filter((accessory) => accessory.homeId === homeId),
      now,
    ),
  );
}

export type AccessoryTone = 'attention' | 'active' | 'inactive';

export interface AccessoryStatus {
  accessory: TrackedAccessory;
  statusText: string;
  tone: AccessoryTone;
}

/** Null once the accessory has been removed. */
export function useAccessoryStatus(accessoryId: string): AccessoryStatus | null {
  const { units } = useLocale();
  return useAccessoryMap((accessories, now) => {
    const accessory = accessories.get(accessoryId);
    if (!accessory) return null;
    const normalTone = isAccessoryActive(accessory) ? 'active' : 'inactive';
    return {
      accessory,
      statusText: describeStatus(accessory, now, units),
      tone: needsAttention(accessory, now) ? 'attention' : normalTone,
    };
  });
}
