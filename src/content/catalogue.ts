import type {
  BundledExercise,
  BundledSet,
  BundledText,
  OnsetStage,
  QuestionDeck,
  TextLevel,
  TextTopic,
} from '@/types/content';

import exercises from './exercises.json';
import outlines from './outlines.json';
import pacedSets from './paced-sets.json';
import questionDecks from './questions.json';
import texts from './texts.json';

// JSON imports lose literal types. The content tests hold the files to these shapes.
export const EXERCISES = exercises as BundledExercise[];
export const TEXTS = texts as BundledText[];
export const PACED_SETS = pacedSets as [BundledSet, ...BundledSet[]];
export const QUESTION_DECKS = questionDecks as [QuestionDeck, ...QuestionDeck[]];
export const OUTLINES = outlines;

export const FREE_TALK = {
  id: 'free-talk',
  title: 'Free talk',
  aim: 'Answer a question in your own words, on the beat.',
};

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

export const LEVELS: Record<TextLevel, { description: string; suggestedSpm: number }> = {
  1: { description: 'Short sentences, about 80 words in all.', suggestedSpm: 100 },
  2: { description: 'Longer sentences, about 150 words in all.', suggestedSpm: 120 },
  3: { description: 'The longest sentences, about 250 words in all.', suggestedSpm: 140 },
};

/** The id under which a bundled or own text is a paced set. */
export const toSetId = (textId: string) => `text:${textId}`;

export const findBundledExercise = (id: string | null) => EXERCISES.find((item) => item.id === id);
export const findBundledText = (id: string | null) => TEXTS.find((item) => item.id === id);

export function findBundledSetTitle(setId: string | undefined): string | undefined {
  const set = [...PACED_SETS, FREE_TALK].find(({ id }) => id === setId);
  return (set ?? TEXTS.find(({ id }) => toSetId(id) === setId))?.title;
}

export const formatLevelAndTopic = ({ level, topic }: BundledText) =>
  `Level ${level} · ${TOPIC_NAMES[topic]}`;
