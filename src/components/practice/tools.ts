import type { IconName } from '@/components/ui';
import type { Tool } from '@/lib/schemas';

export const TOOLS: Record<Tool, { name: string; icon: IconName; description: string }> = {
  daf: { name: 'DAF', icon: 'headset', description: 'Hear yourself later' },
  paced: { name: 'Paced speech', icon: 'pulse', description: 'A syllable a beat' },
  onset: { name: 'Easy onset', icon: 'leaf', description: 'Start softly' },
  read: { name: 'Read aloud', icon: 'book', description: 'Word by word' },
};

export const TOOL_ORDER: Tool[] = ['daf', 'paced', 'onset', 'read'];
