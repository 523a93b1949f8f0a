import { hasAlphanumeric, mergeMarkSegments, startsWithLowerCase } from '../characters';
import { hasSentenceTerminator } from './splitSentences';

/** Includes the private-use bullets that Word and PDFs put on the clipboard. */
const BULLET = /^[•◦▪▫■□●○‣⁃·►▶➢➤→☐☑✓✔✅\uf0a7\uf0b7]/;

/** Wrapped prose can start a line with one of these by chance, so a list needs two such lines. */
const AMBIGUOUS_ITEM_PREFIXES = [
  /^(?:[-*+–—] |-[A-Za-z]|\p{Extended_Pictographic})/u,
  /^\(?(?:\d{1,3}|[a-z]|[ivx]{2,4})[.)] /, // 1.  a)  (iv)
  /^\[?\d{1,4}[:/.]\d\d[\d:/., APMapm]{0,20}(?:\]| -) /, // A chat timestamp
  /^[A-Z][\w’'-]{0,20}(?: [\w’'-]{1,20}){0,2}: /, // A speaker, a form label or an email header
];

const LINE_END_HYPHEN = /[^\s-][-‐]$/;
const COMPOUND_FIRST_PART =
  /(?:\d|[a-z]-[a-z]{1,20}|\b(?:well|self|half|non|full|long|short|high|twenty|thirty|forty|fifty|sixty|seventy|eighty|ninety))[-‐]$/i;
const COMPOUND_SECOND_PART = /^(?:[a-z]{1,20}-[a-z]|(?:up|off|out|time|based|free|known|old)\b)/;

const hasItemPrefix = (line: string) =>
  BULLET.test(line) || AMBIGUOUS_ITEM_PREFIXES.some((prefix) => prefix.test(line));

/** Groups consecutive lines. A group begins at each line for which `isGroupStart` is true. */
function groupLines(
  lines: string[],
  isGroupStart: (line: string, previousLine: string) => boolean,
): string[][] {
  const groups: string[][] = [];
  lines.forEach((line, index) => {
    const group = groups.at(-1);
    if (group && !isGroupStart(line, lines[index - 1] ?? '')) group.push(line);
    else groups.push([line]);
  });
  return groups;
}

/** Rejoins a word that is hyphenated across lines, keeping the hyphen of a likely compound. */
function joinWrappedLines(lines: string[]): string {
  return lines
    .map((line, index) => {
      const nextLine = lines[index + 1];
      if (nextLine === undefined) return line;
      if (!LINE_END_HYPHEN.test(line)) return `${line} `;
      const isCompound =
        !startsWithLowerCase(nextLine) ||
        COMPOUND_FIRST_PART.test(line) ||
        COMPOUND_SECOND_PART.test(nextLine);
      return isCompound ? line : line.slice(0, -1);
    })
    .join('');
}

/** An abbreviation's stop counts as a sentence's only at the end of a line that looks wrapped. */
function isProse(lines: string[]): boolean {
  const lastLine = lines.at(-1) ?? '';
  return (
    (startsWithLowerCase(lastLine) && lastLine.endsWith('.')) || lines.some(hasSentenceTerminator)
  );
}

/** Lines with a sentence-ending mark are wrapped prose. Without one, each line is an item. */
function splitUnmarkedItems(lines: string[]): string[][] {
  if (lines.length === 1 || isProse(lines)) return [lines];
  const isMarkedItem = hasItemPrefix(lines[0] ?? '');
  return groupLines(lines, (line, previousLine) => {
    const mayBeWrapped = isMarkedItem || LINE_END_HYPHEN.test(previousLine);
    return !(mayBeWrapped && startsWithLowerCase(line));
  });
}

function splitMarkedItems(lines: string[]): string[][] {
  const isList = lines.filter(hasItemPrefix).length > 1;
  return groupLines(lines, (line) => (isList ? hasItemPrefix(line) : BULLET.test(line)));
}

/** Splits normalized text into paragraphs and list items, each as one line that has a word. */
export function splitParagraphs(text: string): string[] {
  const lines = text.split('\n').map((line) => line.trim());
  // A line with no word, such as "---" or ">", separates blocks as a blank line does.
  const blocks = groupLines(
    lines,
    (line, previousLine) => !hasAlphanumeric(line) || !hasAlphanumeric(previousLine),
  );
  const paragraphs = blocks
    .filter(([firstLine]) => firstLine !== '')
    .flatMap(splitMarkedItems)
    .flatMap(splitUnmarkedItems)
    .map((itemLines) => `${joinWrappedLines(itemLines)} `);
  return mergeMarkSegments(paragraphs).map((paragraph) => paragraph.trimEnd());
}
