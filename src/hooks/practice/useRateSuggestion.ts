import { useRef } from 'react';

import type { VisitSettings } from '@/stores/practice/visitSettings';
import type { ToastMessage } from '@/stores/toastStore';

import { useStores } from '../useStores';
import { useScreenExit } from './useScreenExit';

/** Returns a function that offers a set's suggested rate, for as long as the screen is in front. */
export function useRateSuggestion(settings: VisitSettings) {
  const { toasts } = useStores();
  const offeredToast = useRef<ToastMessage>(null);

  useScreenExit(() => {
    if (toasts.getState().toast === offeredToast.current) toasts.dismiss();
  });

  return (suggestedSpm: number) => {
    const { pacedRateSpm, selfPaced } = settings.getValues();
    if (selfPaced || suggestedSpm === pacedRateSpm) return;
    const onPress = () => settings.saveValue('pacedRateSpm', suggestedSpm);
    offeredToast.current = {
      kind: 'note',
      text: 'Suggested rate',
      action: { label: `Use ${suggestedSpm} SPM`, onPress },
    };
    toasts.show(offeredToast.current);
  };
}
