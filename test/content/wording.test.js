import exercises from '@/content/exercises.json';
import sets from '@/content/paced-sets.json';
import texts from '@/content/texts.json';

/** Every user-visible string in the bundled content. */
const lines = [
  ...exercises.flatMap(({ title, trains, coaching, prompts }) => [
    title,
    trains,
    coaching,
    ...prompts,
  ]),
  ...sets.flatMap(({ title, aim, sentences }) => [
    title,
    aim,
    ...sentences.map(({ syllables }) => syllables.join('')),
  ]),
  ...texts.flatMap(({ title, body }) => [title, ...body.split('\n\n')]),
];

test.each([
  ['digits', /\d/],
  ['straight quotes or symbols', /[^a-z\d ,.?!‘’-]/i],
  ['free-standing dashes or doubled spaces', / -|- | {2}/],
  [
    'talk of curing, fixing, overcoming or suffering',
    /\b(cur(e[sd]?|ing)\b|fix|overc[oa]m|suffer)/i,
  ],
  ['labels for people who stutter', /\b(stutterer|stammerer)/i],
  ['promises or clinical claims', /\b(guarantee|proven|clinical|fluent)/i],
  [
    'common American spellings',
    /\b(color|favorite|neighbor|harbor|center|gray|canceled|realize|mom)s?\b/i,
  ],
])('the content has no %s', (_, pattern) => {
  expect(lines.filter((line) => pattern.test(line))).toEqual([]);
});
