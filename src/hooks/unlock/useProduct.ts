import { useEffect, useState } from 'react';

import type { Product } from '@/services/BillingService';

import { useStores } from '../useStores';

export function useProduct() {
  const { purchases } = useStores();
  const [product, setProduct] = useState<Product | 'loading' | 'unavailable'>('loading');

  useEffect(() => {
    if (product === 'loading') void purchases.getProduct().then(setProduct);
  }, [product, purchases]);

  return { product, reloadProduct: () => setProduct('loading') };
}
