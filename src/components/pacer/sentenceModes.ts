import type { SentenceMode } from '@/lib/schemas';

export const SENTENCE_MODES: { mode: SentenceMode; title: string; detail: string }[] = [
  { mode: 'continue', title: 'Go on', detail: 'Straight into the next' },
  { mode: 'rest', title: 'Time to breathe', detail: 'A count-in, and two beats of rest' },
  { mode: 'wait', title: 'Wait for me', detail: 'Until you tap Ready' },
  { mode: 'repeat', title: 'Repeat', detail: 'The same sentence, after a rest' },
];
