import type { SentenceMode } from '../schemas';
import type { PacerSentence } from './pacerSentences';

const COUNT_IN_BEAT_COUNT = 3;
const REST_BEAT_COUNT = 2;

export interface TextCursor {
  sentenceIndex: number;
  unitIndex: number;
}

/** Only in `highlighted` has the unit at the cursor been reached. The other phases precede it. */
export interface PacerStep extends TextCursor {
  phase: 'pending' | 'resting' | 'awaitingReady' | 'highlighted';
  /** While `resting`, the number of beats left, including the current one. */
  restBeatCount: number;
}

export interface PacerRules {
  sentenceMode: SentenceMode;
  /** The user's taps replace the clock, and with it the timed rests. */
  isSelfPaced: boolean;
  /** A screen reader reads each sentence before it is spoken. */
  isNarrated: boolean;
  loops: boolean;
}

export function createStep(cursor: TextCursor, phase: PacerStep['phase'], restBeatCount = 0) {
  return { sentenceIndex: cursor.sentenceIndex, unitIndex: cursor.unitIndex, phase, restBeatCount };
}

export const getSentenceStart = (sentenceIndex: number): TextCursor => ({
  sentenceIndex,
  unitIndex: 0,
});

export const INITIAL_STEP: PacerStep = createStep(getSentenceStart(0), 'pending');

const waitsForReady = (rules: PacerRules) => rules.sentenceMode === 'wait' || rules.isNarrated;

/** The step that follows Ready. */
export function getReadyStep(cursor: TextCursor, rules: PacerRules): PacerStep {
  if (rules.isSelfPaced) return createStep(cursor, 'pending');
  if (rules.sentenceMode === 'rest') return createStep(cursor, 'resting', COUNT_IN_BEAT_COUNT);
  return createStep(cursor, 'highlighted');
}

/** Start and Resume count as Ready, unless a screen reader must first read the sentence. */
export function getStartStep(step: PacerStep, rules: PacerRules): PacerStep {
  const isAlreadyTapped = rules.isSelfPaced && step.phase === 'highlighted';
  if (isAlreadyTapped) return step;
  if (rules.isNarrated && step.unitIndex === 0) return createStep(step, 'awaitingReady');
  return getReadyStep(step, rules);
}

/** The step that follows a jump to `cursor` while running. */
export function getJumpStep(cursor: TextCursor, rules: PacerRules): PacerStep {
  if (waitsForReady(rules) && cursor.unitIndex === 0) return createStep(cursor, 'awaitingReady');
  return getReadyStep(cursor, rules);
}

function getStepAfterSentence(sentenceIndex: number, sentenceCount: number, rules: PacerRules) {
  const nextIndex = rules.sentenceMode === 'repeat' ? sentenceIndex : sentenceIndex + 1;
  if (nextIndex === sentenceCount && !rules.loops) return null;
  const cursor = getSentenceStart(nextIndex % sentenceCount);
  if (waitsForReady(rules)) return createStep(cursor, 'awaitingReady');
  if (rules.isSelfPaced || rules.sentenceMode === 'continue')
    return createStep(cursor, 'highlighted');
  return createStep(cursor, 'resting', REST_BEAT_COUNT);
}

/** The step at the next beat or tap, or null past the end of a text that does not loop. */
export function getNextStep(
  step: PacerStep,
  sentences: PacerSentence[],
  rules: PacerRules,
): PacerStep | null {
  if (step.restBeatCount > 1) return createStep(step, 'resting', step.restBeatCount - 1);
  if (step.phase !== 'highlighted') return createStep(step, 'highlighted');
  const unitCount = sentences[step.sentenceIndex]?.unitCount ?? 0;
  if (step.unitIndex + 1 < unitCount) return { ...step, unitIndex: step.unitIndex + 1 };
  return getStepAfterSentence(step.sentenceIndex, sentences.length, rules);
}

/** The start of this sentence, or of the previous one if this one has barely begun. */
export function getBackCursor(cursor: TextCursor, sentenceCount: number, loops: boolean) {
  const { sentenceIndex, unitIndex } = cursor;
  if (unitIndex > 1) return getSentenceStart(sentenceIndex);
  if (sentenceIndex > 0) return getSentenceStart(sentenceIndex - 1);
  return getSentenceStart(loops ? sentenceCount - 1 : 0);
}

/** The fraction of all units that precede `cursor`. */
export function getProgress(cursor: TextCursor, sentences: PacerSentence[]): number {
  const countUnits = (part: PacerSentence[]) =>
    part.reduce((sum, { unitCount }) => sum + unitCount, 0);
  const precedingCount = countUnits(sentences.slice(0, cursor.sentenceIndex)) + cursor.unitIndex;
  return precedingCount / countUnits(sentences);
}
