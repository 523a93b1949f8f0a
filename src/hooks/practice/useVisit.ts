import { useState } from 'react';

import { FIRST_USE_SETTINGS, getRepeatSettings } from '@/lib/log/repeatSettings';
import { createVisitSettings } from '@/stores/practice/visitSettings';
import type { Stores } from '@/stores/stores';
import type { VisitParams } from '@/types/navigation';

import { useStores } from '../useStores';

function createVisit(
  { log, settings }: Stores,
  { sessionId, isFirstUse, setId }: VisitParams = {},
) {
  const repeatedSession = log.findSession(sessionId);
  const overrides = {
    ...(repeatedSession && getRepeatSettings(repeatedSession)),
    ...(isFirstUse && FIRST_USE_SETTINGS),
    ...(setId && { pacedSetId: setId }),
  };
  return {
    settings: createVisitSettings(settings, overrides),
    repeatsDaf: typeof repeatedSession?.delayMs === 'number',
  };
}

/** The settings for this visit to a tool, as selected by the route's `params` at mount. */
export function useVisit(params: VisitParams | undefined) {
  const stores = useStores();
  const [visit] = useState(() => createVisit(stores, params));
  return visit;
}
