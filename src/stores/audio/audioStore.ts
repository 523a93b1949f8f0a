import { createStore } from 'zustand';
import { shallow } from 'zustand/shallow';

import type { OutputConfig } from '@/lib/audio/outputConfig';
import { isSameOutput } from '@/lib/route';
import { startActiveTimeout } from '@/services/activeTimeout';
import type { EngineFault, EngineMode, StreamOptions } from '@/services/DelayEngine';
import type { Services } from '@/services/Services';
import type { AudioRoute, InputBatch, StreamPosition, StreamPurpose } from '@/types/audio';

import type { PermissionStore } from './permissionStore';
import type { VolumeCheck } from './volumeCheck';

const OPEN_TIMEOUT_MS = 4500;

const ENGINE_MODES: Record<StreamPurpose, EngineMode> = {
  echo: 'duplex',
  probe: 'duplex',
  listen: 'input',
  tick: 'output',
};

/** Blocks DAF, as does any output that is not known to be headphones. */
const UNKNOWN_ROUTE: AudioRoute = { output: 'other', input: 'built-in', outputName: '' };

interface StreamRequest extends Omit<StreamOptions, 'mode'> {
  purpose: StreamPurpose;
  onOpen(sampleRate: number): void;
  onInput?(batch: InputBatch): void;
  onPosition?(position: StreamPosition): void;
  /** Called exactly once. `fault` is null after `close`, a declined prompt or a newer stream. */
  onClose(fault: EngineFault | null): void;
}

/** Every method does nothing once the stream has closed. */
export interface StreamHandle {
  setOutputConfig(config: OutputConfig): void;
  play(samples: Float32Array): Promise<number | null>;
  close(): void;
}

interface ActiveStream {
  request: StreamRequest;
  status: 'prompting' | 'opening' | 'open';
}

/** The engine's only caller. It tracks the route and hands out one stream at a time. */
export function createAudioStore(
  { engine, appLifecycle }: Services,
  permission: PermissionStore,
  volumeCheck: VolumeCheck,
) {
  const store = createStore(() => ({ route: UNKNOWN_ROUTE }));
  let activeStream: ActiveStream | null = null;
  const getOpenRequest = () => (activeStream?.status === 'open' ? activeStream.request : undefined);

  function closeStream(stream: ActiveStream | null, fault: EngineFault | null) {
    if (!stream || stream !== activeStream) return;
    activeStream = null;
    if (stream.status === 'prompting') volumeCheck.cancelPrompt();
    else void engine.close();
    stream.request.onClose(fault);
  }

  function handleFault(fault: EngineFault) {
    if (activeStream?.status !== 'prompting') closeStream(activeStream, fault);
  }

  function handleRoute(route: AudioRoute) {
    const previousRoute = store.getState().route;
    if (shallow(route, previousRoute)) return;
    const hasOutput = activeStream?.request.purpose !== 'listen';
    if (hasOutput && !isSameOutput(route, previousRoute)) handleFault('route');
    store.setState({ route });
  }

  async function connectStream(stream: ActiveStream) {
    const { purpose, useBuiltInMicrophone, allowMmap, onOpen } = stream.request;
    const isPermitted = purpose === 'tick' || (await permission.requestPermission());
    if (!isPermitted || stream !== activeStream) return closeStream(stream, null);

    const needsLowVolume = purpose === 'echo' || purpose === 'tick';
    const isVolumeSafe = !needsLowVolume || (await volumeCheck.requireLoweredVolume());
    if (!isVolumeSafe || stream !== activeStream) return closeStream(stream, null);

    stream.status = 'opening';
    const handleTimeout = () => closeStream(stream, 'failed');
    const cancelTimeout = startActiveTimeout(appLifecycle, handleTimeout, OPEN_TIMEOUT_MS);
    const mode = ENGINE_MODES[purpose];
    const result = await engine.open({ mode, useBuiltInMicrophone, allowMmap });
    cancelTimeout();
    if (!result.opened) return closeStream(stream, result.fault);
    if (stream !== activeStream) return;
    stream.status = 'open';
    onOpen(result.sampleRate);
  }

  /** Closes any earlier stream. No listener of `request` is called before this returns. */
  function openStream(request: StreamRequest): StreamHandle {
    closeStream(activeStream, null);
    const stream: ActiveStream = { request, status: 'prompting' };
    const isOpen = () => getOpenRequest() === request;
    activeStream = stream;
    void connectStream(stream);
    return {
      setOutputConfig(config) {
        if (isOpen()) engine.setOutputConfig(config);
      },
      play: async (samples) => (isOpen() ? engine.play(samples) : null),
      close: () => closeStream(stream, null),
    };
  }

  engine.onRouteChange(handleRoute);
  engine.onFault(handleFault);
  engine.onInput((batch) => getOpenRequest()?.onInput?.(batch));
  engine.onPosition((position) => activeStream?.request.onPosition?.(position));

  return {
    ...store,
    openStream,
    onOutputChange: (listener: (route: AudioRoute) => void) =>
      store.subscribe((state, previous) => {
        if (!isSameOutput(state.route, previous.route)) listener(state.route);
      }),
    supportsMmap: engine.supportsMmap,
    getActivePurpose: () => activeStream?.request.purpose,
    refreshRoute: async () => handleRoute(await engine.getRoute().catch(() => UNKNOWN_ROUTE)),
  };
}

export type AudioStore = ReturnType<typeof createAudioStore>;
