import { useEffect } from 'react';
import { Easing, useSharedValue, withSequence, withTiming } from 'react-native-reanimated';
import { useStore } from 'zustand';

import type { PacerController } from '@/stores/practice/pacerController';

import { useSubscription } from '../useSubscription';

/** The fraction of a beat in which the circle contracts, before it expands towards the next. */
const CONTRACTION_RATIO = 0.4;
const ATTACK_MS = 60;
const RELEASE_MS = 260;

const animateContraction = (duration: number) =>
  withTiming(0, { duration, easing: Easing.out(Easing.quad) });
const animateExpansion = (duration: number) =>
  withTiming(1, { duration, easing: Easing.in(Easing.quad) });

/** The beat circle's size, from 0 at rest to 1 on the beat. */
export function useBeatPulse(pacer: PacerController) {
  const pulseProgress = useSharedValue(0);
  const isRunning = useStore(pacer, (state) => state.isRunning);

  useSubscription(pacer.onBeat, ({ nextBeatMs }) => {
    if (nextBeatMs === null) {
      pulseProgress.set(withSequence(animateExpansion(ATTACK_MS), animateContraction(RELEASE_MS)));
      return;
    }
    const remainingMs = nextBeatMs - performance.now();
    const contractionMs = remainingMs * CONTRACTION_RATIO;
    pulseProgress.set(
      withSequence(
        animateContraction(contractionMs),
        animateExpansion(remainingMs - contractionMs),
      ),
    );
  });

  useEffect(() => {
    if (isRunning) return () => pulseProgress.set(animateContraction(RELEASE_MS));
  }, [isRunning, pulseProgress]);

  return pulseProgress;
}
