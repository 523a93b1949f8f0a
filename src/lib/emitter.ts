import type { Subscribe } from '@/types/subscription';

export function createEmitter<Value>() {
  const listeners = new Set<(value: Value) => void>();
  const subscribe: Subscribe<Value> = (listener) => {
    listeners.add(listener);
    return () => listeners.delete(listener);
  };
  return {
    subscribe,
    emit: (value: Value) => [...listeners].forEach((listener) => listener(value)),
  };
}
