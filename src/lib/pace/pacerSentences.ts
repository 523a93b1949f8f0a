import type { Paragraph, SpokenSentence } from '@/types/practiceText';

import { splitLongSentence } from '../text/splitLongSentence';

/** A unit is what one beat highlights: a syllable in Paced speech, and a word in the Reader. */
export interface PacerWord {
  units: string[];
  /** The index of `units[0]` within the sentence. */
  firstUnitIndex: number;
}

export interface PacerSentence {
  text: string;
  words: PacerWord[];
  unitCount: number;
}

/** Free talk: the beat never reaches the end of a sentence, and highlights nothing. */
const ENDLESS_SENTENCE: PacerSentence = { text: '', words: [], unitCount: Infinity };

function buildSentence(text: string, unitsByWord: string[][]): PacerSentence {
  const words: PacerWord[] = [];
  let unitCount = 0;
  for (const units of unitsByWord) {
    words.push({ units, firstUnitIndex: unitCount });
    unitCount += units.length;
  }
  return { text, words, unitCount };
}

export function buildSyllableSentences(sentences: SpokenSentence[] | null): PacerSentence[] {
  if (!sentences) return [ENDLESS_SENTENCE];
  return sentences.flatMap(splitLongSentence).map(({ text, words }) => {
    const syllablesByWord = words.map(({ syllables }) => syllables);
    return buildSentence(text, syllablesByWord);
  });
}

export function buildWordSentences(paragraphs: Paragraph[]): PacerSentence[] {
  const sentences = paragraphs.flatMap((paragraph) => paragraph.sentences);
  return sentences.map(({ text, words }) => {
    const unitsByWord = words.map((word) => [word]);
    return buildSentence(text, unitsByWord);
  });
}

/** Whether a dot follows `syllables[index]`. A hyphen already shows the boundary. */
export function hasDotAfter(syllables: string[], index: number): boolean {
  return index < syllables.length - 1 && !syllables[index]?.endsWith('-');
}

export function formatDottedWord(syllables: string[]): string {
  return syllables
    .map((syllable, index) => (hasDotAfter(syllables, index) ? `${syllable}·` : syllable))
    .join('');
}

export function formatDottedSentence({ words }: PacerSentence): string {
  return words.map(({ units }) => formatDottedWord(units)).join(' ');
}
