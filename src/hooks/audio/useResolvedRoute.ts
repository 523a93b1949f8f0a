import { resolveInput } from '@/lib/route';

import { useAudioRoute, useSetting } from '../useStores';

/** The route with the input that the microphone setting selects. */
export function useResolvedRoute() {
  const [prefersBuiltInInput] = useSetting('useBuiltInMicrophone');
  return resolveInput(useAudioRoute(), prefersBuiltInInput);
}
