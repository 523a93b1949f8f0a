import type { Paragraph, SpokenSentence } from './practiceText';

export type OnsetStage = 'breath' | 'sigh' | 'vowel' | 'word' | 'phrase' | 'sentence';
export type TextLevel = 1 | 2 | 3;
export type TextTopic = 'everyday' | 'phone' | 'work' | 'story';

/** A sentence in the bundled JSON: its spoken syllables, where a trailing space ends a word. */
export type BundledSyllables = string[];

export interface BundledExercise {
  id: string;
  order: number;
  stage: OnsetStage;
  free: boolean;
  title: string;
  /** What the exercise trains, for the list. */
  trains: string;
  coaching: string;
  prompts: string[];
  /** Screen-reader labels for the prompts that are not ordinary spellings. */
  spokenLabels?: Partial<Record<string, string>>;
}

export interface BundledText {
  id: string;
  level: TextLevel;
  topic: TextTopic;
  title: string;
  /** Sets the scene of a one-sided conversation. It is not read aloud. */
  scene?: string;
  /** Paragraphs are separated by a blank line. */
  body: string;
  syllables: BundledSyllables[];
  free: boolean;
}

export interface BundledSet {
  id: string;
  title: string;
  aim: string;
  suggestedSpm: number;
  sentences: { id: string; syllables: BundledSyllables }[];
}

export interface QuestionDeck {
  id: string;
  title: string;
  questions: string[];
}

/** What a tool practises, whether it is bundled or one of the user's own texts. */
export interface Content {
  id: string;
  title: string;
  free: boolean;
  /** Set if the content comes from an own text. */
  ownTextId?: string;
}

export interface ReaderContent extends Content {
  caption: string;
  scene?: string;
  paragraphs: Paragraph[];
}

export interface PacedContent extends Content {
  /** Null for Free talk, which has no fixed text. */
  sentences: SpokenSentence[] | null;
}

export interface OnsetPrompt {
  text: string;
  spokenLabel: string;
  coaching: string;
}

export interface OnsetContent extends Content {
  caption: string;
  stage: OnsetStage;
  prompts: OnsetPrompt[];
}
