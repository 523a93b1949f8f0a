import { buildSpokenSentences } from '@/lib/text/buildSpokenSentences';
import { parseParagraphs } from '@/lib/text/parseParagraphs';

export const parseSentences = (body) => parseParagraphs(body).flatMap(({ sentences }) => sentences);

export const speakSentences = (body, corrections = {}) =>
  buildSpokenSentences(parseParagraphs(body), corrections);

export const speakWords = (body, corrections) =>
  speakSentences(body, corrections).flatMap(({ words }) => words);

/** Returns the spoken words of `body` with "·" between syllables. */
export const formatSyllables = (body, corrections) =>
  speakWords(body, corrections)
    .map(({ syllables }) => syllables.join('·'))
    .join(' ');

export const countSyllables = (body) =>
  speakWords(body).flatMap(({ syllables }) => syllables).length;
