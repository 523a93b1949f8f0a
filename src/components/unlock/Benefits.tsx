import { View } from 'react-native';

import { TOOLS } from '@/components/practice/tools';
import { IconDisc, ListRow } from '@/components/ui';
import { EXERCISES, TEXTS } from '@/content/catalogue';

const BENEFITS = [
  {
    tool: 'onset',
    title: `All ${EXERCISES.length} easy-onset exercises`,
    detail: 'From breath to full sentences',
  },
  {
    tool: 'read',
    title: `All ${TEXTS.length} texts`,
    detail: 'Everyday talk, calls, work and stories',
  },
  {
    tool: 'paced',
    title: 'Your own texts in every tool',
    detail: 'Adds Read aloud and Easy onset',
  },
  { tool: 'daf', title: 'DAF while reading', detail: 'Needs wired or USB headphones' },
] as const;

export function Benefits() {
  return (
    <View>
      {BENEFITS.map(({ tool, ...text }) => (
        <ListRow key={tool} {...text} leading={<IconDisc name={TOOLS[tool].icon} tone={tool} />} />
      ))}
    </View>
  );
}
