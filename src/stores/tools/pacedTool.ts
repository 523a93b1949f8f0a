import { buildSyllableSentences } from '@/lib/pace/pacerSentences';
import { getSentenceStart } from '@/lib/pace/pacerSteps';
import type { PacedContent } from '@/types/content';

import { createPacerPractice } from '../practice/pacerPractice';
import type { VisitSettings } from '../practice/visitSettings';
import type { Stores } from '../stores';

/** The Paced speech screen's controller. */
export function createPacedTool(stores: Stores, settings: VisitSettings, initialSet: PacedContent) {
  let currentSet = initialSet;

  function getRateSpm(): number | null {
    const { selfPaced, pacedRateSpm } = settings.getValues();
    return selfPaced ? pacer.getState().tapRate : pacedRateSpm;
  }

  const practice = createPacerPractice(stores, settings, {
    tool: 'paced',
    sentences: buildSyllableSentences(initialSet.sentences),
    getRatePerMinute: () => getRateSpm() ?? 0,
    getRules() {
      const { pacedSentenceMode, selfPaced } = settings.getValues();
      return { sentenceMode: pacedSentenceMode, isSelfPaced: selfPaced, loops: true };
    },
    getSessionDetails: (audioDetails) => ({
      ...audioDetails,
      rateSpm: getRateSpm(),
      selfPaced: settings.getValues().selfPaced || undefined,
      setId: currentSet.id,
      ...(currentSet.ownTextId && { textId: currentSet.ownTextId, textTitle: currentSet.title }),
    }),
  });
  const { pacer, session } = practice;

  // The next session starts from the beginning of the current sentence.
  session.subscribe(({ phase }) => {
    if (phase !== 'idle') return;
    pacer.moveTo(getSentenceStart(pacer.getState().step.sentenceIndex));
    pacer.resetTapRate();
  });

  function loadSet(set: PacedContent) {
    if (set === currentSet) return;
    currentSet = set;
    pacer.setSentences(buildSyllableSentences(set.sentences));
  }

  return { ...practice, loadSet };
}
