import type { StreamPosition } from '@/types/audio';

import { getMedian } from '../statistics';

/** About five seconds of positions: enough to filter jitter, few enough to follow clock drift. */
const WINDOW_SIZE = 150;

/** Maps `performance.now()` times to a stream's frames. */
export class StreamClock {
  private sampleRate = 0;
  private readonly originsMs: number[] = [];
  private readonly latenciesMs: number[] = [];

  push({ frame, sampleRate, outputLatencyMs }: StreamPosition, receivedMs: number) {
    this.sampleRate = sampleRate;
    this.originsMs.push(receivedMs - (1000 * frame) / sampleRate);
    this.latenciesMs.push(outputLatencyMs);
    if (this.originsMs.length > WINDOW_SIZE) {
      this.originsMs.shift();
      this.latenciesMs.shift();
    }
  }

  /** The frame that is heard at `timeMs`, or the frame being rendered at `nowMs` if that is later. */
  getAudibleFrame(timeMs: number, nowMs: number): number {
    // A position can only arrive late, so the smallest origin has the least delivery delay.
    const originMs = Math.min(...this.originsMs);
    const renderMs = Math.max(nowMs, timeMs - (getMedian(this.latenciesMs) ?? 0));
    return Math.round(((renderMs - originMs) * this.sampleRate) / 1000);
  }
}
