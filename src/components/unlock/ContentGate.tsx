import { type ReactNode, useEffect } from 'react';

import { Missing } from '@/components/app/Missing';
import { useRootNavigation } from '@/hooks/useRootNavigation';
import { useUnlocked } from '@/hooks/useStores';
import { isContentAvailable } from '@/lib/access';

interface Props<Item> {
  kind: 'exercise' | 'text';
  item: Item | undefined;
  children(item: Item): ReactNode;
}

/** Shows an item only if it exists and is open, however its screen was reached. */
export function ContentGate<Item extends { id: string; free: boolean }>(props: Props<Item>) {
  const { kind, item, children } = props;
  const navigation = useRootNavigation();
  const unlocked = useUnlocked();
  const lockedId = item && !isContentAvailable(item, unlocked) ? item.id : null;

  useEffect(() => {
    if (lockedId) navigation.replace('Unlock', { [kind]: lockedId });
  }, [navigation, kind, lockedId]);

  if (!item) return <Missing what={kind} />;
  return lockedId ? null : children(item);
}
