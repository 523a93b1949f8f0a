/** One beat's place on the monotonic clock. */
export interface Beat {
  at: number;
  endsAt: number;
}

export function beatAt(at: number, perMinute: number): Beat {
  return { at, endsAt: at + 60000 / perMinute };
}

/**
 * The beat that follows, or null while this one lasts. It begins where this one ended, so late
 * timers add up to no drift. After a stall it begins now, so nothing rushes to catch up.
 */
export function nextBeat(beat: Beat, now: number, perMinute: number): Beat | null {
  if (now < beat.endsAt) return null;
  const onTime = beatAt(beat.endsAt, perMinute);
  const stalled = now - onTime.at > (onTime.endsAt - onTime.at) / 3;
  return stalled ? beatAt(now, perMinute) : onTime;
}
