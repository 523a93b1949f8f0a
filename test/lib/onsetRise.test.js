import { judgeRise, WINDOW_FRAMES } from '@/lib/onset/rise';
import { FRAME_MS } from '@/lib/onset/units';

import {
  createBreath,
  createFan,
  createGentleVoice,
  createSuddenVoice,
  createVowel,
  createWhiteNoise,
  getVerdicts,
  mixInRoom,
  runDetector,
} from './onsetSounds';

function judgeRamp(riseMs, { pitchHz = 130, rate, stage } = {}) {
  const ramp = createGentleVoice(250, { source: createVowel(pitchHz), durationMs: 500, riseMs });
  const { outcomes } = runDetector(mixInRoom(750, [ramp], rate), { rate, stage });
  expect(outcomes).toHaveLength(1);
  return outcomes[0];
}

describe('the rise time', () => {
  test.each([16000, 44100, 48000])('is measured within 10 ms at %i Hz', (rate) => {
    for (const pitchHz of [85, 140, 250]) {
      for (const riseMs of [60, 110, 130, 200]) {
        const attempt = judgeRamp(riseMs, { pitchHz, rate });
        expect(Math.abs(attempt.riseMs - riseMs)).toBeLessThanOrEqual(10);
        expect(attempt.verdict).toBe(riseMs >= 120 ? 'gentle' : 'sudden');
      }
    }
  });

  test.each([8000, 11025, 22050, 24000, 96000])('holds at the unusual rate of %i Hz', (rate) => {
    for (const stage of ['breath', 'word']) {
      expect(Math.abs(judgeRamp(150, { rate, stage }).riseMs - 150)).toBeLessThanOrEqual(10);
    }
  });

  test.each([
    [119.6, 119, 'sudden'],
    [120.1, 120, 'gentle'],
  ])('of %d ms reads %i and is %s', (exactMs, riseMs, verdict) => {
    const envelope = (frame) => Math.max(0, Math.min(1, (0.8 * frame * FRAME_MS) / exactMs));
    expect(judgeRise(envelope, 0, WINDOW_FRAMES)).toMatchObject({ riseMs, verdict });
  });

  test('is unaffected by a fan 22 dB under the voice', () => {
    const sounds = [createFan(0, { db: -42 }), createGentleVoice(600), createSuddenVoice(2800)];
    expect(getVerdicts(mixInRoom(3600, sounds))).toEqual(['gentle', 'sudden']);
  });

  test('excludes a lip click before the word', () => {
    const click = { source: createWhiteNoise(2), db: -15, atMs: 400, durationMs: 20 };
    expect(getVerdicts(mixInRoom(2200, [click, createSuddenVoice(600)]))).toEqual(['sudden']);
  });

  test('includes a long "h" before the voice, up to 400 ms', () => {
    const sounds = [createBreath(400, { db: -30, durationMs: 1000 }), createGentleVoice(1200)];
    const { outcomes } = runDetector(mixInRoom(2800, sounds));
    expect(outcomes).toMatchObject([{ verdict: 'gentle', riseMs: 400 }]);
    expect(outcomes[0].riseStart).toBeGreaterThan(0);
    expect(outcomes[0].riseEnd).toBeLessThanOrEqual(1);
  });
});

test('a hard first syllable is sudden although a louder one follows', () => {
  const first = createSuddenVoice(400, { db: -24, durationMs: 180, riseMs: 50 });
  expect(getVerdicts(mixInRoom(2000, [first, createSuddenVoice(630)]))).toEqual(['sudden']);
});

test('an abrupt start is sudden although it swells afterwards', () => {
  const swell = createGentleVoice(500, { db: -28, durationMs: 500 });
  expect(getVerdicts(mixInRoom(2000, [createSuddenVoice(400), swell]))).toEqual(['sudden']);
});

test('a gentle start is gentle although a stop consonant interrupts its rise', () => {
  const first = createGentleVoice(400, { db: -28, durationMs: 200, riseMs: 140 });
  expect(getVerdicts(mixInRoom(2000, [first, createSuddenVoice(660)]))).toEqual(['gentle']);
});

test.each(['breath', 'word'])('a voice is judged within 100 ms of its window (%s)', (stage) => {
  for (const riseMs of [10, 120, 300, 800]) {
    const samples = mixInRoom(1200, [createGentleVoice(400, { riseMs })]);
    expect(runDetector(samples, { stage }).outcomes[0].atMs).toBeLessThanOrEqual(400 + 400 + 100);
  }
});

test.each([60, 240])('an attempt has a 500 ms curve that marks its %i ms rise', (rampMs) => {
  const { curve, riseStart, riseEnd, riseMs } = judgeRamp(rampMs);
  const getHeight = (position) => curve[Math.round(position * (curve.length - 1))];
  expect(curve).toHaveLength(101);
  expect(curve[0]).toBeLessThan(0.02);
  expect(Math.max(...curve)).toBeCloseTo(1);
  expect(getHeight(riseStart)).toBeCloseTo(0.1, 1);
  expect(getHeight(riseEnd)).toBeCloseTo(0.9, 1);
  expect(Math.floor((riseEnd - riseStart) * 500)).toBe(riseMs);
});
