import sets from '@/content/paced-sets.json';

import { createLineMatcher, SLUG_MATCHER, findDuplicates, groupByWord } from './words';

const sentences = sets.flatMap((set) => set.sentences);

const findSet = (id) => sets.find((set) => set.id === id);

/** Returns, for each sentence of `set`, the syllable count of its longest word. */
const getMaxSyllableCounts = (set) =>
  set.sentences.map(({ syllables }) =>
    Math.max(...groupByWord(syllables).map(({ parts }) => parts.length)),
  );

test('there are at least eight sets', () => {
  expect(sets.length).toBeGreaterThanOrEqual(8);
});

test('no id, title or sentence is used twice', () => {
  expect(findDuplicates([...sets, ...sentences].map(({ id }) => id))).toEqual([]);
  expect(findDuplicates(sets.map(({ title }) => title))).toEqual([]);
  expect(findDuplicates(sentences.map(({ syllables }) => syllables.join('')))).toEqual([]);
});

test('the first sets rise from one-syllable words to longer ones', () => {
  const [first, second, third] = sets.map(getMaxSyllableCounts);
  expect(new Set(first)).toEqual(new Set([1]));
  expect(new Set(second)).toEqual(new Set([2]));
  expect(Math.min(...third)).toBeGreaterThanOrEqual(3);
});

test.each(['names-and-numbers', 'at-the-doctors', 'interviews'])(
  'the set %s has no word of more than three syllables',
  (id) => {
    expect(Math.max(...getMaxSyllableCounts(findSet(id)))).toBeLessThanOrEqual(3);
  },
);

test.each(['I stutter', 'I stammer'])('the set saying-you-stutter offers "%s"', (wording) => {
  const lines = findSet('saying-you-stutter').sentences.map(({ syllables }) => syllables.join(''));
  expect(lines).toContainEqual(expect.stringContaining(wording));
});

describe.each(sets)('$id', (set) => {
  test('is complete and fits its sheet', () => {
    expect(set).toEqual({
      id: SLUG_MATCHER,
      title: createLineMatcher(20),
      aim: createLineMatcher(50),
      suggestedSpm: expect.any(Number),
      sentences: set.sentences.map(() => ({ id: SLUG_MATCHER, syllables: expect.any(Array) })),
    });
  });

  test('suggests a rate that the control can show', () => {
    expect(set.suggestedSpm).toBeGreaterThanOrEqual(40);
    expect(set.suggestedSpm).toBeLessThanOrEqual(200);
    expect(set.suggestedSpm % 5).toBe(0);
  });

  test('has at least 15 sentences of at most 16 syllables', () => {
    expect(set.sentences.length).toBeGreaterThanOrEqual(15);
    expect(set.sentences.filter(({ syllables }) => syllables.length > 16)).toEqual([]);
  });
});
