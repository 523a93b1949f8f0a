import { createStore } from 'zustand';

import type { StoredRecord } from '@/services/storage/repository';

import { type ReadTrouble, readTroubleFrom } from './storageTrouble';
import type { ToastStore } from './toastStore';

interface RecordState<Value> {
  value: Value;
  readTrouble: ReadTrouble | null;
  writeFailed: boolean;
}

/** One stored record. A change applies at once, and is kept until its write succeeds. */
export function createRecordStore<Value>(
  name: string,
  record: StoredRecord<Value>,
  toasts: ToastStore,
) {
  const store = createStore<RecordState<Value>>(() => ({
    value: record.empty,
    readTrouble: null,
    writeFailed: false,
  }));
  let unsaved: Partial<Value> | null = null;
  let writing: Promise<boolean> | null = null;

  async function load() {
    try {
      store.setState({ value: { ...(await record.read()), ...unsaved }, readTrouble: null });
    } catch (error) {
      store.setState({ readTrouble: readTroubleFrom(error) });
    }
  }

  // A dragged slider changes faster than storage writes, so what piles up goes as one write.
  async function writeUnsaved() {
    try {
      while (unsaved) {
        const sent: Partial<Value> = unsaved;
        await record.patch(sent);
        if (unsaved === sent) unsaved = null;
      }
    } catch {
      const action = { label: 'Retry', onPress: retry };
      toasts.show({ kind: 'problem', text: `Your ${name} could not be stored`, action });
    }
    writing = null;
    store.setState({ writeFailed: unsaved !== null });
    return unsaved === null;
  }

  /** Resolves with whether the change is stored. */
  function change(fields: Partial<Value>): Promise<boolean> {
    unsaved = { ...unsaved, ...fields };
    store.setState(({ value }) => ({ value: { ...value, ...fields } }));
    return (writing ??= writeUnsaved());
  }

  async function retry() {
    if (store.getState().readTrouble) await load();
    if (unsaved) await change(unsaved);
  }

  return { ...store, load, change, retry };
}

export type RecordStore<Value> = ReturnType<typeof createRecordStore<Value>>;
