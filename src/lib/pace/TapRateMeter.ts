import { getMedian } from '../statistics';

const WINDOW_SIZE = 10;
const MIN_INTERVAL_COUNT = 2;
/** A longer interval is a block or a rest at any rate. */
const MAX_INTERVAL_MS = 3000;
/** An interval over this multiple of the median is a block. */
const BLOCK_RATIO = 1.75;

/** The user's recent tap rate, excluding blocks and rests. */
export class TapRateMeter {
  private intervalsMs: number[] = [];
  private lastTapMs = -Infinity;

  addTap(timeMs: number) {
    const intervalMs = timeMs - this.lastTapMs;
    this.lastTapMs = timeMs;
    if (intervalMs <= 0 || intervalMs > MAX_INTERVAL_MS) return;
    this.intervalsMs = [...this.intervalsMs, intervalMs].slice(-WINDOW_SIZE);
  }

  /** Excludes the interval that ends with the next tap. */
  markRest() {
    this.lastTapMs = -Infinity;
  }

  /** Returns null until there are enough taps. */
  getRatePerMinute(): number | null {
    const medianMs = getMedian(this.intervalsMs) ?? 0;
    const fluentIntervalsMs = this.intervalsMs.filter((ms) => ms <= BLOCK_RATIO * medianMs);
    if (fluentIntervalsMs.length < MIN_INTERVAL_COUNT) return null;
    const totalMs = fluentIntervalsMs.reduce((sum, ms) => sum + ms);
    return Math.round((60000 * fluentIntervalsMs.length) / totalMs);
  }
}
