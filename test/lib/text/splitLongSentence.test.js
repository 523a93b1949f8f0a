import { splitLongSentence } from '@/lib/text/splitLongSentence';

import { speakSentences } from './processText';

const getPartTexts = (body) =>
  speakSentences(body)
    .flatMap(splitLongSentence)
    .map(({ text }) => text);

test('a sentence that fits is returned unchanged', () => {
  const [sentence] = speakSentences('Tea—not coffee, please.');
  expect(splitLongSentence(sentence)).toEqual([sentence]);
});

test.each([
  [
    'at a comma',
    ['If the morning is fully booked,', 'I could come on any weekday afternoon next week.'],
  ],
  [
    'before a conjunction',
    [
      'I rang the surgery twice on Monday morning',
      'because my prescription had still not arrived.',
    ],
  ],
])('a long sentence is split %s', (_, parts) => {
  expect(getPartTexts(parts.join(' '))).toEqual(parts);
});

test('a long sentence with no clause is split into equal parts', () => {
  const half = Array(8).fill('word').join(' ');
  expect(getPartTexts(`${half} ${half}`)).toEqual([half, half]);
});

test('an opening word and its comma do not become a part of their own', () => {
  const [firstPart] = getPartTexts(
    'Well, the little shop beside the old railway station sells very good bread.',
  );
  expect(firstPart.length).toBeGreaterThan(20);
});

test.each([
  ['many syllables', 'banana'.repeat(50)],
  ['one unit', '語'.repeat(300)],
])('a word of 300 characters and %s is divided among five parts', (_, word) => {
  const parts = getPartTexts(word);
  expect(parts).toHaveLength(5);
  expect(parts.join('')).toBe(word);
});

test('a long run of marks does not become a part of its own', () => {
  expect(getPartTexts(`Thanks ${'='.repeat(300)}`)).toEqual([expect.stringMatching(/^Thanks =+$/)]);
});
