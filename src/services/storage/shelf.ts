import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';

import { type Decoded, encode } from '@/lib/storedText';

export const SET_ASIDE = 'set-aside/';

export interface Slot<Value> {
  key: string;
  empty: Value;
  decode(text: string): Decoded<Value>;
  /** Ties the value to one install. */
  installId?: string;
}

/** AsyncStorage with two guards: a lost value is never taken for none, and damage is kept. */
export function createShelf(onRepair: () => void) {
  let knownKeys: Set<string> | undefined;
  const keys = async () => (knownKeys ??= new Set(await AsyncStorage.getAllKeys()));

  async function put(key: string, text: string) {
    const known = await keys();
    await AsyncStorage.setItem(key, text);
    known.add(key);
  }

  const write = <Value>(slot: Slot<Value>, value: Value) =>
    put(slot.key, encode(value, slot.installId));

  async function read<Value>(slot: Slot<Value>): Promise<Value> {
    if (!(await keys()).has(slot.key)) return slot.empty;
    const text = await AsyncStorage.getItem(slot.key);
    // iOS answers null for a value whose file it once failed to read.
    if (text === null) throw new Error(`The value under ${slot.key} could not be read.`);
    const { value, intact } = slot.decode(text);
    if (!intact) {
      await put(`${SET_ASIDE}${slot.key}/${randomUUID()}`, text);
      await write(slot, value);
      onRepair();
    }
    return value;
  }

  return {
    read,
    write,
    async change<Value>(slot: Slot<Value>, edit: (value: Value) => Value) {
      await write(slot, edit(await read(slot)));
    },
    async keysUnder(...prefixes: string[]) {
      return [...(await keys())].filter((key) => prefixes.some((start) => key.startsWith(start)));
    },
    async remove(key: string) {
      const known = await keys();
      if (known.has(key)) await AsyncStorage.removeItem(key);
      known.delete(key);
    },
  };
}
