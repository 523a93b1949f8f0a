import type { AudioRoute, InputBatch } from '@/types/audio';
import type { Subscribe } from '@/types/subscription';

/** `duplex` needs wired or USB headphones. `listen` has no output and works on any route. */
export type EngineMode = 'duplex' | 'listen';

/** Why the engine refused to open, or closed by itself. */
export type EngineFault = 'route' | 'interrupted' | 'background' | 'feedback' | 'failed';

export type OpenResult =
  { opened: true; sampleRate: number } | { opened: false; fault: EngineFault };

export interface Echo {
  /** Added on top of the device's own round trip: 0 to 300. */
  bufferMs: number;
  gainDb: number;
}

/** The low-latency path from microphone to headphones. Calls take effect in the order made. */
export interface DelayEngine {
  getRoute(): Promise<AudioRoute>;
  onRouteChange: Subscribe<AudioRoute>;

  /** Opens muted, closing any earlier opening. Resolves once audio flows, and never rejects. */
  open(mode: EngineMode): Promise<OpenResult>;
  /** Fades out and releases the microphone. Safe to repeat, and never rejects. */
  close(): Promise<void>;
  /** The engine has already muted and closed itself. `close` does not raise this. */
  onFault: Subscribe<EngineFault>;

  /** Fades the delayed voice in, or moves it smoothly. Does nothing unless open as `duplex`. */
  setEcho(echo: Echo): void;
  /**
   * Plays up to half a second of sound once. Resolves with the frame at which it began, on the
   * clock of `InputBatch.firstFrame`, or with null if the engine closed first.
   */
  play(samples: Float32Array): Promise<number | null>;
  /** About 30 batches a second while open. */
  onInput: Subscribe<InputBatch>;
}
