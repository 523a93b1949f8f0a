import exercises from '@/content/exercises.json';

import { findDuplicates, getPronunciations, getWords } from './words';

test('every prompt with a tripled letter has a spoken label', () => {
  const unlabelledPrompts = exercises.flatMap(({ prompts, spokenLabels = {} }) =>
    prompts.filter((prompt) => !spokenLabels[prompt]),
  );
  expect(unlabelledPrompts.filter((prompt) => /([a-z])\1\1/.test(prompt))).toEqual([]);
});

describe.each(exercises.filter(({ spokenLabels }) => spokenLabels))(
  'the spoken labels of $id',
  ({ prompts, spokenLabels }) => {
    const labels = Object.values(spokenLabels);

    test('are keyed by its prompts', () => {
      expect(prompts).toEqual(expect.arrayContaining(Object.keys(spokenLabels)));
    });

    test('are distinct', () => {
      expect(findDuplicates(labels)).toEqual([]);
    });

    test('contain only dictionary words', () => {
      const words = labels.flatMap(getWords);
      expect(words.filter((word) => getPronunciations(word).length === 0)).toEqual([]);
    });
  },
);
