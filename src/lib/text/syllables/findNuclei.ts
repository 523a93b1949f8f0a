import {
  CERTAIN,
  CONSONANT_RULES,
  LETTER_E_RULES,
  MARGINAL,
  NEVER,
  type NucleusRule,
  SINGLE_VOWEL_RULES,
  VOWEL_PAIR_RULES,
} from './nucleusRules';

const VOWELS = new Set('aeiouy');
const SYLLABIC_CONSONANTS = new Set('lmn');

export const isVowelAt = (word: string, index: number) => VOWELS.has(word.charAt(index));

/** Tests the sticky `pattern` at `index`. */
export function matchesAt(pattern: RegExp, word: string, index: number): boolean {
  pattern.lastIndex = index;
  return pattern.test(word);
}

function applyRules(rules: NucleusRule[], word: string, index: number): number {
  return rules.find((rule) => matchesAt(rule[0], word, index))?.[1] ?? NEVER;
}

function scoreLetter(word: string, index: number): number {
  if (!isVowelAt(word, index)) {
    const maybeSyllabic = SYLLABIC_CONSONANTS.has(word.charAt(index));
    return maybeSyllabic ? applyRules(CONSONANT_RULES, word, index) : NEVER;
  }
  if (isVowelAt(word, index - 1)) {
    const followsSilentE = !isVowelAt(word, index - 2) && scoreLetter(word, index - 1) < MARGINAL;
    return followsSilentE ? CERTAIN : applyRules(VOWEL_PAIR_RULES, word, index - 1);
  }
  return applyRules(word[index] === 'e' ? LETTER_E_RULES : SINGLE_VOWEL_RULES, word, index);
}

export interface NucleusConstraints {
  /** The number of nuclei to return, as far as there are candidates. Null lets the rules decide. */
  syllableCount?: number | null;
  /** Letters that are a nucleus whatever the rules say. */
  requiredIndexes?: number[];
}

/** Returns the ascending index of the first letter of each syllable's nucleus in `word`. */
export function findNuclei(
  word: string,
  { syllableCount = null, requiredIndexes = [] }: NucleusConstraints,
): number[] {
  const candidates: { index: number; score: number }[] = [];
  for (let index = 0; index < word.length; index++) {
    const score = requiredIndexes.includes(index) ? CERTAIN : scoreLetter(word, index);
    if (score >= MARGINAL || (score > NEVER && syllableCount !== null)) {
      candidates.push({ index, score });
    }
  }
  if (syllableCount === null) return candidates.map(({ index }) => index);
  return candidates
    .sort((a, b) => b.score - a.score || b.index - a.index)
    .slice(0, syllableCount)
    .map(({ index }) => index)
    .sort((a, b) => a - b);
}
