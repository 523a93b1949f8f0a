import { createStore } from 'zustand';
import { shallow } from 'zustand/shallow';

import type { MicrophonePermission } from '@/services/device';
import type { Services } from '@/services/Services';
import type { AudioRoute, OutputKind } from '@/types/audio';

interface DeviceState {
  route: AudioRoute;
  permission: MicrophonePermission;
  /** While true, a `background` event may come from Android's permission dialog. */
  isRequestingPermission: boolean;
}

/** Blocks DAF, as any output does that is not known to be headphones. */
const UNKNOWN_ROUTE: AudioRoute = { output: 'other', input: 'built-in', outputName: '' };

/** What the phone says about its audio route and the microphone permission. */
export function createDeviceStore({ engine, microphone, appLifecycle }: Services) {
  const store = createStore<DeviceState>(() => ({
    route: UNKNOWN_ROUTE,
    permission: 'undetermined',
    isRequestingPermission: false,
  }));

  function setRoute(route: AudioRoute) {
    if (!shallow(route, store.getState().route)) store.setState({ route });
  }

  const waitUntilActive = () =>
    new Promise<void>((resolve) => {
      const stop = appLifecycle.onChange((state) => {
        if (state !== 'active') return;
        stop();
        resolve();
      });
    });

  async function requestPermission() {
    store.setState({ isRequestingPermission: true });
    const permission = await microphone.request().catch(() => 'denied' as const);
    if (appLifecycle.current() !== 'active') await waitUntilActive();
    store.setState({ permission, isRequestingPermission: false });
  }

  return {
    ...store,
    setRoute,

    onOutputChange: (listener: (output: OutputKind) => void) =>
      store.subscribe(({ route }, before) => {
        if (route.output !== before.route.output) listener(route.output);
      }),

    async readRoute() {
      setRoute(await engine.getRoute().catch(() => UNKNOWN_ROUTE));
    },

    async readPermission() {
      store.setState({ permission: await microphone.read().catch(() => 'undetermined' as const) });
    },

    /** Resolves with whether permission is granted, once the app is in the foreground. */
    async askForMicrophone() {
      // A purchase can open an exercise while the store sheet still has the app in `background`.
      if (appLifecycle.current() === 'background') await waitUntilActive();
      if (store.getState().permission !== 'granted') await requestPermission();
      return store.getState().permission === 'granted';
    },
  };
}

export type DeviceStore = ReturnType<typeof createDeviceStore>;
