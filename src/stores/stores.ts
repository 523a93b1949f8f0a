import { createStore } from 'zustand';

import { createEmitter } from '@/lib/emitter';
import type { Services } from '@/services/Services';
import { createRepository } from '@/services/storage/repository';

import { createAnnouncements } from './announcements';
import { createAudioStore } from './audio/audioStore';
import { createPermissionStore } from './audio/permissionStore';
import { createVolumeCheck } from './audio/volumeCheck';
import { createContentStore } from './contentStore';
import { createHaptics } from './haptics';
import { createLogStore } from './logStore';
import { createOwnTextStore } from './ownTextStore';
import { createPendingWrites } from './pendingWrites';
import type { EndReason } from './practice/sessionController';
import { createPurchases } from './purchases';
import { createRecordStore } from './recordStore';
import { createStorageRecovery } from './storageRecovery';
import { createToastStore } from './toastStore';
import { createTouchBlocker } from './touchBlocker';

/** The state that lasts as long as the app is open. */
export function createStores(services: Services) {
  const repairs = createStore(() => ({ unseen: false }));
  const repository = createRepository(services.installMarker, () =>
    repairs.setState({ unseen: true }),
  );
  const writes = createPendingWrites();
  const persistentStores = {
    log: createLogStore(services, repository, writes),
    ownTexts: createOwnTextStore(repository, writes),
    settings: createRecordStore(repository.settings, writes),
    syllables: createRecordStore(repository.syllables, writes),
    calibration: createRecordStore(repository.calibration, writes),
    entitlement: createRecordStore(repository.entitlement, writes),
  };
  const { ownTexts, settings, syllables, calibration, entitlement } = persistentStores;

  const permission = createPermissionStore(services);
  const volumeCheck = createVolumeCheck(calibration);
  const audio = createAudioStore(services, permission, volumeCheck);

  return {
    ...persistentStores,
    services,
    repairs,
    writes,
    storageRecovery: createStorageRecovery(Object.values(persistentStores), writes),
    content: createContentStore(ownTexts, syllables),
    purchases: createPurchases(services, entitlement),
    permission,
    volumeCheck,
    audio,
    haptics: createHaptics(services.vibration, settings, audio),
    announcements: createAnnouncements(services.announcer),
    /** Emits when a session ends under the minimum duration. */
    discardedSessions: createEmitter<EndReason>(),
    toasts: createToastStore(),
    touchBlocker: createTouchBlocker(),
    sheets: createStore(() => ({ openCount: 0 })),
    selectedSession: createStore<{ id: string | null }>(() => ({ id: null })),
  };
}

export type Stores = ReturnType<typeof createStores>;
