import { capitalize } from '../characters';
import { spellDigitPair, spellNumber, spellOrdinal, spellYear } from './numberWords';
import { getTextBefore, type RewriteRule } from './rewriteRule';

const MONTHS = [
  'January',
  'February',
  'March',
  'April',
  'May',
  'June',
  'July',
  'August',
  'September',
  'October',
  'November',
  'December',
];

/** Accepts a name or its abbreviation. In lower case, "may", "mar" and "march" are verbs. */
function findMonth(word: string, hasOrdinalDay: boolean): string | undefined {
  if (!hasOrdinalDay && word.startsWith('ma')) return undefined;
  const name = capitalize(word.toLowerCase());
  if (name === 'Sept') return 'September';
  return MONTHS.find((month) => name === month || name === month.slice(0, 3));
}

const isValidDay = (day: string) => Number(day) >= 1 && Number(day) <= 31;

function spellDayOfMonth(match: RegExpExecArray, day: string, month?: string): string | null {
  if (!month || !isValidDay(day)) return null;
  const article = /\bthe $/i.test(getTextBefore(match)) ? '' : 'the ';
  return `${article}${spellOrdinal(day)} of ${month}`;
}

/** Reads the day first, as in Britain, unless only the other order is a date. */
function spellNumericDate(match: RegExpExecArray, day: string, month: string, year: string) {
  const dayOfMonth =
    spellDayOfMonth(match, day, MONTHS[Number(month) - 1]) ??
    spellDayOfMonth(match, month, MONTHS[Number(day) - 1]);
  return dayOfMonth && `${dayOfMonth} ${spellYear(year)}`;
}

function spellMonthAndNumber(match: RegExpExecArray): string | null {
  const [, word = '', year, day = '', ordinalSuffix] = match;
  const month = findMonth(word, ordinalSuffix !== undefined);
  if (!month) return null;
  if (year) return `${month} ${spellYear(year)}`;
  return isValidDay(day) ? `${month} the ${spellOrdinal(day)}` : null;
}

function spellTwelveHourTime(match: RegExpExecArray): string {
  const [, hour = '', minute = '00', period = ''] = match;
  const minuteWords = minute === '00' ? '' : spellDigitPair(minute);
  return `${spellNumber(hour)} ${minuteWords} ${period.toLowerCase()}.m.`;
}

function spellClockTime([, hour = '', minute = '']: RegExpExecArray): string {
  if (minute !== '00') return `${spellNumber(hour)} ${spellDigitPair(minute)}`;
  if (Number(hour) === 0) return 'midnight';
  return `${spellNumber(hour)} ${Number(hour) <= 12 ? 'o’clock' : 'hundred'}`;
}

export const DATE_TIME_RULES: RewriteRule[] = [
  // 2027-03-14
  {
    pattern: /\b(\d{4})[/-](\d\d)[/-](\d\d)\b/g,
    rewrite: (match) => {
      const [, year = '', month = '', day = ''] = match;
      return spellNumericDate(match, day, month, year);
    },
  },
  // 14/03/2027, 14.3.27
  {
    pattern: /\b(?<!\d[./])(\d\d?)([./-])(\d\d?)\2(\d{4}|\d\d)\b(?![./]\d)/g,
    rewrite: (match) => {
      const [, day = '', , month = '', year = ''] = match;
      return spellNumericDate(match, day, month, year);
    },
  },
  // on 14/3
  {
    pattern: /\b(?<=\b(?:on|until) )(?!24\/7)(\d\d?)\/(\d\d?)\b/gi,
    rewrite: (match) => spellDayOfMonth(match, match[1] ?? '', MONTHS[Number(match[2]) - 1]),
  },
  // The dash of a range: 9–5, 9am - 5pm, £5-£10. A code such as AB12-345 or 12-345-678 has none.
  {
    pattern:
      /(?<![\w-]|\d[.,:])(\d[\d.,:]{0,8}(?:st|nd|rd|th|k|%| ?[ap]\.?m\.?)?) ?[-–] ?(?=[£$€]?\d{1,4}(?!\d|-\d))/gi,
    rewrite: ([, lowerBound]) => `${lowerBound} to `,
  },
  // 9am, 9.30 p.m.
  { pattern: /\b(\d\d?)(?:[:.]?([0-5]\d))? ?([ap])\.?m\b\.?/gi, rewrite: spellTwelveHourTime },
  // 9:30, 14:00
  { pattern: /\b(?<!\d:)([01]?\d|2[0-3]):([0-5]\d)\b/g, rewrite: spellClockTime },
  // at 9.30
  {
    pattern: /\b(?<=\b(?:at|until|till|before|after) )([01]?\d|2[0-3])\.([0-5][05])\b(?![%°])/gi,
    rewrite: spellClockTime,
  },
  // 14 March, the 14th of Mar
  {
    pattern: /\b(?<![£$€]|\d[.,])(\d\d?)(st|nd|rd|th)?(?: of)? ([adfjmnos][a-z]{2,8})\b/gi,
    rewrite: (match) => {
      const [, day = '', ordinalSuffix, word = ''] = match;
      return spellDayOfMonth(match, day, findMonth(word, ordinalSuffix !== undefined));
    },
  },
  // March 14th, Mar. 2027
  {
    pattern: /\b([adfjmnos][a-z]{2,8})\.? (?:(\d{4})|(\d\d?)(st|nd|rd|th)?)\b(?![.,]\d|%)/gi,
    rewrite: spellMonthAndNumber,
  },
  // 1990s, 80's
  {
    pattern: /\b((?:1\d|20)\d0|[2-9]0)['’]?s\b/g,
    rewrite: ([, decade = '']) => `${spellYear(decade).replace(/y$/, 'ie')}s`,
  },
];
