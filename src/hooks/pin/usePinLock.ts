import { CHILD_LOCK_ID } from '../../lib/pin/pinState';
import { useServices } from '../../services/useServices';
import { useRecords, useStores } from '../../store/appState';
import { createPinLock, getPinState, type PinLock } from '../../store/pinLock';

export function usePinLock(ownerId: string): PinLock {
  return createPinLock(useServices(), useStores(), ownerId);
}

export function useHasChildLock(): boolean {
  const stores = useStores();
  return useRecords(stores.childLock, () => getPinState(stores, CHILD_LOCK_ID).hasPin);
}
