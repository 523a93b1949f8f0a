import { elapsedMs, halted, started, ZEROED } from '@/lib/stopwatch';

import type { AppLifecycle, LifecycleState } from './device';

const LIMIT_MS = 10000;

/**
 * Gives up waiting for a slow store. The store's own sheet takes the app out of `active`, and
 * that time is the person's, so it does not count.
 */
export function withBillingTimeout<Result>(call: Promise<Result>, appLifecycle: AppLifecycle) {
  return new Promise<Result | 'unavailable'>((resolve) => {
    let waited = ZEROED;
    let timer: ReturnType<typeof setTimeout> | undefined;

    const finish = (result: Result | 'unavailable') => {
      clearTimeout(timer);
      stopFollowing();
      resolve(result);
    };
    const follow = (state: LifecycleState) => {
      const now = performance.now();
      clearTimeout(timer);
      waited = state === 'active' ? started(waited, now) : halted(waited, now);
      if (state !== 'active') return;
      timer = setTimeout(() => finish('unavailable'), LIMIT_MS - elapsedMs(waited, now));
    };

    const stopFollowing = appLifecycle.onChange(follow);
    follow(appLifecycle.current());
    void call.then(finish);
  });
}
