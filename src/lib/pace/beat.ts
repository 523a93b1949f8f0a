/** One beat's interval on the monotonic clock. */
export interface Beat {
  startMs: number;
  endMs: number;
}

export function createBeat(startMs: number, ratePerMinute: number): Beat {
  return { startMs, endMs: startMs + 60000 / ratePerMinute };
}

/**
 * Returns the following beat, or null while `beat` lasts. It starts at `beat.endMs`, so that late
 * timers cause no drift. After a stall it starts at `nowMs`, so that no burst follows.
 */
export function getNextBeat(beat: Beat, nowMs: number, ratePerMinute: number): Beat | null {
  if (nowMs < beat.endMs) return null;
  const scheduled = createBeat(beat.endMs, ratePerMinute);
  const hasStalled = nowMs - scheduled.startMs > (scheduled.endMs - scheduled.startMs) / 3;
  return hasStalled ? createBeat(nowMs, ratePerMinute) : scheduled;
}
