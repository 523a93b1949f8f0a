import { useEffect } from 'react';
import { useStore } from 'zustand';

import type { PacerPractice } from '@/stores/practice/pacerPractice';

import { useAudioStream } from '../audio/useAudioStream';
import { useStores } from '../useStores';
import { useSubscription } from '../useSubscription';
import { useSessionPhase } from './useSessionPhase';

/** Binds Paced speech's or the Reader's controller to its screen. */
export function usePacerPractice(practice: PacerPractice, startsWithDaf: boolean) {
  const { audio, sheets } = useStores();
  const phase = useSessionPhase(practice);
  const dafSwitch = useStore(practice.audio, (state) => state.dafSwitch);
  const stream = useAudioStream(practice.audio.stream, dafSwitch === 'off' ? 'tick' : 'echo');

  useEffect(() => {
    if (startsWithDaf) void practice.setDafOn(true);
  }, [practice, startsWithDaf]);

  useSubscription(audio.onOutputChange, practice.handleOutputChange);
  useSubscription(sheets.subscribe, ({ openCount }: { openCount: number }) => {
    if (openCount > 0) practice.pauseIfActive();
  });

  return {
    phase,
    isDafOn: dafSwitch === 'on',
    isOpening: stream.status === 'opening',
    problems: stream.problems,
  };
}
