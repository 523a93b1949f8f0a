const BURST_EDGE_RATIO = 0.3;

/** Returns the amplitude above the noise floor at `frame`. */
export type Envelope = (frame: number) => number;

type FramePredicate = (frame: number) => boolean;

export function findFirstFrame(first: number, last: number, matches: FramePredicate) {
  for (let frame = first; frame <= last; frame++) if (matches(frame)) return frame;
  return null;
}

export function findLastFrame(first: number, last: number, matches: FramePredicate) {
  for (let frame = last; frame >= first; frame--) if (matches(frame)) return frame;
  return null;
}

export function findPeak(envelope: Envelope, first: number, last: number): number {
  let peak = 0;
  for (let frame = first; frame <= last; frame++) peak = Math.max(peak, envelope(frame));
  return peak;
}

/** Returns the interpolated frame where `envelope` reaches `amplitude`, at most its peak. */
export function findCrossing(envelope: Envelope, first: number, amplitude: number): number {
  let frame = first;
  while (envelope(frame) < amplitude) frame++;
  if (frame === first) return first;
  return frame - (envelope(frame) - amplitude) / (envelope(frame) - envelope(frame - 1));
}

/** Returns the first run of frames that reaches half the peak, bounded by `BURST_EDGE_RATIO`. */
export function findFirstBurst(envelope: Envelope, first: number, last: number) {
  const peak = findPeak(envelope, first, last);
  const halfPeak = findCrossing(envelope, first, peak / 2);
  const isGap = (frame: number) => envelope(frame) < BURST_EDGE_RATIO * peak;
  const start = findLastFrame(first, Math.ceil(halfPeak), isGap) ?? first;
  return { start, halfPeak, end: findFirstFrame(Math.ceil(halfPeak), last, isGap) ?? last };
}
