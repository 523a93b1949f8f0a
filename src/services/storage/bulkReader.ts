import { SkippedKeysSchema } from '@/lib/schemas';
import { decodeRecord, NewerFormatError } from '@/lib/storage/serialization';

import type { KeyValueStore, StorageEntry } from './keyValueStore';

const KEYS_PER_YIELD = 12;

const SKIPPED_KEYS_ENTRY: StorageEntry<{ keys: string[] }> = {
  key: 'skipped',
  defaultValue: { keys: [] },
  decode: (item) => decodeRecord(item, SkippedKeysSchema),
};

export type StorageReadError = 'unreadable' | 'newer';

export function toReadError(error: unknown): StorageReadError {
  return error instanceof NewerFormatError ? 'newer' : 'unreadable';
}

/** Reads all keys under a prefix, and tracks the unreadable ones that the user chose to skip. */
export function createBulkReader(store: KeyValueStore) {
  const failedKeys = new Set<string>();
  let cachedSkippedKeys: Set<string> | undefined;

  async function getSkippedKeys() {
    if (!cachedSkippedKeys) {
      const stored = await store.readValue(SKIPPED_KEYS_ENTRY).catch(() => undefined);
      cachedSkippedKeys = new Set(stored?.keys);
    }
    return cachedSkippedKeys;
  }

  // If the list is lost, the user is only asked again.
  const saveSkippedKeys = (keys: Set<string>) =>
    store.writeValue(SKIPPED_KEYS_ENTRY, { keys: [...keys] }).catch(() => undefined);

  async function unskipKey(key: string) {
    const skippedKeys = await getSkippedKeys();
    failedKeys.delete(key);
    if (skippedKeys.delete(key)) await saveSkippedKeys(skippedKeys);
  }

  /** Returns the values in key order. A skipped key is tried too, but its failure is no error. */
  async function readAll<Value>(prefix: string, createEntry: (key: string) => StorageEntry<Value>) {
    const values: Value[] = [];
    let readError: StorageReadError | null = null;
    const keys = await store.listKeys(prefix).catch(() => null);
    if (!keys) return { values, readError: 'unreadable' as const };

    for (const [index, key] of keys.entries()) {
      try {
        values.push(await store.readValue(createEntry(key)));
        await unskipKey(key);
      } catch (error) {
        if ((await getSkippedKeys()).has(key)) continue;
        failedKeys.add(key);
        readError ??= toReadError(error);
      }
      // Lets input events run while years of log are validated.
      if ((index + 1) % KEYS_PER_YIELD === 0) await new Promise((resolve) => setTimeout(resolve));
    }
    return { values, readError };
  }

  async function skipFailedKeys() {
    const skippedKeys = await getSkippedKeys();
    failedKeys.forEach((key) => skippedKeys.add(key));
    await saveSkippedKeys(skippedKeys);
  }

  return { readAll, getSkippedKeys, skipFailedKeys, unskipKey };
}

export type BulkReader = ReturnType<typeof createBulkReader>;
