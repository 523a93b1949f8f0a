import type { Paragraph, SpokenSentence, SyllableCorrections } from '@/types/practiceText';

import { mergeMarkSegments, splitAtOffsets } from './characters';
import { applyCorrection } from './corrections';
import { tokenizeWords } from './parsing/tokenizeWords';

const BEFORE_NEXT_SYLLABLE = /[aeiouy]+[^aeiouy]{0,3}?(?=[^aeiouy](?!e[sd]?$)[aeiouy])/gi;

function splitSyllables(core: string): string[] {
  const matches = [...core.matchAll(BEFORE_NEXT_SYLLABLE)];
  return splitAtOffsets(
    core,
    matches.map((match) => match.index + match[0].length),
  );
}

/** Returns one spoken sentence for each written sentence of `paragraphs`. */
export function buildSpokenSentences(
  paragraphs: Paragraph[],
  corrections: SyllableCorrections,
): SpokenSentence[] {
  return paragraphs
    .flatMap(({ sentences }) => sentences)
    .map(({ text }) => ({
      text,
      words: tokenizeWords(text).map(({ leadingMarks, core, trailingMarks }) => ({
        syllables: mergeMarkSegments([
          leadingMarks,
          ...(applyCorrection(core, corrections) ?? splitSyllables(core)),
          trailingMarks,
        ]),
      })),
    }));
}
