import { createAccessoryCache, type ValueUpdate } from './accessoryCache';
import { encodeTarget } from './characteristics';
import { createHomeKitCameras } from './createHomeKitCameras';
import { throwServiceError } from './homeKitErrors';
import { listDoorbellButtons, listMappedCharacteristics, mapAccessory, mapHome } from './mapHome';
import { createRefreshQueue } from './refreshQueue';
import type { HomeKitAccessory, HomeKitBridgeModule } from '../../../modules/home-kit-bridge';
import { ServiceError } from '../../lib/serviceError';
import type { HomeEvent, HomeSource } from '../../services/home';
import { createEmitter } from '../../services/subscription';
import { applyTimeout } from '../../services/timeout';

/** Locks, doors, sensors and doorbells are refreshed before the more numerous lights and switches. */
function isHighPriority(accessory: HomeKitAccessory): boolean {
  return mapAccessory(accessory).some(({ state }) => state.isOn === undefined);
}

export function createHomeKitSource(bridge: HomeKitBridgeModule): HomeSource {
  const { subscribe, emitEvent } = createEmitter<HomeEvent>();
  const cache = createAccessoryCache(emitEvent);

  /** Applies the results of the `requests` that succeed, and resolves to their count. */
  async function applyResults(requests: Promise<ValueUpdate>[]): Promise<number> {
    const results = await Promise.allSettled(requests);
    const updates = results.flatMap((result) => (result.status === 'fulfilled' ? result.value : []));
    cache.applyValues(updates);
    return updates.length;
  }

  const enqueueRefreshes = createRefreshQueue(async (accessoryId) => {
    const accessory = cache.findOwner(accessoryId);
    if (!accessory) return;
    const characteristics = listMappedCharacteristics(accessory);
    const buttons = listDoorbellButtons(accessory);
    const subscriptions = characteristics
      .filter(({ supportsNotifications }) => supportsNotifications)
      .map(({ id }) => applyTimeout(bridge.enableNotifications(id)));
    await Promise.allSettled(subscriptions);
    const reads = characteristics
      .filter((characteristic) => characteristic.isReadable && !buttons.includes(characteristic))
      .map(async ({ id }) => ({
        characteristicId: id,
        value: await applyTimeout(bridge.readCharacteristic(id)),
      }));
    if (reads.length > 0 && (await applyResults(reads)) === 0) cache.setReachability(accessoryId, false);
    // Rejects if any request failed, so that the queue retries.
    await Promise.all([...subscriptions, ...reads]);
  });

  bridge.addListener('onHomesChange', () => emitEvent({ type: 'homesChange' }));
  bridge.addListener('onCharacteristicChange', cache.applyNotification);
  bridge.addListener('onReachabilityChange', ({ accessoryId, isReachable }) => {
    cache.setReachability(accessoryId, isReachable);
    if (isReachable) enqueueRefreshes([accessoryId]);
  });

  return {
    ...createHomeKitCameras(bridge),
    subscribe,
    listHomes: async () => {
      const homes = await bridge.getHomes().catch(throwServiceError);
      const accessories = homes.flatMap((home) => home.accessories);
      const reachableAccessories = accessories.filter(({ isReachable }) => isReachable);
      cache.replaceAccessories(accessories);
      enqueueRefreshes(
        [...reachableAccessories.filter(isHighPriority), ...reachableAccessories].map(({ id }) => id),
      );
      return homes.map(mapHome);
    },
    setState: async (accessoryId, target) => {
      const service = cache.findOwner(accessoryId)?.services.find(({ id }) => id === accessoryId);
      if (!service) throw new ServiceError('unreachable', `No service matches accessoryId ${accessoryId}`);
      const writes = encodeTarget(service, target).map(async (update) => {
        await bridge.writeCharacteristic(update.characteristicId, update.value);
        return update;
      });
      // HomeKit sends no notification for the app's own writes.
      await applyResults(writes);
      await Promise.all(writes).catch(throwServiceError);
    },
    runScene: (sceneId) =>
      bridge
        .executeActionSet(sceneId)
        .catch(throwServiceError)
        // A scene is also the app's own change, and one that fails may have run in part.
        .finally(() => emitEvent({ type: 'homesChange' })),
  };
}
