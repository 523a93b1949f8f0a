import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { getElapsedMs } from '@/lib/stopwatch';
import type { SessionController } from '@/stores/practice/sessionController';

// Just after each second, so that redrawing the timer never holds up a beat that falls on it.
const RENDER_OFFSET_MS = 40;

export function useElapsedSeconds(session: SessionController): number {
  const stopwatch = useStore(session, (state) => state.stopwatch);
  const [sampledAtMs, setSampledAtMs] = useState(0);
  const seconds = Math.floor(
    getElapsedMs(stopwatch, Math.max(sampledAtMs, stopwatch.runningSince ?? 0)) / 1000,
  );

  useEffect(() => {
    if (stopwatch.runningSince === null) return;
    const delayMs =
      (seconds + 1) * 1000 - getElapsedMs(stopwatch, performance.now()) + RENDER_OFFSET_MS;
    const timer = setTimeout(() => setSampledAtMs(performance.now()), delayMs);
    return () => clearTimeout(timer);
  }, [stopwatch, seconds, sampledAtMs]);

  return seconds;
}
