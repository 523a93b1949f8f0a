import type {
  Paragraph,
  SpokenSentence,
  SpokenWord,
  SyllableCorrections,
} from '@/types/practiceText';

import type { WordParts } from './characters';
import { tokenizeWords } from './parsing/tokenizeWords';
import { splitSyllables } from './syllables/splitSyllables';
import { verbalizeSentence } from './verbalization/verbalizeSentence';

function attachMarks(syllables: string[], { leadingMarks, trailingMarks }: WordParts): string[] {
  return syllables.map((syllable, index) => {
    const prefix = index === 0 ? leadingMarks : '';
    const suffix = index === syllables.length - 1 ? trailingMarks : '';
    return prefix + syllable + suffix;
  });
}

/** Returns one spoken sentence, with at least one word, for each sentence of `paragraphs`. */
export function buildSpokenSentences(
  paragraphs: Paragraph[],
  corrections: SyllableCorrections,
): SpokenSentence[] {
  const syllableCache = new Map<string, string[]>();

  function buildWord(word: WordParts): SpokenWord {
    const syllables = syllableCache.get(word.core) ?? splitSyllables(word.core, corrections);
    syllableCache.set(word.core, syllables);
    return { syllables: attachMarks(syllables, word) };
  }

  return paragraphs
    .flatMap((paragraph) => paragraph.sentences)
    .map((sentence) => {
      const text = verbalizeSentence(sentence.text);
      return { text, words: tokenizeWords(text).map(buildWord) };
    });
}
