import { useStore } from 'zustand';

import type { ReadTrouble } from '@/stores/storageTrouble';

import { useLog, useStores } from '../useStores';

const troubleOf = (state: { readTrouble: ReadTrouble | null; writeFailed: boolean }) =>
  state.readTrouble ?? (state.writeFailed ? ('unsaved' as const) : null);

/** The first thing wrong with stored data, if anything is. */
export function useStorageTrouble() {
  const { settings, calibration, entitlement } = useStores();
  const troubles = [
    useLog((log) => troubleOf({ ...log, writeFailed: log.unsaved.length > 0 })),
    useStore(settings, troubleOf),
    useStore(calibration, troubleOf),
    useStore(entitlement, troubleOf),
  ];
  return troubles.find((trouble) => trouble !== null);
}
