import { FRAME_MS, framesIn } from './units';

/** Long enough to smooth away the pitch ripple of a low voice. */
const WINDOW_MS = 40;
const HANN = Float64Array.from(
  { length: WINDOW_MS },
  (_, ms) => (2 / WINDOW_MS) * Math.sin((Math.PI * (ms + 0.5)) / WINDOW_MS) ** 2,
);
const LEAST_UNCLIPPED_SHARE = 0.01;

/** A frame describes the middle of its window, this long before it is complete. */
export const ENVELOPE_LAG_FRAMES = framesIn(WINDOW_MS / 2);

/** Mean power under a Hann window. Samples are first summed by the millisecond, to save work. */
export class PowerEnvelope {
  private readonly energyByMs = new Float64Array(WINDOW_MS);
  private readonly clippedByMs = new Float64Array(WINDOW_MS);
  private readonly samplesPerMs: number;
  private elapsedMs = 0;
  private samplesTaken = 0;
  private energy = 0;
  private clipped = 0;

  constructor(sampleRate: number) {
    this.samplesPerMs = sampleRate / 1000;
  }

  /** Returns true when the sample completes a frame. */
  add(sample: number, clippedShare: number): boolean {
    this.energy += sample * sample;
    this.clipped += clippedShare;
    if (++this.samplesTaken < this.samplesPerMs) return false;

    const slot = this.elapsedMs++ % WINDOW_MS;
    this.energyByMs[slot] = this.energy;
    this.clippedByMs[slot] = this.clipped;
    this.energy = 0;
    this.clipped = 0;
    this.samplesTaken -= this.samplesPerMs;
    return this.elapsedMs % FRAME_MS === 0;
  }

  /**
   * Clipping flattens the top of a rise, which would make a gentle one look sudden. The share of
   * samples that escape it goes on falling as the true amplitude grows, and so restores the shape.
   */
  power(): number {
    const unclipped = Math.max(LEAST_UNCLIPPED_SHARE, 1 - this.windowedMean(this.clippedByMs));
    return this.windowedMean(this.energyByMs) / (unclipped * unclipped);
  }

  private windowedMean(sumsByMs: Float64Array): number {
    const oldest = this.elapsedMs;
    let sum = 0;
    for (let ms = 0; ms < WINDOW_MS; ms++) sum += HANN[ms]! * sumsByMs[(oldest + ms) % WINDOW_MS]!;
    return sum / this.samplesPerMs;
  }
}
