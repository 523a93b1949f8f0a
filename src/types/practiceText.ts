/** A sentence as typed. Each word takes one Reader beat and includes its adjacent marks. */
export interface WrittenSentence {
  text: string;
  words: string[];
}

export interface Paragraph {
  sentences: WrittenSentence[];
}

/** Each syllable takes one beat. Concatenated, they give the word with its adjacent marks. */
export interface SpokenWord {
  syllables: string[];
}

/** A sentence as it is said, with numbers spelled out. */
export interface SpokenSentence {
  text: string;
  words: SpokenWord[];
}

/** A user's own syllable splits, by normalised word. Each value concatenates to its key. */
export type SyllableCorrections = Record<string, string[]>;
