import { useEffect, useEffectEvent } from 'react';

import type { Subscribe } from '@/types/subscription';

/** Listens while mounted, always with the latest listener. */
export function useSubscription<Value>(
  subscribe: Subscribe<Value>,
  listener: (value: Value) => void,
) {
  const onValue = useEffectEvent(listener);
  useEffect(() => subscribe((value) => onValue(value)), [subscribe]);
}
