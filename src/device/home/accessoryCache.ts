import { CHARACTERISTIC_IDS, isHapType } from './hapTypes';
import { listDoorbellButtons, mapAccessory, mapAlertSources } from './mapHome';
import type { HomeKitAccessory, HomeKitCharacteristic, HomeKitValue } from '../../../modules/home-kit-bridge';
import type { AlertKind, HomeEvent } from '../../services/home';

export interface ValueUpdate {
  characteristicId: string;
  value: HomeKitValue;
}

/** The latest copy of HomeKit's accessories. It emits an event for each change that it is given. */
interface AccessoryCache {
  replaceAccessories: (accessories: readonly HomeKitAccessory[]) => void;
  /** `id` identifies the accessory, or one of its services or characteristics. */
  findOwner: (id: string) => HomeKitAccessory | undefined;
  setReachability: (accessoryId: string, isReachable: boolean) => void;
  /** Applies the results of reads or writes, which never raise an alert. */
  applyValues: (updates: readonly ValueUpdate[]) => void;
  applyNotification: (update: ValueUpdate) => void;
}

function listCharacteristics({ services }: HomeKitAccessory): HomeKitCharacteristic[] {
  return services.flatMap(({ characteristics }) => characteristics);
}

function getAlertKind(
  accessory: HomeKitAccessory,
  previous: HomeKitCharacteristic,
  value: HomeKitValue,
): AlertKind | null {
  // Consecutive presses have the same value, and a doorbell that reconnects has none.
  if (listDoorbellButtons(accessory).includes(previous)) return value === null ? null : 'doorbell';
  return isHapType(previous.type, CHARACTERISTIC_IDS.motionDetected) && value && !previous.value
    ? 'motion'
    : null;
}

export function createAccessoryCache(emitEvent: (event: HomeEvent) => void): AccessoryCache {
  const owners = new Map<string, HomeKitAccessory>();
  const characteristics = new Map<string, HomeKitCharacteristic>();

  function emitChange(owner: HomeKitAccessory | undefined, isReachable: boolean): void {
    if (!owner) return;
    owner.isReachable = isReachable;
    mapAccessory(owner).forEach((accessory) => emitEvent({ type: 'accessoryChange', accessory }));
  }

  function applyValues(updates: readonly ValueUpdate[]): void {
    for (const { characteristicId, value } of updates) {
      const characteristic = characteristics.get(characteristicId);
      if (characteristic) characteristic.value = value;
    }
    // Any value proves that its accessory is reachable.
    new Set(updates.map(({ characteristicId }) => owners.get(characteristicId))).forEach((owner) =>
      emitChange(owner, true),
    );
  }

  return {
    applyValues,
    findOwner: (id) => owners.get(id),
    setReachability: (accessoryId, isReachable) => emitChange(owners.get(accessoryId), isReachable),
    replaceAccessories: (accessories) => {
      owners.clear();
      characteristics.clear();
      for (const accessory of accessories) {
        const ownCharacteristics = listCharacteristics(accessory);
        for (const { id } of [accessory, ...accessory.services, ...ownCharacteristics])
          owners.set(id, accessory);
        for (const characteristic of ownCharacteristics)
          characteristics.set(characteristic.id, characteristic);
      }
    },
    applyNotification: (update) => {
      const owner = owners.get(update.characteristicId);
      const characteristic = characteristics.get(update.characteristicId);
      if (!owner || !characteristic) return;
      const kind = getAlertKind(owner, characteristic, update.value);
      const [alertSource] = mapAlertSources(owner);
      applyValues([update]);
      if (kind && alertSource) emitEvent({ type: 'alert', kind, accessoryId: alertSource.id });
    },
  };
}
