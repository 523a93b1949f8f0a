import { startActiveTimeout } from './activeTimeout';
import type { AppLifecycle } from './device';

export const BILLING_TIMEOUT_MS = 10000;
/** The store may still be verifying the payment when its sheet closes. */
export const TIMEOUT_AFTER_SHEET_MS = 60000;

/**
 * Resolves `unavailable` if `call` takes longer than `BILLING_TIMEOUT_MS`, or longer than
 * `resumedTimeoutMs` after the store's sheet has closed.
 */
export function withBillingTimeout<Result>(
  call: Promise<Result>,
  appLifecycle: AppLifecycle,
  resumedTimeoutMs: number,
) {
  return new Promise<Result | 'unavailable'>((resolve) => {
    const cancelTimeout = startActiveTimeout(
      appLifecycle,
      () => resolve('unavailable'),
      BILLING_TIMEOUT_MS,
      resumedTimeoutMs,
    );
    void call.then(resolve).finally(cancelTimeout);
  });
}
