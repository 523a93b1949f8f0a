import { buildWordSentences } from '@/lib/pace/pacerSentences';
import type { ReaderContent } from '@/types/content';

import { createPacerPractice } from '../practice/pacerPractice';
import type { VisitSettings } from '../practice/visitSettings';
import type { Stores } from '../stores';

/** The Reader's controller. */
export function createReaderTool(stores: Stores, settings: VisitSettings, text: ReaderContent) {
  return createPacerPractice(stores, settings, {
    tool: 'read',
    sentences: buildWordSentences(text.paragraphs),
    getRatePerMinute: () => settings.getValues().readWpm,
    getRules: () => ({
      sentenceMode: settings.getValues().readSentenceMode,
      isSelfPaced: false,
      isNarrated: stores.services.announcer.isScreenReaderOn(),
      loops: false,
    }),
    getSessionDetails: (audioDetails) => ({
      ...audioDetails,
      dafWhileReading: audioDetails.delayMs !== undefined,
      wpm: settings.getValues().readWpm,
      textId: text.id,
      ...(text.ownTextId && { textTitle: text.title }),
    }),
  });
}
