import { TEXTS } from '@/content/catalogue';
import type { BundledText, TextLevel, TextTopic } from '@/types/content';

import { formatExactDuration } from './format';

const EXCERPT_WORD_COUNT = 7;

export interface TextFilter {
  level: TextLevel | null;
  topic: TextTopic | null;
}

/** The matching bundled texts: free ones first, then by level. */
export function filterTexts({ level, topic }: TextFilter): BundledText[] {
  return TEXTS.filter(
    (text) => (!level || text.level === level) && (!topic || text.topic === topic),
  ).sort((a, b) => Number(b.free) - Number(a.free) || a.level - b.level);
}

/** The text that follows `id` in the unfiltered list, or undefined for an own text. */
export function findNextText(id: string): BundledText | undefined {
  const texts = filterTexts({ level: null, topic: null });
  const index = texts.findIndex((text) => text.id === id);
  return index < 0 ? undefined : texts[(index + 1) % texts.length];
}

const splitWords = (text: BundledText) => text.body.split(/\s+/);

/** To the nearest five seconds. */
export function formatReadingTime(text: BundledText, wpm: number): string {
  const seconds = (splitWords(text).length * 60) / wpm;
  return formatExactDuration(Math.round(seconds / 5) * 5);
}

export function formatExcerpt(text: BundledText): string {
  const excerpt = splitWords(text).slice(0, EXCERPT_WORD_COUNT).join(' ');
  return `${excerpt.replace(/[.,;:?!]$/, '')}…`;
}
