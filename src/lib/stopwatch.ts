/** Time spent running, on a monotonic clock. */
export interface Stopwatch {
  accumulatedMs: number;
  runningSince: number | null;
}

export const RESET_STOPWATCH: Stopwatch = { accumulatedMs: 0, runningSince: null };

export function getElapsedMs({ accumulatedMs, runningSince }: Stopwatch, now: number): number {
  return accumulatedMs + (runningSince === null ? 0 : now - runningSince);
}

export function startStopwatch(stopwatch: Stopwatch, now: number): Stopwatch {
  return { accumulatedMs: getElapsedMs(stopwatch, now), runningSince: now };
}

export function pauseStopwatch(stopwatch: Stopwatch, now: number): Stopwatch {
  return { accumulatedMs: getElapsedMs(stopwatch, now), runningSince: null };
}
