import { createContext, use } from 'react';
import { type ExtractState, useStore } from 'zustand';

import type { Settings } from '@/lib/records';
import type { Stores } from '@/stores/stores';

export const StoresContext = createContext<Stores | null>(null);

export function useStores(): Stores {
  const stores = use(StoresContext);
  if (!stores) throw new Error('useStores needs <App> above it.');
  return stores;
}

/** One stored setting, in the shape of `useState`. */
export function useSetting<Name extends keyof Settings>(name: Name) {
  const { settings } = useStores();
  const value = useStore(settings, (state) => state.value[name]);
  const change = (next: Settings[Name]) => void settings.change({ [name]: next });
  return [value, change] as const;
}

export function useLog<Part>(select: (state: ExtractState<Stores['log']>) => Part) {
  return useStore(useStores().log, select);
}

export function useAudioRoute() {
  return useStore(useStores().device, (state) => state.route);
}

export function useProfiles() {
  return useStore(useStores().calibration, (state) => state.value);
}

export function useUnlocked() {
  return useStore(useStores().entitlement, (state) => state.value.unlocked);
}
