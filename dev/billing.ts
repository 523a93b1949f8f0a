import { type BillingService, UNLOCK_PRODUCT_ID } from '@/services/BillingService';

import type { Phone } from './phone';
import { createEmitter } from '@/lib/emitter';

const TEST_PRICE = '£9.99';
const TEST_PURCHASE = { productId: UNLOCK_PRODUCT_ID, token: 'test-purchase-token' };
const SLOW_MS = 15000;

/** A store that answers as the phone's script says. A slow one succeeds in the end. */
export function createBilling(phone: Phone) {
  const latePurchases = createEmitter<typeof TEST_PURCHASE>();
  const wait = (ms: number) => new Promise((done) => setTimeout(done, ms));

  async function answer() {
    const { storeScript, storeDelayMs } = phone.getState();
    await wait(storeScript === 'slow' ? SLOW_MS : storeDelayMs);
    return storeScript === 'slow' ? 'purchased' : storeScript;
  }

  const billing: BillingService = {
    async getProduct() {
      const { storeScript, storeDelayMs } = phone.getState();
      await wait(storeDelayMs);
      if (storeScript === 'unavailable') return storeScript;
      return { productId: UNLOCK_PRODUCT_ID, price: TEST_PRICE };
    },
    async buy() {
      const status = await answer();
      const owned = phone.getState().ownsUnlock && status !== 'unavailable';
      if (status !== 'purchased' && !owned) return { status };
      phone.setState({ ownsUnlock: true });
      return { status: 'purchased', token: TEST_PURCHASE.token };
    },
    async restore() {
      if ((await answer()) === 'unavailable') return 'unavailable';
      return phone.getState().ownsUnlock ? [UNLOCK_PRODUCT_ID] : [];
    },
    onLatePurchase(listener) {
      if (phone.getState().purchaseToken) listener(TEST_PURCHASE);
      return latePurchases.subscribe(listener);
    },
  };

  function approve() {
    phone.setState({ ownsUnlock: true });
    latePurchases.emit(TEST_PURCHASE);
  }

  return { ...billing, approve };
}
