import { makeProbe } from '@/lib/calibration/probe';
import { planDelay } from '@/lib/delay';
import { measureRoundTrip } from '@/services/measureRoundTrip';

import { compileHost, HostModule } from '../core/bridge/HostModule';
import { loadAdapter } from '../core/bridge/loadAdapter';

const LATENCIES_MS = [5, 7.49, 12.5, 18, 24.51, 39.3, 60.75, 99.5, 143.2, 200];
const CHOICES_MS = [25, 50, 73, 75, 100, 150, 200, 250];
const EARBUD_GAIN = 0.2;

let program;

beforeAll(async () => {
  program = await compileHost();
}, 120000);

function simulatePhone(sampleRate, latencyMs) {
  const native = new HostModule(program, sampleRate, latencyMs);
  const engine = loadAdapter(native);
  return {
    calibrate(air) {
      native.air = { gain: EARBUD_GAIN, noiseRms: 0.0003, ...air };
      return measureRoundTrip(engine, { signal: new AbortController().signal, onReading() {} });
    },

    /** With the headphones in, tries each choice in turn while the engine runs. */
    async hearChoices(profile) {
      native.air = {};
      await engine.open('duplex');
      const results = [];
      for (const chosenMs of CHOICES_MS) {
        engine.setEcho({ bufferMs: planDelay(chosenMs, profile).bufferMs, gainDb: 0 });
        results.push({ chosenMs, heardMs: await native.heardDelayMs() });
      }
      await engine.close();
      return results;
    },
  };
}

describe.each([44100, 48000])('at %d Hz', (sampleRate) => {
  const probe = makeProbe(sampleRate);
  const heardProbeRms = (EARBUD_GAIN * Math.hypot(...probe)) / Math.sqrt(probe.length);

  /** A choice under the device's floor should be heard at the floor. */
  async function worstErrorMs(latencyMs, air) {
    const phone = simulatePhone(sampleRate, latencyMs);
    const result = await phone.calibrate(air);
    expect(result).toMatchObject({ measured: true });
    const heard = await phone.hearChoices({ measuredLatencyMs: result.latencyMs, userOffsetMs: 0 });
    return Math.max(
      ...heard.map(({ chosenMs, heardMs }) => Math.abs(heardMs - Math.max(chosenMs, latencyMs))),
    );
  }

  test.each(LATENCIES_MS)(
    'heard and chosen delay agree within 1 ms on a %d ms round trip',
    async (latencyMs) => {
      expect(await worstErrorMs(latencyMs)).toBeLessThanOrEqual(1);
    },
  );

  describe.each([
    ['at 0 dB signal to noise', { noiseRms: heardProbeRms }],
    ['inverted', { gain: -EARBUD_GAIN }],
    ['band-limited', { bandLimited: true }],
    ['with a room echo', { roomEcho: 0.6 }],
    [
      'with all four at once',
      { noiseRms: heardProbeRms, gain: -EARBUD_GAIN, bandLimited: true, roomEcho: 0.6 },
    ],
  ])('with the probe heard %s', (_, air) => {
    test.each([5, 41.6, 200])('they still agree on a %d ms round trip', async (latencyMs) => {
      expect(await worstErrorMs(latencyMs, air)).toBeLessThanOrEqual(1);
    });
  });

  test('without calibration a slow phone is heard late', async () => {
    const heard = await simulatePhone(sampleRate, 49).hearChoices();

    expect(heard).toContainEqual({ chosenMs: 75, heardMs: expect.closeTo(104, 1) });
  });

  test('nothing is measured while the earbud is away from the microphone', async () => {
    const result = await simulatePhone(sampleRate, 18).calibrate({ gain: 0 });

    expect(result).toEqual({ measured: false, cause: 'missing' });
  });
});
