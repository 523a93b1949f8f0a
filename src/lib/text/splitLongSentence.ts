import type { SpokenSentence, SpokenWord } from '@/types/practiceText';

import { createWordSet, hasAlphanumeric } from './characters';
import { splitGraphemes } from './corrections';

const MAX_PART_LENGTH = 70;

/** Costs of ending a part at each kind of position. The split with the lowest total is chosen. */
const BREAK_COSTS = { clauseMark: 1, conjunction: 1.4, preposition: 2, word: 2.6, phrase: 3.4 };
/** Cost of an empty part. It falls with the square of the unused length, which balances parts. */
const UNUSED_LENGTH_COST = 4;

const CLAUSE_MARK = /[,;:—–…)，、；،]['"’”]?$| -$|\.\.$/;
const CONJUNCTIONS = createWordSet(`
  and but or so because although though while whereas when whenever where which who whose that if
  unless until since whether before after`);
const PREPOSITIONS = createWordSet(`
  about as at between by during for from in into on over through to under with without`);
const DETERMINERS = createWordSet('a an the my your his its our their of i');

const getWordText = (word: SpokenWord) => word.syllables.join('');

/** Packs `segments`, in order, into groups of about equal length within `MAX_PART_LENGTH`. */
function packSegments(segments: string[]): string[][] {
  const totalLength = segments.join('').length;
  const targetLength = totalLength / Math.ceil(totalLength / MAX_PART_LENGTH);
  const groups: string[][] = [];
  let groupLength = 0;
  for (const segment of segments) {
    const group = groups.at(-1);
    if (group && groupLength < targetLength && groupLength + segment.length <= MAX_PART_LENGTH) {
      group.push(segment);
      groupLength += segment.length;
    } else {
      groups.push([segment]);
      groupLength = segment.length;
    }
  }
  return groups;
}

/** Omits any fragment that has marks only, since it would take a beat. */
function splitLongSyllable(syllable: string): string[] {
  if (syllable.length <= MAX_PART_LENGTH) return [syllable];
  return packSegments(splitGraphemes(syllable))
    .map((graphemes) => graphemes.join('').trim())
    .filter(hasAlphanumeric);
}

function splitLongWord(word: SpokenWord): SpokenWord[] {
  if (getWordText(word).length <= MAX_PART_LENGTH) return [word];
  const fragments = packSegments(word.syllables.flatMap(splitLongSyllable));
  return fragments.map((syllables) => ({ syllables }));
}

function getBreakCost(wordBefore: string, wordAfter: string): number {
  if (CLAUSE_MARK.test(wordBefore) || wordAfter.startsWith('(')) return BREAK_COSTS.clauseMark;
  const before = wordBefore.toLowerCase();
  const after = wordAfter.toLowerCase();
  if (DETERMINERS.has(before) || PREPOSITIONS.has(before) || CONJUNCTIONS.has(before)) {
    return BREAK_COSTS.phrase;
  }
  if (CONJUNCTIONS.has(after)) return BREAK_COSTS.conjunction;
  return PREPOSITIONS.has(after) ? BREAK_COSTS.preposition : BREAK_COSTS.word;
}

/** Returns the index of the first word of each part, by dynamic programming over prefixes. */
function findPartStarts(wordTexts: string[]): number[] {
  // bestSplits[n] describes the cheapest split of the first n words.
  const bestSplits = [{ cost: 0, lastPartStart: 0 }];
  wordTexts.forEach((wordText, lastIndex) => {
    const best = { cost: Infinity, lastPartStart: lastIndex };
    let partLength = -1;
    for (let start = lastIndex; start >= 0; start--) {
      partLength += 1 + (wordTexts[start]?.length ?? 0);
      if (partLength > MAX_PART_LENGTH && start < lastIndex) break;
      const unusedRatio = 1 - partLength / MAX_PART_LENGTH;
      const cost = (bestSplits[start]?.cost ?? 0) + UNUSED_LENGTH_COST * unusedRatio * unusedRatio;
      if (cost < best.cost) {
        best.cost = cost;
        best.lastPartStart = start;
      }
    }
    best.cost += getBreakCost(wordText, wordTexts[lastIndex + 1] ?? '');
    bestSplits.push(best);
  });

  const starts: number[] = [];
  let wordCount = wordTexts.length;
  while (wordCount > 0) {
    wordCount = bestSplits[wordCount]?.lastPartStart ?? 0;
    starts.push(wordCount);
  }
  return starts.reverse();
}

/**
 * Splits `sentence` into balanced parts of at most `MAX_PART_LENGTH` characters: at clauses where
 * possible, else between words, else inside a word. A grapheme is never divided.
 */
export function splitLongSentence(sentence: SpokenSentence): SpokenSentence[] {
  if (sentence.text.length <= MAX_PART_LENGTH) return [sentence];
  const words = sentence.words.flatMap(splitLongWord);
  const wordTexts = words.map(getWordText);
  return findPartStarts(wordTexts).map((start, index, starts) => ({
    text: wordTexts.slice(start, starts[index + 1]).join(' '),
    words: words.slice(start, starts[index + 1]),
  }));
}
