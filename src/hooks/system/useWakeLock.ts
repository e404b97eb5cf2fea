import { useEffect } from 'react';

import { useIsForeground } from './useIsForeground';
import { useServices } from '../../services/useServices';

/** Keeps the screen on while the caller is mounted and the app is in front. */
export function useWakeLock(tag: string): void {
  const { keepAwake } = useServices();
  const isForeground = useIsForeground();
  useEffect(
    () => (isForeground ? keepAwake.acquireWakeLock(tag) : undefined),
    [isForeground, keepAwake, tag],
  );
}
