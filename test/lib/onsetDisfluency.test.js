import {
  applyGain,
  createGentleVoice,
  createSuddenVoice,
  getVerdicts,
  mixInRoom,
} from './onsetSounds';

test.each([800, 1000, 1300])(
  'a gentle start, a %i ms block and a hard release are one gentle attempt',
  (blockMs) => {
    const sounds = [createGentleVoice(400), createSuddenVoice(1000 + blockMs, { db: -14 })];
    expect(getVerdicts(mixInRoom(4000, sounds))).toEqual(['gentle']);
  },
);

test('several blocks in one utterance add no verdict', () => {
  const releases = [2200, 4000, 5800].map((atMs) => createSuddenVoice(atMs));
  expect(getVerdicts(mixInRoom(7500, [createGentleVoice(400), ...releases]))).toEqual(['gentle']);
});

test('a sound after a rest of 1.5 s is a new attempt', () => {
  const sounds = [createGentleVoice(400), createSuddenVoice(2500)];
  expect(getVerdicts(mixInRoom(3200, sounds))).toEqual(['gentle', 'sudden']);
});

describe('a first sound 20 dB down that then grows', () => {
  const createGrowingVoice = (atMs, holdMs) => [
    createSuddenVoice(atMs, { db: -40, durationMs: holdMs + 600, riseMs: 50 }),
    createGentleVoice(atMs + holdMs),
  ];

  test.each([400, 1000, 3000])('after %i ms is one gentle attempt', (holdMs) => {
    expect(getVerdicts(mixInRoom(holdMs + 2000, createGrowingVoice(400, holdMs)))).toEqual([
      'gentle',
    ]);
  });

  test("is gentle once the user's level is known", () => {
    const sounds = [createSuddenVoice(400), ...createGrowingVoice(3000, 400)];
    expect(getVerdicts(mixInRoom(5000, sounds))).toEqual(['sudden', 'gentle']);
  });
});

test('a soft 6 s prolongation into a word gets one verdict and no message', () => {
  const sounds = [createGentleVoice(400, { db: -32, durationMs: 6000 }), createSuddenVoice(6400)];
  expect(getVerdicts(mixInRoom(9000, sounds))).toEqual(['gentle']);
});

test('a vowel that is held for 12 s gets one verdict', () => {
  const samples = mixInRoom(14000, [createGentleVoice(400, { durationMs: 12000 })]);
  expect(getVerdicts(samples)).toEqual(['gentle']);
});

test.each([0, -18])('short repetitions are skipped and the word is judged, at %i dB gain', (db) => {
  const fragments = [400, 650, 900].map((atMs) => createSuddenVoice(atMs, { durationMs: 45 }));
  const samples = mixInRoom(2800, [...fragments, createGentleVoice(1200)]);
  expect(getVerdicts(applyGain(samples, db))).toEqual(['gentle']);
});

test.each([0, -18])('repetitions of any length get one verdict, at %i dB gain', (db) => {
  for (let durationMs = 50; durationMs <= 130; durationMs += 10) {
    const fragments = [400, 650, 900].map((atMs) => createSuddenVoice(atMs, { durationMs }));
    const samples = mixInRoom(2600, [...fragments, createSuddenVoice(1200)]);
    expect(getVerdicts(applyGain(samples, db))).toEqual(['sudden']);
  }
});
