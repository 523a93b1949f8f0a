import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';

import { type Decoded, encodeValue, type StoredItem } from '@/lib/storage/serialization';

const QUARANTINE_PREFIX = 'set-aside/';

export interface StorageEntry<Value> {
  key: string;
  defaultValue: Value;
  decode(item: StoredItem): Decoded<Value>;
  /** Ties the value to one install. */
  installId?: string;
}

/** AsyncStorage with validation. `onRepair` is called after an invalid value is quarantined. */
export function createKeyValueStore(onRepair: () => void) {
  let cachedKeys: Set<string> | undefined;
  let lastTransaction: Promise<unknown> = Promise.resolve();

  const getKeys = async () => (cachedKeys ??= new Set(await AsyncStorage.getAllKeys()));

  async function listKeys(prefix: string) {
    return [...(await getKeys())].filter((key) => key.startsWith(prefix)).sort();
  }

  async function setItem(key: string, text: string) {
    const keys = await getKeys();
    await AsyncStorage.setItem(key, text);
    keys.add(key);
  }

  async function removeKey(key: string) {
    const keys = await getKeys();
    if (keys.has(key)) await AsyncStorage.removeItem(key);
    keys.delete(key);
  }

  /** A null `value` removes the key. */
  function writeValue<Value>({ key, installId }: StorageEntry<Value>, value: Value) {
    return value === null ? removeKey(key) : setItem(key, encodeValue(value, installId));
  }

  /** Throws if a listed key reads null, as on iOS after a failed file read. */
  async function loadValue<Value>(entry: StorageEntry<Value>) {
    const { key } = entry;
    if (!(await getKeys()).has(key)) return { value: entry.defaultValue, invalidText: null };
    const text = await AsyncStorage.getItem(key);
    if (text === null) throw new Error(`Key ${key} is listed, but its value is null.`);
    const { value, isValid } = entry.decode({ key, text });
    return { value, invalidText: isValid ? null : text };
  }

  async function repairValue<Value>(entry: StorageEntry<Value>, value: Value, invalidText: string) {
    await setItem(`${QUARANTINE_PREFIX}${entry.key}/${randomUUID()}`, invalidText);
    await writeValue(entry, value);
    onRepair();
  }

  return {
    listKeys,
    removeKey,
    writeValue,

    async readValue<Value>(entry: StorageEntry<Value>): Promise<Value> {
      const { value, invalidText } = await loadValue(entry);
      // On a full disk the recovered value is still returned, and the next access repairs it.
      if (invalidText !== null) await repairValue(entry, value, invalidText).catch(() => undefined);
      return value;
    },

    /** Writes nothing if `edit` returns its argument. */
    async updateValue<Value>(entry: StorageEntry<Value>, edit: (value: Value) => Value) {
      const { value, invalidText } = await loadValue(entry);
      if (invalidText !== null) await repairValue(entry, value, invalidText);
      const editedValue = edit(value);
      if (editedValue !== value) await writeValue(entry, editedValue);
    },

    /** Removes every key that starts with `prefix`, and the quarantined copies of such keys. */
    async removePrefix(prefix: string) {
      const keys = [...(await listKeys(QUARANTINE_PREFIX + prefix)), ...(await listKeys(prefix))];
      for (const key of keys) await removeKey(key);
    },

    /** Removes `key` and its quarantined copies. */
    async purgeKey(key: string) {
      for (const copyKey of await listKeys(`${QUARANTINE_PREFIX}${key}/`)) await removeKey(copyKey);
      await removeKey(key);
    },

    /** Wraps `operation` so that all wrapped calls run one at a time, in call order. */
    createTransaction<Args extends unknown[], Result>(
      operation: (...args: Args) => Promise<Result>,
    ) {
      return (...args: Args) => {
        const result = lastTransaction.then(() => operation(...args));
        lastTransaction = result.catch(() => undefined);
        return result;
      };
    },
  };
}

export type KeyValueStore = ReturnType<typeof createKeyValueStore>;
