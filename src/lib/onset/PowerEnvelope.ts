import { FRAME_MS, msToFrames } from './units';

/** Long enough to smooth away the pitch ripple of a low voice. */
const WINDOW_MS = 40;
const HANN = Float64Array.from(
  { length: WINDOW_MS },
  (_, ms) => (2 / WINDOW_MS) * Math.sin((Math.PI * (ms + 0.5)) / WINDOW_MS) ** 2,
);
const MIN_UNCLIPPED_RATIO = 0.01;

/** The group delay: a frame describes the centre of its window. */
export const ENVELOPE_LAG_FRAMES = msToFrames(WINDOW_MS / 2);

/** Mean power under a Hann window. Samples are first summed by the millisecond, to save work. */
export class PowerEnvelope {
  private readonly energyByMs = new Float64Array(WINDOW_MS);
  private readonly clippedByMs = new Float64Array(WINDOW_MS);
  private readonly samplesPerMs: number;
  private elapsedMs = 0;
  private sampleCount = 0;
  private energy = 0;
  private clipped = 0;

  constructor(sampleRate: number) {
    this.samplesPerMs = sampleRate / 1000;
  }

  /** Returns true when the sample completes a frame. */
  add(sample: number, clippedRatio: number): boolean {
    this.energy += sample * sample;
    this.clipped += clippedRatio;
    if (++this.sampleCount < this.samplesPerMs) return false;

    const index = this.elapsedMs++ % WINDOW_MS;
    this.energyByMs[index] = this.energy;
    this.clippedByMs[index] = this.clipped;
    this.energy = 0;
    this.clipped = 0;
    this.sampleCount -= this.samplesPerMs;
    return this.elapsedMs % FRAME_MS === 0;
  }

  /**
   * Clipping flattens the top of a rise, which would make a gentle one look sudden. The ratio of
   * unclipped samples is inversely proportional to the true amplitude, so it restores the shape.
   */
  getPower(): number {
    const unclipped = Math.max(MIN_UNCLIPPED_RATIO, 1 - this.windowedMean(this.clippedByMs));
    return this.windowedMean(this.energyByMs) / (unclipped * unclipped);
  }

  private windowedMean(sumsByMs: Float64Array): number {
    const oldest = this.elapsedMs;
    let sum = 0;
    for (let ms = 0; ms < WINDOW_MS; ms++) sum += HANN[ms]! * sumsByMs[(oldest + ms) % WINDOW_MS]!;
    return sum / this.samplesPerMs;
  }
}
