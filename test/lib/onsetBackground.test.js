import {
  createFan,
  createFanNoise,
  createGentleVoice,
  createSuddenVoice,
  createTap,
  createVowel,
  createWhiteNoise,
  dbToAmplitude,
  generateSamples,
  getVerdicts,
  mixInRoom,
} from './onsetSounds';

const repeatSound = (count, createSound) => Array.from({ length: count }, (_, i) => createSound(i));

/** Phrases of four syllables with a pause after each, from the start of the input. */
const createConversation = (totalMs, db) =>
  repeatSound(totalMs / 2000, (phraseIndex) =>
    repeatSound(4, (index) => ({
      source: createVowel(190 + 10 * index),
      db: db - index,
      atMs: 2000 * phraseIndex + 300 * index,
      durationMs: 220,
      riseMs: 30,
    })),
  ).flat();

/** A resonance at 180 Hz that decays by 1.5 dB every 10 ms. */
const generateKnock = (length, rate) =>
  generateSamples(
    length,
    (i) => Math.sin((2 * Math.PI * 180 * i) / rate) * dbToAmplitude((-150 * i) / rate),
  );

test.each([22, 38])('40 attempts over conversation %i dB down get 40 verdicts', (differenceDb) => {
  const totalMs = 100000;
  const db = -8;
  const attempts = repeatSound(20, (index) => [
    createGentleVoice(3000 + 4700 * index, { db }),
    createSuddenVoice(5300 + 4700 * index, { db }),
  ]).flat();
  const samples = mixInRoom(totalMs, [
    ...createConversation(totalMs, db - differenceDb).filter(({ atMs }) => atMs > 3000),
    ...attempts,
  ]);
  expect(getVerdicts(samples)).toEqual(repeatSound(20, () => ['gentle', 'sudden']).flat());
});

test('soft conversation that is under way before the first attempt is not counted', () => {
  const verdicts = getVerdicts(mixInRoom(8000, createConversation(8000, -42)));
  expect(verdicts.filter((verdict) => verdict !== 'quiet')).toEqual([]);
});

describe.each(['breath', 'word'])('in the %s stage', (stage) => {
  test('typing gets no verdict', () => {
    const keys = repeatSound(15, (index) =>
      createTap(400 + 130 * index, { db: -20 - 3 * (index % 4) }),
    );
    expect(getVerdicts(mixInRoom(3500, keys), { stage })).toEqual([]);
  });

  test('knocking gets no verdict', () => {
    const knocks = repeatSound(4, (index) =>
      createTap(400 + 250 * index, { source: generateKnock, durationMs: 250 }),
    );
    expect(getVerdicts(mixInRoom(2800, knocks), { stage })).toEqual([]);
  });

  test.each([
    ['white noise', createWhiteNoise(2)],
    ['fan noise', createFanNoise(2)],
    ['hum', createVowel(100)],
  ])('steady %s gets no verdict', (_, source) => {
    expect(getVerdicts(mixInRoom(3000, [{ source, db: -30 }]), { stage })).toEqual([]);
  });

  test.each([
    ['fan', createFanNoise(3)],
    ['hum', createVowel(100)],
  ])('a %s that is switched on gets no verdict', (_, source) => {
    expect(getVerdicts(mixInRoom(13000, [{ source, db: -40, atMs: 500 }]), { stage })).toEqual([]);
  });

  test.each([3000, 9000])('a voice at %i ms is judged over a fan switched on at 500 ms', (atMs) => {
    const sounds = [createFan(500, { db: -40 }), createGentleVoice(atMs, { db: -15 })];
    expect(getVerdicts(mixInRoom(atMs + 1000, sounds), { stage })).toEqual(['gentle']);
  });

  test('a fan that starts during an utterance gets no verdict', () => {
    const sounds = [
      createSuddenVoice(400, { db: -30 }),
      createFan(900, { db: -35 }),
      createGentleVoice(7400, { db: -12 }),
    ];
    expect(getVerdicts(mixInRoom(8200, sounds), { stage })).toEqual(['sudden', 'gentle']);
  });
});
