import { createStore } from 'zustand';

import { createEmitter } from '@/lib/emitter';
import { type Beat, createBeat, getNextBeat } from '@/lib/pace/beat';
import type { PacerSentence } from '@/lib/pace/pacerSentences';
import {
  createStep,
  getBackCursor,
  getJumpStep,
  getNextStep,
  getReadyStep,
  getSentenceStart,
  getStartStep,
  INITIAL_STEP,
  type PacerRules,
  type PacerStep,
  type TextCursor,
} from '@/lib/pace/pacerSteps';
import { TapRateMeter } from '@/lib/pace/TapRateMeter';

const WAIT_TIMEOUT_MS = 60000;

interface PacerState {
  sentences: PacerSentence[];
  step: PacerStep;
  isRunning: boolean;
  /** Taps a minute, or null until there are enough taps. */
  tapRate: number | null;
}

export interface BeatEvent {
  /** Whether the previous event gave this beat's time as its `nextBeatMs`. */
  wasScheduled: boolean;
  /** Null if the next beat depends on the user, or the text ends. */
  nextBeatMs: number | null;
}

interface PacerOptions {
  sentences: PacerSentence[];
  getRules(): PacerRules;
  getRatePerMinute(): number;
  /** Called after the last unit of a text that does not loop. */
  onFinish(): void;
  /** Called when a wait for Ready or for a tap has lasted `WAIT_TIMEOUT_MS`. */
  onWaitTimeout(): void;
}

/** Advances through sentences, one unit for each beat of a clock or each tap. */
export function createPacerController(options: PacerOptions) {
  const { getRules, getRatePerMinute, onFinish, onWaitTimeout } = options;
  const store = createStore<PacerState>(() => ({
    sentences: options.sentences,
    step: INITIAL_STEP,
    isRunning: false,
    tapRate: null,
  }));
  const { getState, setState } = store;
  const beats = createEmitter<BeatEvent>();
  const jumps = createEmitter<void>();
  let tapMeter = new TapRateMeter();
  let timer: ReturnType<typeof setTimeout> | undefined;

  const peekNextStep = (step: PacerStep) => getNextStep(step, getState().sentences, getRules());

  function restartTimer(callback: () => void, delayMs: number) {
    clearTimeout(timer);
    timer = setTimeout(callback, delayMs);
  }

  function scheduleBeatEnd(beat: Beat) {
    restartTimer(() => handleBeatEnd(beat), Math.ceil(beat.endMs - performance.now()));
  }

  function handleBeatEnd(beat: Beat) {
    const nextBeat = getNextBeat(beat, performance.now(), getRatePerMinute());
    if (!nextBeat) return scheduleBeatEnd(beat);
    const nextStep = peekNextStep(getState().step);
    if (nextStep) enterStep(nextStep, nextBeat);
    else onFinish();
  }

  /** Without `scheduledBeat` the clock restarts, so that `step` gets a whole beat. */
  function enterStep(step: PacerStep, scheduledBeat?: Beat) {
    if (step.phase === 'awaitingReady' || getRules().isSelfPaced) {
      restartTimer(onWaitTimeout, WAIT_TIMEOUT_MS);
    } else {
      const beat = scheduledBeat ?? createBeat(performance.now(), getRatePerMinute());
      const nextStep = peekNextStep(step);
      const nextBeatMs = nextStep && nextStep.phase !== 'awaitingReady' ? beat.endMs : null;
      scheduleBeatEnd(beat);
      beats.emit({ wasScheduled: scheduledBeat !== undefined, nextBeatMs });
    }
    setState({ step, isRunning: true });
  }

  function jumpToStep(step: PacerStep) {
    tapMeter.markRest();
    enterStep(step);
    jumps.emit();
  }

  /** `stoppedPhase` is the resulting phase if the pacer is not running. */
  function moveTo(cursor: TextCursor, stoppedPhase: 'pending' | 'highlighted' = 'pending') {
    if (getState().isRunning) return jumpToStep(getJumpStep(cursor, getRules()));
    setState({ step: createStep(cursor, stoppedPhase) });
    jumps.emit();
  }

  function tap() {
    const { step, isRunning } = getState();
    if (!isRunning || !getRules().isSelfPaced || step.phase === 'awaitingReady') return;
    const nextStep = peekNextStep(step);
    if (!nextStep) return onFinish();
    if (nextStep.phase === 'highlighted') {
      if (nextStep.unitIndex === 0) tapMeter.markRest();
      tapMeter.addTap(performance.now());
      beats.emit({ wasScheduled: false, nextBeatMs: null });
      setState({ tapRate: tapMeter.getRatePerMinute() });
    }
    enterStep(nextStep);
  }

  return {
    ...store,
    onBeat: beats.subscribe,
    /** Emits when the user starts, resumes or moves the pacer. */
    onJump: jumps.subscribe,
    moveTo,
    tap,

    start() {
      if (!getState().isRunning) jumpToStep(getStartStep(getState().step, getRules()));
    },
    stop() {
      clearTimeout(timer);
      const { step } = getState();
      const stoppedStep = step.phase === 'highlighted' ? step : createStep(step, 'pending');
      setState({ step: stoppedStep, isRunning: false });
    },
    confirmReady() {
      const { step } = getState();
      if (step.phase === 'awaitingReady') jumpToStep(getReadyStep(step, getRules()));
    },
    moveBack() {
      const { step, sentences } = getState();
      moveTo(getBackCursor(step, sentences.length, getRules().loops));
    },
    skipSentence() {
      const { step, sentences } = getState();
      const nextIndex = step.sentenceIndex + 1;
      if (nextIndex === sentences.length && !getRules().loops) onFinish();
      else moveTo(getSentenceStart(nextIndex % sentences.length));
    },
    setSentences(sentences: PacerSentence[]) {
      setState({ sentences, step: INITIAL_STEP });
      moveTo(INITIAL_STEP);
    },
    resetTapRate() {
      tapMeter = new TapRateMeter();
      setState({ tapRate: null });
    },
  };
}

export type PacerController = ReturnType<typeof createPacerController>;
