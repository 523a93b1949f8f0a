import { isContentAvailable } from '@/lib/access';
import type { ToolDestination } from '@/types/navigation';

import { useRootNavigation } from '../useRootNavigation';
import { useUnlocked } from '../useStores';

/** Returns a function that opens `destination`, by way of Unlock if `content` is locked. */
export function useOpenContent() {
  const navigation = useRootNavigation();
  const isUnlocked = useUnlocked();
  return (content: { free: boolean }, destination: ToolDestination) => {
    if (isContentAvailable(content, isUnlocked)) navigation.navigate(...destination);
    else navigation.navigate('Unlock', { next: destination });
  };
}
