import type { StreamPosition } from '@/types/audio';

/** About a second of positions: enough to filter jitter, few enough to recover from an underrun. */
const ORIGIN_WINDOW_SIZE = 30;
const LATENCY_WINDOW_SIZE = 150;

/** Maps `performance.now()` times to a stream's frames. */
export class StreamClock {
  private sampleRate = 0;
  private readonly originsMs: number[] = [];
  private readonly latenciesMs: number[] = [];

  push({ frame, sampleRate, outputLatencyMs }: StreamPosition, receivedMs: number) {
    this.sampleRate = sampleRate;
    this.originsMs.push(receivedMs - (1000 * frame) / sampleRate);
    this.latenciesMs.push(outputLatencyMs);
    if (this.originsMs.length > ORIGIN_WINDOW_SIZE) this.originsMs.shift();
    if (this.latenciesMs.length > LATENCY_WINDOW_SIZE) this.latenciesMs.shift();
  }

  /** The frame that is heard at `timeMs`, or the frame being rendered at `nowMs` if that is later. */
  getAudibleFrame(timeMs: number, nowMs: number): number {
    // A position can only arrive late, so the smallest origin has the least delivery delay.
    const originMs = Math.min(...this.originsMs);
    // The mean, since a median jumps when the reported latency alternates between two values.
    const latencyMs = this.latenciesMs.reduce((sum, ms) => sum + ms, 0) / this.latenciesMs.length;
    const renderMs = Math.max(nowMs, timeMs - latencyMs);
    return Math.round(((renderMs - originMs) * this.sampleRate) / 1000);
  }
}
