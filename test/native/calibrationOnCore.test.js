import { DEFAULT_OUTPUT_CONFIG } from '@/lib/audio/outputConfig';
import { findProbe, LISTEN_SEC } from '@/lib/calibration/findProbe';
import { makeProbe } from '@/lib/calibration/probe';
import { planDelay } from '@/lib/delay';

import { compileHost, HostModule } from '../core/bridge/HostModule';
import { loadAdapter } from '../core/bridge/loadAdapter';

const LATENCIES_MS = [5, 7.49, 12.5, 18, 24.51, 39.3, 60.75, 99.5, 143.2, 200];
const CHOSEN_DELAYS_MS = [25, 50, 73, 75, 100, 150, 200, 250];
const EARBUD_GAIN = 0.2;
const DUPLEX = { mode: 'duplex', useBuiltInMicrophone: false, allowMmap: true };
/** Longer than the echo's fade-in and a change of delay. */
const SETTLING_SEC = 0.6;

let program;
let native;
let engine;

beforeAll(async () => {
  program = await compileHost();
}, 120000);

afterEach(() => engine.close());

function simulatePhone(sampleRate, latencyMs) {
  native = new HostModule(program, sampleRate, latencyMs);
  engine = loadAdapter(native);
}

/** Plays one probe with an earbud at the microphone, and returns the result of `findProbe`. */
async function measureLatencyMs(acousticPath) {
  native.acousticPath = { gain: EARBUD_GAIN, noiseRms: 0.0003, ...acousticPath };
  const { sampleRate } = await engine.open(DUPLEX);
  const startFrame = await engine.play(makeProbe(sampleRate));

  const nextBatch = new Promise((resolve) => engine.onInput(resolve));
  await native.advanceTime(LISTEN_SEC);
  const { samples, firstFrame } = await nextBatch;
  const offset = startFrame - firstFrame;
  const recording = samples.subarray(offset, offset + Math.round(LISTEN_SEC * sampleRate));
  return findProbe(recording, sampleRate);
}

async function openWithHeadphones() {
  native.acousticPath = {};
  await engine.open(DUPLEX);
}

async function measureEchoDelayMs(chosenMs, latency) {
  const { bufferMs } = planDelay(chosenMs, latency);
  engine.setOutputConfig({ ...DEFAULT_OUTPUT_CONFIG, bufferMs });
  await native.advanceTime(SETTLING_SEC);
  return native.measureEchoDelayMs();
}

describe.each([44100, 48000])('at %d Hz', (sampleRate) => {
  const probe = makeProbe(sampleRate);
  const recordedProbeRms = (EARBUD_GAIN * Math.hypot(...probe)) / Math.sqrt(probe.length);

  /** A chosen delay below `latencyMs` is expected at `latencyMs`. */
  async function measureWorstErrorMs(latencyMs, acousticPath) {
    simulatePhone(sampleRate, latencyMs);
    const measuredLatencyMs = await measureLatencyMs(acousticPath);
    expect(measuredLatencyMs).toEqual(expect.any(Number));

    await openWithHeadphones();
    const errorsMs = [];
    for (const chosenMs of CHOSEN_DELAYS_MS) {
      const delayMs = await measureEchoDelayMs(chosenMs, { measuredLatencyMs, userOffsetMs: 0 });
      errorsMs.push(Math.abs(delayMs - Math.max(chosenMs, latencyMs)));
    }
    return Math.max(...errorsMs);
  }

  test.each(LATENCIES_MS)(
    'the calibrated echo is within 1 ms of the chosen delay on a %d ms round trip',
    async (latencyMs) => {
      expect(await measureWorstErrorMs(latencyMs)).toBeLessThanOrEqual(1);
    },
  );

  describe.each([
    ['at 0 dB signal to noise', { noiseRms: recordedProbeRms }],
    ['inverted', { gain: -EARBUD_GAIN }],
    ['band-limited', { bandLimited: true }],
    ['with reflections', { roomEcho: 0.6 }],
    [
      'noisy, inverted, band-limited and with reflections',
      { noiseRms: recordedProbeRms, gain: -EARBUD_GAIN, bandLimited: true, roomEcho: 0.6 },
    ],
  ])('when the probe is recorded %s', (_, acousticPath) => {
    test.each([5, 41.6, 200])(
      'the calibrated echo is within 1 ms of the chosen delay on a %d ms round trip',
      async (latencyMs) => {
        expect(await measureWorstErrorMs(latencyMs, acousticPath)).toBeLessThanOrEqual(1);
      },
    );
  });

  test('the uncalibrated echo is late by the round trip beyond the assumed 20 ms', async () => {
    simulatePhone(sampleRate, 49);
    await openWithHeadphones();

    expect(await measureEchoDelayMs(75)).toBeCloseTo(75 + 29, 1);
  });

  test('the probe is missing while the earbud is away from the microphone', async () => {
    simulatePhone(sampleRate, 18);

    expect(await measureLatencyMs({ gain: 0 })).toBe('missing');
  });
});
