import { z } from 'zod';

import { createMemoryStorage } from '../../../../dev/fakes/storage';
import { loadRecordStore } from '../recordStore';
import { createWriteQueue } from '../writeQueue';

const DEFINITION = {
  key: 'items',
  schema: z.object({ id: z.string(), name: z.string() }),
  getId: ({ id }) => id,
};

function createStorage(recordsByKey) {
  const entries = Object.entries(recordsByKey).map(([key, records]) => [
    key,
    JSON.stringify({ version: 1, records }),
  ]);
  return createMemoryStorage(new Map(entries));
}

function loadStore(storage, definition = DEFINITION) {
  return loadRecordStore(definition, storage, createWriteQueue());
}

async function saveRecord(store, record) {
  store.putRecord(record);
  return store.flushChanges();
}

test('migrates records of an older format version', async () => {
  const storage = createStorage({ items: [{ id: 'a', title: 'Lamp' }] });

  const store = await loadStore(storage, {
    ...DEFINITION,
    migrations: [({ id, title }) => ({ id, name: title })],
  });

  expect(store.getRecords()).toEqual([{ id: 'a', name: 'Lamp' }]);
});

test('writes an invalid record back unchanged', async () => {
  const storage = createStorage({ items: [{ id: 'a', name: 5 }] });

  await saveRecord(await loadStore(storage), { id: 'b', name: 'Lamp' });

  expect(JSON.parse(await storage.getItem('items')).records).toContainEqual({ id: 'a', name: 5 });
});

test('replaces a record without changing its index', async () => {
  const store = await loadStore(
    createStorage({
      items: [
        { id: 'a', name: 'Lamp' },
        { id: 'b', name: 'Fan' },
      ],
    }),
  );

  await saveRecord(store, { id: 'a', name: 'Light' });

  expect(store.getRecords().map(({ name }) => name)).toEqual(['Light', 'Fan']);
});

test('merges the records saved during a read failure once the value is readable again', async () => {
  const storage = createStorage({ items: [{ id: 'a', name: 'Lamp' }] });
  jest.spyOn(storage, 'getItem').mockRejectedValueOnce(new Error('I/O error'));
  await saveRecord(await loadStore(storage), { id: 'b', name: 'Fan' });

  const store = await loadStore(storage);

  expect(store.getRecords().map(({ name }) => name)).toEqual(['Lamp', 'Fan']);
});

test('does not restore a merged record that was then removed', async () => {
  const storage = createStorage({ items: [], 'items.recovery': [{ id: 'b', name: 'Fan' }] });
  const store = await loadStore(storage);

  store.removeRecord('b');
  await store.flushChanges();

  expect((await loadStore(storage)).getRecords()).toEqual([]);
});

test('flushChanges resolves to false when the write fails', async () => {
  jest.useFakeTimers();
  const storage = createStorage({});
  jest.spyOn(storage, 'setItem').mockRejectedValue(new Error('Disk full'));

  expect(await saveRecord(await loadStore(storage), { id: 'a', name: 'Lamp' })).toBe(false);
});
