import { useStore } from 'zustand';

import { useHomes } from './useHomes';
import type { ServiceErrorKind } from '../../lib/serviceError';
import { useSession } from '../../store/appState';

type HomeAvailability =
  | { status: 'loading' | 'noHome' | 'noAccessories' }
  | { status: 'failed'; cause: ServiceErrorKind; reloadHomes: () => void }
  | { status: 'ready'; homeId: string };

/** Also updates off screen, so that a preloaded page has its content before a swipe reveals it. */
export function useHomeAvailability(): HomeAvailability {
  const { homes, selectedHome, error, reloadHomes } = useHomes();
  const homeId = selectedHome?.id;
  const status = useStore(useSession().home.accessories, (accessoryMap) => {
    const accessories = [...accessoryMap.values()].filter((accessory) => accessory.homeId === homeId);
    if (accessories.length === 0) return 'noAccessories';
    return accessories.some(({ reachable }) => reachable) ? 'ready' : 'unreachable';
  });

  if (error) return { status: 'failed', cause: error.kind, reloadHomes };
  if (homeId === undefined) return { status: homes ? 'noHome' : 'loading' };
  if (status === 'unreachable') return { status: 'failed', cause: status, reloadHomes };
  return status === 'ready' ? { status, homeId } : { status };
}
