import { useRef } from 'react';
import { useSharedValue, withTiming } from 'react-native-reanimated';

import { OnsetDetector } from '@/lib/onset/OnsetDetector';
import type { InputBatch } from '@/types/audio';
import type { OnsetStage } from '@/types/content';
import type { OnsetOutcome } from '@/types/onset';

import { useStores } from '../useStores';
import { useLevelHistory } from './useLevelHistory';

// The detector gives 50 levels a second.
const LEVELS_SHOWN = 100;
const LEVELS_OF_REST = 35;
const AUDIBLE_LEVEL = 0.08;

/** Feeds the microphone to the detector, and moves the meter without a render. */
export function useOnsetMeter(stage: OnsetStage, onOutcome: (outcome: OnsetOutcome) => void) {
  const { cues } = useStores();
  const history = useLevelHistory(LEVELS_SHOWN);
  /** 1 shows the live line, and 0 the last attempt's own curve. */
  const liveness = useSharedValue(1);
  const detector = useRef<OnsetDetector>(null);
  const quietLevels = useRef(0);

  const showLive = (live: boolean) => liveness.set(withTiming(Number(live), { duration: 120 }));

  function hear({ samples, sampleRate }: InputBatch) {
    const listener = detector.current ?? new OnsetDetector(stage, sampleRate);
    detector.current = listener;
    const remainingCueMs = cues.getRemainingCueMs();
    if (remainingCueMs > 0) listener.suppressInput(remainingCueMs);

    const { levels, outcomes } = listener.push(samples);
    history.append(levels);
    for (const level of levels) {
      if (level >= AUDIBLE_LEVEL && quietLevels.current >= LEVELS_OF_REST) showLive(true);
      quietLevels.current = level < AUDIBLE_LEVEL ? quietLevels.current + 1 : 0;
    }
    for (const outcome of outcomes) {
      showLive(!('curve' in outcome));
      onOutcome(outcome);
    }
  }

  /** For each opening of the microphone, whose sample rate may differ. */
  function reset() {
    detector.current = null;
    history.clear();
    showLive(true);
  }

  return { levels: history.levels, liveness, hear, reset, showLive };
}
