import type { Paragraph } from '@/types/practiceText';

import { normalizeText } from './parsing/normalizeText';
import { splitParagraphs } from './parsing/splitParagraphs';
import { splitSentences } from './parsing/splitSentences';

/**
 * Splits `body` into paragraphs, sentences and words as typed. Each list item is a paragraph.
 * Returns `[]` if `body` has no letter or digit.
 */
export function parseParagraphs(body: string): Paragraph[] {
  return splitParagraphs(normalizeText(body)).map((paragraph) => ({
    sentences: splitSentences(paragraph),
  }));
}
