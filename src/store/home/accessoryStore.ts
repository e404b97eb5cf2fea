import { createStore, type StoreApi } from 'zustand';

import type { TrackedAccessory } from '../../lib/home/accessory';
import type { AccessoryMap } from '../../lib/home/tracking';

export interface AccessoryStore extends StoreApi<AccessoryMap> {
  /** Does nothing if the accessory has been removed. */
  updateAccessory: (
    accessoryId: string,
    getPatch: (accessory: TrackedAccessory) => Partial<TrackedAccessory>,
  ) => void;
}

export function createAccessoryStore(): AccessoryStore {
  const store = createStore<AccessoryMap>(() => new Map());
  return {
    ...store,
    updateAccessory: (accessoryId, getPatch) => {
      const accessory = store.getState().get(accessoryId);
      if (!accessory) return;
      store.setState(
        new Map(store.getState()).set(accessoryId, { ...accessory, ...getPatch(accessory) }),
        true,
      );
    },
  };
}
