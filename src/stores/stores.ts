import { createStore } from 'zustand';

import type { Services } from '@/services/Services';
import { createRepository } from '@/services/storage/repository';

import { createCues } from './cues';
import { createDeviceStore } from './deviceStore';
import { createLogStore } from './logStore';
import { createPurchases } from './purchases';
import { createRecordStore } from './recordStore';
import { createToastStore } from './toastStore';

/** The state that lasts as long as the app is open. */
export function createStores(services: Services) {
  const toasts = createToastStore();
  const repairs = createStore(() => ({ unseen: false }));
  const repository = createRepository(services.installMarker, () =>
    repairs.setState({ unseen: true }),
  );
  const settings = createRecordStore('settings', repository.settings, toasts);
  const entitlement = createRecordStore('unlock', repository.entitlement, toasts);

  return {
    toasts,
    repairs,
    settings,
    entitlement,
    calibration: createRecordStore('calibration', repository.calibration, toasts),
    log: createLogStore(repository, services.widget, toasts),
    device: createDeviceStore(services),
    cues: createCues(services, settings),
    purchases: createPurchases(services, entitlement),
  };
}

export type Stores = ReturnType<typeof createStores>;

/** Tries again each read and write that failed. */
export function retryStorage({ settings, calibration, entitlement, log }: Stores) {
  for (const store of [settings, calibration, entitlement, log]) void store.retry();
}
