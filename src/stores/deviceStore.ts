import { createStore } from 'zustand';
import { shallow } from 'zustand/shallow';

import type { MicrophonePermission } from '@/services/device';
import type { Services } from '@/services/Services';
import type { AudioRoute, OutputKind } from '@/types/audio';

interface DeviceState {
  route: AudioRoute;
  permission: MicrophonePermission;
}

/** Blocks DAF, as any output does that is not known to be headphones. */
const UNKNOWN_ROUTE: AudioRoute = { output: 'other', input: 'built-in', outputName: '' };

/** What the phone says about its audio route and the microphone permission. */
export function createDeviceStore({ engine, microphone, presence }: Services) {
  const store = createStore<DeviceState>(() => ({
    route: UNKNOWN_ROUTE,
    permission: 'undetermined',
  }));

  function setRoute(route: AudioRoute) {
    if (!shallow(route, store.getState().route)) store.setState({ route });
  }

  const untilActive = () =>
    new Promise<void>((resolve) => {
      const stop = presence.onChange((state) => {
        if (state !== 'active') return;
        stop();
        resolve();
      });
    });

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

    /** Resolves with whether the microphone may be used, once the system's dialog has gone. */
    async askForMicrophone() {
      if (store.getState().permission === 'granted') return true;
      const permission = await microphone.request().catch(() => 'denied' as const);
      // Android reports its dialog as the background, which would end practice at once.
      if (presence.current() !== 'active') await untilActive();
      store.setState({ permission });
      return permission === 'granted';
    },
  };
}

export type DeviceStore = ReturnType<typeof createDeviceStore>;
