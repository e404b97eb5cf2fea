import type { FakeContext } from './fakeContext';
import type { KeyValueStorage } from '../../src/services/system';
import { serializeStoredValue } from '../../src/store/persistence/storedValue';
import { STORE_DEFINITIONS, type StoreName, type StoreRecord } from '../../src/store/stores';

export type StoredRecords = { [Name in StoreName]?: readonly StoreRecord<Name>[] };

/** Returns the storage keys and values that hold `records`. */
export function serializeRecords(records: StoredRecords): Map<string, string> {
  return new Map(
    Object.entries(records).map(([name, storeRecords]) => {
      const definition = STORE_DEFINITIONS[name as StoreName];
      return [definition.key, serializeStoredValue(definition, storeRecords)];
    }),
  );
}

export function createMemoryStorage(values = new Map<string, string>()): KeyValueStorage {
  return {
    getItem: (key) => Promise.resolve(values.get(key) ?? null),
    setItem: (key, value) => Promise.resolve(void values.set(key, value)),
    removeItem: (key) => Promise.resolve(void values.delete(key)),
  };
}

/** Makes writes to `storage` obey the `storage` fault mode. */
export function addWriteFaults(storage: KeyValueStorage, context: FakeContext): KeyValueStorage {
  return {
    ...storage,
    setItem: async (key, value) => {
      await context.simulateCall('storage');
      await storage.setItem(key, value);
    },
  };
}
