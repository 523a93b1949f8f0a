import { createStore } from 'zustand';

import type { OutputConfig } from '@/lib/audio/outputConfig';
import { SilenceMonitor } from '@/lib/audio/SilenceMonitor';
import { StreamClock } from '@/lib/audio/StreamClock';
import { isMmapAllowed } from '@/lib/route';
import type { EngineFault } from '@/services/DelayEngine';
import type { InputBatch, StreamPurpose } from '@/types/audio';

import type { Stores } from '../stores';
import type { StreamHandle } from './audioStore';

const MMAP_RETRY_AFTER_SEC = 1;
const REPORT_SILENCE_AFTER_SEC = 3;

interface StreamState {
  status: 'closed' | 'opening' | 'open';
  /** Why the stream last failed to open or closed by itself. */
  fault: EngineFault | null;
  isInputSilent: boolean;
}

export interface StreamControllerOptions {
  /** Replaces the `allowMmap` value stored with the calibration. */
  getAllowMmap?(): boolean;
  /** Called each time the engine opens, including when the stream reopens itself. */
  onOpen?(sampleRate: number): void;
  onInput?(batch: InputBatch): void;
  /** Called when an engine fault or a route change closes an open stream. */
  onFault?(fault: EngineFault): void;
}

/** A stream that is silent from its start is retried with the opposite `allowMmap`, then reverted. */
type MmapAttempt = 'stored' | 'opposite' | 'reverted';

/** One screen's audio stream as observable state. It reopens to change or recover its input. */
export function createStreamController(
  { audio, settings, calibration }: Stores,
  options: StreamControllerOptions,
) {
  const store = createStore<StreamState>(() => ({
    status: 'closed',
    fault: null,
    isInputSilent: false,
  }));
  const { getState, setState } = store;
  let handle: StreamHandle | null = null;
  let clock = new StreamClock();
  let resolveOpen: (isOpen: boolean) => void = () => undefined;

  function handleClose(fault: EngineFault | null) {
    const wasOpen = getState().status === 'open';
    handle = null;
    setState({ status: 'closed', fault, isInputSilent: false });
    resolveOpen(false);
    if (fault && wasOpen) options.onFault?.(fault);
  }

  function connect(purpose: StreamPurpose, mmapAttempt: MmapAttempt) {
    const { output } = audio.getState().route;
    const { useBuiltInMicrophone } = settings.getState().value;
    const storedCalibration = calibration.getState().value;
    const storedAllowMmap = options.getAllowMmap?.() ?? isMmapAllowed(storedCalibration, output);
    const allowMmap = mmapAttempt === 'opposite' ? !storedAllowMmap : storedAllowMmap;
    const silence = new SilenceMonitor();

    function handleInput(batch: InputBatch) {
      const wasSilentFromStart = !silence.hasReceivedSignal;
      silence.push(batch);
      options.onInput?.(batch);

      const isInputSilent = silence.silentSec >= REPORT_SILENCE_AFTER_SEC;
      if (isInputSilent !== getState().isInputSilent) setState({ isInputSilent });
      if (!wasSilentFromStart || !audio.supportsMmap || mmapAttempt === 'reverted') return;

      if (silence.silentSec >= MMAP_RETRY_AFTER_SEC) {
        connect(purpose, mmapAttempt === 'stored' ? 'opposite' : 'reverted');
      } else if (silence.hasReceivedSignal && mmapAttempt === 'opposite') {
        const allowMmapByOutput = { ...storedCalibration.allowMmapByOutput, [output]: allowMmap };
        void calibration.change({ allowMmapByOutput });
      }
    }

    const unsubscribeSettings = settings.subscribe(({ value }) => {
      if (value.useBuiltInMicrophone !== useBuiltInMicrophone) connect(purpose, 'stored');
    });

    // Cleared first, so that the close of the replaced stream is not reported as this one's.
    handle = null;
    clock = new StreamClock();
    const newHandle = audio.openStream({
      purpose,
      useBuiltInMicrophone,
      allowMmap,
      onInput: handleInput,
      onPosition: (position) => clock.push(position, performance.now()),
      onOpen(sampleRate) {
        setState({ status: 'open' });
        options.onOpen?.(sampleRate);
        resolveOpen(true);
      },
      onClose(fault) {
        unsubscribeSettings();
        if (handle === newHandle) handleClose(fault);
      },
    });
    handle = newHandle;
  }

  /** Replaces any current stream. Resolves with whether the new one opened. */
  function open(purpose: StreamPurpose): Promise<boolean> {
    handle?.close();
    setState({ status: 'opening', fault: null });
    connect(purpose, 'stored');
    return new Promise((resolve) => (resolveOpen = resolve));
  }

  return {
    ...store,
    open,
    close: () => handle?.close(),
    clearFault: () => setState({ fault: null }),
    setOutputConfig: (config: OutputConfig) => handle?.setOutputConfig(config),
    getAudibleFrame: (timeMs: number) => clock.getAudibleFrame(timeMs, performance.now()),
  };
}

export type StreamController = ReturnType<typeof createStreamController>;
