import type { Paragraph } from '@/types/practiceText';

import type { PacerSentence, PacerWord } from './pacerSentences';
import type { TextCursor } from './pacerSteps';

/** Bounds the views that one list item mounts, however long a paragraph or a sentence is. */
const MAX_BLOCK_WORD_COUNT = 100;

/** A sentence, or a part of a very long one. */
interface SentenceSegment {
  sentenceIndex: number;
  words: PacerWord[];
}

/** One item of the Reader's list: a paragraph, or a part of a long one. */
export interface ReaderBlock {
  segments: SentenceSegment[];
  wordCount: number;
  startsParagraph: boolean;
}

function splitSentence({ words }: PacerSentence, sentenceIndex: number): SentenceSegment[] {
  const segments: SentenceSegment[] = [];
  for (let start = 0; start < words.length; start += MAX_BLOCK_WORD_COUNT) {
    segments.push({ sentenceIndex, words: words.slice(start, start + MAX_BLOCK_WORD_COUNT) });
  }
  return segments;
}

/** `sentences` are those of `paragraphs`, in the same order. */
export function buildReaderBlocks(paragraphs: Paragraph[], sentences: PacerSentence[]) {
  const segmentsBySentence = sentences.map(splitSentence);
  const blocks: ReaderBlock[] = [];
  for (const paragraph of paragraphs) {
    let block: ReaderBlock = { segments: [], wordCount: 0, startsParagraph: true };
    blocks.push(block);
    for (const segment of segmentsBySentence.splice(0, paragraph.sentences.length).flat()) {
      if (block.wordCount + segment.words.length > MAX_BLOCK_WORD_COUNT) {
        block = { segments: [], wordCount: 0, startsParagraph: false };
        blocks.push(block);
      }
      block.segments.push(segment);
      block.wordCount += segment.words.length;
    }
  }
  return blocks;
}

export function findBlockIndex(blocks: ReaderBlock[], cursor: TextCursor): number {
  const containsCursor = ({ sentenceIndex, words }: SentenceSegment) =>
    sentenceIndex === cursor.sentenceIndex &&
    words.some(({ firstUnitIndex }) => firstUnitIndex === cursor.unitIndex);
  return blocks.findIndex(({ segments }) => segments.some(containsCursor));
}
