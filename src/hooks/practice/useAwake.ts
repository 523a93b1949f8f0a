import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { useEffect, useId } from 'react';

/** Keeps the screen on. Practice goes on where the system refuses. */
export function useAwake(wanted: boolean) {
  const tag = useId();
  useEffect(() => {
    if (!wanted) return;
    const held = activateKeepAwakeAsync(tag).catch(() => undefined);
    return () => void held.then(() => deactivateKeepAwake(tag)).catch(() => undefined);
  }, [wanted, tag]);
}
