import { useEffect } from 'react';

import { getToday } from '@/services/localTime';
import { useServices } from '@/services/Services';

import { useStores } from '../useStores';
import { useSubscription } from '../useSubscription';

const POLL_INTERVAL_MS = 2000;

/** Follows what changes outside the app: the date, the route and the permission. */
export function useSystemSync() {
  const { appLifecycle, clock } = useServices();
  const { audio, permission, log, storageRecovery } = useStores();

  useSubscription(appLifecycle.onChange, (state) => {
    if (state !== 'active') return;
    void audio.refreshRoute();
    void permission.refreshPermission();
    log.refreshOverview();
    void storageRecovery.retryAll();
  });

  // No event reports a change of date, and not every route change sends one while no stream is open.
  useEffect(() => {
    const timer = setInterval(() => {
      if (appLifecycle.current() !== 'active') return;
      void audio.refreshRoute();
      if (getToday(clock) !== log.getState().today) log.refreshOverview();
    }, POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [appLifecycle, clock, audio, log]);
}
