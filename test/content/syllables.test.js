import sets from '@/content/paced-sets.json';
import texts from '@/content/texts.json';

import { isVowel, getPronunciations, findDuplicates, groupByWord } from './words';

/** Syllable counts of the words that the pronouncing dictionary lacks. */
const UNLISTED_SYLLABLE_COUNTS = new Map([
  ['colin’s', 2],
  ['cookery', 3],
  ['hummed', 1],
  ['lettings', 2],
  ['postcode', 2],
]);

const sentences = [
  ...sets.flatMap((set) => set.sentences.map(({ syllables }) => syllables)),
  ...texts.flatMap(({ syllables }) => syllables),
];

/** Each distinct split of each word, once. */
const splits = [
  ...new Map(
    sentences.flatMap(groupByWord).map((split) => [split.parts.join('·'), split]),
  ).values(),
];

const getSyllableCounts = (word) =>
  UNLISTED_SYLLABLE_COUNTS.has(word)
    ? [UNLISTED_SYLLABLE_COUNTS.get(word)]
    : getPronunciations(word).map((phonemes) => phonemes.filter(isVowel).length);

test('a syllable is letters, with its own punctuation and at most one trailing space', () => {
  const syllablePattern = /^‘?[a-z][a-z’]*(-|[,.?!]?’? ?)$/i;
  expect(sentences.flat().filter((syllable) => !syllablePattern.test(syllable))).toEqual([]);
});

test('each list of syllables joins into exactly one sentence', () => {
  const joined = sentences.map((syllables) => syllables.join(''));
  expect(joined.filter((sentence) => !/^‘?[A-Z].*[.?!]’?$/.test(sentence))).toEqual([]);
  expect(joined.filter((sentence) => /[.?!]’? ‘?[A-Z]|[,.?!]’?\w/.test(sentence))).toEqual([]);
});

// Paced speech shows a sentence without its neighbours.
test('a quotation closes in the sentence that opens it', () => {
  const unbalanced = sentences.filter(
    (syllables) =>
      syllables.filter((syllable) => syllable.startsWith('‘')).length !==
      syllables.filter((syllable) => /[,.?!]’/.test(syllable)).length,
  );
  expect(unbalanced).toEqual([]);
});

test('every word has as many syllables as one of its pronunciations', () => {
  const miscounted = splits.filter(
    ({ word, parts }) => !getSyllableCounts(word).includes(parts.length),
  );
  expect(miscounted).toEqual([]);
});

test.each([...UNLISTED_SYLLABLE_COUNTS.keys()])(
  '%s is in use, and the dictionary really lacks it',
  (word) => {
    expect(splits.map((split) => split.word)).toContain(word);
    expect(getPronunciations(word)).toEqual([]);
  },
);

test('a word is split the same way everywhere', () => {
  expect(findDuplicates(splits.map(({ word }) => word))).toEqual([]);
});

test.each([
  ['about', ['a', 'bout']],
  ['every', ['ev', 'ery']],
  ['idea', ['i', 'de', 'a']],
])('%s is split as it is spoken, not as it is hyphenated', (word, parts) => {
  expect(splits).toContainEqual({ word, parts });
});

test.each([
  ['chocolate', ['choc', 'olate']],
  ['heron', ['her', 'on']],
  ['recipe', ['rec', 'i', 'pe']],
  ['sticky', ['stick', 'y']],
])('%s is split after the consonant that closes its short first vowel', (word, parts) => {
  expect(splits).toContainEqual({ word, parts });
});
