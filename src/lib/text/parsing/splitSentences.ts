import type { WrittenSentence } from '@/types/practiceText';

import { createWordSet, startsWithLowerCase, startsWithUpperCase } from '../characters';
import { tokenizeWords, type WordSpan } from './tokenizeWords';

const TERMINATOR = /[.…?!‽‼⁉。！？؟۔।።]/;
const UNAMBIGUOUS_TERMINATOR = /[?!‽‼⁉。！？؟۔।።]/;
const TERMINATOR_BEFORE_CLAUSE_MARK = /[.…?!]['"’”)\]]{0,3}[,;:](?![-()])/;
const ENCLOSED_TERMINATOR = /[.…?!]['"’”»)\]]/;
const ELLIPSIS = /…|\. ?\./;
const LIST_NUMBER = /^(?:\d{1,2}(?:\.\d{1,2}){0,3}|[a-z]|[ivx]{1,4})$/;
const INITIALS = /^(?:[A-ZÀ-Þ]\.){0,5}[A-ZÀ-Þ]$/;
const TIME_SUFFIX = /^[\d:.]{0,5}[ap]\.m$/;
const DATE_OR_ZONE =
  /^(?:(?:Mon|Tues|Wednes|Thurs|Fri|Satur|Sun)days?|Mon|Tue|Wed|Thu|Fri|GMT|BST|UTC)\b/;

/** Abbreviations that always precede another word. */
const LEADING_ABBREVIATIONS = createWordSet(`
  mr mrs ms mx dr prof rev revd fr sgt capt lt cllr hon rt mt messrs e.g i.e eg ie cf vs viz p.s`);

/** Abbreviations only when a number follows. Several are also words or names. */
const NUMBER_ABBREVIATIONS = createWordSet(`
  no nos p pp vol fig ch ref tel ext apt rm jan feb mar apr jun jul aug sep sept oct nov dec
  mon tue tues wed thu thur thurs fri sat sun`);

/** Abbreviations that may also end a sentence. */
const TRAILING_ABBREVIATIONS = createWordSet(`
  etc approx appt dept ltd inc co corp jr sr st rd ave min mins hr hrs incl esp al ph.d b.sc m.sc`);

/** Saint or Street, Doctor or Drive. */
const TITLES_OR_STREETS = createWordSet('st dr');

/** After an initial, these start a new sentence; any other capitalised word continues a name. */
const SENTENCE_OPENERS = createWordSet(`
  a after an and are as at but can could did do for he her here his how i if in is it my no now on
  our please see she so thank thanks that the then there these they this was we what when where
  which who why would yes you your`);

const REPORTING_VERBS = createWordSet('asked asks said says replied shouted cried whispered');

const isSentenceOpener = ({ core, trailingMarks }: WordSpan) =>
  startsWithUpperCase(core) &&
  SENTENCE_OPENERS.has(core.toLowerCase().replace(/['’].*/, '')) &&
  !(INITIALS.test(core) && trailingMarks.startsWith('.'));

/** A capital with no full stop, as in "L E E". "A" and "I" may be words before an initial. */
const isSpelledLetter = (token?: WordSpan) =>
  token !== undefined && /^[B-HJ-Z]$/.test(token.core) && !token.trailingMarks.includes('.');

const isTrailingAbbreviation = (word: string) =>
  TRAILING_ABBREVIATIONS.has(word) || TIME_SUFFIX.test(word);

/** True if the full stop after `tokens[index]` belongs to an abbreviation or a list number. */
function isAbbreviation(token: WordSpan, index: number, tokens: WordSpan[]): boolean {
  if (UNAMBIGUOUS_TERMINATOR.test(token.trailingMarks)) return false;
  if (!token.trailingMarks.startsWith('.')) return false;
  const word = token.core.toLowerCase();
  const next = tokens[index + 1];
  return (
    (LEADING_ABBREVIATIONS.has(word) && token.core !== 'MS') ||
    isTrailingAbbreviation(word) ||
    INITIALS.test(token.core) ||
    (index === 0 && next !== undefined && LIST_NUMBER.test(word)) ||
    (NUMBER_ABBREVIATIONS.has(word) && /^\d/.test(next?.core ?? ''))
  );
}

function isSentenceEnd(token: WordSpan, index: number, tokens: WordSpan[]): boolean {
  const next = tokens[index + 1];
  if (!next) return true;
  const marks = token.trailingMarks;
  if (!TERMINATOR.test(marks) || TERMINATOR_BEFORE_CLAUSE_MARK.test(marks)) return false;

  if (isAbbreviation(token, index, tokens)) {
    const word = token.core.toLowerCase();
    if (INITIALS.test(token.core) && isSpelledLetter(tokens[index - 1])) return true;
    if (TITLES_OR_STREETS.has(word) || INITIALS.test(token.core)) {
      return index > 0 && isSentenceOpener(next);
    }
    return (
      isTrailingAbbreviation(word) &&
      startsWithUpperCase(next.core) &&
      !DATE_OR_ZONE.test(next.core)
    );
  }
  if (ENCLOSED_TERMINATOR.test(marks)) {
    const isAttribution =
      UNAMBIGUOUS_TERMINATOR.test(marks) && REPORTING_VERBS.has(tokens[index + 2]?.core ?? '');
    return !startsWithLowerCase(next.core) && !isAttribution;
  }
  if (ELLIPSIS.test(marks) && !UNAMBIGUOUS_TERMINATOR.test(marks)) {
    return startsWithUpperCase(next.core) && !/^I\b/.test(next.core);
  }
  return true;
}

/** True if `line` has a sentence-ending mark other than an ellipsis or an abbreviation's stop. */
export function hasSentenceTerminator(line: string): boolean {
  if (!TERMINATOR.test(line)) return false;
  return tokenizeWords(line).some(
    (token, index, tokens) =>
      UNAMBIGUOUS_TERMINATOR.test(token.trailingMarks) ||
      (token.trailingMarks.includes('.') &&
        !ELLIPSIS.test(token.trailingMarks) &&
        !isAbbreviation(token, index, tokens)),
  );
}

/** Splits one normalized paragraph, which contains no line break. */
export function splitSentences(paragraph: string): WrittenSentence[] {
  const sentences: WrittenSentence[] = [];
  let words: string[] = [];
  let sentenceStart = 0;
  tokenizeWords(paragraph).forEach((token, index, tokens) => {
    if (words.length === 0) sentenceStart = token.start;
    words.push(paragraph.slice(token.start, token.end));
    if (isSentenceEnd(token, index, tokens)) {
      sentences.push({ text: paragraph.slice(sentenceStart, token.end), words });
      words = [];
    }
  });
  return sentences;
}
