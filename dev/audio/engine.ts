import { isHeadphones } from '@/lib/route';
import type { DelayEngine, EngineFault, OpenResult, StreamOptions } from '@/services/DelayEngine';
import type { AudioRoute, InputBatch, StreamPosition } from '@/types/audio';

import type { Phone } from '../phone';
import { createSignal } from '../signal';

/** One opening of a microphone and an output. */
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
  /** Awaited before any sound, for hardware that cannot see its own route. */
  confirmRoute?(): Promise<void>;
}

/** What a phone's shell does around its streams: routes, refusals and closing by itself. */
export function createEngine(phone: Phone, hardware: Hardware) {
  const inputs = createSignal<InputBatch>();
  const positions = createSignal<StreamPosition>();
  const faults = createSignal<EngineFault>();
  let current: { duplex: boolean; stream?: Stream } | null = null;

  function route(): AudioRoute {
    const { route: output, outputName } = phone.getState();
    return { output, outputName, input: isHeadphones(output) ? 'external' : 'built-in' };
  }

  async function close() {
    const stream = current?.stream;
    current = null;
    phone.setState({ engineOpen: false });
    await stream?.close();
  }

  function fail(fault: EngineFault) {
    if (!current?.stream) return;
    void close();
    faults.emit(fault);
  }

  const output = () => (current?.duplex ? current.stream : undefined);

  phone.onChangeOf('route')(() => current?.duplex && fail('route'));
  phone.onChangeOf('appLifecycle')(
    (appLifecycle) => appLifecycle === 'background' && fail('background'),
  );

  const engine: DelayEngine = {
    supportsMmap: phone.getState().platform === 'android',
    onPosition: positions.subscribe,
    getRoute: async () => route(),
    onRouteChange: (listener) => phone.onChangeOf('route')(() => listener(route())),
    onFault: faults.subscribe,
    onInput: inputs.subscribe,
    close,
    setOutputConfig: (config) => output()?.setOutputConfig(config),
    play: async (samples) => output()?.play(samples) ?? null,

    async open(options): Promise<OpenResult> {
      void close();
      const opening: NonNullable<typeof current> = { duplex: options.mode === 'duplex' };
      const isCurrent = () => current === opening;
      const misrouted = () => opening.duplex && !isHeadphones(route().output);
      current = opening;
      if (opening.duplex) await hardware.confirmRoute?.();
      if (misrouted()) return { opened: false, fault: 'route' };

      const stream = await hardware
        .openStream(options, {
          onPosition: (position) => isCurrent() && positions.emit(position),
          onInput: (batch) => isCurrent() && inputs.emit(batch),
          onFault: (fault) => isCurrent() && fail(fault),
        })
        .catch(() => undefined);
      if (!stream || !isCurrent() || misrouted()) {
        await stream?.close();
        return { opened: false, fault: misrouted() ? 'route' : 'failed' };
      }
      opening.stream = stream;
      phone.setState({ engineOpen: true });
      return { opened: true, sampleRate: stream.sampleRate };
    },
  };

  return { ...engine, fail };
}
