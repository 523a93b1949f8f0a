import type { SpokenWord, SyllableCorrections } from '@/types/practiceText';

import { APOSTROPHES, mergeMarkSegments, separateMarks } from './characters';

/**
 * A flag, or any code point followed by what extends it: an Indic conjunct, a joined emoji, a
 * combining mark, a skin tone or a tag. Hermes has no `Intl.Segmenter`.
 */
const GRAPHEME =
  /[\u{1f1e6}-\u{1f1ff}]{2}|.(?:[\u094d\u09cd\u0acd\u0b4d\u0c4d\u0d4d]\u200d?\p{L}|\u200d\p{Extended_Pictographic}|[\p{M}\u0e33\u0eb3\u1160-\u11ff\u200c\u200d\uff9e\uff9f\u{1f3fb}-\u{1f3ff}\u{e0020}-\u{e007f}])*/gsu;

/** Splits `text` into user-perceived characters. */
export function splitGraphemes(text: string): string[] {
  return text.match(GRAPHEME) ?? [];
}

/** Removes differences of case, apostrophe and hyphen style. Preserves the grapheme count. */
function foldSpelling(text: string): string {
  return text
    .normalize('NFC')
    .replace(/İ/g, 'i')
    .toLowerCase()
    .replace(/ς/g, 'σ')
    .replace(APOSTROPHES, "'")
    .replace(/[‐‑]/g, '-');
}

export function getCorrectionKey(word: string): string {
  return foldSpelling(separateMarks(word).core);
}

function trimMarks(syllables: string[]): string[] {
  return mergeMarkSegments(syllables).map((syllable, index, merged) => {
    const { leadingMarks, core, trailingMarks } = separateMarks(syllable);
    const prefix = index === 0 ? '' : leadingMarks;
    const suffix = index === merged.length - 1 ? '' : trailingMarks;
    return prefix + core + suffix;
  });
}

/** Returns the syllables of `word` in the typed case, without its leading and trailing marks. */
export function getEditableSyllables(word: SpokenWord): string[] {
  return trimMarks(word.syllables);
}

/** Returns a copy of `corrections` with this split. A syllable of marks only joins its neighbour. */
export function addCorrection(
  corrections: SyllableCorrections,
  syllables: string[],
): SyllableCorrections {
  const foldedSyllables = trimMarks(syllables).map(foldSpelling);
  if (foldedSyllables.length === 0) return corrections;
  return { ...corrections, [foldedSyllables.join('')]: foldedSyllables };
}

/** Splits `core`, a word without adjacent marks, as corrected. Returns null with no correction. */
export function applyCorrection(core: string, corrections: SyllableCorrections): string[] | null {
  const key = getCorrectionKey(core);
  const correction = Object.hasOwn(corrections, key) ? corrections[key] : undefined;
  if (!correction) return null;
  const graphemes = splitGraphemes(core);
  return correction.map((syllable, index) => {
    const isLast = index === correction.length - 1;
    const graphemeCount = isLast ? graphemes.length : splitGraphemes(syllable).length;
    return graphemes.splice(0, graphemeCount).join('');
  });
}
