import { hasAlphanumeric } from '../characters';

export interface RewriteRule {
  /** A global pattern. Its repetitions are bounded or cannot fail, so matching takes linear time. */
  pattern: RegExp;
  /** Returns the words that replace `match`, or null to leave it for later rules. */
  rewrite: (match: RegExpExecArray) => string | null;
}

const CONTEXT_LENGTH = 30;

export const getTextBefore = ({ input, index }: RegExpExecArray) =>
  input.slice(Math.max(0, index - CONTEXT_LENGTH), index);

export function getTextAfter(match: RegExpExecArray): string {
  const end = match.index + match[0].length;
  return match.input.slice(end, end + CONTEXT_LENGTH);
}

/** `\b` knows only ASCII, so on its own it would find the "St" in "Stéphane". */
const isInsideWord = (text: string, offset: number) =>
  offset > 0 && /^[\p{Script=Latin}\p{M}]{2}/u.test(text.slice(offset - 1, offset + 1));

const getSeparator = (neighbour: string) => (hasAlphanumeric(neighbour) ? ' ' : '');

/** Replaces each match of the rule, with a space wherever it would touch a letter or digit. */
export function applyRule(text: string, { pattern, rewrite }: RewriteRule): string {
  let result = '';
  let copiedLength = 0;
  pattern.lastIndex = 0;
  for (let match = pattern.exec(text); match; match = pattern.exec(text)) {
    const start = match.index;
    const end = start + match[0].length;
    const words = isInsideWord(text, start) || isInsideWord(text, end) ? null : rewrite(match);
    if (words === null) continue;
    const separatorBefore = start === copiedLength ? ' ' : getSeparator(text.charAt(start - 1));
    result += text.slice(copiedLength, start) + separatorBefore + words;
    result += getSeparator(text.charAt(end));
    copiedLength = end;
  }
  if (copiedLength === 0) return text;
  return (result + text.slice(copiedLength)).replace(/ {2,}/g, ' ').trim();
}
