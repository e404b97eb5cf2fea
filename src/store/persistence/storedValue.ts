import { z } from 'zod';

import type { KeyValueStorage } from '../../services/system';

export interface StoreDefinition<Item> {
  key: string;
  schema: z.ZodType<Item>;
  getId: (record: Item) => string;
  /** Whether the app can rebuild the records. Unreadable ones are then discarded without a notice. */
  isDisposable?: boolean;
  /** Entry N converts one record from format version N + 1 to version N + 2. */
  migrations?: ((record: unknown) => unknown)[];
}

export interface StoredValue<Item> {
  records: readonly Item[];
  /** Records that failed validation. They are written back unchanged, so a later release can read them. */
  invalidRecords: readonly unknown[];
}

const EMPTY_VALUE = { records: [], invalidRecords: [] };

const envelopeSchema = z.object({ version: z.int().min(1), records: z.array(z.unknown()) });

type FormatHistory = Pick<StoreDefinition<unknown>, 'migrations'>;

function getFormatVersion({ migrations = [] }: FormatHistory): number {
  return migrations.length + 1;
}

export function serializeStoredValue(definition: FormatHistory, records: readonly unknown[]): string {
  return JSON.stringify({ version: getFormatVersion(definition), records });
}

function parseStoredValue<Item>(definition: StoreDefinition<Item>, text: string): StoredValue<Item> {
  const envelope = envelopeSchema.parse(JSON.parse(text));
  if (envelope.version > getFormatVersion(definition))
    throw new Error(`Key ${definition.key} has unknown format version ${envelope.version}`);

  const pendingMigrations = definition.migrations?.slice(envelope.version - 1) ?? [];
  const records: Item[] = [];
  const invalidRecords: unknown[] = [];
  for (const storedRecord of envelope.records) {
    const record = pendingMigrations.reduce((value, migrateRecord) => migrateRecord(value), storedRecord);
    const result = definition.schema.safeParse(record);
    if (result.success) records.push(result.data);
    else if (!definition.isDisposable) invalidRecords.push(record);
  }
  return { records, invalidRecords };
}

/** Resolves to null if the value at `key` is unreadable or has a newer format version, and is not disposable. */
export async function readStoredValue<Item>(
  storage: KeyValueStorage,
  key: string,
  definition: StoreDefinition<Item>,
): Promise<StoredValue<Item> | null> {
  try {
    const text = await storage.getItem(key);
    return text === null ? EMPTY_VALUE : parseStoredValue(definition, text);
  } catch {
    return definition.isDisposable ? EMPTY_VALUE : null;
  }
}
