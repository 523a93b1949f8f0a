import decks from '@/content/questions.json';

import { createLineMatcher, findDuplicates } from './words';

const getFirstWord = (question) => question.split(' ')[0];

test('there are five question decks, in a fixed order', () => {
  expect(decks).toEqual([
    { id: 'everyday', title: 'Everyday', questions: expect.any(Array) },
    { id: 'opinions', title: 'Opinions', questions: expect.any(Array) },
    { id: 'stories', title: 'Stories', questions: expect.any(Array) },
    { id: 'phone', title: 'Phone calls', questions: expect.any(Array) },
    { id: 'interviews', title: 'Interviews', questions: expect.any(Array) },
  ]);
});

test('no question occurs twice, within a deck or across decks', () => {
  expect(findDuplicates(decks.flatMap(({ questions }) => questions))).toEqual([]);
});

describe.each(decks)('the deck $id', ({ questions }) => {
  test('has 30 questions', () => {
    expect(questions).toHaveLength(30);
  });

  test('keeps each question to one line of at most 75 characters', () => {
    expect(questions).toEqual(questions.map(() => createLineMatcher(75)));
  });

  test('ends each question with a question mark', () => {
    expect(questions.filter((question) => !question.endsWith('?'))).toEqual([]);
  });

  test('has an interrogative word in each question, so that yes or no cannot answer it', () => {
    const interrogativePattern = /\b(how|what|when|where|which|who|why)\b/i;
    expect(questions.filter((question) => !interrogativePattern.test(question))).toEqual([]);
  });

  test('starts adjacent questions with different words', () => {
    const firstWords = questions.map(getFirstWord);
    expect(questions.filter((_, index) => firstWords[index] === firstWords[index - 1])).toEqual([]);
  });

  test('assumes no job, family or property', () => {
    const assumptionPattern =
      /\byour (job|work|boss|colleagues?|family|partner|parents?|child(ren)?|car|house|garden)\b/i;
    expect(questions.filter((question) => assumptionPattern.test(question))).toEqual([]);
  });
});
