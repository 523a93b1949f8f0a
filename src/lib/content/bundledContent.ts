import { formatLevelAndTopic, STAGE_NAMES, toSetId } from '@/content/catalogue';
import type {
  BundledExercise,
  BundledSet,
  BundledSyllables,
  BundledText,
  OnsetContent,
  PacedContent,
  ReaderContent,
} from '@/types/content';
import type { SpokenSentence, SpokenWord } from '@/types/practiceText';

import { parseParagraphs } from '../text/parseParagraphs';

function parseSyllables(syllables: BundledSyllables): SpokenSentence {
  const words: SpokenWord[] = [];
  syllables.forEach((syllable, index) => {
    const startsWord = syllables[index - 1]?.endsWith(' ') ?? true;
    if (startsWord) words.push({ syllables: [] });
    words.at(-1)?.syllables.push(syllable.trim());
  });
  return { text: syllables.join(''), words };
}

export function convertBundledSet({ id, title, sentences }: BundledSet): PacedContent {
  const spokenSentences = sentences.map(({ syllables }) => parseSyllables(syllables));
  return { id, title, free: true, sentences: spokenSentences };
}

export function convertBundledTextToSet({ id, title, free, syllables }: BundledText): PacedContent {
  return { id: toSetId(id), title, free, sentences: syllables.map(parseSyllables) };
}

export function convertBundledText(text: BundledText): ReaderContent {
  const { id, title, free, scene, body } = text;
  const caption = formatLevelAndTopic(text);
  return { id, title, free, scene, caption, paragraphs: parseParagraphs(body) };
}

export function convertBundledExercise(exercise: BundledExercise): OnsetContent {
  const { id, title, free, order, stage, coaching, spokenLabels } = exercise;
  const prompts = exercise.prompts.map((text) => ({
    text,
    spokenLabel: spokenLabels?.[text] ?? text,
    coaching,
  }));
  return { id, title, free, stage, prompts, caption: `Exercise ${order} · ${STAGE_NAMES[stage]}` };
}
