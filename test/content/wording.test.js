import exercises from '@/content/exercises.json';
import outlines from '@/content/outlines.json';
import sets from '@/content/paced-sets.json';
import decks from '@/content/questions.json';
import texts from '@/content/texts.json';

/** Every user-visible string in the bundled content. */
const lines = [
  ...exercises.flatMap(({ title, trains, coaching, prompts, spokenLabels = {} }) => [
    title,
    trains,
    coaching,
    ...prompts,
    ...Object.values(spokenLabels),
  ]),
  ...sets.flatMap(({ title, aim, sentences }) => [
    title,
    aim,
    ...sentences.map(({ syllables }) => syllables.join('')),
  ]),
  ...texts.flatMap(({ title, scene = '', body }) => [title, scene, ...body.split('\n\n')]),
  ...decks.flatMap(({ title, questions }) => [title, ...questions]),
  ...outlines.flatMap(({ title, body }) => [title, ...body.replace(/[[\]]/g, '').split('\n')]),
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
