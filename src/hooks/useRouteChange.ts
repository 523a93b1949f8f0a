import { NavigationContainerRefContext } from '@react-navigation/native';
import { use, useEffect, useEffectEvent } from 'react';

/** Calls `listener` when the app navigates anywhere, as after a deep link. */
export function useRouteChange(listener: () => void) {
  const container = use(NavigationContainerRefContext);
  const handleChange = useEffectEvent(listener);
  useEffect(() => container?.addListener('state', () => handleChange()), [container]);
}
