import type { Subscribe } from '@/types/subscription';

/** The one non-consumable product, under the same id in both stores. */
export const UNLOCK_PRODUCT_ID = 'app.andante.practice.unlock';

export interface Product {
  productId: string;
  /** Localised by the store. */
  price: string;
}

type BuyResult =
  { status: 'purchased'; token: string } | { status: 'pending' | 'cancelled' | 'unavailable' };

/** The app store's own billing. No call rejects. */
export interface BillingService {
  getProduct(): Promise<Product | 'unavailable'>;
  /** Buying what is already owned gives `purchased`. */
  buy(): Promise<BuyResult>;
  /** The ids of the owned products, or `cancelled` if the user dismisses the store's sign-in. */
  restore(): Promise<string[] | 'unavailable' | 'cancelled'>;
  /**
   * Purchases that complete outside `buy`: an approval, or a payment just before the app was
   * killed. What is merely owned is not reported, so a new install unlocks through Restore.
   * One that was made on this install is reported again at each launch.
   */
  onLatePurchase: Subscribe<{ productId: string; token: string }>;
}
