import type { VisitSettings } from '@/stores/practice/visitSettings';

import { useIsScreenReaderOn } from '../useIsScreenReaderOn';
import { useVisitSetting } from '../useStores';

export function useTickSetting(settings: VisitSettings) {
  const { value, onChange } = useVisitSetting(settings, 'tickOn');
  const isScreenReaderOn = useIsScreenReaderOn();
  return { on: value ?? isScreenReaderOn, onChange };
}
