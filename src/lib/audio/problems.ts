import type { AudioRoute, HeadphoneKind, OutputKind, StreamPurpose } from '@/types/audio';

import { isHeadphones } from '../route';

/** Why a stream cannot be opened. */
export type BlockingReason = 'denied' | Exclude<OutputKind, HeadphoneKind>;

export function getBlockingReasons(
  purpose: StreamPurpose,
  permission: 'granted' | 'denied' | 'undetermined',
  { output }: AudioRoute,
): BlockingReason[] {
  const reasons: BlockingReason[] = [];
  if (purpose === 'tick') return reasons;
  if (permission === 'denied') reasons.push('denied');
  if (purpose !== 'listen' && !isHeadphones(output)) reasons.push(output);
  return reasons;
}
