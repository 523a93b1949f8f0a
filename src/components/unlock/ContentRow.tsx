import type { ComponentProps } from 'react';

import { AppText, Icon, ListRow } from '@/components/ui';
import { useOpenContent } from '@/hooks/practice/useOpenContent';
import { useUnlocked } from '@/hooks/useStores';
import { isContentAvailable } from '@/lib/access';
import { joinDetails } from '@/lib/format';
import { capitalize } from '@/lib/text/characters';
import type { ToolDestination } from '@/types/navigation';

interface Props extends ComponentProps<typeof ListRow> {
  content: { free: boolean };
  destination: ToolDestination;
  spokenDetail?: string;
  lastPractised?: string;
}

/** A row that opens its destination, or Unlock if its content is locked. */
export function ContentRow({
  content,
  destination,
  spokenDetail,
  lastPractised,
  children,
  ...row
}: Props) {
  const openContent = useOpenContent();
  const isAvailable = isContentAvailable(content, useUnlocked());
  const details = joinDetails([spokenDetail ?? row.detail, lastPractised]);
  return (
    <ListRow
      {...row}
      aria-label={`${row.title}${isAvailable ? '' : ', locked'}. ${details}`}
      trailing={
        <Icon name={isAvailable ? 'chevron-forward' : 'lock-closed'} tone="faint" size={18} />
      }
      onPress={() => openContent(content, destination)}
    >
      {children}
      {lastPractised && (
        <AppText variant="small" tone="faint">
          {capitalize(lastPractised)}
        </AppText>
      )}
    </ListRow>
  );
}
