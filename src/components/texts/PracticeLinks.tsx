import { View } from 'react-native';

import { TOOLS } from '@/components/practice/tools';
import { GroupLabel, IconDisc } from '@/components/ui';
import { ContentRow } from '@/components/unlock/ContentRow';
import { toSetId } from '@/content/catalogue';
import type { Tool } from '@/lib/schemas';
import type { ToolDestination } from '@/types/navigation';

interface PracticeLink {
  tool: Tool;
  detail: string;
  free: boolean;
  destination: ToolDestination;
}

/** Opens an own text in each tool that can use it. */
export function PracticeLinks({ id }: { id: string }) {
  const links: PracticeLink[] = [
    {
      tool: 'paced',
      detail: 'A syllable a beat',
      free: true,
      destination: ['Paced', { setId: toSetId(id) }],
    },
    {
      tool: 'read',
      detail: 'Word by word, with or without DAF',
      free: false,
      destination: ['Reader', { id }],
    },
    {
      tool: 'onset',
      detail: 'Each sentence as a prompt',
      free: false,
      destination: ['OnsetExercise', { id }],
    },
  ];
  return (
    <View>
      <GroupLabel>Practise with</GroupLabel>
      {links.map(({ tool, free, ...row }) => (
        <ContentRow
          key={tool}
          {...row}
          title={TOOLS[tool].name}
          content={{ free }}
          leading={<IconDisc name={TOOLS[tool].icon} tone={tool} />}
        />
      ))}
    </View>
  );
}
