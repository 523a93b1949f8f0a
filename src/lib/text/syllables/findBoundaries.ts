import { findNuclei, isVowelAt, matchesAt, type NucleusConstraints } from './findNuclei';
import { markSemivowels } from './spelling';

/** Suffixes and second parts of compounds, which always begin a syllable. */
const MORPHEME_START =
  /(?<=[ey])thing|rooms?$|h(?:ouse|ead|ood|old)|l(?:y|ess)$(?<![bp]ly)|(?<!c(?=k))[^aeiouylh][lr]e[sd]?$/y;

/** The consonants at the end of a cluster that can begin an English syllable. */
const FINAL_ONSET =
  /(?:(?:(?<=[^aeiouysxw])|(?<=^(?:a|[bd]e|p?re)))s(?:[cpt]r|pl|qU|[ptlw])|[st]hr|[ckpstwz]h|wr|(?<=^be)tw|[bcfgp]l|[bcdfgpt]r|[gq]U|[^aeiouy])$/;

/** Patterns, tested at a nucleus, before which the previous syllable keeps every consonant. */
const CLOSED_SYLLABLE_PATTERNS = [
  /(?<=x|ck|tch)|n't/y, // tax·i, pock·et, did·n't
  /(?<=[aeo][wY]|uY)(?:ing|y?e[dlr])/y, // say·ing, tow·el
  /(?<=[aeiou]{2}[^aeiouy]|[aeiouy].+e[nr]|ll|ss|ff|\badd)(?:ings?|ed|est)$/y, // eat·ing, call·ing
  /(?<=[^aeiouy]{2})(?<!bb|dd|gg|mm|nn|pp|tt|zz|[lr]g|[lrcv])(?:ings?|ed|est)$/y, // ask·ing
  /(?<=ss|[cs]h)e(?:s|rs?)$/y, // glass·es
  /(?<=^with)|(?<=[aeiouy].*[kn])(?:outs?|ups?|ends?|ever)$/y, // with·in, week·end
  /(?<=[eio]th|[^aeiouy]ev|[glr]iv|[cl]ov)(?:e[nr]|ing)/y, // moth·er, nev·er
  /(?<=^(?![bdr]e|pre)[^aeiouy]*[aeio][bdlmnpstv])i(?!.*[aiou]$)(?:[cdnt]s?$|sh|[^aeiouy][aiouy])/y, // hab·it, hol·i·day
  /(?<=^(?![bdr]e|pre)[^aeiouy]+e[cdlmn])[aeou]/y, // lem·on, tel·e·vi·sion
];

function findVowelEnd(word: string, nucleus: number, nextNucleus: number): number {
  let end = nucleus + 1;
  while (end < nextNucleus && isVowelAt(word, end)) end++;
  return end;
}

/** Returns the index at which the syllable of `nextNucleus` begins, in `(nucleus, nextNucleus]`. */
function findBoundary(word: string, nucleus: number, nextNucleus: number): number {
  if (nucleus === 0 && word.startsWith('mc')) return 2;
  const vowelEnd = findVowelEnd(word, nucleus, nextNucleus);
  const cluster = word.slice(vowelEnd, nextNucleus);

  // An elided vowel goes with the r or l that follows it: ev·ery, choc·olate.
  const elidedVowel = /[aeiou]r$|[aiou]ll?$/.exec(cluster);
  if (elidedVowel) return vowelEnd + elidedVowel.index;

  for (let index = vowelEnd; index < nextNucleus; index++) {
    if (matchesAt(MORPHEME_START, word, index)) return index;
  }
  if (CLOSED_SYLLABLE_PATTERNS.some((pattern) => matchesAt(pattern, word, nextNucleus))) {
    return nextNucleus;
  }
  const onset = FINAL_ONSET.exec(word.slice(0, nextNucleus));
  return Math.max(vowelEnd, onset?.index ?? nextNucleus);
}

/** Returns the index at which each syllable after the first begins in a lower-case ASCII word. */
export function findBoundaries(word: string, constraints: NucleusConstraints = {}): number[] {
  const markedWord = markSemivowels(word);
  const nuclei = findNuclei(markedWord, constraints);
  return nuclei
    .slice(1)
    .map((nextNucleus, index) => findBoundary(markedWord, nuclei[index] ?? 0, nextNucleus));
}
