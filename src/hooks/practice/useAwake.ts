import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { useEffect, useId } from 'react';

/** Keeps the screen on. Practice goes on where the system refuses. */
export function useAwake(isEnabled: boolean) {
  const tag = useId();
  useEffect(() => {
    if (!isEnabled) return;
    const activation = activateKeepAwakeAsync(tag).catch(() => undefined);
    return () => void activation.then(() => deactivateKeepAwake(tag)).catch(() => undefined);
  }, [isEnabled, tag]);
}
