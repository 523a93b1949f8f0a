/** The outputs that DAF can use. */
export type HeadphoneKind = 'wired' | 'usb';

export type OutputKind = HeadphoneKind | 'bluetooth' | 'speaker' | 'other';

/** `probe` is calibration's measurement, and `listen` is easy onset's input. */
export type StreamPurpose = 'echo' | 'probe' | 'listen' | 'tick';

/** Where sound would go and come from right now, whatever else is paired. */
export interface AudioRoute {
  output: OutputKind;
  /** The default input, whatever `StreamOptions.useBuiltInMicrophone` selects. */
  input: 'built-in' | 'external';
  /** The system's name for the output. It is the same whether or not the engine is open. */
  outputName: string;
}

/** A stretch of mono microphone signal, before any gain. Drop it after use. */
export interface InputBatch {
  samples: Float32Array;
  /** Frames since the engine opened. It jumps where input was dropped. */
  firstFrame: number;
  sampleRate: number;
  /** Short reads, under-runs and backlog cuts since the engine opened. */
  glitches: number;
}

export interface StreamPosition {
  /** Frames that the core has rendered since the engine opened. */
  frame: number;
  sampleRate: number;
  /** The system's estimate of the time from rendering a frame to hearing it, or 0 if unknown. */
  outputLatencyMs: number;
}
