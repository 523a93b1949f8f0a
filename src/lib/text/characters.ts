const ALPHANUMERIC = /[\p{L}\p{N}]/u;
const FIRST_TO_LAST_ALPHANUMERIC = /[\p{L}\p{N}](?:.*[\p{L}\p{N}])?\p{M}*/su;

/** The characters that people type as an apostrophe. */
export const APOSTROPHES = /['’‘ʼʻ`´′]/g;

export const hasAlphanumeric = (text: string) => ALPHANUMERIC.test(text);

export const isAsciiWord = (text: string) => /^[A-Za-z]+$/.test(text);

export const startsWithUpperCase = (text: string) =>
  text.charAt(0) !== text.charAt(0).toLowerCase();

export const startsWithLowerCase = (text: string) =>
  text.charAt(0) !== text.charAt(0).toUpperCase();

export const capitalize = (text: string) =>
  text.replace(/^[a-z]/, (letter) => letter.toUpperCase());

/** Builds a set from a whitespace-separated list. */
export const createWordSet = (words: string) => new Set(words.trim().split(/\s+/));

export interface WordParts {
  leadingMarks: string;
  /** From the first letter or digit to the last. Empty if the word has neither. */
  core: string;
  trailingMarks: string;
}

export function separateMarks(word: string): WordParts {
  const match = FIRST_TO_LAST_ALPHANUMERIC.exec(word);
  if (!match) return { leadingMarks: word, core: '', trailingMarks: '' };
  return {
    leadingMarks: word.slice(0, match.index),
    core: match[0],
    trailingMarks: word.slice(match.index + match[0].length),
  };
}

/** Cuts `text` before each of the ascending `offsets`. */
export function splitAtOffsets(text: string, offsets: number[]): string[] {
  return [0, ...offsets].map((start, index) => text.slice(start, offsets[index]));
}

/** Joins each segment with no letter or digit to the previous one, or at the start to the next. */
export function mergeMarkSegments(segments: string[]): string[] {
  const merged: string[] = [];
  let leadingMarks = '';
  for (const segment of segments) {
    if (hasAlphanumeric(segment)) {
      merged.push(leadingMarks + segment);
      leadingMarks = '';
    } else if (merged.length > 0) {
      merged[merged.length - 1] += segment;
    } else {
      leadingMarks += segment;
    }
  }
  return merged;
}
