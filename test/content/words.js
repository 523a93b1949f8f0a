import { dictionary } from 'cmu-pronouncing-dictionary';

const VARIANTS = ['', '(1)', '(2)', '(3)', '(4)'];

/** A word or syllable in lower case, without punctuation other than an inner apostrophe. */
export const bare = (text) => text.toLowerCase().replace(/^[^a-z]+|[^a-z]+$/g, '');

/** Each way that the dictionary says a word, as a list of ARPAbet sounds. */
export const pronunciations = (word) =>
  VARIANTS.map((variant) => word.replaceAll('’', "'") + variant)
    .filter((key) => Object.hasOwn(dictionary, key))
    .map((key) => dictionary[key].split(' #')[0].split(' '));

/** In ARPAbet only vowels carry a stress digit, and a syllable has exactly one. */
export const isVowel = (sound) => /\d$/.test(sound);

/** Groups a sentence's syllables by word. The halves of "check-up" count as a word each. */
export function wordsOf(syllables) {
  const words = [[]];
  for (const syllable of syllables) {
    words.at(-1).push(syllable);
    if (/[ -]$/.test(syllable)) words.push([]);
  }
  return words.map((parts) => ({ word: bare(parts.join('')), parts: parts.map(bare) }));
}

export const repeated = (values) => values.filter((value, index) => values.indexOf(value) < index);

export const aSlug = expect.stringMatching(/^[a-z]+(-[a-z0-9]+)*$/);

/** Matches one trimmed line that opens with a capital. */
export const aLineOfAtMost = (length) =>
  expect.stringMatching(new RegExp(`^[A-Z].{0,${length - 2}}\\S$`));
