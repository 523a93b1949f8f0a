import { useState } from 'react';

import type { StoreOutcome } from '@/stores/purchases';

import { useStores } from '../useStores';

type Request = 'buy' | 'restore';

/** Buy and Restore, one at a time, with what the store last answered. */
export function useStoreRequest() {
  const { purchases } = useStores();
  const [waitingFor, setWaitingFor] = useState<Request | null>(null);
  const [outcome, setOutcome] = useState<StoreOutcome | null>(null);

  async function send(request: Request) {
    if (waitingFor) return;
    setOutcome(null);
    setWaitingFor(request);
    setOutcome(await purchases[request]());
    setWaitingFor(null);
  }

  return { waitingFor, outcome, send, forget: () => setOutcome(null) };
}
