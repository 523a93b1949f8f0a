import { useEffect } from 'react';
import { useStore } from 'zustand';

import type { EndReason, SessionController } from '@/stores/practice/sessionController';

import { useStores } from '../useStores';
import { useAwake } from './useAwake';
import { useScreenExit } from './useScreenExit';

interface ToolController {
  session: SessionController;
  stop(reason: EndReason): void;
}

/** Binds a tool's session to its screen's lifetime, and returns the session's phase. */
export function useSessionPhase({ session, stop }: ToolController) {
  const { toasts } = useStores();
  const phase = useStore(session, (state) => state.phase);
  useScreenExit(stop);
  useAwake(phase === 'running');

  // An earlier offer, such as "Add a note", would cover this session's controls.
  useEffect(() => {
    const { toast } = toasts.getState();
    if (phase === 'running' && toast?.action && toast.kind !== 'problem') toasts.dismiss();
  }, [phase, toasts]);

  return phase;
}
