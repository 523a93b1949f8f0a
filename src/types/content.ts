export type OnsetStage = 'breath' | 'sigh' | 'vowel' | 'word' | 'phrase' | 'sentence';

export interface Exercise {
  id: string;
  order: number;
  stage: OnsetStage;
  free: boolean;
  title: string;
  /** What the exercise trains, for the list. */
  trains: string;
  /** How to say the prompts, shown under each. */
  coaching: string;
  prompts: string[];
}

export type TextLevel = 1 | 2 | 3;
export type TextTopic = 'everyday' | 'phone' | 'work' | 'story';

export interface ReadingText {
  id: string;
  level: TextLevel;
  topic: TextTopic;
  title: string;
  /** Paragraphs are parted by a blank line. */
  body: string;
  /** One list a sentence, in the form of `PacedSentence.syllables`. */
  syllables: string[][];
  free: boolean;
}

interface PacedSentence {
  id: string;
  /** Spoken syllables. A trailing space ends a word, so joining them gives the sentence. */
  syllables: string[];
}

export interface PacedSet {
  id: string;
  title: string;
  aim: string;
  suggestedSpm: number;
  sentences: PacedSentence[];
}
