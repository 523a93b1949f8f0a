/** Latin letters that Unicode does not decompose into an ASCII letter and an accent. */
const BASE_LETTERS: Record<string, string> = {
  ß: 's',
  æ: 'e',
  œ: 'e',
  ø: 'o',
  ı: 'i',
  ł: 'l',
  đ: 'd',
  ð: 'd',
  þ: 't',
  ħ: 'h',
  ŋ: 'n',
  ə: 'a',
  ɛ: 'e',
  ɔ: 'o',
  ɓ: 'b',
  ɗ: 'd',
  ƙ: 'k',
};

/** Returns the lower-case, unaccented form of one grapheme as one UTF-16 code unit. */
export function getBaseLetter(grapheme: string): string {
  const letter = grapheme.normalize('NFD').charAt(0).toLowerCase();
  return BASE_LETTERS[letter] ?? letter;
}

const CONSONANT_U = /(?<=q)u(?=[aeiouy])|(?<=g)(?<!arg|big|tig)u(?=[aeiy])/g;
const CONSONANT_Y =
  /^y(?=[aeiou])|(?<=^[hkr])y(?=[ou])|(?<=[aeiou'])y(?=[aiou]|e(?![sd]?$)(?<!^eye))|(?<=[aeiou].*)y(?=[aou])(?!one)/g;

/**
 * Writes `u` and `y` in upper case where they are consonants (qUeen, gUest, Yes, maYa), so that
 * `[aeiouy]` matches only vowels in the nucleus and boundary rules.
 */
export function markSemivowels(word: string): string {
  return word.replace(CONSONANT_U, 'U').replace(CONSONANT_Y, 'Y');
}
