import { createStore } from 'zustand';

import type { StorageReadError } from '@/services/storage/bulkReader';

import type { PendingWrites } from './pendingWrites';

interface PersistentStore {
  getState(): { readError: StorageReadError | null };
  subscribe(listener: () => void): () => void;
  load(): Promise<void>;
  skipUnreadable(): Promise<void>;
}

interface RecoveryState {
  problem: StorageReadError | 'unsaved' | null;
  /** True once a retry has failed to read a value too. */
  canSkip: boolean;
}

/** Aggregates the failed reads and writes of all persistent stores. */
export function createStorageRecovery(sources: PersistentStore[], writes: PendingWrites) {
  const store = createStore<RecoveryState>(() => ({ problem: null, canSkip: false }));
  const getFailedSources = () => sources.filter((source) => source.getState().readError);
  const getUnreadableSources = () =>
    sources.filter((source) => source.getState().readError === 'unreadable');

  function updateProblem() {
    const writeProblem = writes.getState().failedWrites.length > 0 ? 'unsaved' : null;
    const problem = getFailedSources()[0]?.getState().readError ?? writeProblem;
    if (problem !== store.getState().problem) store.setState({ problem, canSkip: false });
  }

  for (const source of [...sources, writes]) source.subscribe(updateProblem);

  return {
    ...store,

    async retryAll() {
      await Promise.all(getFailedSources().map((source) => source.load()));
      store.setState({ canSkip: getUnreadableSources().length > 0 });
      await writes.retryWrites();
    },

    async skipUnreadable() {
      await Promise.all(getUnreadableSources().map((source) => source.skipUnreadable()));
      await writes.retryWrites();
    },
  };
}
