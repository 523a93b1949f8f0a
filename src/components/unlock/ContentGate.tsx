import { type ReactNode, useEffect, useEffectEvent } from 'react';

import { Missing } from '@/components/app/Missing';
import { useRootNavigation } from '@/hooks/useRootNavigation';
import { useContent, useUnlocked } from '@/hooks/useStores';
import { isContentAvailable } from '@/lib/access';
import type { Content } from '@/types/content';
import type { ToolDestination } from '@/types/navigation';

interface Props<Item> {
  kind: 'exercise' | 'text';
  item: Item | undefined;
  /** The current screen, which reopens after a purchase. */
  destination: ToolDestination;
  children(item: Item): ReactNode;
}

/** Shows `item` only if it exists and is available, however its screen was reached. */
export function ContentGate<Item extends Content>({
  kind,
  item,
  destination,
  children,
}: Props<Item>) {
  const navigation = useRootNavigation();
  const isUnlocked = useUnlocked();
  const isLoaded = useContent((content) => content.isLoaded);
  const isLocked = item !== undefined && !isContentAvailable(item, isUnlocked);

  const openUnlock = useEffectEvent(() => navigation.replace('Unlock', { next: destination }));
  useEffect(() => {
    if (isLocked) openUnlock();
  }, [isLocked]);

  if (!item) return isLoaded ? <Missing what={kind} /> : null;
  return isLocked ? null : children(item);
}
