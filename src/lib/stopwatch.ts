/** Time spent running, on a monotonic clock. */
export interface Stopwatch {
  bankedMs: number;
  runningSince: number | null;
}

export const ZEROED: Stopwatch = { bankedMs: 0, runningSince: null };

export function elapsedMs({ bankedMs, runningSince }: Stopwatch, now: number): number {
  return bankedMs + (runningSince === null ? 0 : now - runningSince);
}

export function started(stopwatch: Stopwatch, now: number): Stopwatch {
  return { bankedMs: elapsedMs(stopwatch, now), runningSince: now };
}

export function halted(stopwatch: Stopwatch, now: number): Stopwatch {
  return { bankedMs: elapsedMs(stopwatch, now), runningSince: null };
}
