import type { ReadingText, TextLevel, TextTopic } from '@/types/content';

import { formatExactDuration } from './format';

export interface TextFilter {
  level: TextLevel | null;
  topic: TextTopic | null;
}

/** Free texts first, then by level. */
export function filterTexts(texts: ReadingText[], { level, topic }: TextFilter): ReadingText[] {
  return texts
    .filter((text) => (!level || text.level === level) && (!topic || text.topic === topic))
    .sort((a, b) => Number(b.free) - Number(a.free) || a.level - b.level);
}

const wordsOf = (text: ReadingText) => text.body.split(/\s+/);

/** To the nearest five seconds. */
export function readingTime(text: ReadingText, wpm: number): string {
  const seconds = (wordsOf(text).length * 60) / wpm;
  return formatExactDuration(Math.round(seconds / 5) * 5);
}

export function openingWords(text: ReadingText): string {
  return `${wordsOf(text)
    .slice(0, 7)
    .join(' ')
    .replace(/[.,;:?!]$/, '')}…`;
}
