import type { Exercise, OnsetStage, PacedSet, ReadingText, TextTopic } from '@/types/content';

import exercises from './exercises.json';
import pacedSets from './paced-sets.json';
import texts from './texts.json';

// JSON imports lose literal types. The content tests hold the files to these shapes.
export const EXERCISES = exercises as Exercise[];
export const TEXTS = texts as ReadingText[];
export const PACED_SETS = pacedSets as [PacedSet, ...PacedSet[]];

export const STAGES = [...new Set(EXERCISES.map(({ stage }) => stage))];

export const STAGE_NAMES: Record<OnsetStage, string> = {
  breath: 'Breath',
  sigh: 'Sighs',
  vowel: 'Vowels',
  word: 'Words',
  phrase: 'Phrases',
  sentence: 'Sentences',
};

export const TOPIC_NAMES: Record<TextTopic, string> = {
  everyday: 'Everyday',
  phone: 'Phone',
  work: 'Work',
  story: 'Stories',
};

export const findExercise = (id: string | null) => EXERCISES.find((item) => item.id === id);
export const findText = (id: string | null) => TEXTS.find((item) => item.id === id);

export const levelAndTopic = ({ level, topic }: ReadingText) =>
  `Level ${level} · ${TOPIC_NAMES[topic]}`;

const SUGGESTED_SPM = { 1: 100, 2: 120, 3: 140 };

export function asPacedSet(text: ReadingText): PacedSet {
  return {
    id: `text:${text.id}`,
    title: text.title,
    aim: levelAndTopic(text),
    suggestedSpm: SUGGESTED_SPM[text.level],
    sentences: text.syllables.map((syllables, index) => ({ id: `${text.id}:${index}`, syllables })),
  };
}
