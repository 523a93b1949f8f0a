import {
  addCorrection,
  getCorrectionKey,
  getEditableSyllables,
  splitGraphemes,
} from '@/lib/text/corrections';

import { formatSyllables, speakWords } from './processText';

test('the editable syllables keep the typed case and omit the adjacent marks', () => {
  const [word] = speakWords('• “McDonald’s!” 🙂');
  expect(getEditableSyllables(word).join('')).toBe('McDonald’s');
});

test('the editable syllables keep a mark inside the word', () => {
  const [word] = speakWords('(check-up)');
  expect(getEditableSyllables(word)).toEqual(['check-', 'up']);
});

test('a correction is stored under the key of its word', () => {
  expect(addCorrection({}, ['O’', 'Neill'])).toEqual({
    [getCorrectionKey("(O'NEILL)")]: ["o'", 'neill'],
  });
});

test.each([
  ['another case', ['Mar', 'ia'], 'MARIA', 'MAR·IA'],
  ['adjacent marks', ['Mar', 'ia'], '“Maria!” 🙂', '“Mar·ia!” 🙂'],
  ['another apostrophe', ['D’', 'Arcy'], "d'arcy", "d'·arcy"],
  ['a combining accent', ['Z', 'oë'], 'Zoe\u0308', 'Z·oë'],
  ['a possessive', ['Mar', 'ia'], 'Maria’s', 'Mar·ia’s'],
  ['a hyphenated name', ['Mar', 'ia'], 'Anna-Maria', 'An·na-·Mar·ia'],
  ['a dotted capital I', ['İp', 'ek'], 'ipek İPEK', 'ip·ek İP·EK'],
  ['a final sigma', ['Νί', 'κος'], 'ΝΊΚΟΣ', 'ΝΊ·ΚΟΣ'],
  ['Chinese characters', ['小', '明'], '小明。', '小·明。'],
  ['a spelled-out number', ['se', 'ven'], 'at 7', 'at se·ven'],
])('a correction applies to the word with %s', (_, syllables, body, expected) => {
  expect(formatSyllables(body, addCorrection({}, syllables))).toBe(expected);
});

test('a second correction of a word replaces the first', () => {
  const corrections = addCorrection(addCorrection({}, ['Mar', 'ia']), ['maria']);
  expect(corrections).toEqual({ maria: ['maria'] });
});

test('adding a correction does not modify the given corrections', () => {
  const corrections = {};
  addCorrection(corrections, ['Mar', 'ia']);
  expect(corrections).toEqual({});
});

test('a hyphen with a break on each side takes no beat', () => {
  expect(formatSyllables('check-up', addCorrection({}, ['check', '-', 'up']))).toBe('check-·up');
});

test('a word that names an Object property is split by the rules', () => {
  expect(formatSyllables('constructor __proto__')).toBe('con·struc·tor __pro·to__');
});

test.each(['const·ructor', '__pr·oto__'])('the correction %s survives JSON storage', (split) => {
  const stored = JSON.parse(JSON.stringify(addCorrection({}, split.split('·'))));
  expect(formatSyllables(split.replace('·', ''), stored)).toBe(split);
});

test.each([
  ['stacked accents', ['Ọ\u0300', 'ṣ', 'u', 'n']],
  ['surrogate pairs', ['𠮷', '田']],
  ['Devanagari conjuncts', ['न', 'म', 'स्ते']],
  ['Thai vowel signs', ['น้ำ', 'ดี']],
  ['emoji', ['👩🏽‍⚕️', '🇬🇧', '🇮🇪', '1️⃣']],
])('splitting into graphemes keeps %s whole', (_, graphemes) => {
  expect(splitGraphemes(graphemes.join(''))).toEqual(graphemes);
});
