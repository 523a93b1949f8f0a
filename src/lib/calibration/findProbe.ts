import { matchProbe } from './matchProbe';
import { PROBE_SEC } from './probe';

/** Long enough to hear the whole probe after a round trip of half a second. */
export const LISTEN_SEC = 0.5 + PROBE_SEC;

// The peak's power over the mean around it. Steady noise reaches about 10 by chance.
const CLEAR_PROMINENCE = 22;
const FAINT_PROMINENCE = 14;
// Peak power over the mean of the preceding 2 ms. A probe at 0 dB SNR gives 60 or more, and a
// knock, whose correlation peak is broad, rarely exceeds 15.
const CLEAR_STEEPNESS = 30;
const FAINT_STEEPNESS = 7;

export type ProbeMiss = 'silent' | 'missing' | 'weak';

/** The milliseconds from the start of `heard` to the probe in it, or why it cannot be told. */
export function findProbe(heard: Float32Array, sampleRate: number): number | ProbeMiss {
  if (heard.every((sample) => sample === 0)) return 'silent';

  const { power, lagMs } = matchProbe(heard, sampleRate);
  const lastLag = (1000 * (heard.length / sampleRate - PROBE_SEC)) / lagMs;
  let peak = 0;
  for (let lag = 1; lag <= lastLag; lag++) if (power[lag]! > power[peak]!) peak = lag;

  const beside = (lags: number) => power[(peak + lags + power.length) % power.length]!;
  const meanBetween = (fromMs: number, toMs: number) => {
    const [from, to] = [Math.round(fromMs / lagMs), Math.round(toMs / lagMs)];
    let sum = 0;
    for (let lags = from; lags <= to; lags++) sum += beside(lags);
    return sum / (to - from + 1);
  };

  const steepness = beside(0) / meanBetween(-2, -0.6);
  const prominence = (2 * beside(0)) / (meanBetween(-20, -0.6) + meanBetween(0.6, 20));
  if (!(steepness >= FAINT_STEEPNESS && prominence >= FAINT_PROMINENCE)) return 'missing';
  if (steepness < CLEAR_STEEPNESS || prominence < CLEAR_PROMINENCE) return 'weak';
  return peak * lagMs;
}
