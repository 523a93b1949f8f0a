import { useEffect } from 'react';

import { localDateOf } from '@/lib/log/days';
import { useServices } from '@/services/Services';
import { retryStorage } from '@/stores/stores';

import { useStores } from '../useStores';
import { useSubscription } from '../useSubscription';

const LOOK_EVERY_MS = 2000;

/** Follows what changes outside the app: the date, the route and the permission. */
export function useSystemSync() {
  const { engine, appLifecycle } = useServices();
  const stores = useStores();
  const { device, log } = stores;

  useSubscription(engine.onRouteChange, device.setRoute);

  useSubscription(appLifecycle.onChange, (state) => {
    if (state !== 'active') return;
    void device.readRoute();
    void device.readPermission();
    log.recount();
    retryStorage(stores);
  });

  // Neither a change of date nor, on iOS with the engine closed, one of route sends an event.
  useEffect(() => {
    const timer = setInterval(() => {
      if (appLifecycle.current() !== 'active') return;
      void device.readRoute();
      if (localDateOf(new Date()) !== log.getState().today) log.recount();
    }, LOOK_EVERY_MS);
    return () => clearInterval(timer);
  }, [appLifecycle, device, log]);
}
