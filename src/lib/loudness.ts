import { clamp } from './ranges';

const QUIETEST_DB = -58;
const LOUDEST_DB = -14;

/** How loud a stretch of signal is, from 0 to 1, for drawing. */
export function loudness(samples: Float32Array): number {
  let energy = 0;
  for (let index = 0; index < samples.length; index++) energy += samples[index]! * samples[index]!;
  if (!(energy > 0)) return 0;
  const db = 10 * Math.log10(energy / samples.length);
  return clamp((db - QUIETEST_DB) / (LOUDEST_DB - QUIETEST_DB), { min: 0, max: 1 }) ** 2;
}
