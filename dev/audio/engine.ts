import { createEmitter } from '@/lib/emitter';
import { isHeadphones } from '@/lib/route';
import type {
  DelayEngine,
  EngineFault,
  EngineMode,
  OpenResult,
  StreamOptions,
} from '@/services/DelayEngine';
import type { AudioRoute, InputBatch, StreamPosition } from '@/types/audio';

import type { Phone } from '../phone';

/** One opening of a microphone, an output or both. */
export interface Stream extends Pick<DelayEngine, 'setOutputConfig' | 'play' | 'close'> {
  sampleRate: number;
}

export interface StreamEvents {
  onInput(batch: InputBatch): void;
  onPosition(position: StreamPosition): void;
  onFault(fault: EngineFault): void;
}

export interface Hardware {
  askPermission(): Promise<boolean>;
  openStream(options: StreamOptions, events: StreamEvents): Promise<Stream>;
  /** Awaited before any echo, for hardware that cannot detect its own route. */
  confirmRoute?(): Promise<void>;
}

/** What a phone's shell does around its streams: routes, refusals and closing on a fault. */
export function createEngine(phone: Phone, hardware: Hardware) {
  const routes = createEmitter<AudioRoute>();
  const inputs = createEmitter<InputBatch>();
  const positions = createEmitter<StreamPosition>();
  const faults = createEmitter<EngineFault>();
  let activeSession: { mode: EngineMode; stream?: Stream } | null = null;

  function getRoute(): AudioRoute {
    const { route: output, outputName } = phone.getState();
    return { output, outputName, input: isHeadphones(output) ? 'external' : 'built-in' };
  }

  const getOutputStream = () =>
    activeSession?.mode === 'input' ? undefined : activeSession?.stream;

  async function close() {
    const stream = activeSession?.stream;
    activeSession = null;
    phone.setState({ engineOpen: false });
    await stream?.close();
  }

  function fail(fault: EngineFault) {
    if (!activeSession?.stream) return;
    void close();
    faults.emit(fault);
  }

  function handleRouteChange() {
    if (getOutputStream()) fail('route');
    routes.emit(getRoute());
  }

  async function open(options: StreamOptions): Promise<OpenResult> {
    void close();
    const session: NonNullable<typeof activeSession> = { mode: options.mode };
    const isActive = () => activeSession === session;
    const isMisrouted = () => session.mode === 'duplex' && !isHeadphones(getRoute().output);
    activeSession = session;
    if (session.mode === 'duplex') await hardware.confirmRoute?.();
    if (isMisrouted()) return { opened: false, fault: 'route' };

    const stream = await hardware
      .openStream(options, {
        onInput: (batch) => isActive() && inputs.emit(batch),
        onPosition: (position) => isActive() && positions.emit(position),
        onFault: (fault) => isActive() && fail(fault),
      })
      .catch(() => undefined);
    if (!stream || !isActive() || isMisrouted()) {
      await stream?.close();
      return { opened: false, fault: isMisrouted() ? 'route' : 'failed' };
    }
    session.stream = stream;
    phone.setState({ engineOpen: true });
    return { opened: true, sampleRate: stream.sampleRate };
  }

  phone.onChangeOf('route')(handleRouteChange);
  phone.onChangeOf('outputName')(handleRouteChange);
  phone.onChangeOf('appLifecycle')((state) => state === 'background' && fail('background'));

  const engine: DelayEngine = {
    supportsMmap: phone.getState().platform === 'android',
    getRoute: async () => getRoute(),
    onRouteChange: routes.subscribe,
    onFault: faults.subscribe,
    onInput: inputs.subscribe,
    onPosition: positions.subscribe,
    open,
    close,
    setOutputConfig: (config) => getOutputStream()?.setOutputConfig(config),
    play: async (samples) => getOutputStream()?.play(samples) ?? null,
  };

  return { ...engine, fail };
}
