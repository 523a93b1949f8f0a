import { createStore } from 'zustand';

import type { Entitlement } from '@/lib/schemas';
import { UNLOCK_PRODUCT_ID } from '@/services/BillingService';
import {
  BILLING_TIMEOUT_MS,
  TIMEOUT_AFTER_SHEET_MS,
  withBillingTimeout,
} from '@/services/billingTimeout';
import type { Services } from '@/services/Services';

import type { RecordStore } from './recordStore';

export type PurchaseOutcome = 'purchased' | 'pending' | 'cancelled' | 'unavailable' | 'not-found';

/** Grants the entitlement from billing results, including one that arrives after its timeout. */
export function createPurchases(
  { billing, installMarker, appLifecycle }: Services,
  entitlement: RecordStore<Entitlement>,
) {
  const store = createStore(() => ({ isAwaitingApproval: false, hasUnlockedSinceLaunch: false }));

  function grantEntitlement(token?: string) {
    // The entitlement does not depend on `token` being saved.
    if (token) installMarker.savePurchaseToken(token).catch(() => undefined);
    if (entitlement.getState().value.unlocked) return;
    store.setState({ isAwaitingApproval: false, hasUnlockedSinceLaunch: true });
    void entitlement.change({
      unlocked: true,
      productId: UNLOCK_PRODUCT_ID,
      verifiedAt: new Date().toISOString(),
    });
  }

  async function buyUnlock(): Promise<PurchaseOutcome> {
    const result = await billing.buy();
    if (result.status === 'purchased') grantEntitlement(result.token);
    if (result.status === 'pending') store.setState({ isAwaitingApproval: true });
    return result.status;
  }

  async function restoreUnlock(): Promise<PurchaseOutcome> {
    const result = await billing.restore();
    if (result === 'unavailable' || result === 'cancelled') return result;
    if (!result.includes(UNLOCK_PRODUCT_ID)) return 'not-found';
    grantEntitlement();
    return 'purchased';
  }

  return {
    ...store,
    getProduct: () => withBillingTimeout(billing.getProduct(), appLifecycle, BILLING_TIMEOUT_MS),
    buy: () => withBillingTimeout(buyUnlock(), appLifecycle, TIMEOUT_AFTER_SHEET_MS),
    restore: () => withBillingTimeout(restoreUnlock(), appLifecycle, TIMEOUT_AFTER_SHEET_MS),
    watchLatePurchases: () =>
      billing.onLatePurchase(({ productId, token }) => {
        if (productId === UNLOCK_PRODUCT_ID) grantEntitlement(token);
      }),
  };
}
