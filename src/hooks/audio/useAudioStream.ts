import { useStore } from 'zustand';

import { type BlockingReason, getBlockingReasons } from '@/lib/audio/problems';
import type { EngineFault } from '@/services/DelayEngine';
import type { StreamController } from '@/stores/audio/streamController';
import type { StreamPurpose } from '@/types/audio';

import { useAudioRoute, useStores } from '../useStores';

export type AudioProblem = BlockingReason | Exclude<EngineFault, 'background'> | 'silent';

/** The status of `stream`, and what prevents or interrupted its use for `purpose`. */
export function useAudioStream(stream: StreamController, purpose: StreamPurpose) {
  const { status, fault, isInputSilent } = useStore(stream);
  const permission = useStore(useStores().permission, (state) => state.status);
  const blockingReasons = getBlockingReasons(purpose, permission, useAudioRoute());
  const isBlocked = blockingReasons.length > 0;
  const runtimeFault = isInputSilent ? 'silent' : fault;
  const problems: AudioProblem[] =
    isBlocked || !runtimeFault || runtimeFault === 'background' ? blockingReasons : [runtimeFault];

  return { status, isBlocked, problems };
}
