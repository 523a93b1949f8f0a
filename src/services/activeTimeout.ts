import type { AppLifecycle, LifecycleState } from './device';

/**
 * Calls `onTimeout` after `timeoutMs` of uninterrupted `active` state, so that time spent in a
 * system dialog is not counted. Returns the function that cancels it.
 */
export function startActiveTimeout(
  appLifecycle: AppLifecycle,
  timeoutMs: number,
  onTimeout: () => void,
): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;

  function restartTimer(state: LifecycleState) {
    clearTimeout(timer);
    if (state !== 'active') return;
    timer = setTimeout(() => {
      unsubscribe();
      onTimeout();
    }, timeoutMs);
  }

  const unsubscribe = appLifecycle.onChange(restartTimer);
  restartTimer(appLifecycle.current());
  return () => {
    unsubscribe();
    clearTimeout(timer);
  };
}
