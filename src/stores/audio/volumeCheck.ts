import { createStore } from 'zustand';

import type { Calibration } from '@/lib/schemas';

import type { RecordStore } from '../recordStore';

/** Calibration raises the system volume. No echo or tick plays until the user has lowered it. */
export function createVolumeCheck(calibration: RecordStore<Calibration>) {
  const store = createStore(() => ({ isPrompting: false }));
  let resolvePrompt: ((isConfirmed: boolean) => void) | undefined;

  /** An unreadable record may hold the flag, so it counts as set. */
  function isVolumeRaised(): boolean {
    const { value, readError } = calibration.getState();
    return value.isVolumeRaised || readError !== null;
  }

  function closePrompt(isConfirmed: boolean) {
    if (!resolvePrompt) return;
    resolvePrompt(isConfirmed);
    resolvePrompt = undefined;
    store.setState({ isPrompting: false });
  }

  return {
    ...store,
    isVolumeRaised,
    markVolumeRaised: () => void calibration.change({ isVolumeRaised: true }),
    cancelPrompt: () => closePrompt(false),

    confirmVolumeLowered() {
      if (isVolumeRaised()) void calibration.change({ isVolumeRaised: false });
      closePrompt(true);
    },

    /** Prompts if necessary, and resolves with whether output may start. */
    async requireLoweredVolume(): Promise<boolean> {
      if (!isVolumeRaised()) return true;
      store.setState({ isPrompting: true });
      return new Promise((resolve) => (resolvePrompt = resolve));
    },
  };
}

export type VolumeCheck = ReturnType<typeof createVolumeCheck>;
