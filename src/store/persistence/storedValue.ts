import { z } from 'zod';

import type { KeyValueStorage } from '../../services/system';

export interface StoreDefinition<Item> {
  key: string;
  schema: z.ZodType<Item>;
  getId: (record: Item) => string;
  /** Entry N converts one record from format version N + 1 to version N + 2. */
  migrations?: ((record: unknown) => unknown)[];
}

export interface StoredValue<Item> {
  records: readonly Item[];
  /** Records that failed validation. They are written back unchanged, so a later release can read them. */
  invalidRecords: readonly unknown[];
}

const envelopeSchema = z.object({ version: z.int().min(1), records: z.array(z.unknown()) });

type FormatHistory = Pick<StoreDefinition<unknown>, 'migrations'>;

function getFormatVersion({ migrations = [] }: FormatHistory): number {
  return migrations.length + 1;
}

export function serializeStoredValue(definition: FormatHistory, records: readonly unknown[]): string {
  return JSON.stringify({ version: getFormatVersion(definition), records });
}

function parseStoredValue<Item>(definition: StoreDefinition<Item>, text: string): StoredValue<Item> | null {
  const envelope = envelopeSchema.parse(JSON.parse(text));
  if (envelope.version > getFormatVersion(definition)) return null;

  const pendingMigrations = definition.migrations?.slice(envelope.version - 1) ?? [];
  const records: Item[] = [];
  const invalidRecords: unknown[] = [];
  for (const storedRecord of envelope.records) {
    const record = pendingMigrations.reduce((value, migrateRecord) => migrateRecord(value), storedRecord);
    const result = definition.schema.safeParse(record);
    if (result.success) records.push(result.data);
    else invalidRecords.push(record);
  }
  return { records, invalidRecords };
}

/** Resolves to null if the value at `key` is unreadable or has a newer format version. */
export async function readStoredValue<Item>(
  storage: KeyValueStorage,
  key: string,
  definition: StoreDefinition<Item>,
): Promise<StoredValue<Item> | null> {
  try {
    const text = await storage.getItem(key);
    return text === null ? { records: [], invalidRecords: [] } : parseStoredValue(definition, text);
  } catch {
    return null;
  }
}
