import sets from '@/content/paced-sets.json';
import texts from '@/content/texts.json';

import { aLineOfAtMost, aSlug, repeated } from './words';

const TOPICS = ['everyday', 'phone', 'work', 'story'];
const LIMITS = {
  1: { fewestWords: 60, mostWords: 90, sentenceSyllables: 16 },
  2: { fewestWords: 110, mostWords: 160, sentenceSyllables: 30 },
  3: { fewestWords: 180, mostWords: 260, sentenceSyllables: 30 },
};

test('there are thirty texts, each with its own title', () => {
  expect(texts).toHaveLength(30);
  expect(repeated(texts.map(({ title }) => title))).toEqual([]);
});

test('ids are unique, also beside the paced sets that texts are listed with', () => {
  expect(repeated([...texts, ...sets].map(({ id }) => id))).toEqual([]);
});

test('one text a level is free, each on a different topic', () => {
  const freeTexts = texts.filter(({ free }) => free);
  expect(freeTexts.map(({ level }) => level)).toEqual([1, 2, 3]);
  expect(repeated(freeTexts.map(({ topic }) => topic))).toEqual([]);
});

describe.each([1, 2, 3])('level %i', (level) => {
  const atLevel = texts.filter((text) => text.level === level);

  test('has ten texts', () => {
    expect(atLevel).toHaveLength(10);
  });

  test.each(TOPICS)('has at least two on the topic %s', (topic) => {
    expect(atLevel.filter((text) => text.topic === topic).length).toBeGreaterThanOrEqual(2);
  });
});

describe.each(texts)('$id', (text) => {
  const sentences = text.syllables.map((syllables) => syllables.join(''));

  test('is complete and fits its row', () => {
    expect(text).toEqual({
      id: aSlug,
      level: expect.any(Number),
      topic: expect.any(String),
      title: aLineOfAtMost(26),
      body: expect.any(String),
      syllables: expect.any(Array),
      free: expect.any(Boolean),
    });
    expect(TOPICS).toContain(text.topic);
  });

  test('keeps to the lengths of its level', () => {
    const { fewestWords, mostWords, sentenceSyllables } = LIMITS[text.level];
    const wordCount = text.body.split(/\s+/).length;
    expect(wordCount).toBeGreaterThanOrEqual(fewestWords);
    expect(wordCount).toBeLessThanOrEqual(mostWords);
    expect(text.syllables.filter(({ length }) => length > sentenceSyllables)).toEqual([]);
  });

  test('has syllables that join back into the body', () => {
    expect(sentences.join(' ')).toBe(text.body.replaceAll('\n\n', ' '));
  });

  test('breaks paragraphs only between sentences', () => {
    const ends = (pieces) => pieces.map((_, index) => pieces.slice(0, index + 1).join(' ').length);
    expect(ends(sentences)).toEqual(expect.arrayContaining(ends(text.body.split('\n\n'))));
  });
});
