import { capitalize, hasAlphanumeric, startsWithUpperCase } from '../characters';
import { isInitialism, splitLetters } from '../syllables/initialisms';
import { getTextAfter, getTextBefore, type RewriteRule } from './rewriteRule';

/** Builds a map from comma-separated pairs of an abbreviation and its words. */
const createExpansionMap = (pairs: string) =>
  new Map(pairs.split(',').map((pair) => pair.trim().split('=') as [string, string]));

const EXPANSIONS = createExpansionMap(`
  dr=doctor, mr=mister, mrs=missus, prof=professor, revd=reverend, sgt=sergeant, capt=captain,
  cllr=councillor, jr=junior, st=saint, mt=mount, rd=road, ave=avenue, ln=lane, ltd=limited,
  dept=department, appt=appointment, approx=approximately, etc=et cetera, vs=versus, pls=please,
  plz=please, thx=thanks, tue=Tuesday, tues=Tuesday, thur=Thursday, thurs=Thursday, fri=Friday,
  feb=February, sept=September, oct=October, nov=November`);

/** These are also words or names, so they are expanded only before a number. */
const EXPANSIONS_BEFORE_NUMBER = createExpansionMap(`
  no.=number, ext=extension, ref=reference, mon=Monday, wed=Wednesday, thu=Thursday, sat=Saturday,
  sun=Sunday`);

/** After a street's name, these replace the titles in `EXPANSIONS`. */
const STREET_TYPES = createExpansionMap('st=street, dr=drive');
const STREET_NAME = /\b(?!(?:The|My|Dear|Hi|Hello|Thanks) )[A-Z][\w’']+ $/;
const HOUSE_NUMBER_AND_STREET_NAME = /\d[a-z]?,?(?: [A-Z][\w’']+){1,3} $/;

function isStreetType(match: RegExpExecArray): boolean {
  const precedesName = /^ ?[A-Z][^ ]/.test(getTextAfter(match));
  return (precedesName ? HOUSE_NUMBER_AND_STREET_NAME : STREET_NAME).test(getTextBefore(match));
}

function findExpansion(match: RegExpExecArray): string | undefined {
  const [wordWithStop, word = ''] = match;
  const key = word.toLowerCase();
  if (STREET_TYPES.has(key) && isStreetType(match)) return STREET_TYPES.get(key);
  if (EXPANSIONS.has(key) || !/^:? ?\d/.test(getTextAfter(match))) return EXPANSIONS.get(key);
  const expansion =
    EXPANSIONS_BEFORE_NUMBER.get(key) ?? EXPANSIONS_BEFORE_NUMBER.get(wordWithStop.toLowerCase());
  // "I sat 3 exams" names no weekday.
  return expansion && startsWithUpperCase(expansion) && word === key ? undefined : expansion;
}

function expandAbbreviation(match: RegExpExecArray): string | null {
  const expansion = findExpansion(match);
  if (!expansion) return null;
  const words = startsWithUpperCase(match[0]) ? capitalize(expansion) : expansion;
  const endsSentence = match[0].endsWith('.') && !hasAlphanumeric(getTextAfter(match));
  return endsSentence ? `${words}.` : words;
}

/** "IT" is an initialism among lower-case words, and the word "it" among capitals. */
function punctuateInitialism(match: RegExpExecArray): string | null {
  const [, firstLetter, secondLetter] = match;
  const isAmongCapitals =
    /(?:[A-Z]{2}|['’][A-Z]|\bI)[,:]? $/.test(getTextBefore(match)) ||
    /^(?:,? [A-Z]{2}|,? I\b|['’][A-Z])/.test(getTextAfter(match));
  return isAmongCapitals ? null : `${firstLetter}.${secondLetter}.`;
}

const ABBREVIATIONS = [...EXPANSIONS.keys(), ...EXPANSIONS_BEFORE_NUMBER.keys()]
  .join('|')
  .replaceAll('.', '');

export const ABBREVIATION_RULES: RewriteRule[] = [
  { pattern: new RegExp(String.raw`\b(${ABBREVIATIONS})\b\.?`, 'gi'), rewrite: expandAbbreviation },
];

export const LETTER_RULES: RewriteRule[] = [
  { pattern: /\b(?=IT|US|AD|AM|MA|PA|ER)(.)(.)\b\.?/g, rewrite: punctuateInitialism },
  // W is the only letter whose name has more than one syllable.
  {
    pattern: /\b[a-z]{0,5}w[a-z]{0,5}\b/gi,
    rewrite: ([word]) =>
      word === 'W' || isInitialism(word)
        ? splitLetters(word).join(' ').replace(/w/gi, 'double-U')
        : null,
  },
];
