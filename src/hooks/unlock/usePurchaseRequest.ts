import { useState } from 'react';

import type { PurchaseOutcome } from '@/stores/purchases';

import { useStores } from '../useStores';

type Request = 'buy' | 'restore';

/** Buy and Restore, one at a time, with what the store last answered. */
export function usePurchaseRequest() {
  const { purchases } = useStores();
  const [activeRequest, setActiveRequest] = useState<Request | null>(null);
  const [outcome, setOutcome] = useState<PurchaseOutcome | null>(null);

  async function sendRequest(request: Request) {
    if (activeRequest) return;
    setOutcome(null);
    setActiveRequest(request);
    setOutcome(await purchases[request]());
    setActiveRequest(null);
  }

  return { activeRequest, outcome, sendRequest, clearOutcome: () => setOutcome(null) };
}
