import { createStore, type StoreApi } from 'zustand';

import { readStoredValue, serializeStoredValue, type StoreDefinition } from './storedValue';
import type { WriteQueue } from './writeQueue';
import type { KeyValueStorage } from '../../services/system';

/** A persisted list. Changes apply in memory at once and are written in the background. */
export interface RecordStore<Item> {
  state: StoreApi<readonly Item[]>;
  /** Whether the stored value, or a record in it, could not be read at launch. */
  hasUnreadableData: boolean;
  getRecords: () => readonly Item[];
  findRecord: (id: string) => Item | undefined;
  updateRecords: (getNextRecords: (records: readonly Item[]) => readonly Item[]) => void;
  /** Replaces the record with the same id, or appends `record`. */
  putRecord: (record: Item) => void;
  /** Returns a function that restores the record at its index. */
  removeRecord: (id: string) => () => void;
  /** Removes every matching record, invalid ones included. */
  purgeRecords: (isMatch: (record: unknown) => boolean) => void;
  /** Resolves to whether all changes so far have reached storage. */
  flushChanges: () => Promise<boolean>;
}

/**
 * A value that cannot be read is never overwritten. Changes then go to a recovery key, and are merged
 * back at the first launch that can read the primary key.
 */
export async function loadRecordStore<Item>(
  definition: StoreDefinition<Item>,
  storage: KeyValueStorage,
  writeQueue: WriteQueue,
): Promise<RecordStore<Item>> {
  const { key, getId } = definition;
  const recoveryKey = `${key}.recovery`;
  const [primary, recovery] = await Promise.all([
    readStoredValue(storage, key, definition),
    readStoredValue(storage, recoveryKey, definition),
  ]);

  const primaryIds = new Set(primary?.records.map(getId));
  const recoveredRecords = recovery?.records.filter((record) => !primaryIds.has(getId(record))) ?? [];
  let invalidRecords = [primary, recovery].flatMap((value) => value?.invalidRecords ?? []);
  const hasRecoveryValue = recovery !== null && recovery.records.length + recovery.invalidRecords.length > 0;
  const state = createStore<readonly Item[]>(() => [...(primary?.records ?? []), ...recoveredRecords]);

  async function writeRecords(): Promise<void> {
    if (!primary && !recovery) throw new Error(`Keys ${key} and ${recoveryKey} both hold unreadable values`);
    const text = serializeStoredValue(definition, [...state.getState(), ...invalidRecords]);
    await storage.setItem(primary ? key : recoveryKey, text);
    if (primary && hasRecoveryValue) await storage.removeItem(recoveryKey);
  }

  function updateRecords(getNextRecords: (records: readonly Item[]) => readonly Item[]): void {
    state.setState(getNextRecords, true);
  }

  function findRecord(id: string): Item | undefined {
    return state.getState().find((record) => getId(record) === id);
  }

  state.subscribe(() => writeQueue.enqueueWrite(key, writeRecords));

  return {
    state,
    hasUnreadableData: primary === null || invalidRecords.length > 0,
    getRecords: state.getState,
    findRecord,
    updateRecords,
    putRecord: (record) => {
      const existingRecord = findRecord(getId(record));
      updateRecords((records) =>
        existingRecord
          ? records.map((other) => (other === existingRecord ? record : other))
          : [...records, record],
      );
    },
    removeRecord: (id) => {
      const removedRecord = findRecord(id);
      const index = state.getState().findIndex((record) => record === removedRecord);
      updateRecords((records) => records.filter((record) => getId(record) !== id));
      return () => {
        if (!removedRecord || findRecord(id)) return;
        updateRecords((records) => [...records.slice(0, index), removedRecord, ...records.slice(index)]);
      };
    },
    purgeRecords: (isMatch) => {
      invalidRecords = invalidRecords.filter((record) => !isMatch(record));
      updateRecords((records) => records.filter((record) => !isMatch(record)));
    },
    flushChanges: async () => !(await writeQueue.flushWrites()).includes(key),
  };
}
