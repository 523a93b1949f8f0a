import { useSyncExternalStore } from 'react';

import { useServices } from '@/services/Services';

export function useIsScreenReaderOn(): boolean {
  const { announcer } = useServices();
  return useSyncExternalStore(announcer.onScreenReaderChange, announcer.isScreenReaderOn);
}
