import { lookUpSyllableCount } from '@/lib/text/syllables/lookUpSyllableCount';
import { SYLLABLE_TABLE } from '@/lib/text/syllables/syllableTable';

import { getPercentage, isSplitAsWritten, listBundledSplits } from './accuracy';
import { countSyllables, formatSyllables } from './processText';

test.each([
  ['silent letters', 'late·ly hoped tongue some·one'],
  ['sounded endings', 'lit·tle me·tres want·ed box·es'],
  ['adjacent vowels', 'go·ing qui·et a·re·a sta·tion'],
  ['elided vowels', 'ev·ery choc·olate busi·ness'],
  ['words that only the table counts correctly', 'may·be til·de ca·ve·at'],
  ['British spellings', 'co·lour cen·tre re·a·lise cheque'],
  ['contractions with either apostrophe', "could·n’t could·n't they’re James·’s"],
  ['compounds', 'twen·ty-·sev·en You·Tube'],
  ['accents', 'Zo·ë ca·fé na·ïve'],
  ['capitals', 'PLEASE TELL THE WORLD IT IS TO·MOR·ROW'],
  ['initialisms', 'My G·P has C·Vs for the D·V·L·A and the n·h·s'],
  ['acronyms said as words', 'NA·SA and U·CAS'],
  ['sounds with no vowel', 'Hmm shh Ms'],
  ['marks and emoji', '• “Hel·lo” – [your name] 🙂'],
  ['British towns', 'Leices·ter Bir·ming·ham Cam·bridge·shire'],
  ['Arabic names', 'Mo·ham·med Kha·di·ja Zai·nab'],
  ['South Asian names', 'Pri·ya Gur·preet Su·bra·ma·ni·an'],
  ['African names', 'N·go·zi O·la·mi·de Ba·ba·tun·de Than·di·we'],
  ['East Asian names', 'Zhang Jiang Hyun Dai·su·ke'],
  ['European names', 'Jo·sé Gio·van·ni Krzysz·tof Łu·kasz Sø·ren'],
  ['Celtic names', 'Niamh Sio·bhán Aoi·fe Rhys Mc·In·tyre'],
])('%s are split as "%s"', (_, expected) => {
  expect(formatSyllables(expected.replaceAll('·', ''))).toBe(expected);
});

test('"IT" among lower-case words is said letter by letter', () => {
  expect(formatSyllables('the IT desk')).toBe('the I.·T. desk');
});

test('the letter W takes three beats', () => {
  expect(countSyllables('BMW')).toBe(5);
});

test.each(['Мария', 'مريم', '小明', 'नमस्ते'])('%s, in another script, is one unit', (word) => {
  expect(formatSyllables(word)).toBe(word);
});

test('90% of the distinct bundled words are split exactly as written', () => {
  expect(getPercentage(listBundledSplits(), isSplitAsWritten)).toBeGreaterThanOrEqual(90);
});

test('the lookup finds every entry of the syllable table', () => {
  const missingEntries = SYLLABLE_TABLE.trim()
    .split(' ')
    .filter((entry) => lookUpSyllableCount(entry.slice(0, -1)) !== Number(entry.at(-1)));
  expect(missingEntries).toEqual([]);
});

test.each(['', 'a', 'mayb', 'maybee', 'zzzz'])('the lookup of unlisted %j gives null', (word) => {
  expect(lookUpSyllableCount(word)).toBeNull();
});

test('the syllable table is under 150 KB', () => {
  expect(SYLLABLE_TABLE.length).toBeLessThan(150000);
});
