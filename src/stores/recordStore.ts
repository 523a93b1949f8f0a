import { createStore } from 'zustand';

import { type StorageReadError, toReadError } from '@/services/storage/bulkReader';
import type { StoredRecord } from '@/services/storage/repository';

import type { PendingWrites } from './pendingWrites';

interface RecordState<Value> {
  value: Value;
  readError: StorageReadError | null;
}

/** One stored record. A change applies at once, and is kept until its write succeeds. */
export function createRecordStore<Value>(record: StoredRecord<Value>, writes: PendingWrites) {
  const store = createStore<RecordState<Value>>(() => ({
    value: record.defaultValue,
    readError: null,
  }));
  let unsavedFields: Partial<Value> = {};

  async function load() {
    try {
      store.setState({ value: { ...(await record.read()), ...unsavedFields }, readError: null });
    } catch (error) {
      store.setState({ readError: toReadError(error) });
    }
  }

  async function writeUnsavedFields() {
    const writtenFields = unsavedFields;
    await record.patch(writtenFields);
    if (unsavedFields === writtenFields) unsavedFields = {};
  }

  /** Resolves with whether the change is stored. */
  function change(fields: Partial<Value>): Promise<boolean> {
    unsavedFields = { ...unsavedFields, ...fields };
    store.setState(({ value }) => ({ value: { ...value, ...fields } }));
    return writes.runWrite({ kind: record.key, execute: writeUnsavedFields });
  }

  /** Replaces the unreadable value with the one in memory. On failure `readError` stays set. */
  async function skipUnreadable() {
    await record.replace(store.getState().value).catch(() => undefined);
    await load();
  }

  return { ...store, load, change, skipUnreadable };
}

export type RecordStore<Value> = ReturnType<typeof createRecordStore<Value>>;
