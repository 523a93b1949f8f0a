import { parseParagraphs } from './text/parseParagraphs';

export const MAX_BODY_LENGTH = 20000;
export const MAX_TITLE_LENGTH = 80;
export const MAX_TEXT_COUNT = 200;
/** In UTF-16 units, at up to 6 stored bytes each. Android cannot read a value over 2 MB. */
const MAX_DRAFT_LENGTH = 300000;
const DEFAULT_TITLE_WORD_COUNT = 5;

export interface TextFields {
  title: string;
  body: string;
}

export type TextError = 'bodyTooLong' | 'titleTooLong' | 'noWords' | 'tooManyTexts';

/** Counts code points, so that a surrogate pair is one character. */
export const countCharacters = (text: string) => [...text].length;

/** Counts an outline's unfilled gaps, such as "[your name]". */
export const countGaps = (body: string) => body.match(/\[[^[\]\n]+\]/g)?.length ?? 0;

export const canStoreDraft = ({ title, body }: TextFields) =>
  title.length + body.length <= MAX_DRAFT_LENGTH;

/** `otherTextCount` excludes the text being validated. */
export function validateText(
  { title, body }: TextFields,
  otherTextCount: number,
): TextError | null {
  if (otherTextCount >= MAX_TEXT_COUNT) return 'tooManyTexts';
  if (countCharacters(title) > MAX_TITLE_LENGTH) return 'titleTooLong';
  if (countCharacters(body) > MAX_BODY_LENGTH) return 'bodyTooLong';
  // This runs on every keystroke, so it stops at the first token that is a word.
  const hasWords = body.split(/\s+/).some((token) => parseParagraphs(token).length > 0);
  return hasWords ? null : 'noWords';
}

/** The title on one line or, if it is blank, the first words of the body. */
export function resolveTitle({ title, body }: TextFields): string {
  const typedTitle = title.trim().replace(/\s+/g, ' ');
  if (typedTitle) return typedTitle;
  const words = parseParagraphs(body)[0]?.sentences[0]?.words ?? [];
  const firstWords = words
    .slice(0, DEFAULT_TITLE_WORD_COUNT)
    .join(' ')
    .replace(/[.,;:]+$/, '');
  return [...firstWords].slice(0, MAX_TITLE_LENGTH).join('');
}
