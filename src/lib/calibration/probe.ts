export const PROBE_SEC = 0.04;
export const PROBE_CENTRE_HZ = 3000;

const SWEEP_HZ = 4000;
const EDGE_SEC = 0.003;
const PEAK = 10 ** (-12 / 20);
const LEAD_IN_PEAK = 10 ** (-50 / 20);

/** A rising chirp. It sounds like a click, but can be found under noise. */
export function makeProbe(sampleRate: number): Float32Array {
  const lowHz = PROBE_CENTRE_HZ - SWEEP_HZ / 2;
  return Float32Array.from({ length: Math.round(PROBE_SEC * sampleRate) }, (_, index) => {
    const time = index / sampleRate;
    const edge = Math.min(1, time / EDGE_SEC, (PROBE_SEC - time) / EDGE_SEC);
    const cycles = time * (lowHz + (SWEEP_HZ * time) / (2 * PROBE_SEC));
    return PEAK * edge * Math.sin(2 * Math.PI * cycles);
  });
}

/** The probe after `leadInSec` of quiet noise, since some USB adapters fade in after silence. */
export function makeProbeWithLeadIn(sampleRate: number, leadInSec: number) {
  const probe = makeProbe(sampleRate);
  const leadInFrames = Math.round(leadInSec * sampleRate);
  const samples = new Float32Array(leadInFrames + probe.length);
  for (let index = 0; index < leadInFrames; index++) {
    samples[index] = LEAD_IN_PEAK * (2 * Math.random() - 1);
  }
  samples.set(probe, leadInFrames);
  return { samples, leadInFrames };
}
