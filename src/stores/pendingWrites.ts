import { createStore } from 'zustand';

import { createEmitter } from '@/lib/emitter';
import type { RecordKey } from '@/services/storage/repository';

export type WriteKind = RecordKey | 'session' | 'annotation' | 'text' | 'textDraft';

interface PendingWrite {
  kind: WriteKind;
  /** A write supersedes any earlier one with the same `kind` and `id`. */
  id?: string;
  execute(): Promise<void>;
}

/** Runs writes whose values are already in memory, and keeps the failed ones for a retry. */
export function createPendingWrites() {
  const store = createStore<{ failedWrites: PendingWrite[] }>(() => ({ failedWrites: [] }));
  const failures = createEmitter<WriteKind>();

  /** Without an `id`, discards every failed write of that `kind`. Returns whether any matched. */
  function discardWrites(kind: WriteKind, id?: string): boolean {
    const { failedWrites } = store.getState();
    const remaining = failedWrites.filter(
      (write) => write.kind !== kind || (id !== undefined && write.id !== id),
    );
    if (remaining.length === failedWrites.length) return false;
    store.setState({ failedWrites: remaining });
    return true;
  }

  /** Resolves with whether the write succeeded. Writes settle in call order. */
  async function runWrite(write: PendingWrite): Promise<boolean> {
    try {
      await write.execute();
      discardWrites(write.kind, write.id);
      return true;
    } catch {
      const isRepeatedFailure = discardWrites(write.kind, write.id);
      store.setState(({ failedWrites }) => ({ failedWrites: [...failedWrites, write] }));
      if (!isRepeatedFailure) failures.emit(write.kind);
      return false;
    }
  }

  async function retryWrites() {
    const { failedWrites } = store.getState();
    if (failedWrites.length === 0) return;
    store.setState({ failedWrites: [] });
    await Promise.all(failedWrites.map(runWrite));
  }

  return { ...store, runWrite, retryWrites, discardWrites, onFailure: failures.subscribe };
}

export type PendingWrites = ReturnType<typeof createPendingWrites>;
