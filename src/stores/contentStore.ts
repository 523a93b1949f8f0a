import { createStore } from 'zustand';

import {
  findBundledExercise,
  findBundledText,
  FREE_TALK,
  PACED_SETS,
  TEXTS,
  toSetId,
} from '@/content/catalogue';
import {
  convertBundledExercise,
  convertBundledSet,
  convertBundledText,
  convertBundledTextToSet,
} from '@/lib/content/bundledContent';
import {
  convertOwnText,
  convertOwnTextToExercise,
  convertOwnTextToSet,
} from '@/lib/content/ownContent';
import { memoizeByIdentity } from '@/lib/memoizeByIdentity';
import type { OwnText } from '@/lib/schemas';
import { addCorrection } from '@/lib/text/corrections';
import type { OnsetContent, PacedContent, ReaderContent } from '@/types/content';

import type { createOwnTextStore } from './ownTextStore';
import type { RecordStore } from './recordStore';

const FREE_TALK_SET: PacedContent = { ...FREE_TALK, free: true, sentences: null };

/** A lookup converts its content on first use, and returns the same object until that changes. */
export interface ContentLookup {
  /** While false, an id that is not found may still be an own text. */
  isLoaded: boolean;
  findText(id: string): ReaderContent | undefined;
  findSet(id: string | undefined): PacedContent | undefined;
  findExercise(id: string): OnsetContent | undefined;
}

type CorrectionEntries = [string, string[]][];

const getBundledText = memoizeByIdentity(convertBundledText);
const getBundledSet = memoizeByIdentity(convertBundledSet);
const getBundledTextSet = memoizeByIdentity(convertBundledTextToSet);
const getBundledExercise = memoizeByIdentity(convertBundledExercise);
const getOwnText = memoizeByIdentity(convertOwnText);
const getOwnExercise = memoizeByIdentity(convertOwnTextToExercise);
const getOwnSetConverter = memoizeByIdentity((corrections: CorrectionEntries) =>
  memoizeByIdentity((text: OwnText) => convertOwnTextToSet(text, Object.fromEntries(corrections))),
);

export const getDefaultSet = () => getBundledSet(PACED_SETS[0]);

/** Bundled content and own texts, in the form that each tool practises. */
export function createContentStore(
  ownTexts: ReturnType<typeof createOwnTextStore>,
  syllables: RecordStore<{ corrections: CorrectionEntries }>,
) {
  function buildLookup(): ContentLookup {
    const { isLoaded, texts } = ownTexts.getState();
    const getOwnSet = getOwnSetConverter(syllables.getState().value.corrections);

    return {
      isLoaded,
      findText(id) {
        const bundledText = findBundledText(id);
        if (bundledText) return getBundledText(bundledText);
        const ownText = texts.find((text) => text.id === id);
        return ownText && getOwnText(ownText);
      },
      findExercise(id) {
        const exercise = findBundledExercise(id);
        if (exercise) return getBundledExercise(exercise);
        const ownText = texts.find((text) => text.id === id);
        return ownText && getOwnExercise(ownText);
      },
      findSet(id) {
        if (id === FREE_TALK.id) return FREE_TALK_SET;
        const bundledSet = PACED_SETS.find((set) => set.id === id);
        if (bundledSet) return getBundledSet(bundledSet);
        const bundledText = TEXTS.find((text) => toSetId(text.id) === id);
        if (bundledText) return getBundledTextSet(bundledText);
        const ownText = texts.find((text) => toSetId(text.id) === id);
        return ownText && getOwnSet(ownText);
      },
    };
  }

  /** Applies this split of a word to all own texts. */
  function correctSyllables(wordSyllables: string[]) {
    const current = Object.fromEntries(syllables.getState().value.corrections);
    void syllables.change({ corrections: Object.entries(addCorrection(current, wordSyllables)) });
  }

  const store = createStore(buildLookup);
  for (const source of [ownTexts, syllables]) source.subscribe(() => store.setState(buildLookup()));
  return { ...store, correctSyllables };
}
