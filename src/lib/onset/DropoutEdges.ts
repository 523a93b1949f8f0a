import { LOWEST_POWER } from './units';

const SHORTEST_DROPOUT_MS = 5;
const EDGE_MS = 1;

/**
 * Measures the signal on either side of a run of exact zeros. A loud edge means that the microphone
 * was lost or came back in mid-sound. A faint one is only a headset that mutes its own hiss.
 */
export class DropoutEdges {
  private readonly dropoutLength: number;
  private readonly edgeLength: number;
  private zerosInRow = 0;
  private samplesSinceDropout = Infinity;
  private recentPower = 0;
  private loudestEdge = 0;

  constructor(sampleRate: number) {
    this.dropoutLength = Math.round((SHORTEST_DROPOUT_MS * sampleRate) / 1000);
    this.edgeLength = Math.round((EDGE_MS * sampleRate) / 1000);
  }

  add(sample: number): void {
    if (sample === 0) {
      if (++this.zerosInRow !== this.dropoutLength) return;
      this.noteEdge();
      this.recentPower = 0;
      this.samplesSinceDropout = 0;
      return;
    }
    this.zerosInRow = 0;
    this.recentPower += (sample * sample - this.recentPower) / this.edgeLength;
    // Twice as long on the way back, which may fall in the lull between two pulses of a voice.
    if (++this.samplesSinceDropout <= 2 * this.edgeLength) this.noteEdge();
  }

  /** The power of the loudest edge since the last call, or 0 if there was none. */
  take(): number {
    const power = this.loudestEdge;
    this.loudestEdge = 0;
    return power < LOWEST_POWER ? 0 : power;
  }

  private noteEdge(): void {
    this.loudestEdge = Math.max(this.loudestEdge, this.recentPower);
  }
}
