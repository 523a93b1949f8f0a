import * as fc from 'fast-check';

import { findProbe, LISTEN_SEC } from '@/lib/calibration/findProbe';
import { makeProbe } from '@/lib/calibration/probe';

import { seededRandom } from '../../dev/audio/seededRandom';
import { falseFinds, mix, resonate, ROOM_NAMES } from '../support/rooms';

const delayed = (signal, rate, ms, gain) => {
  const frames = Math.round((ms * rate) / 1000);
  return new Float32Array(Math.round(LISTEN_SEC * rate)).map(
    (_, at) => gain * (signal[at - frames] ?? 0),
  );
};

function withNoise(heard, rate, snrDb, seed) {
  const random = seededRandom(seed);
  const probeRms = Math.hypot(...heard.filter(Boolean)) / Math.sqrt(makeProbe(rate).length);
  const span = Math.sqrt(12) * probeRms * 10 ** (-snrDb / 20);
  return heard.map((sample) => sample + span * (random() - 0.5));
}

const PATHS = {
  'at 0 dB signal to noise': (heard, rate, seed) => withNoise(heard, rate, 0, seed),
  inverted: (heard) => heard.map((sample) => -sample),
  'through a ringing earbud': (heard, rate) => resonate(heard, rate, 3000, 0.3),
  clipped: (heard) => heard.map((sample) => Math.max(-1, Math.min(1, sample * 100))),
  'with a room echo': (heard, rate) =>
    mix(
      heard,
      delayed(heard, rate, 3, 0.6),
      delayed(heard, rate, 11, 0.5),
      delayed(heard, rate, 29, 0.4),
    ),
};

test.each(Object.keys(PATHS))('finds the probe within half a millisecond %s', (name) => {
  const latencies = fc.integer({ min: 50, max: 4900 }).map((tenths) => tenths / 10);
  const property = fc.property(
    fc.constantFrom(16000, 44100, 48000),
    latencies,
    fc.nat(),
    (rate, ms, seed) => {
      const heard = PATHS[name](delayed(makeProbe(rate), rate, ms, 0.2), rate, seed);
      expect(Math.abs(findProbe(heard, rate) - ms)).toBeLessThan(0.5);
    },
  );
  fc.assert(property, { seed: 11, numRuns: 20 });
});

test('a probe sinking under noise is called weak or missing, never misplaced', () => {
  const clean = delayed(makeProbe(48000), 48000, 40, 0.05);
  const results = Array.from({ length: 60 }, (_, step) =>
    findProbe(withNoise(clean, 48000, -10 - step / 4, step), 48000),
  );
  const kinds = results.map((result) => (typeof result === 'number' ? Math.round(result) : result));
  expect(new Set(kinds)).toEqual(new Set([40, 'weak', 'missing']));
});

test.each(ROOM_NAMES)('refuses %s with no probe', (name) => {
  expect(falseFinds(name, 20)).toEqual([]);
});
