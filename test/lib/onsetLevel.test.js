import {
  applyGain,
  createBreath,
  createFan,
  createGentleVoice,
  createSuddenVoice,
  getVerdicts,
  mixInRoom,
  mixSounds,
  runDetector,
} from './onsetSounds';

describe('with input 18 dB down', () => {
  test('voices are judged', () => {
    const sounds = [createSuddenVoice(400), createGentleVoice(2500), createSuddenVoice(4600)];
    expect(getVerdicts(applyGain(mixInRoom(5200, sounds), -18))).toEqual([
      'sudden',
      'gentle',
      'sudden',
    ]);
  });

  test('a soft breath is judged', () => {
    const samples = applyGain(mixInRoom(2000, [createBreath(400, { db: -45 })]), -18);
    expect(getVerdicts(samples, { stage: 'breath' })).toEqual(['gentle']);
  });
});

describe("the user's level", () => {
  test('follows a user who gets 12 dB quieter', () => {
    const sounds = [createGentleVoice(400), createSuddenVoice(2500, { db: -32 })];
    expect(getVerdicts(mixInRoom(3500, sounds))).toEqual(['gentle', 'sudden']);
  });

  test('excludes a voice 20 dB under it', () => {
    const sounds = [createGentleVoice(400), createGentleVoice(3000, { db: -40 })];
    expect(getVerdicts(mixInRoom(4500, sounds))).toEqual(['gentle', 'quiet']);
  });

  test('expires after 15 s without an attempt', () => {
    const sounds = [createGentleVoice(400), createGentleVoice(18000, { db: -40 })];
    expect(getVerdicts(mixInRoom(19000, sounds))).toEqual(['gentle', 'gentle']);
  });
});

describe('input that is not counted', () => {
  test('a faint voice is reported as quiet, once an utterance', () => {
    const sounds = [400, 5200].map((atMs) =>
      createGentleVoice(atMs, { db: -57, durationMs: 2600 }),
    );
    expect(getVerdicts(mixInRoom(8700, sounds))).toEqual(['quiet', 'quiet']);
  });

  test('a voice in a loud room is reported as noisy', () => {
    const sounds = [createFan(0, { db: -30 }), createGentleVoice(500)];
    expect(getVerdicts(mixInRoom(2200, sounds))).toEqual(['noisy']);
  });

  test('a whisper in a voiced stage is reported as quiet after it ends', () => {
    const whisper = createBreath(400, { db: -20, durationMs: 2000 });
    const { outcomes } = runDetector(mixInRoom(3500, [whisper]));
    expect(outcomes).toMatchObject([{ verdict: 'quiet' }]);
    expect(outcomes[0].atMs).toBeGreaterThan(2400);
  });

  test('a faint sound gets no message when an attempt follows', () => {
    const sounds = [createSuddenVoice(400, { db: -57, durationMs: 300 }), createGentleVoice(1200)];
    expect(getVerdicts(mixInRoom(3000, sounds))).toEqual(['gentle']);
  });
});

describe('the live levels', () => {
  const getLevels = (sound) => runDetector(mixInRoom(1000, [sound])).levels;
  const getMaxStep = (levels) => Math.max(...levels.slice(1).map((level, i) => level - levels[i]));

  test.each([8000, 22050, 44100])('come one for each 20 ms at %i Hz', (rate) => {
    expect(runDetector(mixSounds(2010, [], rate), { rate }).levels).toEqual(Array(100).fill(0));
  });

  test('are 0 for the background', () => {
    expect(Math.max(...getLevels(createFan(0)))).toBe(0);
  });

  test('pass the middle of the meter for an ordinary voice', () => {
    expect(Math.max(...getLevels(createGentleVoice(400)))).toBeGreaterThan(0.5);
  });

  test('stop at 1 for a loud voice', () => {
    expect(Math.max(...getLevels(createGentleVoice(400, { db: -8 })))).toBe(1);
  });

  test('rise more slowly for a gentle start', () => {
    expect(getMaxStep(getLevels(createGentleVoice(400)))).toBeLessThan(
      getMaxStep(getLevels(createSuddenVoice(400))) / 2,
    );
  });

  test('are rescaled for a soft voice after its first attempt', () => {
    const sounds = [400, 2600].map((atMs) => createGentleVoice(atMs, { db: -40 }));
    const { levels } = runDetector(mixInRoom(3400, sounds));
    expect(Math.max(...levels.slice(100))).toBeGreaterThan(2 * Math.max(...levels.slice(0, 100)));
  });
});
