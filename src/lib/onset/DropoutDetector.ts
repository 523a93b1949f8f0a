import { dbToPower } from './units';

const MIN_DROPOUT_MS = 5;
const EDGE_MS = 1;

/** An edge above this ratio of a sound's power means that the dropout truncated the sound. */
export const MIN_EDGE_RATIO = dbToPower(-20);

/**
 * Measures the power on either side of a run of exact zeros. A high value means that the input
 * stopped or resumed during a sound. A low one comes from a headset's noise gate.
 */
export class DropoutDetector {
  private readonly minDropoutLength: number;
  private readonly edgeLength: number;
  private zeroCount = 0;
  private samplesSinceDropout = Infinity;
  private smoothedPower = 0;
  private edgePower = 0;

  constructor(sampleRate: number) {
    this.minDropoutLength = Math.round((MIN_DROPOUT_MS * sampleRate) / 1000);
    this.edgeLength = Math.round((EDGE_MS * sampleRate) / 1000);
  }

  add(sample: number): void {
    if (sample === 0) {
      if (++this.zeroCount !== this.minDropoutLength) return;
      this.recordEdge();
      this.smoothedPower = 0;
      this.samplesSinceDropout = 0;
      return;
    }
    this.zeroCount = 0;
    this.smoothedPower += (sample * sample - this.smoothedPower) / this.edgeLength;
    // The input may resume between two glottal pulses, so this edge is twice as long.
    if (++this.samplesSinceDropout <= 2 * this.edgeLength) this.recordEdge();
  }

  /** Returns the highest edge power since the last call, or 0 if there was no edge. */
  takeEdgePower(): number {
    const power = this.edgePower;
    this.edgePower = 0;
    return power;
  }

  private recordEdge(): void {
    this.edgePower = Math.max(this.edgePower, this.smoothedPower);
  }
}
