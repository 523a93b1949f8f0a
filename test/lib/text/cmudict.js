import { dictionary } from 'cmu-pronouncing-dictionary';

/** Maps each word of CMUdict to the syllable count of each pronunciation, the usual one first. */
export function readSyllableCounts() {
  const countsByWord = new Map();
  for (const [key, pronunciation] of Object.entries(dictionary)) {
    const word = key.replace(/\(\d\)$/, '');
    // In ARPAbet, each vowel has a stress digit. A comment may follow "#".
    const count = pronunciation.split('#')[0].replace(/\D/g, '').length;
    countsByWord.set(word, [...(countsByWord.get(word) ?? []), count]);
  }
  return countsByWord;
}
