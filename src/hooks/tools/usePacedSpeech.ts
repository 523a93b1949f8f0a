import { useEffect } from 'react';
import { Easing, useSharedValue, withSequence, withTiming } from 'react-native-reanimated';

import { asPacedSet, PACED_SETS, TEXTS } from '@/content/catalogue';
import { isContentAvailable } from '@/lib/access';
import type { Beat } from '@/lib/pace/pacer';
import { BEGINNING, sentenceStart } from '@/lib/pace/place';
import { syllableScript } from '@/lib/pace/script';
import type { PacedSet } from '@/types/content';

import { usePacer } from '../practice/usePacer';
import { usePractice, useSavedWith } from '../practice/usePractice';
import { useSetting, useStores, useUnlocked } from '../useStores';

/** The share of a beat in which the circle settles, before it swells towards the next. */
const SETTLE = 0.4;

export function usePacedSpeech() {
  const { cues } = useStores();
  const unlocked = useUnlocked();
  const [rateSpm] = useSetting('pacedRateSpm');
  const [breathes] = useSetting('timeToBreathe');
  const [setId, rememberSet] = useSetting('pacedSetId');
  const { practice, phase } = usePractice('paced');
  useSavedWith(practice, { rateSpm });

  const textSets = TEXTS.filter((text) => isContentAvailable(text, unlocked)).map(asPacedSet);
  const set = [...PACED_SETS, ...textSets].find(({ id }) => id === setId) ?? PACED_SETS[0];
  const script = syllableScript(set.sentences.map(({ syllables }) => syllables));
  const running = phase === 'running';
  const pulseProgress = useSharedValue(0);

  function onBeat({ endsAt }: Beat) {
    cues.pulse('beat');
    const leftMs = endsAt - performance.now();
    pulseProgress.set(
      withSequence(
        withTiming(0, { duration: leftMs * SETTLE, easing: Easing.out(Easing.quad) }),
        withTiming(1, { duration: leftMs * (1 - SETTLE), easing: Easing.in(Easing.quad) }),
      ),
    );
  }

  const { place, moveTo } = usePacer({ script, perMinute: rateSpm, running, breathes, onBeat });

  useEffect(() => {
    if (running) return () => pulseProgress.set(withTiming(0));
  }, [running, pulseProgress]);

  const moveBy = (sentences: number) =>
    moveTo(sentenceStart((place.getState().sentence + sentences) % script.length));

  return {
    practice,
    phase,
    set,
    textSets,
    script,
    place,
    pulseProgress,
    restartSentence: () => moveBy(0),
    skipSentence: () => moveBy(1),
    start() {
      moveBy(0);
      practice.run();
    },
    chooseSet({ id }: PacedSet) {
      if (id !== set.id) moveTo(BEGINNING);
      rememberSet(id);
    },
  };
}
