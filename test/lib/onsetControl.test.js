import {
  createBreath,
  createGentleVoice,
  createSuddenVoice,
  createTap,
  getVerdicts,
  mixInRoom,
  runDetector,
} from './onsetSounds';

const startNewAttempt = (detector) => detector.startNewAttempt();
const suppressFor = (durationMs) => (detector) => detector.suppressInput(durationMs);

describe('isReady', () => {
  test('is false from a verdict until the rest after the utterance has passed', () => {
    const { isReadyAt } = runDetector(mixInRoom(2600, [createGentleVoice(400)]));
    expect([300, 900, 2300, 2500].map(isReadyAt)).toEqual([true, false, false, true]);
  });

  test('is false from the verdict on a breath until the rest after it has passed', () => {
    const { isReadyAt } = runDetector(mixInRoom(2700, [createBreath(400)]), { stage: 'breath' });
    expect([1000, 1500, 2400, 2600].map(isReadyAt)).toEqual([false, false, false, true]);
  });

  test('is false while the input is suppressed', () => {
    const { isReadyAt } = runDetector(mixInRoom(1000, []), { actions: { 300: suppressFor(500) } });
    expect([290, 300, 790, 850].map(isReadyAt)).toEqual([true, false, false, true]);
  });
});

describe('after startNewAttempt', () => {
  const actions = { 1200: startNewAttempt };

  test('the detector is ready at once', () => {
    const { isReadyAt } = runDetector(mixInRoom(1300, [createGentleVoice(400)]), { actions });
    expect([1190, 1200].map(isReadyAt)).toEqual([false, true]);
  });

  describe.each([
    ['gentle', createGentleVoice],
    ['sudden', createSuddenVoice],
  ])('a %s voice', (verdict, createVoice) => {
    test.each([0, 50, 100, 200])('that starts %i ms later is judged', (delayMs) => {
      const samples = mixInRoom(2500, [createGentleVoice(400), createVoice(1200 + delayMs)]);
      expect(getVerdicts(samples, { actions })).toEqual(['gentle', verdict]);
    });

    test.each([0, 50, 100, 200])('that starts %i ms later is judged despite the tap', (delayMs) => {
      for (const tapMs of [1150, 1180, 1200]) {
        for (const db of [-30, -20, -10]) {
          const sounds = [
            createGentleVoice(400),
            createTap(tapMs, { db }),
            createVoice(1200 + delayMs),
          ];
          expect(getVerdicts(mixInRoom(2000, sounds), { actions })).toEqual(['gentle', verdict]);
        }
      }
    });
  });

  test('the tap on the screen gets no verdict', () => {
    expect(getVerdicts(mixInRoom(2600, [createTap(1210)]), { stage: 'breath', actions })).toEqual(
      [],
    );
  });

  test.each([30, 100, 1500])('the last %i ms of a sounding voice get no verdict', (tailMs) => {
    const samples = mixInRoom(4000, [createGentleVoice(400, { durationMs: 800 + tailMs })]);
    expect(getVerdicts(samples, { actions })).toEqual(['gentle']);
  });

  test('the remaining words of a sounding sentence get no verdict', () => {
    const words = [1100, 1500, 1900].map((atMs) => createSuddenVoice(atMs, { durationMs: 300 }));
    expect(getVerdicts(mixInRoom(3500, [createGentleVoice(400), ...words]), { actions })).toEqual([
      'gentle',
    ]);
  });

  test('an attempt 400 ms after the end of a sounding voice is judged', () => {
    const sounds = [createGentleVoice(400, { durationMs: 1100 }), createSuddenVoice(1900)];
    expect(getVerdicts(mixInRoom(3000, sounds), { actions })).toEqual(['gentle', 'sudden']);
  });

  test('an attempt does not replace the verdict on an earlier breath', () => {
    const samples = mixInRoom(2500, [createBreath(400), createSuddenVoice(1400)]);
    const { outcomes } = runDetector(samples, { stage: 'breath', actions });
    expect(outcomes).toMatchObject([{ verdict: 'gentle' }, { verdict: 'sudden' }]);
    expect(outcomes[1]).not.toHaveProperty('replacesPrevious');
  });

  test('a pending message is discarded', () => {
    expect(
      getVerdicts(mixInRoom(2500, [createGentleVoice(400, { db: -57 })]), { actions }),
    ).toEqual([]);
  });

  test("the user's level still excludes another voice", () => {
    const sounds = [createGentleVoice(400, { db: -10 }), createSuddenVoice(1400, { db: -30 })];
    expect(getVerdicts(mixInRoom(3000, sounds), { actions })).toEqual(['gentle']);
  });
});

describe('suppressed sound', () => {
  const actions = { 450: suppressFor(800) };

  test('gets no verdict, and the next attempt does', () => {
    const sounds = [createSuddenVoice(500, { durationMs: 400 }), createGentleVoice(1400)];
    expect(getVerdicts(mixInRoom(2200, sounds), { actions })).toEqual(['gentle']);
  });

  test('does not prolong the rest after a breath', () => {
    const sounds = [
      createBreath(400),
      createSuddenVoice(1100, { durationMs: 1200 }),
      createSuddenVoice(2700),
    ];
    const { outcomes } = runDetector(mixInRoom(3500, sounds), {
      stage: 'breath',
      actions: { 1000: suppressFor(1400) },
    });
    expect(outcomes).toMatchObject([{ verdict: 'gentle' }, { verdict: 'sudden' }]);
    expect(outcomes[1]).not.toHaveProperty('replacesPrevious');
  });

  test('does not move the meter', () => {
    const { levels } = runDetector(mixInRoom(1500, [createSuddenVoice(500)]), { actions });
    expect(Math.max(...levels)).toBe(0);
  });

  test.each([600, 1500])("of %i ms does not become the user's level", (durationMs) => {
    const sounds = [
      createSuddenVoice(500, { db: -10, durationMs }),
      createGentleVoice(2600, { db: -38 }),
    ];
    expect(getVerdicts(mixInRoom(4000, sounds), { actions })).toEqual(['gentle']);
  });

  test("during an utterance does not raise the user's level", () => {
    const sounds = [
      createGentleVoice(400, { db: -30 }),
      createSuddenVoice(1100, { db: -8 }),
      createGentleVoice(2600, { db: -30 }),
    ];
    const verdicts = getVerdicts(mixInRoom(4000, sounds), { actions: { 1000: suppressFor(800) } });
    expect(verdicts).toEqual(['gentle', 'gentle']);
  });

  test.each([
    ['a word', 400],
    ['a gap between words', 700],
  ])('gets no verdict when the suppression ends in %s', (_, durationMs) => {
    const samples = mixInRoom(3600, [
      createSuddenVoice(500),
      createSuddenVoice(1250),
      createGentleVoice(2800),
    ]);
    expect(getVerdicts(samples, { actions: { 450: suppressFor(durationMs) } })).toEqual(['gentle']);
  });

  test('does not become the noise floor during a 6 s announcement', () => {
    const samples = mixInRoom(7000, [createSuddenVoice(500, { durationMs: 6500, db: -35 })]);
    const { levels } = runDetector(samples, { actions: { 450: suppressFor(6000) } });
    expect(levels[6600 / 20]).toBeGreaterThan(0.2);
  });
});

test('a shorter suppression does not cut a longer one short', () => {
  const actions = { 300: suppressFor(1500), 400: suppressFor(50) };
  expect(getVerdicts(mixInRoom(2200, [createSuddenVoice(1000)]), { actions })).toEqual([]);
});
