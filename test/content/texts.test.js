import sets from '@/content/paced-sets.json';
import texts from '@/content/texts.json';

import { createLineMatcher, SLUG_MATCHER, findDuplicates } from './words';

const TOPICS = ['everyday', 'phone', 'work', 'story'];
const LIMITS = {
  1: { minWordCount: 60, maxWordCount: 90, maxSentenceSyllables: 16 },
  2: { minWordCount: 110, maxWordCount: 160, maxSentenceSyllables: 30 },
  3: { minWordCount: 180, maxWordCount: 260, maxSentenceSyllables: 30 },
};

test('there are thirty texts, each with its own title', () => {
  expect(texts).toHaveLength(30);
  expect(findDuplicates(texts.map(({ title }) => title))).toEqual([]);
});

test('ids are unique, also beside the paced sets that texts are listed with', () => {
  expect(findDuplicates([...texts, ...sets].map(({ id }) => id))).toEqual([]);
});

test('one text a level is free, each on a different topic', () => {
  const freeTexts = texts.filter(({ free }) => free);
  expect(freeTexts.map(({ level }) => level)).toEqual([1, 2, 3]);
  expect(findDuplicates(freeTexts.map(({ topic }) => topic))).toEqual([]);
});

test.each(texts.filter(({ topic }) => topic !== 'story'))(
  '$id, which is spoken to a listener, has a one-line scene',
  ({ scene }) => {
    expect(scene).toEqual(createLineMatcher(55));
  },
);

test('no story has a scene', () => {
  expect(texts.filter(({ topic, scene }) => topic === 'story' && scene)).toEqual([]);
});

test('a sentence that answers the listener with yes or no starts a paragraph', () => {
  const paragraphs = texts.flatMap(({ body }) => body.split('\n\n'));
  // A question mark is excluded: the speaker may repeat an offer as a question, then answer it.
  expect(paragraphs.filter((paragraph) => /\. (Yes|No),/.test(paragraph))).toEqual([]);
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
    expect(text).toMatchObject({
      id: SLUG_MATCHER,
      level: expect.any(Number),
      topic: expect.any(String),
      title: createLineMatcher(26),
      body: expect.any(String),
      syllables: expect.any(Array),
      free: expect.any(Boolean),
    });
    expect(TOPICS).toContain(text.topic);
  });

  test('keeps to the lengths of its level', () => {
    const { minWordCount, maxWordCount, maxSentenceSyllables } = LIMITS[text.level];
    const wordCount = text.body.split(/\s+/).length;
    expect(wordCount).toBeGreaterThanOrEqual(minWordCount);
    expect(wordCount).toBeLessThanOrEqual(maxWordCount);
    expect(text.syllables.filter(({ length }) => length > maxSentenceSyllables)).toEqual([]);
  });

  test('has syllables that join back into the body', () => {
    expect(sentences.join(' ')).toBe(text.body.replaceAll('\n\n', ' '));
  });

  test('breaks paragraphs only between sentences', () => {
    const getEndOffsets = (segments) =>
      segments.map((_, index) => segments.slice(0, index + 1).join(' ').length);
    expect(getEndOffsets(sentences)).toEqual(
      expect.arrayContaining(getEndOffsets(text.body.split('\n\n'))),
    );
  });
});
