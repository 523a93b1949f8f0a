import { APOSTROPHES, isAsciiWord, splitAtOffsets } from '../characters';
import { splitGraphemes } from '../corrections';
import { findBoundaries } from './findBoundaries';
import { findIrregularBoundaries } from './irregularSplits';
import { lookUpSyllableCount } from './lookUpSyllableCount';
import { getBaseLetter } from './spelling';

/** These accents show that the vowel is sounded separately: café, Zoë, naïve, Raúl. */
const SOUNDED_VOWEL = /[éëïíú]/i;
const VOWEL_OTHER_THAN_E = /[aiou]/i;

function findUnaccentedBoundaries(word: string): number[] {
  return (
    findIrregularBoundaries(word) ??
    findBoundaries(word, { syllableCount: lookUpSyllableCount(word) })
  );
}

function splitAccentedWord(word: string): string[] {
  const graphemes = splitGraphemes(word);
  const baseWord = graphemes.map(getBaseLetter).join('').replace(APOSTROPHES, "'");
  const requiredIndexes = graphemes.flatMap((grapheme, index) => {
    const followsAcuteE =
      /é/i.test(graphemes[index - 1] ?? '') && VOWEL_OTHER_THAN_E.test(grapheme);
    return SOUNDED_VOWEL.test(grapheme) || followsAcuteE ? [index] : [];
  });
  const boundaries =
    requiredIndexes.length === 0
      ? findUnaccentedBoundaries(baseWord)
      : (findIrregularBoundaries(baseWord) ?? findBoundaries(baseWord, { requiredIndexes }));
  const offsets = boundaries.map((boundary) => graphemes.slice(0, boundary).join('').length);
  return splitAtOffsets(word, offsets);
}

/** Splits a word of Latin letters and apostrophes into syllables, preserving its characters. */
export function splitLatinWord(word: string): string[] {
  if (!isAsciiWord(word)) return splitAccentedWord(word);
  return splitAtOffsets(word, findUnaccentedBoundaries(word.toLowerCase()));
}
