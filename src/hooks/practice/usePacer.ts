import { useEffect, useEffectEvent, useReducer, useState } from 'react';
import { createStore, type StoreApi } from 'zustand';

import { narration } from '@/lib/pace/narration';
import { type Beat, beatAt, nextBeat } from '@/lib/pace/pacer';
import { BEGINNING, COUNT_IN_BEATS, nextPlace, type Place } from '@/lib/pace/place';
import type { Script } from '@/lib/pace/script';

import { useStores } from '../useStores';

export type PlaceStore = StoreApi<Place>;

interface PacerOptions {
  script: Script;
  perMinute: number;
  running: boolean;
  /** Counts in, and rests between sentences. */
  breathes?: boolean;
  onBeat?(beat: Beat): void;
  /** Without it the script loops. */
  onEnd?(): void;
}

/**
 * Walks through a script, one unit a beat. The place is a store, so that a beat redraws only the
 * parts that show it.
 */
export function usePacer(options: PacerOptions) {
  const { script, perMinute, running, breathes = false, onBeat, onEnd } = options;
  const { cues } = useStores();
  const [place] = useState<PlaceStore>(() => createStore(() => BEGINNING));
  const [jumps, noteJump] = useReducer((count: number) => count + 1, 0);

  function emitBeat(position: Place, beat: Beat, { isFirstBeat }: { isFirstBeat: boolean }) {
    place.setState(position);
    onBeat?.(beat);
    const message = narration(position, script, perMinute);
    // The first beat must not interrupt the "Started" or "Resumed" announcement.
    if (message) cues.announce(message, { queue: isFirstBeat });
    return beat;
  }

  const emitFirstBeat = useEffectEvent(() => {
    const position = { ...place.getState(), wait: breathes ? COUNT_IN_BEATS : 0 };
    return emitBeat(position, beatAt(performance.now(), perMinute), { isFirstBeat: true });
  });

  /** The beat now under way, or null after the last. */
  const follow = useEffectEvent((current: Beat) => {
    const beat = nextBeat(current, performance.now(), perMinute);
    if (!beat) return current;
    const next = nextPlace(place.getState(), script, { loops: !onEnd, breathes });
    if (next) return emitBeat(next, beat, { isFirstBeat: false });
    onEnd?.();
    return null;
  });

  useEffect(() => {
    if (!running) return;
    let timer: ReturnType<typeof setTimeout>;
    const waitOut = (beat: Beat | null) => {
      if (!beat) return;
      timer = setTimeout(() => waitOut(follow(beat)), Math.ceil(beat.endsAt - performance.now()));
    };
    waitOut(emitFirstBeat());
    return () => clearTimeout(timer);
    // A jump starts the clock again, so that the unit jumped to gets a whole beat.
  }, [running, jumps]);

  function moveTo(next: Place) {
    place.setState(next);
    noteJump();
  }

  return { place, moveTo };
}
