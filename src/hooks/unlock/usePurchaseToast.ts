import { useEffect } from 'react';

import { useStores } from '../useStores';

/** Shows a toast when a purchase or a restore grants the entitlement, on whichever screen is open. */
export function usePurchaseToast() {
  const { purchases, toasts } = useStores();

  useEffect(
    () =>
      purchases.subscribe((state, previousState) => {
        if (state.hasUnlockedSinceLaunch && !previousState.hasUnlockedSinceLaunch) {
          toasts.show({ kind: 'done', text: 'Everything is unlocked' });
        }
      }),
    [purchases, toasts],
  );
}
