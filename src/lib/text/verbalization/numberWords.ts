import { toWords, toWordsOrdinal } from 'number-to-words';

/** Longer integers lose precision as a `number`, and are said digit by digit. */
const MAX_CARDINAL_DIGITS = 15;

/** Adds the British "and": one hundred and five, two thousand and six. */
function toBritishWording(words: string): string {
  return words
    .replace(/hundred (?!thousand|[a-z]+illion)/g, 'hundred and ')
    .replace(/, (?=[a-z-]+$)/, ' and ')
    .replaceAll(',', '');
}

/** Spells each digit of `text` and ignores its other characters. */
export function spellDigits(text: string): string {
  const digits = text.match(/\d/g) ?? [];
  return digits.map((digit) => (digit === '0' ? 'oh' : toWords(digit))).join(' ');
}

/** `numeral` is an unsigned integer or decimal, with optional thousands separators. */
export function spellNumber(numeral: string): string {
  const [integer = '', fraction] = numeral.replaceAll(',', '').split('.');
  if (fraction !== undefined) {
    const integerWords = Number(integer) === 0 ? 'nought' : spellNumber(integer);
    return `${integerWords} point ${spellDigits(fraction)}`;
  }
  if (integer.length > MAX_CARDINAL_DIGITS) return spellDigits(integer);
  return toBritishWording(toWords(integer));
}

/** `numeral` has at most `MAX_CARDINAL_DIGITS` digits. */
export function spellOrdinal(numeral: string): string {
  return toBritishWording(toWordsOrdinal(numeral.replaceAll(',', '')));
}

/** Spells two digits as in a year or a time: "05" is "oh five", and "15" is "fifteen". */
export function spellDigitPair(pair: string): string {
  return pair.startsWith('0') ? spellDigits(pair) : spellNumber(pair);
}

/** `year` has two or four digits. */
export function spellYear(year: string): string {
  if (year.length === 2) return spellDigitPair(year);
  if (/^\d00/.test(year)) return spellNumber(year);
  const century = spellNumber(year.slice(0, 2));
  return `${century} ${year.endsWith('00') ? 'hundred' : spellDigitPair(year.slice(2))}`;
}
