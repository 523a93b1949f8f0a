import type { InputBatch } from '@/types/audio';

/**
 * Copies `frameCount` frames from `firstFrame` on. Returns null if any are missing or the stream
 * glitched, either of which may have shifted the probe.
 */
export function extractCapture(batches: InputBatch[], firstFrame: number, frameCount: number) {
  const capture = new Float32Array(frameCount);
  let copiedCount = 0;
  for (const batch of batches) {
    const offset = batch.firstFrame - firstFrame;
    const overlap = batch.samples.subarray(Math.max(0, -offset), Math.max(0, frameCount - offset));
    if (overlap.length > 0) capture.set(overlap, Math.max(0, offset));
    copiedCount += overlap.length;
  }
  const hasGlitch = batches[0]?.glitches !== batches.at(-1)?.glitches;
  return copiedCount === frameCount && !hasGlitch ? capture : null;
}
