import type { BottomSheetModal } from '@gorhom/bottom-sheet';
import { useLayoutEffect, useRef } from 'react';
import { Keyboard } from 'react-native';

import { useRouteChange } from '@/hooks/useRouteChange';
import { useStores } from '@/hooks/useStores';
import { useSubscription } from '@/hooks/useSubscription';
import { useServices } from '@/services/Services';

/** Presents a modal on mount and dismisses it on unmount. Back and navigation call `onClose`. */
export function useSheetPresentation(onClose: () => void) {
  const { sheets } = useStores();
  const modalRef = useRef<BottomSheetModal>(null);
  useSubscription(useServices().backButton.intercept, onClose);
  useRouteChange(onClose);

  useLayoutEffect(() => {
    const modal = modalRef.current;
    modal?.present();
    sheets.setState(({ openCount }) => ({ openCount: openCount + 1 }));
    return () => {
      Keyboard.dismiss();
      modal?.dismiss();
      sheets.setState(({ openCount }) => ({ openCount: openCount - 1 }));
    };
  }, [sheets]);

  // The closing animation outlives the component, and must not close a sheet that opened since.
  function handleDismiss() {
    if (modalRef.current) onClose();
  }

  return { modalRef, handleDismiss };
}
