import * as fc from 'fast-check';

import { buildSyllableSentences } from '@/lib/pace/pacerSentences';
import { createPacerController } from '@/stores/practice/pacerController';

const SENTENCE_TEXTS = ['abc', 'd', 'ef'];
const SUCCESSORS = { a: 'b', b: 'c', c: 'd', d: 'e', e: 'f', f: 'a' };
const REPEAT_SUCCESSORS = { ...SUCCESSORS, c: 'a', d: 'd', f: 'e' };

function createPacer(initialSettings = {}) {
  const settings = {
    sentenceMode: 'continue',
    isSelfPaced: false,
    isNarrated: false,
    loops: true,
    rate: 120,
    ...initialSettings,
  };
  const sentences = SENTENCE_TEXTS.map((text) => ({ text, words: [{ syllables: [...text] }] }));
  const pacer = createPacerController({
    sentences: buildSyllableSentences(sentences),
    getRules: () => settings,
    getRatePerMinute: () => settings.rate,
    onFinish: () => pacer.stop(),
    onWaitTimeout: () => pacer.stop(),
  });
  return { pacer, settings };
}

const getSyllable = ({ sentenceIndex, unitIndex }) => SENTENCE_TEXTS[sentenceIndex][unitIndex];

const COMMANDS = fc.array(
  fc.oneof(
    fc.record({ advanceMs: fc.integer({ min: 1, max: 4000 }) }),
    fc.record({ advanceMs: fc.constant(61000) }),
    fc.record({ method: fc.constantFrom('start', 'start', 'stop', 'tap', 'tap', 'confirmReady') }),
    fc.record({ method: fc.constant('tap') }),
    fc.record({ rate: fc.integer({ min: 40, max: 200 }) }),
    fc.record({
      options: fc.record({
        sentenceMode: fc.constantFrom('continue', 'rest', 'wait', 'repeat'),
        isSelfPaced: fc.boolean(),
        isNarrated: fc.boolean(),
      }),
    }),
  ),
  { minLength: 20, maxLength: 60 },
);

function runCommand({ pacer, settings }, { advanceMs, method, rate, options }) {
  if (advanceMs) jest.advanceTimersByTime(advanceMs);
  if (method) pacer[method]();
  if (rate) settings.rate = rate;
  if (options) {
    // The Options sheet pauses the pacer.
    pacer.stop();
    Object.assign(settings, options);
    pacer.start();
  }
}

beforeEach(() => jest.useFakeTimers());

test('any mix of modes, taps, rate changes and pauses skips and repeats no syllable', () => {
  let checkedCount = 0;
  const property = fc.property(COMMANDS, (commands) => {
    const { pacer, settings } = createPacer();
    const highlighted = [];
    const expected = ['a'];
    pacer.subscribe(({ step, isRunning }, previous) => {
      const wasHighlighted = previous.step.phase === 'highlighted';
      // Pausing and resuming keeps the highlighted syllable.
      if (step === previous.step || !isRunning || (!previous.isRunning && wasHighlighted)) {
        expect(getSyllable(step)).toBe(getSyllable(previous.step));
        if (wasHighlighted && step.phase !== 'highlighted') highlighted.pop();
        return;
      }
      const successors = settings.sentenceMode === 'repeat' ? REPEAT_SUCCESSORS : SUCCESSORS;
      if (wasHighlighted) expected.push(successors[getSyllable(previous.step)]);
      if (step.phase === 'highlighted') highlighted.push(getSyllable(step));
    });
    for (const command of commands) runCommand({ pacer, settings }, command);
    pacer.stop();
    expect(highlighted).toEqual(expected.slice(0, highlighted.length));
    checkedCount += highlighted.length;
  });
  fc.assert(property, { seed: 3, numRuns: 200 });
  expect(checkedCount).toBeGreaterThan(5000);
});

test('a running steady pacer ignores taps', () => {
  const { pacer } = createPacer();
  pacer.start();
  pacer.tap();
  expect(getSyllable(pacer.getState().step)).toBe('a');
});

test('the last beat before a wait schedules no further beat', () => {
  const { pacer } = createPacer({ sentenceMode: 'wait' });
  const nextBeatTimes = [];
  pacer.onBeat(({ nextBeatMs }) => nextBeatTimes.push(nextBeatMs));
  pacer.start();
  jest.advanceTimersByTime(5000);
  expect(nextBeatTimes).toEqual([500, 1000, null]);
});

test('going back from the first sentence of a looping set reaches the last', () => {
  const { pacer } = createPacer();
  pacer.moveBack();
  expect(getSyllable(pacer.getState().step)).toBe('e');
});
