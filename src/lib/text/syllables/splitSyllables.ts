import type { SyllableCorrections } from '@/types/practiceText';

import { APOSTROPHES, mergeMarkSegments } from '../characters';
import { applyCorrection } from '../corrections';
import { isInitialism, splitLetters } from './initialisms';
import { splitLatinWord } from './splitLatinWord';

/**
 * A run of Latin letters and apostrophes. The limit of 60 characters
 * bounds the cost of the rules, some of which scan the whole word for each letter.
 */
const LATIN_RUN = /(\p{Script=Latin}[\p{Script=Latin}\u0300-\u036f'’‘ʼʻ`´′]{0,59})/u;
const CASE_CHANGE = /(?<=[a-z])(?=[A-Z])/;
const CONTRACTION = /'(?:s|d|ll|re|ve|m)$/i;
const SYLLABIC_CONTRACTION = /(?:(?:[sxz]|[cs]h|[cgsz]e)'s|[td]'(?:d|ll|ve))$/i;

function splitStem(stem: string): string[] {
  return stem
    .split(CASE_CHANGE)
    .flatMap((part) => (isInitialism(part) ? splitLetters(part) : splitLatinWord(part)));
}

/** Splits the stem of "Maria's" on its own, so that its correction or table entry applies. */
function splitLatinRun(run: string, corrections: SyllableCorrections): string[] {
  const plainRun = run.replace(APOSTROPHES, "'");
  const suffixStart = plainRun.search(CONTRACTION);
  if (suffixStart < 0) return splitStem(run);

  const stem = run.slice(0, suffixStart);
  const suffix = run.slice(suffixStart);
  const syllables = applyCorrection(stem, corrections) ?? splitStem(stem);
  if (SYLLABIC_CONTRACTION.test(plainRun)) return [...syllables, suffix];
  return [...syllables.slice(0, -1), syllables.at(-1) + suffix];
}

/**
 * Splits `core`, a word without adjacent marks, into syllables that concatenate to it. A correction
 * applies to the whole word or to one part of a compound. Another script stays one unit.
 */
export function splitSyllables(core: string, corrections: SyllableCorrections): string[] {
  const corrected = applyCorrection(core, corrections);
  if (corrected) return corrected;
  // With a capturing separator, `split` puts the Latin runs at the odd indexes.
  const segments = core.split(LATIN_RUN).flatMap((segment, index) => {
    if (index % 2 === 0) return segment;
    return applyCorrection(segment, corrections) ?? splitLatinRun(segment, corrections);
  });
  return mergeMarkSegments(segments);
}
