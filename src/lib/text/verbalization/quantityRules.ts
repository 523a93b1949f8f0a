import { spellDigits, spellNumber, spellOrdinal, spellYear } from './numberWords';
import { getTextBefore, type RewriteRule } from './rewriteRule';

type Noun = [singular: string, plural: string];

const PENCE: Noun = ['penny', 'pence'];
const CENTS: Noun = ['cent', 'cents'];
const CURRENCIES = new Map<string, { major: Noun; minor: Noun }>([
  ['£', { major: ['pound', 'pounds'], minor: PENCE }],
  ['$', { major: ['dollar', 'dollars'], minor: CENTS }],
  ['€', { major: ['euro', 'euros'], minor: CENTS }],
]);
const MAGNITUDES = new Map([
  ['k', 'thousand'],
  ['m', 'million'],
  ['bn', 'billion'],
]);
const UNITS = new Map<string, Noun>([
  ['p', PENCE],
  ['%', ['per cent', 'per cent']],
  ['°', ['degree', 'degrees']],
  ['°C', ['degree Celsius', 'degrees Celsius']],
  ['°F', ['degree Fahrenheit', 'degrees Fahrenheit']],
  ['mcg', ['microgram', 'micrograms']],
  ['mg', ['milligram', 'milligrams']],
  ['g', ['gram', 'grams']],
  ['kg', ['kilogram', 'kilograms']],
  ['oz', ['ounce', 'ounces']],
  ['lb', ['pound', 'pounds']],
  ['ml', ['millilitre', 'millilitres']],
  ['mm', ['millimetre', 'millimetres']],
  ['cm', ['centimetre', 'centimetres']],
  ['km', ['kilometre', 'kilometres']],
  ['ft', ['foot', 'feet']],
  ['mph', ['mile an hour', 'miles an hour']],
  ['min', ['minute', 'minutes']],
  ['hr', ['hour', 'hours']],
]);
const DENOMINATORS = new Map<string, Noun>([
  ['2', ['half', 'halves']],
  ['3', ['third', 'thirds']],
  ['4', ['quarter', 'quarters']],
  ['8', ['eighth', 'eighths']],
]);

/** An integer or a decimal, with optional thousands separators, from its first digit. */
const NUMERAL = String.raw`(?<!\d)(?:\d{1,3}(?:,\d{3}){1,4}|\d{1,15})(?:\.\d{1,15})?(?!\d)`;

function spellQuantity(numeral: string, [singular, plural]: Noun): string {
  return `${spellNumber(numeral)} ${Number(numeral) === 1 ? singular : plural}`;
}

function spellMoney(symbol: string, numeral: string, magnitude?: string): string | null {
  const currency = CURRENCIES.get(symbol);
  if (!currency) return null;
  if (magnitude) {
    const magnitudeWord = MAGNITUDES.get(magnitude.toLowerCase()) ?? magnitude;
    return `${spellNumber(numeral)} ${magnitudeWord} ${currency.major[1]}`;
  }
  const [majorAmount = '', minorAmount = '00'] = numeral.split('.');
  if (minorAmount.length !== 2) return spellQuantity(numeral, currency.major);
  if (minorAmount === '00') return spellQuantity(majorAmount, currency.major);
  if (majorAmount === '0') return spellQuantity(minorAmount, currency.minor);
  return `${spellQuantity(majorAmount, currency.major)} ${spellNumber(minorAmount)}`;
}

/** `fraction` is "3/4" or "¾". */
function spellFraction([, integer, fraction = '']: RegExpExecArray): string | null {
  const [numerator = '', denominator = ''] = fraction.normalize('NFKC').split(/\D/);
  const noun = DENOMINATORS.get(denominator);
  if (!noun || Number(numerator) >= Number(denominator)) return null;
  const words =
    numerator === '1' && denominator !== '8' ? `a ${noun[0]}` : spellQuantity(numerator, noun);
  return integer ? `${spellNumber(integer)} and ${words}` : words;
}

/** Decides from its shape whether a bare run of digits is a code, a year or an amount. */
function spellInteger(match: RegExpExecArray): string {
  const [digits] = match;
  const isCode =
    /^(?:0\d|(?:999|111|911)$)/.test(digits) ||
    (digits.length > 4 && !digits.endsWith('00')) ||
    (digits.length > 2 && /[A-Za-z]$/.test(getTextBefore(match)));
  if (isCode) return spellDigits(digits);
  return /^(?:1\d|20)\d\d$/.test(digits) ? spellYear(digits) : spellNumber(digits);
}

export const QUANTITY_RULES: RewriteRule[] = [
  // £2.50, $30k, €3 million
  {
    pattern: new RegExp(
      String.raw`([£$€]) ?(${NUMERAL})(?:(k|m|bn| thousand| [mb]illion)\b)?`,
      'gi',
    ),
    rewrite: ([, symbol = '', numeral = '', magnitude]) => spellMoney(symbol, numeral, magnitude),
  },
  // 20€
  {
    pattern: new RegExp(`(${NUMERAL}) ?([£$€])`, 'g'),
    rewrite: ([, numeral = '', symbol = '']) => spellMoney(symbol, numeral),
  },
  // 50p, 12.5%, 20 mins
  {
    pattern: new RegExp(String.raw`(${NUMERAL}) ?(%|°[CF]\b|°|[a-z]{1,4}\b)`, 'g'),
    rewrite: ([, numeral = '', symbol = '']) => {
      const unit = UNITS.get(symbol.replace(/s$/, ''));
      return unit ? spellQuantity(numeral, unit) : null;
    },
  },
  // 5'11"
  {
    pattern: /\b(\d)['’′] ?(\d{1,2})(?!\d)["”″]?/g,
    rewrite: ([, feet = '', inches = '']) => `${spellNumber(feet)} foot ${spellNumber(inches)}`,
  },
  // 3rd, 1,000th
  {
    pattern: /\b(\d{1,3}(?:,?\d{3}){0,4})(?:st|nd|rd|th)\b/gi,
    rewrite: ([, numeral = '']) => spellOrdinal(numeral),
  },
  // 3/4, 1½
  {
    pattern: /(?<![\d/])(?:(\d{1,3}) ?)?(\b[1-7]\/\d|[½⅓⅔¼¾⅛⅜⅝⅞])(?![\d/])/g,
    rewrite: spellFraction,
  },
  // The stops of a version or section number: 1.2.3
  {
    pattern: /(?<!\d)\d{1,4}(?:\.\d{1,4}){2,}/g,
    rewrite: ([number]) => number.replaceAll('.', ' point '),
  },
  // 3.14, 1,200
  {
    pattern: new RegExp(NUMERAL, 'g'),
    rewrite: ([numeral]) => (/\D/.test(numeral) ? spellNumber(numeral) : null),
  },
  { pattern: /\d+/g, rewrite: spellInteger },
];
