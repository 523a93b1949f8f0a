import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import type { SessionDetails, Tool } from '@/lib/records';
import { createPracticeStore, type PracticeStore } from '@/stores/practiceStore';

import { useStores } from '../useStores';
import { useAwake } from './useAwake';
import { useScreenExit } from './useScreenExit';

const DRAFT_EVERY_MS = 10000;

/** The practice lifecycle of a tool's screen. */
export function usePractice(tool: Tool) {
  const stores = useStores();
  const [practice] = useState(() => createPracticeStore(stores, tool));
  const phase = useStore(practice, (state) => state.phase);
  const running = phase === 'running';

  useScreenExit(practice.end);
  useAwake(running);

  useEffect(() => {
    if (!running) return;
    const timer = setInterval(practice.keepDraft, DRAFT_EVERY_MS);
    return () => clearInterval(timer);
  }, [practice, running]);

  return { practice, phase };
}

/** Keeps the practice told of the settings in effect, since it may end at any moment. */
export function useSavedWith(practice: PracticeStore, details: SessionDetails) {
  useEffect(() => practice.describe(details), [practice, details]);
}
