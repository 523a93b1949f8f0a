import type { IconName } from '@/components/ui';
import type { Tool } from '@/lib/records';

export const TOOLS: Record<Tool, { name: string; icon: IconName; gist: string }> = {
  daf: { name: 'DAF', icon: 'headset', gist: 'Hear your voice a moment later' },
  paced: { name: 'Paced speech', icon: 'pulse', gist: 'One syllable on each beat' },
  onset: { name: 'Easy onset', icon: 'leaf', gist: 'Let your voice rise softly' },
  read: { name: 'Read aloud', icon: 'book', gist: 'Follow a text word by word' },
};
