import * as fc from 'fast-check';

import { addCorrection, getEditableSyllables, splitGraphemes } from '@/lib/text/corrections';
import { splitLongSentence } from '@/lib/text/splitLongSentence';

import { parseSentences, speakSentences, speakWords } from './processText';

const OPTIONS = { seed: 15, numRuns: 300 };
const ALPHANUMERIC = /[\p{L}\p{N}]/u;
const FRAGMENTS = [
  ...['Maria', 'the', 'Dr', 'St', 'a.m', 'W', 'IT', 'GP', 'n’t', "'s", 'May', 'www', 'com', 'th'],
  ...['Zoë', 'İ', 'ß', 'ς', '語', 'स्ते', 'م', '\ufb01', '𝐚', 'constructor', '__proto__'],
  ...['0', '1', '30', '2027', '000', '½', '£', '%', '&', '@', '+', 'https://'],
  ...[' ', ' ', ' ', '\n', '\n\n', '\r', '\t', '\u00a0', '\u00ad', '\u200b', '\u200d', '\u0301'],
  ...['.', '. ', ',', ':', '/', '-', '—', '…', '?', '“', '”', '(', ']', '•', '🙂', '\ud83d'],
];

const anyText = fc.oneof(
  fc.string({ unit: 'binary', maxLength: 200, size: 'max' }),
  fc.string({ unit: 'grapheme', maxLength: 100, size: 'max' }),
  fc.string({ unit: 'binary-ascii', maxLength: 200, size: 'max' }),
  fc.string({ unit: fc.constantFrom(...FRAGMENTS), maxLength: 60, size: 'max' }),
  fc.string({ unit: fc.constantFrom(...FRAGMENTS), maxLength: 5 }),
);

const checkAnyText = (assertion) => fc.assert(fc.property(anyText, assertion), OPTIONS);

/** Ignores styling, and the invisible Hangul fillers that Unicode classes as letters. */
const extractAlphanumerics = (text) => text.normalize('NFKD').replace(/[^\p{L}\p{N}]|\u1160/gu, '');
const getSyllables = (sentences) =>
  sentences.flatMap(({ words }) => words).flatMap(({ syllables }) => syllables);
const removeSpaces = (text) => text.replaceAll(' ', '');

test('the words of any text keep its letters and digits in order', () => {
  checkAnyText((body) => {
    const words = parseSentences(body).flatMap((sentence) => sentence.words);
    const expected = ALPHANUMERIC.test(body) ? extractAlphanumerics(body) : '';
    expect(extractAlphanumerics(words.join(''))).toBe(expected);
  });
});

test('the words of any text keep its marks, apart from line-end hyphens', () => {
  const extractMarks = (text) =>
    text.normalize('NFC').replace(/[^\p{P}\p{Emoji_Presentation}]|-/gu, '');
  checkAnyText((body) => {
    const words = parseSentences(`${body} end`).flatMap((sentence) => sentence.words);
    expect(extractMarks(words.join(''))).toBe(extractMarks(body));
  });
});

test('the words of any sentence concatenate to its text', () => {
  checkAnyText((body) => {
    for (const { text, words } of parseSentences(body)) {
      expect(removeSpaces(words.join(''))).toBe(removeSpaces(text));
    }
  });
});

test('any written sentence gives one spoken sentence that has a word', () => {
  checkAnyText((body) => {
    const usableSentences = speakSentences(body).filter(({ words }) => words.length > 0);
    expect(usableSentences).toHaveLength(parseSentences(body).length);
  });
});

test('the syllables of any spoken sentence concatenate to its text', () => {
  checkAnyText((body) => {
    for (const sentence of speakSentences(body)) {
      expect(removeSpaces(getSyllables([sentence]).join(''))).toBe(removeSpaces(sentence.text));
    }
  });
});

test('no spoken sentence contains a digit', () => {
  checkAnyText((body) => {
    expect(getSyllables(speakSentences(body)).join('')).not.toMatch(/\d/);
  });
});

test('every beat of any text has a letter or digit', () => {
  checkAnyText((body) => {
    const beats = getSyllables(speakSentences(body).flatMap(splitLongSentence));
    expect(beats.filter((beat) => !ALPHANUMERIC.test(beat))).toEqual([]);
  });
});

test('every part of any sentence has at most 70 characters', () => {
  checkAnyText((body) => {
    const parts = speakSentences(body).flatMap(splitLongSentence);
    expect(parts.filter(({ text }) => text.length > 70)).toEqual([]);
  });
});

test('splitting any sentence into parts loses no letter', () => {
  const extractLetters = (sentences) => getSyllables(sentences).join('').replace(/\P{L}/gu, '');
  checkAnyText((body) => {
    const sentences = speakSentences(body);
    expect(extractLetters(sentences.flatMap(splitLongSentence))).toBe(extractLetters(sentences));
  });
});

test('the first word of any text can be corrected to one beat a character', () => {
  checkAnyText((body) => {
    const [word] = speakWords(body);
    fc.pre(word !== undefined);
    const graphemes = splitGraphemes(getEditableSyllables(word).join(''));
    const [correctedWord] = speakWords(body, addCorrection({}, graphemes));
    const expectedCount = graphemes.filter((grapheme) => ALPHANUMERIC.test(grapheme)).length;
    expect(correctedWord.syllables).toHaveLength(expectedCount);
  });
});
