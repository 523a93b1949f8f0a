import { createContext, use, useSyncExternalStore } from 'react';
import { type ExtractState, useStore } from 'zustand';

import type { Settings } from '@/lib/schemas';
import type { ContentLookup } from '@/stores/contentStore';
import type { VisitSettings } from '@/stores/practice/visitSettings';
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

/** One setting of a tool's screen, as the props of the control that edits it. */
export function useVisitSetting<Name extends keyof Settings>(settings: VisitSettings, name: Name) {
  return {
    value: useSyncExternalStore(settings.subscribe, () => settings.getValues()[name]),
    onChange: (value: Settings[Name]) => settings.saveValue(name, value),
    onDrag: (value: Settings[Name]) => settings.overrideValue(name, value),
  };
}

export function useLog<Part>(select: (state: ExtractState<Stores['log']>) => Part) {
  return useStore(useStores().log, select);
}

export function useOwnTexts<Part>(select: (state: ExtractState<Stores['ownTexts']>) => Part) {
  return useStore(useStores().ownTexts, select);
}

export function useContent<Part>(select: (lookup: ContentLookup) => Part) {
  return useStore(useStores().content, select);
}

export function useAudioRoute() {
  return useStore(useStores().audio, (state) => state.route);
}

export function useCalibration() {
  return useStore(useStores().calibration, (state) => state.value);
}

export function useUnlocked() {
  return useStore(useStores().entitlement, (state) => state.value.unlocked);
}
