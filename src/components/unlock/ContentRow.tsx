import type { ComponentProps } from 'react';

import { Icon, ListRow } from '@/components/ui';
import { useRootNavigation } from '@/hooks/useRootNavigation';
import { useUnlocked } from '@/hooks/useStores';
import { isContentAvailable } from '@/lib/access';

const SCREENS = { exercise: 'OnsetExercise', text: 'Reader' } as const;

interface Props extends ComponentProps<typeof ListRow> {
  kind: keyof typeof SCREENS;
  item: { id: string; free: boolean };
  spokenDetail?: string;
}

/** A row that opens its item, or Unlock where the item is locked. */
export function ContentRow({ kind, item, spokenDetail, ...row }: Props) {
  const navigation = useRootNavigation();
  const open = isContentAvailable(item, useUnlocked());
  return (
    <ListRow
      {...row}
      aria-label={`${row.title}${open ? '' : ', locked'}. ${spokenDetail ?? row.detail}`}
      trailing={<Icon name={open ? 'chevron-forward' : 'lock-closed'} tone="faint" size={18} />}
      onPress={() =>
        open
          ? navigation.navigate(SCREENS[kind], { id: item.id })
          : navigation.navigate('Unlock', { [kind]: item.id })
      }
    />
  );
}
