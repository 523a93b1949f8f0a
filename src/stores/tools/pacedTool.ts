import { buildSyllableSentences } from '@/lib/pace/pacerSentences';
import { getSentenceStart } from '@/lib/pace/pacerSteps';
import type { PacedContent } from '@/types/content';

import { createPacerPractice } from '../practice/pacerPractice';
import type { VisitSettings } from '../practice/visitSettings';
import type { Stores } from '../stores';

/** The Paced speech screen's controller. */
export function createPacedTool(stores: Stores, settings: VisitSettings, initialSet: PacedContent) {
  let currentSet = initialSet;
  /** As of the last Start or Resume, since a choice made in a final pause was never practised. */
  let practised = { set: initialSet, isSelfPaced: false };

  function getRateSpm(): number | null {
    return practised.isSelfPaced ? pacer.getState().tapRate : settings.getValues().pacedRateSpm;
  }

  const practice = createPacerPractice(stores, settings, {
    tool: 'paced',
    sentences: buildSyllableSentences(initialSet.sentences),
    getRatePerMinute: () => getRateSpm() ?? 0,
    getRules() {
      const { pacedSentenceMode, selfPaced } = settings.getValues();
      const isNarrated =
        stores.services.announcer.isScreenReaderOn() && currentSet.sentences !== null;
      return { sentenceMode: pacedSentenceMode, isSelfPaced: selfPaced, isNarrated, loops: true };
    },
    getSessionDetails: (audioDetails) => ({
      ...audioDetails,
      rateSpm: getRateSpm(),
      selfPaced: practised.isSelfPaced || undefined,
      setId: practised.set.id,
      ...(practised.set.ownTextId && {
        textId: practised.set.ownTextId,
        textTitle: practised.set.title,
      }),
    }),
  });
  const { pacer, session } = practice;

  session.subscribe(({ phase }) => {
    if (phase === 'running')
      practised = { set: currentSet, isSelfPaced: settings.getValues().selfPaced };
    if (phase !== 'idle') return;
    // The next session starts from the beginning of the current sentence.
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
