import type { AppLifecycle, LifecycleState } from './device';

export const BILLING_TIMEOUT_MS = 10000;
/** The store may still be verifying the payment when its sheet closes. */
export const TIMEOUT_AFTER_SHEET_MS = 60000;

/**
 * Resolves `unavailable` if `call` takes longer than `BILLING_TIMEOUT_MS`. The timer stops when the
 * app leaves the `active` state, as it does under the store's sheet, and restarts with
 * `resumedTimeoutMs` when the app is active again.
 */
export function withBillingTimeout<Result>(
  call: Promise<Result>,
  appLifecycle: AppLifecycle,
  resumedTimeoutMs: number,
) {
  return new Promise<Result | 'unavailable'>((resolve) => {
    let timer: ReturnType<typeof setTimeout> | undefined;

    function settleCall(result: Result | 'unavailable') {
      clearTimeout(timer);
      unsubscribe();
      resolve(result);
    }

    function resetTimer(state: LifecycleState, timeoutMs: number) {
      clearTimeout(timer);
      if (state === 'active') timer = setTimeout(() => settleCall('unavailable'), timeoutMs);
    }

    const unsubscribe = appLifecycle.onChange((state) => resetTimer(state, resumedTimeoutMs));
    resetTimer(appLifecycle.current(), BILLING_TIMEOUT_MS);
    void call.then(settleCall);
  });
}
