import { hasAlphanumeric, separateMarks, splitAtOffsets, type WordParts } from '../characters';

/** A word with its adjacent marks: `text.slice(start, end)` of the tokenized text. */
export interface WordSpan extends WordParts {
  start: number;
  end: number;
}

const PLAIN_WORD = /^[A-Za-z]+[.,]?$/;
const WEB_OR_EMAIL_ADDRESS = /:\/\/|www\.|\w@\w/i;
const OPENING_MARKS = /^[([{“‘«¿¡£$€#]+$/;

/** Each match ends a word although no space follows it. */
const UNSPACED_SEPARATOR =
  /[—―…。！？，、；]+[”’」』）]*|–(?!\d)|-{2,}|\.{2,}|[,;](?=[A-Za-z])|[?!](?=[A-Za-z]{2})|[a-z]{2}\.(?=[A-Z][a-z]|I$)/g;

function splitUnspacedWords(chunk: string): string[] {
  if (PLAIN_WORD.test(chunk) || WEB_OR_EMAIL_ADDRESS.test(chunk)) return [chunk];
  const offsets = [...chunk.matchAll(UNSPACED_SEPARATOR)].map(
    (match) => match.index + match[0].length,
  );
  return splitAtOffsets(chunk, offsets).filter((segment) => segment !== '');
}

/**
 * Finds the words of one normalized line. Marks and emoji join the previous word; opening marks,
 * and any before the first word, join the next. Returns `[]` if `text` has no letter or digit.
 */
export function tokenizeWords(text: string): WordSpan[] {
  const ranges: { start: number; end: number }[] = [];
  let leadingMarksStart: number | null = null;
  let offset = 0;

  for (const chunk of text.split(' ')) {
    for (const segment of splitUnspacedWords(chunk)) {
      const end = offset + segment.length;
      const previous = ranges.at(-1);
      if (hasAlphanumeric(segment)) {
        ranges.push({ start: leadingMarksStart ?? offset, end });
        leadingMarksStart = null;
      } else if (previous && leadingMarksStart === null && !OPENING_MARKS.test(segment)) {
        previous.end = end;
      } else {
        leadingMarksStart ??= offset;
      }
      offset = end;
    }
    offset += 1;
  }

  const last = ranges.at(-1);
  if (last) last.end = text.length;
  return ranges.map(({ start, end }) => ({ start, end, ...separateMarks(text.slice(start, end)) }));
}
