/** A cut-off closer to half the sample rate than this would make the filter ring. */
const MAX_CUTOFF_RATIO = 0.45;

/** A second-order Butterworth filter. */
export class Butterworth {
  private readonly b0: number;
  private readonly b1: number;
  private readonly a1: number;
  private readonly a2: number;
  private state1 = 0;
  private state2 = 0;

  constructor(kind: 'high-pass' | 'low-pass', cutoffHz: number, sampleRate: number) {
    const warped = Math.tan(Math.PI * Math.min(cutoffHz / sampleRate, MAX_CUTOFF_RATIO));
    const squared = warped * warped;
    const scale = 1 / (1 + Math.SQRT2 * warped + squared);
    this.b0 = kind === 'low-pass' ? squared * scale : scale;
    this.b1 = kind === 'low-pass' ? 2 * this.b0 : -2 * this.b0;
    this.a1 = 2 * (squared - 1) * scale;
    this.a2 = (1 - Math.SQRT2 * warped + squared) * scale;
  }

  filter(input: number): number {
    const direct = this.b0 * input;
    const output = direct + this.state1;
    this.state1 = this.b1 * input - this.a1 * output + this.state2;
    this.state2 = direct - this.a2 * output;
    return output;
  }
}
