import { useSyncExternalStore } from 'react';

import { useServices } from '../../services/useServices';

export function useIsForeground(): boolean {
  const { lifecycle } = useServices();
  return useSyncExternalStore(lifecycle.subscribe, () => lifecycle.getState() !== 'background');
}
