import * as fc from 'fast-check';

import { OnsetDetector } from '@/lib/onset/OnsetDetector';

import {
  createFan,
  createGentleVoice,
  createSuddenVoice,
  getVerdicts,
  mixInRoom,
  mixSounds,
  msToSamples,
  runDetector,
} from './onsetSounds';

const clipSamples = (samples) => samples.map((sample) => Math.max(-1, Math.min(1, sample)));
const fillRange = (samples, value, fromMs, toMs) =>
  samples.fill(value, msToSamples(fromMs), msToSamples(toMs));

describe.each(['breath', 'word'])('in the %s stage', (stage) => {
  test('digital silence gets no verdict', () => {
    expect(getVerdicts(mixSounds(2000, []), { stage })).toEqual([]);
  });

  test.each([-3, 0, 3])('a clipped voice at %i dBFS is judged correctly', (db) => {
    const sounds = [
      createGentleVoice(400, { db, riseMs: 150 }),
      createSuddenVoice(2600, { db, riseMs: 80 }),
    ];
    expect(getVerdicts(clipSamples(mixInRoom(3400, sounds)), { stage })).toEqual([
      'gentle',
      'sudden',
    ]);
  });

  test('an utterance that overloads the microphone is reported as loud, once', () => {
    const sounds = [createGentleVoice(400, { db: 20 }), createSuddenVoice(1800, { db: 20 })];
    expect(getVerdicts(clipSamples(mixInRoom(3200, sounds)), { stage })).toEqual(['loud']);
  });

  test.each([0, NaN, Infinity])('a run of %d does not affect the next attempt', (value) => {
    const samples = mixInRoom(3800, [createFan(0), createGentleVoice(3000)]);
    expect(getVerdicts(fillRange(samples, value, 500, 1500), { stage })).toEqual(['gentle']);
  });

  test('start-up zeros do not affect the first attempt', () => {
    const samples = mixInRoom(2500, [createFan(0), createSuddenVoice(1000)]);
    expect(getVerdicts(fillRange(samples, 0, 0, 400), { stage })).toEqual(['sudden']);
  });

  test.each([
    ['is lost during the rise', 640, 2500],
    ['drops out briefly during the rise', 620, 680],
    ['resumes during the voice', 300, 1000],
  ])('an attempt gets no verdict if the input %s', (_, fromMs, toMs) => {
    const samples = mixInRoom(4000, [
      createGentleVoice(500, { durationMs: 1200 }),
      createGentleVoice(3200),
    ]);
    expect(getVerdicts(fillRange(samples, 0, fromMs, toMs), { stage })).toEqual(['gentle']);
  });

  test('the next word gets no verdict when the input resumes during a sentence', () => {
    const samples = mixInRoom(2600, [createGentleVoice(500, { db: -26 }), createSuddenVoice(1200)]);
    expect(getVerdicts(fillRange(samples, 0, 300, 950), { stage })).toEqual([]);
  });

  test('attempts are judged through a headset that sends zeros between them', () => {
    const sounds = [createGentleVoice(400), createSuddenVoice(2600, { riseMs: 30 })];
    expect(getVerdicts(mixSounds(3400, sounds), { stage })).toEqual(['gentle', 'sudden']);
  });
});

test('start-up zeros do not become the noise floor', () => {
  const { levels } = runDetector(fillRange(mixInRoom(2000, []), 0, 0, 400));
  expect(Math.max(...levels.slice(800 / 20))).toBe(0);
});

test('the result does not depend on the block sizes of the input', () => {
  const rate = 44100;
  const sounds = [createGentleVoice(300, { durationMs: 450 }), createSuddenVoice(2300)];
  const samples = mixInRoom(2900, sounds, rate).fill(0, 0, 500);
  const pushInBlocks = (sizes) => {
    const detector = new OnsetDetector('word', rate);
    const results = [];
    for (let from = 0; from < samples.length;) {
      const to = from + sizes[results.length % sizes.length];
      results.push(detector.push(samples.subarray(from, to)));
      from = to;
    }
    return {
      levels: results.flatMap(({ levels }) => levels),
      outcomes: results.flatMap(({ outcomes }) => outcomes),
    };
  };
  const expected = pushInBlocks([samples.length]);
  expect(expected.outcomes).toHaveLength(2);

  const size = fc.oneof(fc.integer({ min: 1, max: 8 }), fc.integer({ min: 9, max: 9000 }));
  fc.assert(
    fc.property(fc.array(size, { minLength: 1 }), (sizes) => {
      expect(pushInBlocks([0, ...sizes])).toEqual(expected);
    }),
    { seed: 1, numRuns: 10 },
  );
});
