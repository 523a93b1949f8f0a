import { voiceAt } from '../../dev/audio/voices';
import {
  createBreath,
  createSuddenVoice,
  generateSamples,
  mixInRoom,
  runDetector,
} from './onsetSounds';

const stage = 'breath';

const getOutcomes = (totalMs, sounds) =>
  runDetector(mixInRoom(totalMs, sounds), { stage }).outcomes;

test('a sigh, a rest of 1.5 s and a hard "ba" count as one gentle and one sudden attempt', () => {
  const rate = 16000;
  const samples = generateSamples(
    5 * rate,
    (i) => voiceAt('sigh', i / rate - 0.5) + voiceAt('ba', i / rate - 3.1),
  );
  const { outcomes } = runDetector(samples, { stage, rate });
  expect(outcomes).toMatchObject([{ verdict: 'gentle' }, { verdict: 'sudden' }]);
  expect(outcomes[1]).not.toHaveProperty('replacesPrevious');
});

test('a gentle breath is reported while it is still sounding', () => {
  const outcomes = getOutcomes(3500, [createBreath(400, { durationMs: 2000 })]);
  expect(outcomes).toMatchObject([{ verdict: 'gentle' }]);
  expect(outcomes[0].atMs).toBeLessThanOrEqual(1000);
});

test('a hard "ba" replaces the verdict of the inhalation before it', () => {
  expect(getOutcomes(3000, [createBreath(400), createSuddenVoice(1400)])).toMatchObject([
    { verdict: 'gentle' },
    { verdict: 'sudden', replacesPrevious: true },
  ]);
});

test("an inhalation gets no verdict once the user's level is known", () => {
  const sounds = [createSuddenVoice(400), createBreath(3000), createSuddenVoice(4000)];
  const outcomes = getOutcomes(5500, sounds);
  expect(outcomes).toMatchObject([{ verdict: 'sudden' }, { verdict: 'sudden' }]);
  expect(outcomes[1]).not.toHaveProperty('replacesPrevious');
});

test('a breath keeps its verdict when "ba" follows a rest of 1.5 s', () => {
  const outcomes = getOutcomes(3500, [createBreath(400), createSuddenVoice(2600)]);
  expect(outcomes).toMatchObject([{ verdict: 'gentle' }, { verdict: 'sudden' }]);
  expect(outcomes[1]).not.toHaveProperty('replacesPrevious');
});

test('a breath that is softer than the previous attempt counts once it ends', () => {
  const outcomes = getOutcomes(4500, [createSuddenVoice(400), createBreath(3000)]);
  expect(outcomes).toMatchObject([{ verdict: 'sudden' }, { verdict: 'gentle' }]);
});

test('a gentle breath that the voice joins quickly is one gentle attempt', () => {
  const sounds = [
    createBreath(400, { durationMs: 1500 }),
    createSuddenVoice(1300, { db: -12, riseMs: 80 }),
  ];
  expect(getOutcomes(3000, sounds)).toMatchObject([{ verdict: 'gentle' }]);
});

test('a hard puff of air is sudden', () => {
  const outcomes = getOutcomes(2200, [createBreath(400, { riseMs: 10 })]);
  expect(outcomes).toMatchObject([{ verdict: 'sudden' }]);
});
