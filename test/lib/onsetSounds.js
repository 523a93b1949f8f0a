import { seededRandom } from '../../dev/audio/seededRandom';
import { OnsetDetector } from '../../src/lib/onset/OnsetDetector';

const FADE_MS = 30;
const CYCLE_POINTS = 2048;

export const amplitudeOfDb = (db) => 10 ** (db / 20);
export const samplesIn = (ms, rate) => Math.round((ms * rate) / 1000);

function generate(length, sampleAt) {
  const samples = new Float32Array(length);
  for (let i = 0; i < length; i++) samples[i] = sampleAt(i);
  return samples;
}

export const rmsOf = (samples) =>
  Math.sqrt(samples.reduce((sum, sample) => sum + sample * sample, 0) / samples.length);

function withUnitRms(samples) {
  const rms = rmsOf(samples);
  return samples.map((sample) => sample / rms);
}

const VOWEL_CYCLE = withUnitRms(
  generate(CYCLE_POINTS, (point) =>
    [1, 0.7, 0.6, 0.8, 0.5, 0.3, 0.2, 0.1].reduce(
      (sum, weight, k) =>
        sum + weight * Math.sin((2 * Math.PI * (k + 1) * point) / CYCLE_POINTS + k),
      0,
    ),
  ),
);

// A source takes a length and a sample rate, and returns samples with an RMS of 1.

export const vowel = (pitchHz) => (length, rate) =>
  generate(length, (i) => VOWEL_CYCLE[((((i * pitchHz) / rate) % 1) * CYCLE_POINTS) | 0]);

export const hiss = (seed) => (length) => {
  const random = seededRandom(seed);
  return withUnitRms(generate(length, () => random() - 0.5));
};

/** A rumble: white noise that falls away above 200 Hz. */
export const fan = (seed) => (length, rate) => {
  const follow = 1 - Math.exp((-2 * Math.PI * 200) / rate);
  let smoothed = 0;
  return withUnitRms(hiss(seed)(length).map((white) => (smoothed += follow * (white - smoothed))));
};

/** Mixes sounds. Each climbs in a straight line that takes `riseMs` from 10% to 90%. */
export function mix(totalMs, rate, sounds) {
  const { min } = Math;
  const mixed = new Float32Array(samplesIn(totalMs, rate));
  for (const { source, db, atMs = 0, forMs = totalMs - atMs, riseMs = 0 } of sounds) {
    const samples = source(samplesIn(forMs, rate), rate);
    const start = samplesIn(atMs, rate);
    const climb = samplesIn(riseMs / 0.8, rate);
    const fade = samplesIn(FADE_MS, rate);
    const gain = amplitudeOfDb(db);
    samples.forEach((sample, i) => {
      mixed[start + i] += gain * sample * min(1, (i + 1) / climb, (samples.length - i) / fade);
    });
  }
  return mixed;
}

export const clip = (samples) => samples.map((sample) => Math.max(-1, Math.min(1, sample)));

/** Plays samples to a new detector 10 ms at a time. `holdOffs` maps a time to a length, in ms. */
export function listen(samples, rate, stage, holdOffs = {}) {
  const detector = new OnsetDetector(stage, rate);
  const levels = [];
  const outcomes = [];
  for (let ms = 0; samplesIn(ms, rate) < samples.length; ms += 10) {
    if (ms in holdOffs) detector.suppressInput(holdOffs[ms]);
    const heard = detector.push(samples.subarray(samplesIn(ms, rate), samplesIn(ms + 10, rate)));
    levels.push(...heard.levels);
    outcomes.push(...heard.outcomes.map((outcome) => ({ ...outcome, atMs: ms + 10 })));
  }
  return { levels, outcomes };
}
