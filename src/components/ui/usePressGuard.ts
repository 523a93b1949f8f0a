import { useLayoutEffect, useRef } from 'react';

import { DOUBLE_TAP_MS } from '@/stores/touchBlocker';

/**
 * Makes one gesture one action. When `actionId` changes, a press that began earlier is rejected,
 * as is any that begins within `DOUBLE_TAP_MS`.
 */
export function usePressGuard(actionId: string | undefined) {
  const previousActionId = useRef(actionId);
  const blockedUntilMs = useRef(-Infinity);
  const pressStartMs = useRef<number | null>(null);

  function blockPresses() {
    blockedUntilMs.current = performance.now() + DOUBLE_TAP_MS;
  }

  useLayoutEffect(() => {
    if (actionId !== previousActionId.current) blockPresses();
    previousActionId.current = actionId;
  }, [actionId]);

  return {
    blockPresses,
    recordPressStart() {
      pressStartMs.current = performance.now();
    },
    /** Ends the current press, and returns whether it may act. */
    acceptPress(): boolean {
      // A screen reader activates a control without a press-in event.
      const startMs = pressStartMs.current ?? performance.now();
      pressStartMs.current = null;
      return startMs >= blockedUntilMs.current;
    },
  };
}
