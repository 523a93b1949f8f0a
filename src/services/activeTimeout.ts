import type { AppLifecycle, LifecycleState } from './device';

/**
 * Calls `onTimeout` after `timeoutMs`. The timer stops when the app leaves the `active` state, as
 * it does under a system dialog, and restarts with `resumedTimeoutMs` when the app is active again.
 * Returns the function that cancels it.
 */
export function startActiveTimeout(
  appLifecycle: AppLifecycle,
  onTimeout: () => void,
  timeoutMs: number,
  resumedTimeoutMs = timeoutMs,
): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;

  function cancelTimeout() {
    unsubscribe();
    clearTimeout(timer);
  }

  function handleTimeout() {
    cancelTimeout();
    onTimeout();
  }

  function restartTimer(state: LifecycleState, delayMs: number) {
    clearTimeout(timer);
    if (state === 'active') timer = setTimeout(handleTimeout, delayMs);
  }

  const unsubscribe = appLifecycle.onChange((state) => restartTimer(state, resumedTimeoutMs));
  restartTimer(appLifecycle.current(), timeoutMs);
  return cancelTimeout;
}
