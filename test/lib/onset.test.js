import * as fc from 'fast-check';

import { OnsetDetector } from '@/lib/onset/OnsetDetector';
import { findPeak, findRise, judgeRise } from '@/lib/onset/rise';
import { FRAME_MS } from '@/lib/onset/units';

import { clip, fan, hiss, listen, mix, samplesIn, vowel } from './onsetSounds';

const RATE = 8000;
const ROOM = { source: hiss(1), db: -65 };
const BOTH_KINDS = ['breath', 'word'];

const voice = (atMs, riseMs, rest) => ({
  source: vowel(130),
  db: -20,
  forMs: 600,
  atMs,
  riseMs,
  ...rest,
});
const gentle = (atMs, rest) => voice(atMs, 200, rest);
const sudden = (atMs, rest) => voice(atMs, 10, rest);
const inRoom = (totalMs, ...sounds) => mix(totalMs, RATE, [ROOM, ...sounds]);
const overwrite = (samples, value, fromMs, toMs) =>
  samples.fill(value, samplesIn(fromMs, RATE), samplesIn(toMs, RATE));
const verdicts = (samples, stage = 'word', holdOffs) =>
  listen(samples, RATE, stage, holdOffs).outcomes.map(({ verdict }) => verdict);

function readRamp(riseMs, pitchHz, rate, stage) {
  const ramp = voice(250, riseMs, { source: vowel(pitchHz), forMs: 500 });
  const { outcomes } = listen(mix(750, rate, [ROOM, ramp]), rate, stage);
  expect(outcomes).toHaveLength(1);
  return outcomes[0];
}

describe('the rise time', () => {
  test.each([16000, 44100, 48000])('is read within 10 ms at %i Hz', (rate) => {
    for (const pitchHz of [85, 140, 250]) {
      for (const riseMs of [60, 110, 130, 200]) {
        const attempt = readRamp(riseMs, pitchHz, rate, 'vowel');
        expect(Math.abs(attempt.riseMs - riseMs)).toBeLessThanOrEqual(10);
        expect(attempt.verdict).toBe(riseMs >= 120 ? 'gentle' : 'sudden');
      }
    }
  });

  test.each([8000, 11025, 22050, 24000, 96000])('holds at the unusual rate of %i Hz', (rate) => {
    for (const stage of BOTH_KINDS) {
      expect(Math.abs(readRamp(150, 120, rate, stage).riseMs - 150)).toBeLessThanOrEqual(10);
    }
  });

  test.each([
    [119.6, 119, 'sudden'],
    [120.1, 120, 'gentle'],
  ])('of %d ms reads %i and is %s', (exactMs, riseMs, verdict) => {
    const envelope = (frame) => Math.max(0, Math.min(1, (0.8 * frame * FRAME_MS) / exactMs));
    const peak = findPeak(envelope, 0);
    const rise = findRise(envelope, 0, peak);
    expect(judgeRise(envelope, 0, peak, rise)).toMatchObject({ riseMs, verdict });
  });

  test('is not bent by a fan 22 dB under the voice', () => {
    const samples = inRoom(3200, { source: fan(2), db: -42 }, gentle(600), sudden(2400));
    expect(verdicts(samples)).toEqual(['gentle', 'sudden']);
  });

  test('leaves out a lip click before the word', () => {
    const click = { source: hiss(2), db: -15, atMs: 400, forMs: 20 };
    expect(verdicts(inRoom(2200, click, sudden(600)))).toEqual(['sudden']);
  });

  test('takes in a long "h" before the voice, up to 400 ms', () => {
    const breath = gentle(400, { source: hiss(2), db: -30, forMs: 1000 });
    const { outcomes } = listen(inRoom(2800, breath, gentle(1200)), RATE, 'vowel');
    expect(outcomes).toMatchObject([{ verdict: 'gentle', riseMs: 400 }]);
    expect(outcomes[0].riseStart).toBeGreaterThan(0);
    expect(outcomes[0].riseEnd).toBeLessThanOrEqual(1);
  });
});

describe('an attempt', () => {
  test('is gentle for a soft sigh, then sudden for a hard "ba", in the first stage', () => {
    const sigh = voice(400, 250, { source: hiss(2), db: -35 });
    const samples = inRoom(2800, sigh, sudden(2000, { forMs: 250 }));
    expect(verdicts(samples, 'breath')).toEqual(['gentle', 'sudden']);
  });

  test.each(BOTH_KINDS)('is judged within 200 ms of its 400 ms closing (%s)', (stage) => {
    for (const riseMs of [10, 120, 300, 800]) {
      const [attempt] = listen(inRoom(1200, voice(400, riseMs)), RATE, stage).outcomes;
      expect(attempt.atMs).toBeLessThanOrEqual(400 + 400 + 200);
    }
  });

  test.each([60, 240])('has a 500 ms curve with its rise of %i ms marked', (trueRiseMs) => {
    const { curve, riseStart, riseEnd, riseMs } = readRamp(trueRiseMs, 130, RATE, 'word');
    const heightAt = (share) => curve[Math.round(share * (curve.length - 1))];
    expect(curve).toHaveLength(101);
    expect(curve[0]).toBeLessThan(0.02);
    expect(Math.max(...curve)).toBeCloseTo(1);
    expect(heightAt(riseStart)).toBeCloseTo(0.1, 1);
    expect(heightAt(riseEnd)).toBeCloseTo(0.9, 1);
    expect(Math.floor((riseEnd - riseStart) * 500)).toBe(riseMs);
  });

  test('is judged once, on the word, after repetitions', () => {
    const fragments = [400, 650, 900].map((atMs) => sudden(atMs, { forMs: 45 }));
    expect(verdicts(inRoom(2800, ...fragments, gentle(1200)))).toEqual(['gentle']);
  });

  test('takes in a pause in a sentence that would part two words', () => {
    const samples = inRoom(2600, gentle(400), sudden(1850));
    expect(verdicts(samples, 'sentence')).toEqual(['gentle']);
    expect(verdicts(samples, 'word')).toEqual(['gentle', 'sudden']);
  });

  test('counts once however long the vowel is held', () => {
    expect(verdicts(inRoom(9000, gentle(400, { forMs: 7000 })))).toEqual(['gentle']);
  });

  test('that starts like a machine counts once it has ended like a breath', () => {
    const puff = sudden(400, { source: hiss(2) });
    expect(verdicts(inRoom(2200, puff), 'breath')).toEqual(['sudden']);
  });

  test('is not found in the ringing after a knock', () => {
    const knock = { source: hiss(2), db: -10, atMs: 400, forMs: 30 };
    const ringing = sudden(400, { db: -35, forMs: 300 });
    expect(verdicts(inRoom(2000, knock, ringing), 'breath')).toEqual([]);
  });
});

describe('input that is not counted', () => {
  test('a faint voice is quiet, once an utterance', () => {
    const faint = (atMs) => gentle(atMs, { db: -57, forMs: 2600 });
    expect(verdicts(inRoom(7500, faint(400), faint(4000)))).toEqual(['quiet', 'quiet']);
  });

  test('a voice in a loud room is noisy', () => {
    expect(verdicts(inRoom(2200, { source: fan(2), db: -30 }, gentle(500)))).toEqual(['noisy']);
  });

  test('a whisper is quiet where voice is asked for, and is not interrupted', () => {
    const whisper = gentle(400, { source: hiss(2), forMs: 2000 });
    const { outcomes } = listen(inRoom(3500, whisper), RATE, 'word');
    expect(outcomes).toMatchObject([{ verdict: 'quiet' }]);
    expect(outcomes[0].atMs).toBeGreaterThan(2400);
  });

  test('a faint sound is forgotten when a real attempt follows', () => {
    const murmur = sudden(400, { db: -57, forMs: 300 });
    expect(verdicts(inRoom(3000, murmur, gentle(1300)))).toEqual(['gentle']);
  });

  test('a faint hard start does not become gentle by swelling', () => {
    const start = sudden(400, { db: -57, forMs: 1400 });
    const swell = gentle(900, { db: -50, forMs: 900 });
    expect(verdicts(inRoom(3000, start, swell))).toEqual(['quiet']);
  });
});

describe.each(BOTH_KINDS)('no false verdict in the %s stage', (stage) => {
  test('from silence', () => {
    expect(verdicts(mix(2000, RATE, []), stage)).toEqual([]);
  });

  test.each([
    ['hiss', hiss(2)],
    ['rumble', fan(2)],
    ['hum', vowel(100)],
  ])('from a steady %s', (_, source) => {
    expect(verdicts(inRoom(3000, { source, db: -30 }), stage)).toEqual([]);
  });

  test('from a fan that is switched on, and a voice is heard over it later', () => {
    const samples = inRoom(
      10000,
      { source: fan(3), db: -40, atMs: 500 },
      gentle(9000, { db: -15 }),
    );
    expect(verdicts(samples, stage)).toEqual(['gentle']);
  });

  test('from a fan that starts during an utterance', () => {
    const rumble = { source: fan(3), db: -35, atMs: 900 };
    const samples = inRoom(8200, sudden(400, { db: -30 }), rumble, gentle(7400, { db: -12 }));
    expect(verdicts(samples, stage)).toEqual(['sudden', 'gentle']);
  });

  test.each([-3, 0, 3])('from clipping, with the voice at %i dBFS', (db) => {
    const samples = clip(inRoom(2800, voice(400, 150, { db }), voice(2000, 80, { db })));
    expect(verdicts(samples, stage)).toEqual(['gentle', 'sudden']);
  });

  test('from clipping too heavy to see through', () => {
    expect(verdicts(clip(inRoom(2200, gentle(400, { db: 20 }))), stage)).toEqual(['loud']);
  });

  test.each([0, NaN, Infinity])('from a run of %d, and a voice is heard after it', (value) => {
    const samples = inRoom(3800, { source: fan(2), db: -45 }, gentle(3000));
    expect(verdicts(overwrite(samples, value, 500, 1500), stage)).toEqual(['gentle']);
  });

  test("from the microphone's start-up zeros", () => {
    const samples = inRoom(2500, { source: fan(2), db: -45 }, sudden(1000));
    expect(verdicts(overwrite(samples, 0, 0, 400), stage)).toEqual(['sudden']);
  });

  test.each([
    ['is lost during the rise', 640, 2500],
    ['drops out briefly during the rise', 620, 680],
    ['comes back in mid-voice', 300, 1000],
  ])('from a microphone that %s', (_, fromMs, toMs) => {
    const samples = inRoom(4000, gentle(500, { forMs: 1200 }), gentle(3200));
    expect(verdicts(overwrite(samples, 0, fromMs, toMs), stage)).toEqual(['gentle']);
  });

  test('from the next word, when the microphone comes back in mid-sentence', () => {
    const samples = inRoom(2600, gentle(500, { db: -26 }), sudden(1200));
    expect(verdicts(overwrite(samples, 0, 300, 950), stage)).toEqual([]);
  });

  test('from a headset that sends zeros between utterances', () => {
    const samples = mix(2800, RATE, [gentle(400), voice(2000, 30, { forMs: 300 })]);
    expect(verdicts(samples, stage)).toEqual(['gentle', 'sudden']);
  });
});

describe('a hold-off', () => {
  test('hides a sound from the verdict and the meter, and the next is judged', () => {
    const samples = inRoom(2200, sudden(500, { forMs: 400 }), gentle(1400));
    const { outcomes, levels } = listen(samples, RATE, 'word', { 450: 800 });
    expect(outcomes).toMatchObject([{ verdict: 'gentle' }]);
    expect(Math.max(...levels.slice(0, 1300 / 20))).toBe(0);
  });

  test.each([
    ['a word', 400],
    ['a gap between words', 700],
  ])('that ends in %s leaves the rest of that speech alone', (_, forMs) => {
    const samples = inRoom(3600, sudden(500), sudden(1250), gentle(2800));
    expect(verdicts(samples, 'word', { 450: forMs })).toEqual(['gentle']);
  });

  test('keeps the floor through a long announcement', () => {
    const samples = inRoom(7000, sudden(500, { forMs: 6500, db: -35 }));
    const { levels } = listen(samples, RATE, 'word', { 450: 6000 });
    expect(levels[6600 / 20]).toBeGreaterThan(0.2);
  });

  test('is not cut short by a shorter one', () => {
    expect(verdicts(inRoom(2200, sudden(1000)), 'word', { 300: 1500, 400: 50 })).toEqual([]);
  });
});

describe('the live levels', () => {
  const levelsOf = (sound) => listen(inRoom(1000, sound), RATE, 'word').levels;
  const steepestStep = (levels) =>
    Math.max(...levels.slice(1).map((level, i) => level - levels[i]));

  test.each([8000, 22050, 44100])('come one for each 20 ms at %i Hz', (rate) => {
    expect(listen(mix(2010, rate, []), rate, 'word').levels).toEqual(Array(100).fill(0));
  });

  test('rest at 0 in the room, rise clearly with a voice and stop at 1', () => {
    const levels = levelsOf(gentle(400));
    expect(Math.max(...levels.slice(0, 20))).toBe(0);
    expect(Math.max(...levels)).toBeGreaterThan(0.5);
    expect(Math.max(...levelsOf(gentle(400, { db: -8 })))).toBe(1);
  });

  test('climb more slowly for a gentle start', () => {
    expect(steepestStep(levelsOf(gentle(400)))).toBeLessThan(
      steepestStep(levelsOf(sudden(400))) / 2,
    );
  });

  test('grow to suit a soft voice', () => {
    const samples = inRoom(2800, gentle(400, { db: -40 }), gentle(2000, { db: -40 }));
    const { levels } = listen(samples, RATE, 'word');
    expect(Math.max(...levels.slice(100))).toBeGreaterThan(1.5 * Math.max(...levels.slice(0, 100)));
  });
});

test('the result does not depend on how the input is cut into blocks', () => {
  const rate = 44100;
  const samples = mix(2100, rate, [
    ROOM,
    gentle(300, { forMs: 450 }),
    sudden(1600, { forMs: 300 }),
  ]);
  samples.fill(0, 0, 500);
  const hearInBlocks = (sizes) => {
    const detector = new OnsetDetector('word', rate);
    const heard = [];
    for (let from = 0; from < samples.length;) {
      const to = from + sizes[heard.length % sizes.length];
      heard.push(detector.push(samples.subarray(from, to)));
      from = to;
    }
    return { levels: heard.flatMap((h) => h.levels), outcomes: heard.flatMap((h) => h.outcomes) };
  };
  const whole = hearInBlocks([samples.length]);
  expect(whole.outcomes).toHaveLength(2);

  const size = fc.oneof(fc.integer({ min: 1, max: 8 }), fc.integer({ min: 9, max: 9000 }));
  fc.assert(
    fc.property(fc.array(size, { minLength: 1 }), (sizes) => {
      expect(hearInBlocks([0, ...sizes])).toEqual(whole);
    }),
    { seed: 1, numRuns: 15 },
  );
});
