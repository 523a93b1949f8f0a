import type { OutputConfig } from '@/lib/audio/outputConfig';
import type { AudioRoute, InputBatch, StreamPosition } from '@/types/audio';
import type { Subscribe } from '@/types/subscription';

/**
 * `duplex` requires wired or USB headphones. `input` has no output, and `output` opens no
 * microphone and needs no permission; both work on any route.
 */
export type EngineMode = 'duplex' | 'input' | 'output';

export interface StreamOptions {
  mode: EngineMode;
  /** Records from the device's own microphone even if a headset reports one. */
  useBuiltInMicrophone: boolean;
  /** Android only: false opens the streams without AAudio's MMAP data path. */
  allowMmap: boolean;
}

/** Why the engine refused to open, or closed by itself. */
export type EngineFault = 'route' | 'interrupted' | 'background' | 'feedback' | 'failed';

export type OpenResult =
  { opened: true; sampleRate: number } | { opened: false; fault: EngineFault };

/** The low-latency path from microphone to headphones. Calls take effect in the order made. */
export interface DelayEngine {
  /** Whether `StreamOptions.allowMmap` has any effect on this platform. */
  supportsMmap: boolean;
  getRoute(): Promise<AudioRoute>;
  onRouteChange: Subscribe<AudioRoute>;

  /** Opens silent, closing any earlier stream. Resolves once audio flows, and never rejects. */
  open(options: StreamOptions): Promise<OpenResult>;
  /** Fades out and releases the microphone. Idempotent, and never rejects. */
  close(): Promise<void>;
  /** The engine has already muted and closed itself. `close` does not raise this. */
  onFault: Subscribe<EngineFault>;

  /** The echo is silent until the first call. Ignored unless a stream with an output is open. */
  setOutputConfig(config: OutputConfig): void;
  /**
   * Plays up to two seconds of samples once. Resolves with the frame at which they began, on the
   * clock of `InputBatch.firstFrame`, or with null if the engine closed first.
   */
  play(samples: Float32Array): Promise<number | null>;
  /** About 30 batches a second while open as `duplex` or `input`. */
  onInput: Subscribe<InputBatch>;
  /** About 30 times a second while open in any mode. The first precedes `open`'s result. */
  onPosition: Subscribe<StreamPosition>;
}
