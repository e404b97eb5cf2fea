import { useQueryClient } from '@tanstack/react-query';

import type { Scene } from '../../lib/home/accessory';
import { findSelectedHome, useHomesQueryOptions } from '../home/useHomes';
import { useHomeSettings } from '../home/useHomeSettings';

/** Returns a function that resolves to the selected home's scenes, waiting for the first load if necessary. */
export function useLoadScenes(): () => Promise<Scene[]> {
  const queryClient = useQueryClient();
  const queryOptions = useHomesQueryOptions();
  const { selectedHomeId } = useHomeSettings();
  return async () =>
    findSelectedHome(await queryClient.query({ ...queryOptions, staleTime: 'static' }), selectedHomeId)
      ?.scenes ?? [];
}
