import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import type { PurchaseOutcome } from '@/stores/purchases';

import { useStores } from '../useStores';

type PurchaseRequest = 'buy' | 'restore';

/** Sends one Buy or Restore request at a time, and returns the outcome to display. */
export function usePurchaseRequest() {
  const { purchases } = useStores();
  const isAwaitingApproval = useStore(purchases, (state) => state.isAwaitingApproval);
  const [activeRequest, setActiveRequest] = useState<PurchaseRequest | null>(null);
  const [lastOutcome, setLastOutcome] = useState<PurchaseOutcome | null>(null);

  // A result that arrives after the timeout supersedes `unavailable`.
  useEffect(() => purchases.subscribe(() => setLastOutcome(null)), [purchases]);

  async function sendRequest(request: PurchaseRequest) {
    if (activeRequest) return;
    setActiveRequest(request);
    setLastOutcome(await purchases[request]());
    setActiveRequest(null);
  }

  function selectOutcome(): PurchaseOutcome | null {
    if (activeRequest) return null;
    return isAwaitingApproval && lastOutcome !== 'unavailable' ? 'pending' : lastOutcome;
  }

  return {
    activeRequest,
    outcome: selectOutcome(),
    sendRequest,
    clearOutcome: () => setLastOutcome(null),
  };
}
