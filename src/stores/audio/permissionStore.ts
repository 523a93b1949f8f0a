import { createStore } from 'zustand';

import type { MicrophonePermission } from '@/services/device';
import type { Services } from '@/services/Services';

interface PermissionState {
  status: MicrophonePermission;
  /** While true, a `background` event may come from Android's permission dialog. */
  isRequesting: boolean;
}

/** The microphone permission. */
export function createPermissionStore({ microphone, appLifecycle }: Services) {
  const store = createStore<PermissionState>(() => ({
    status: 'undetermined',
    isRequesting: false,
  }));
  const isGranted = () => store.getState().status === 'granted';

  const waitUntilActive = () =>
    new Promise<void>((resolve) => {
      const unsubscribe = appLifecycle.onChange((state) => {
        if (state !== 'active') return;
        unsubscribe();
        resolve();
      });
    });

  /** Resolves with whether the permission is granted, once the app is in the foreground. */
  async function requestPermission(): Promise<boolean> {
    // A purchase can open an exercise while the store sheet still has the app in `background`.
    if (appLifecycle.current() === 'background') await waitUntilActive();
    if (isGranted()) return true;

    store.setState({ isRequesting: true });
    const status = await microphone.request().catch(() => 'denied' as const);
    if (appLifecycle.current() !== 'active') await waitUntilActive();
    store.setState({ status, isRequesting: false });
    return isGranted();
  }

  async function refreshPermission() {
    store.setState({ status: await microphone.read().catch(() => 'undetermined' as const) });
  }

  return { ...store, isGranted, requestPermission, refreshPermission };
}

export type PermissionStore = ReturnType<typeof createPermissionStore>;
