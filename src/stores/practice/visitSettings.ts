import { createEmitter } from '@/lib/emitter';
import type { Settings } from '@/lib/schemas';

import type { RecordStore } from '../recordStore';

/** The stored settings, under overrides that last for one visit to a screen. */
export function createVisitSettings(
  stored: RecordStore<Settings>,
  initialOverrides: Partial<Settings> = {},
) {
  const overrides = { ...initialOverrides };
  const overrideChanges = createEmitter<void>();

  return {
    getValues: (): Settings => ({ ...stored.getState().value, ...overrides }),

    subscribe(listener: () => void) {
      const unsubscribers = [stored.subscribe(listener), overrideChanges.subscribe(listener)];
      return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
    },

    /** Applies `value` without storing it, as during a slider drag. */
    overrideValue<Name extends keyof Settings>(name: Name, value: Settings[Name]) {
      if (overrides[name] === value) return;
      overrides[name] = value;
      overrideChanges.emit();
    },

    saveValue<Name extends keyof Settings>(name: Name, value: Settings[Name]) {
      delete overrides[name];
      void stored.change({ [name]: value });
    },
  };
}

export type VisitSettings = ReturnType<typeof createVisitSettings>;
