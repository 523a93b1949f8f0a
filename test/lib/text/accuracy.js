import sets from '@/content/paced-sets.json';
import texts from '@/content/texts.json';

import { countSyllables, formatSyllables } from './processText';

/** Returns the percentage of `items` that satisfy `predicate`. */
export const getPercentage = (items, predicate) =>
  (100 * items.filter(predicate).length) / items.length;

/** Returns each distinct word of the bundled content, in lower case, with "·" between syllables. */
export function listBundledSplits() {
  const splits = [
    ...texts.flatMap((text) => text.syllables),
    ...sets.flatMap((set) => set.sentences.map((sentence) => sentence.syllables)),
  ]
    .flatMap((syllables) => syllables.join('·').split(' ·'))
    .map((split) => split.toLowerCase().replace(/^[^a-z]+|[^a-z]+$/g, ''));
  return [...new Set(splits)];
}

export const isSplitAsWritten = (split) => formatSyllables(split.replaceAll('·', '')) === split;

export const hasExpectedCount = ([word, expectedCounts]) =>
  expectedCounts.includes(countSyllables(word));
