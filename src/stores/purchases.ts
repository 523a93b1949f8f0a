import { createStore } from 'zustand';

import type { Entitlement } from '@/lib/records';
import { UNLOCK_PRODUCT_ID } from '@/services/BillingService';
import type { Services } from '@/services/Services';
import { withBillingTimeout } from '@/services/billingTimeout';

import type { RecordStore } from './recordStore';

export type PurchaseOutcome =
  'purchased' | 'pending' | 'cancelled' | 'unavailable' | 'nothing-owned';

/** Turns the store's answers into the entitlement. One that comes after the limit still unlocks. */
export function createPurchases(
  { billing, installMarker, appLifecycle }: Services,
  entitlement: RecordStore<Entitlement>,
) {
  const store = createStore(() => ({ hasUnlockedSinceLaunch: false }));

  function unlock(token?: string) {
    // Unlocking never depends on the token.
    if (token) installMarker.savePurchaseToken(token).catch(() => undefined);
    if (entitlement.getState().value.unlocked) return;
    store.setState({ hasUnlockedSinceLaunch: true });
    void entitlement.change({
      unlocked: true,
      productId: UNLOCK_PRODUCT_ID,
      verifiedAt: new Date().toISOString(),
    });
  }

  async function buy(): Promise<PurchaseOutcome> {
    const result = await billing.buy();
    if (result.status === 'purchased') unlock(result.token);
    return result.status;
  }

  async function restore(): Promise<PurchaseOutcome> {
    const owned = await billing.restore();
    if (owned === 'unavailable') return owned;
    if (!owned.includes(UNLOCK_PRODUCT_ID)) return 'nothing-owned';
    unlock();
    return 'purchased';
  }

  return {
    ...store,
    getProduct: () => withBillingTimeout(billing.getProduct(), appLifecycle),
    buy: () => withBillingTimeout(buy(), appLifecycle),
    restore: () => withBillingTimeout(restore(), appLifecycle),
    watchLatePurchases: () =>
      billing.onLatePurchase(({ productId, token }) => {
        if (productId === UNLOCK_PRODUCT_ID) unlock(token);
      }),
  };
}
