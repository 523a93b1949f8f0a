import { SYLLABLE_TABLE } from './syllableTable';

/**
 * Returns the syllable count of a lower-case word that the rules miscount, or null for any other.
 * Binary-searches the table's string in place, so nothing is parsed at import or on first use.
 */
export function lookUpSyllableCount(word: string): number | null {
  let low = 0;
  let high = SYLLABLE_TABLE.length;
  while (low < high) {
    const entryEnd = SYLLABLE_TABLE.indexOf(' ', Math.floor((low + high) / 2));
    const entryStart = SYLLABLE_TABLE.lastIndexOf(' ', entryEnd - 1) + 1;
    const entryWord = SYLLABLE_TABLE.slice(entryStart, entryEnd - 1);
    if (entryWord === word) return Number(SYLLABLE_TABLE.charAt(entryEnd - 1));
    if (entryWord < word) low = entryEnd + 1;
    else high = entryStart;
  }
  return null;
}
