import { RingBuffer } from './RingBuffer';

/** Pitch needs only the low harmonics, and the cost grows with the square of the rate. */
const ANALYSIS_RATE = 4000;
const MIN_PITCH_HZ = 60;
const MAX_PITCH_HZ = 500;
const MIN_CORRELATION = 0.6;
/** A longer window loses correlation during a fast pitch glide. */
const WINDOW_SECONDS = 0.024;

/** Tests the latest samples for periodicity, by normalised autocorrelation. */
export class PitchDetector {
  private readonly decimation: number;
  private readonly windowLength: number;
  private readonly minLag: number;
  private readonly history: RingBuffer;
  private readonly samples: Float64Array;
  private sum = 0;
  private sampleCount = 0;

  constructor(sampleRate: number) {
    this.decimation = Math.max(1, Math.floor(sampleRate / ANALYSIS_RATE));
    const rate = sampleRate / this.decimation;
    this.windowLength = Math.round(rate * WINDOW_SECONDS);
    this.minLag = Math.round(rate / MAX_PITCH_HZ);
    this.samples = new Float64Array(this.windowLength + Math.round(rate / MIN_PITCH_HZ));
    this.history = new RingBuffer(this.samples.length);
  }

  add(sample: number): void {
    this.sum += sample;
    if (++this.sampleCount < this.decimation) return;
    this.history.push(this.sum);
    this.sum = 0;
    this.sampleCount = 0;
  }

  hasPitch(): boolean {
    const { history, samples, windowLength } = this;
    for (let i = 0; i < samples.length; i++) samples[i] = history.at(history.lastIndex - i);
    let energy = 0;
    for (let i = 0; i < windowLength; i++) energy += samples[i]! * samples[i]!;

    let laggedEnergy = energy;
    for (let lag = 1; lag + windowLength <= samples.length; lag++) {
      laggedEnergy += samples[lag + windowLength - 1]! ** 2 - samples[lag - 1]! ** 2;
      if (lag < this.minLag) continue;
      let product = 0;
      for (let i = 0; i < windowLength; i++) product += samples[i]! * samples[i + lag]!;
      if (product > MIN_CORRELATION * Math.sqrt(energy * laggedEnergy)) return true;
    }
    return false;
  }
}
