import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { elapsedMs } from '@/lib/stopwatch';
import type { PracticeStore } from '@/stores/practiceStore';

// Just after each second, so that redrawing the timer never holds up a beat that falls on it.
const AFTER_THE_SECOND_MS = 40;

export function useElapsedSeconds(practice: PracticeStore): number {
  const stopwatch = useStore(practice, (state) => state.stopwatch);
  const [lookedAt, setLookedAt] = useState(0);
  const seconds = Math.floor(
    elapsedMs(stopwatch, Math.max(lookedAt, stopwatch.runningSince ?? 0)) / 1000,
  );

  useEffect(() => {
    if (stopwatch.runningSince === null) return;
    const wait =
      (seconds + 1) * 1000 - elapsedMs(stopwatch, performance.now()) + AFTER_THE_SECOND_MS;
    const timer = setTimeout(() => setLookedAt(performance.now()), wait);
    return () => clearTimeout(timer);
  }, [stopwatch, seconds, lookedAt]);

  return seconds;
}
