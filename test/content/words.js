import { dictionary } from 'cmu-pronouncing-dictionary';

const VARIANT_SUFFIXES = ['', '(1)', '(2)', '(3)', '(4)'];

/** Returns `text` in lower case, without leading or trailing non-letters. */
const normalizeWord = (text) => text.toLowerCase().replace(/^[^a-z]+|[^a-z]+$/g, '');

export const getWords = (text) => text.split(' ').map(normalizeWord);

/** Returns each CMUdict pronunciation of `word` as an array of ARPAbet phonemes. */
export const getPronunciations = (word) =>
  VARIANT_SUFFIXES.map((suffix) => word.replaceAll('’', "'") + suffix)
    .filter((key) => Object.hasOwn(dictionary, key))
    .map((key) => dictionary[key].split(' #')[0].split(' '));

/** In ARPAbet only vowels carry a stress digit, and a syllable has exactly one. */
export const isVowel = (phoneme) => /\d$/.test(phoneme);

/** Groups a sentence's `syllables` by word. A hyphen is a word boundary, as in "check-up". */
export function groupByWord(syllables) {
  const words = [[]];
  for (const syllable of syllables) {
    words.at(-1).push(syllable);
    if (/[ -]$/.test(syllable)) words.push([]);
  }
  return words.map((parts) => ({
    word: normalizeWord(parts.join('')),
    parts: parts.map(normalizeWord),
  }));
}

export const findDuplicates = (values) =>
  values.filter((value, index) => values.indexOf(value) < index);

export const SLUG_MATCHER = expect.stringMatching(/^[a-z]+(-[a-z0-9]+)*$/);

/** Matches one trimmed, capitalized line of at most `maxLength` characters. */
export const createLineMatcher = (maxLength) =>
  expect.stringMatching(new RegExp(`^[A-Z].{0,${maxLength - 2}}\\S$`));
