import { spellDigits, spellNumber } from './numberWords';
import { getTextBefore, type RewriteRule } from './rewriteRule';

const ADDRESS_SYMBOLS: Record<string, string> = {
  '.': 'dot',
  '@': 'at',
  '/': 'slash',
  _: 'underscore',
  '-': 'dash',
};
const PHONE_NUMBER_CUE =
  /\b(?:call|called|ring|rang|dial|dialled|phone|NHS|ext|extension|PIN)(?: is)?[.:]? $/i;
const MIN_PHONE_DIGITS = 9;

function spellAddress([address]: RegExpExecArray): string {
  return address
    .replace(/^https?:\/\//i, '')
    .replace(/[.@/_-]/g, (symbol) => ` ${ADDRESS_SYMBOLS[symbol]} `);
}

function spellPostcode(match: RegExpExecArray): string | null {
  const [, area = '', district = '', subdistrict = '', sector = '', unit = ''] = match;
  // "B12 3rd" and "A4 9am" have the shape of a postcode.
  if (/st|nd|rd|th|am|pm|mg|ml/.test(unit)) return null;
  const outwardCode = `${area.toUpperCase().split('').join(' ')} ${spellNumber(district)}`;
  const inwardCode = `${spellDigits(sector)} ${unit.toUpperCase().split('').join(' ')}`;
  return `${outwardCode} ${subdistrict.toUpperCase()} ${inwardCode}`;
}

function spellPhoneNumber([number]: RegExpExecArray): string | null {
  const isDateAndTime = /^\d\d-\d\d-\d{4}\b/.test(number);
  if (isDateAndTime || number.replace(/\D/g, '').length < MIN_PHONE_DIGITS) return null;
  return `${number.startsWith('+') ? 'plus ' : ''}${spellDigits(number.replace('(0)', ''))}`;
}

export const ADDRESS_RULES: RewriteRule[] = [
  // maria@example.org
  { pattern: /\b\w[\w.+-]{0,63}@\w[\w-]{0,62}(?:\.\w[\w-]{0,62}){1,5}/g, rewrite: spellAddress },
  // https://example.org/help, www.example.org
  { pattern: /\b(?:https?:\/\/|www\.)[\w./-]{0,200}[a-z\d]/gi, rewrite: spellAddress },
  // example.co.uk/help
  {
    pattern:
      /\b(?<![.-])(?:[\w-]{1,63}\.){1,4}(?:com|org|net|uk|ie|io|edu|gov)\b(?:\/[\w./-]{0,200}\w)?/g,
    rewrite: spellAddress,
  },
];

/** Postcodes, and numbers that identify something and so are said digit by digit. */
export const IDENTIFIER_RULES: RewriteRule[] = [
  // SW1A 1AA
  { pattern: /\b([a-z]{1,2})(\d{1,2})([a-z]?) ?(\d)([a-z]{2})\b/gi, rewrite: spellPostcode },
  // 01632 960123, (020) 7946 0123, +44 (0)20 7946 0123
  {
    pattern:
      /(?:\+\d{1,3}(?: ?\(\d{1,4}\))?|\(\d{3,5}\)|(?<![\d:/]|\d[.,-])0\d)(?:[ -]?\d){5,11}\d\b(?![:/]\d)/g,
    rewrite: spellPhoneNumber,
  },
  // An NHS number, an American phone number, a card number or a sort code
  {
    pattern:
      /\b(?:\d{3}[ -]\d{3}[ -]\d{4}|\d{3}-\d{4}(?<!00)|\d{4}(?:[ -]\d{4}){3}|\d\d-\d\d-\d\d)\b/g,
    rewrite: ([digits]) => spellDigits(digits),
  },
  // Ring 101, extension 2041
  {
    pattern: /\b\d{3,6}\b(?<!00)(?![.,]\d)/g,
    rewrite: (match) =>
      PHONE_NUMBER_CUE.test(getTextBefore(match)) ? spellDigits(match[0]) : null,
  },
];
