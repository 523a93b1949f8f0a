import { seededRandom } from '../../dev/audio/seededRandom';
import { OnsetDetector } from '../../src/lib/onset/OnsetDetector';

const DEFAULT_RATE = 8000;
const BLOCK_MS = 10;
const FADE_OUT_MS = 30;
const CYCLE_LENGTH = 2048;

export const dbToAmplitude = (db) => 10 ** (db / 20);
export const msToSamples = (ms, rate = DEFAULT_RATE) => Math.round((ms * rate) / 1000);

export function generateSamples(length, getSample) {
  const samples = new Float32Array(length);
  for (let i = 0; i < length; i++) samples[i] = getSample(i);
  return samples;
}

export const getRms = (samples) =>
  Math.sqrt(samples.reduce((sum, sample) => sum + sample * sample, 0) / samples.length);

function normalizeRms(samples) {
  const rms = getRms(samples);
  return samples.map((sample) => sample / rms);
}

const VOWEL_CYCLE = normalizeRms(
  generateSamples(CYCLE_LENGTH, (index) =>
    [1, 0.7, 0.6, 0.8, 0.5, 0.3, 0.2, 0.1].reduce(
      (sum, weight, k) =>
        sum + weight * Math.sin((2 * Math.PI * (k + 1) * index) / CYCLE_LENGTH + k),
      0,
    ),
  ),
);

// A source takes a length and a sample rate, and returns samples with an RMS of 1.

export const createVowel = (pitchHz) => (length, rate) =>
  generateSamples(length, (i) => VOWEL_CYCLE[((((i * pitchHz) / rate) % 1) * CYCLE_LENGTH) | 0]);

export const createWhiteNoise = (seed) => (length) => {
  const random = seededRandom(seed);
  return normalizeRms(generateSamples(length, () => random() - 0.5));
};

/** White noise through a first-order low-pass filter at 200 Hz. */
export const createFanNoise = (seed) => (length, rate) => {
  const coefficient = 1 - Math.exp((-2 * Math.PI * 200) / rate);
  const white = createWhiteNoise(seed)(length);
  let filtered = 0;
  return normalizeRms(white.map((sample) => (filtered += coefficient * (sample - filtered))));
};

// A sound is `{ source, db, atMs, durationMs, riseMs }`, with a linear rise timed from 10% to 90%.

const defineSound = (defaults) => (atMs, overrides) => ({ ...defaults, atMs, ...overrides });
const VOICE = { source: createVowel(130), db: -20, durationMs: 600 };

export const createGentleVoice = defineSound({ ...VOICE, riseMs: 200 });
export const createSuddenVoice = defineSound({ ...VOICE, riseMs: 10 });
export const createBreath = defineSound({
  source: createWhiteNoise(2),
  db: -36,
  durationMs: 700,
  riseMs: 250,
});
export const createTap = defineSound({ source: createFanNoise(4), db: -15, durationMs: 30 });
export const createFan = defineSound({ source: createFanNoise(3), db: -45 });

export function mixSounds(totalMs, sounds, rate = DEFAULT_RATE) {
  const { min } = Math;
  const mixed = new Float32Array(msToSamples(totalMs, rate));
  for (const { source, db, atMs = 0, durationMs = totalMs - atMs, riseMs = 0 } of sounds) {
    const samples = source(msToSamples(durationMs, rate), rate);
    const start = msToSamples(atMs, rate);
    const fadeIn = msToSamples(riseMs / 0.8, rate);
    const fadeOut = msToSamples(FADE_OUT_MS, rate);
    const gain = dbToAmplitude(db);
    samples.forEach((sample, i) => {
      mixed[start + i] += gain * sample * min(1, (i + 1) / fadeIn, (samples.length - i) / fadeOut);
    });
  }
  return mixed;
}

export const mixInRoom = (totalMs, sounds, rate) =>
  mixSounds(totalMs, [{ source: createWhiteNoise(1), db: -65 }, ...sounds], rate);

export function applyGain(samples, db) {
  const gain = dbToAmplitude(db);
  return samples.map((sample) => sample * gain);
}

/** Feeds `samples` to a new detector. `actions` maps a time in ms to a callback that receives it. */
export function runDetector(samples, { stage = 'word', rate = DEFAULT_RATE, actions = {} } = {}) {
  const detector = new OnsetDetector(stage, rate);
  const levels = [];
  const outcomes = [];
  const readiness = [];
  for (let ms = 0; msToSamples(ms, rate) < samples.length; ms += BLOCK_MS) {
    actions[ms]?.(detector);
    readiness.push(detector.isReady);
    const atMs = ms + BLOCK_MS;
    const result = detector.push(samples.subarray(msToSamples(ms, rate), msToSamples(atMs, rate)));
    levels.push(...result.levels);
    outcomes.push(...result.outcomes.map((outcome) => ({ ...outcome, atMs })));
  }
  return { levels, outcomes, isReadyAt: (ms) => readiness[ms / BLOCK_MS] };
}

export const getVerdicts = (samples, options) =>
  runDetector(samples, options).outcomes.map(({ verdict }) => verdict);
