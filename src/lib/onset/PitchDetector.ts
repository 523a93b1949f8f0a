import { RingBuffer } from './RingBuffer';
import { ENVELOPE_LAG_FRAMES } from './PowerEnvelope';
import { FRAME_MS } from './units';

/** Pitch needs only the low harmonics, and the work grows with the square of the rate. */
const PITCH_RATE = 4000;
const LOWEST_PITCH_HZ = 60;
const HIGHEST_PITCH_HZ = 500;
const LEAST_CORRELATION = 0.6;
const COMPARED_MS = 30;
const STEP_MS = 10;
/** About 60 ms. A rumble seems pitched now and then, but seldom for so long without a break. */
const PITCHED_STEPS_IN_ROW = 4;
const MEMORY_MS = 1000;

/** Keeps the last second of sound, to tell on request whether part of it had a pitch. */
export class PitchDetector {
  private readonly samples: RingBuffer;
  private readonly decimation: number;
  private readonly samplesPerMs: number;
  private sum = 0;
  private summed = 0;

  constructor(sampleRate: number) {
    this.decimation = Math.max(1, Math.floor(sampleRate / PITCH_RATE));
    this.samplesPerMs = sampleRate / this.decimation / 1000;
    this.samples = new RingBuffer(this.samplesIn(MEMORY_MS));
  }

  add(sample: number): void {
    this.sum += sample;
    if (++this.summed < this.decimation) return;
    this.samples.push(this.sum);
    this.sum = 0;
    this.summed = 0;
  }

  isVoiced(fromFrame: number, toFrame: number): boolean {
    const sampleAt = (frame: number) => this.samplesIn((frame - ENVELOPE_LAG_FRAMES) * FRAME_MS);
    const sound = this.samples.slice(sampleAt(fromFrame), sampleAt(toFrame));
    const needed = this.samplesIn(COMPARED_MS + 1000 / LOWEST_PITCH_HZ);
    let inRow = 0;
    for (let start = 0; start + needed <= sound.length; start += this.samplesIn(STEP_MS)) {
      inRow = this.hasPitch(sound.subarray(start, start + needed)) ? inRow + 1 : 0;
      if (inRow === PITCHED_STEPS_IN_ROW) return true;
    }
    return false;
  }

  private hasPitch(sound: Float64Array): boolean {
    const length = this.samplesIn(COMPARED_MS);
    const shortestLag = this.samplesIn(1000 / HIGHEST_PITCH_HZ);
    let energy = 0;
    for (let i = 0; i < length; i++) energy += sound[i]! * sound[i]!;

    let laggedEnergy = energy;
    for (let lag = 1; lag + length <= sound.length; lag++) {
      laggedEnergy += sound[lag + length - 1]! ** 2 - sound[lag - 1]! ** 2;
      if (lag < shortestLag) continue;
      let product = 0;
      for (let i = 0; i < length; i++) product += sound[i]! * sound[i + lag]!;
      if (product > LEAST_CORRELATION * Math.sqrt(energy * laggedEnergy)) return true;
    }
    return false;
  }

  private samplesIn(ms: number): number {
    return Math.round(ms * this.samplesPerMs);
  }
}
