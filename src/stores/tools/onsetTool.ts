import { createStore } from 'zustand';

import { createEmitter } from '@/lib/emitter';
import { OnsetDetector } from '@/lib/onset/OnsetDetector';
import type { InputBatch } from '@/types/audio';
import type { OnsetContent } from '@/types/content';
import type { JudgedAttempt, OnsetOutcome } from '@/types/onset';

import { createStreamController } from '../audio/streamController';
import { createSessionController, type EndReason } from '../practice/sessionController';
import type { Stores } from '../stores';

/** Covers the error of the estimated announcement duration, and the tap that closes a sheet. */
const SUPPRESSION_MARGIN_MS = 300;
/** The meter level, from 0 to 1, at which the live line replaces the last attempt's curve. */
const AUDIBLE_LEVEL = 0.08;

type VerdictCounts = Record<JudgedAttempt['verdict'], number>;

const ZERO_COUNTS: VerdictCounts = { gentle: 0, sudden: 0 };

interface OnsetState {
  promptIndex: number;
  outcome: OnsetOutcome | null;
  /** The last judged attempt, until the next utterance starts. */
  displayedAttempt: JudgedAttempt | null;
  counts: VerdictCounts;
  /** Whether a sound that starts now would be judged. */
  isReady: boolean;
  /** True once a phrase or sentence has its one verdict, until Try again or Next prompt. */
  isAttemptClosed: boolean;
  isComplete: boolean;
}

/** An easy-onset exercise's controller. */
export function createOnsetTool(stores: Stores, exercise: OnsetContent) {
  const { announcements, sheets } = stores;
  const { id, ownTextId, title, stage, prompts } = exercise;
  const store = createStore<OnsetState>(() => ({
    promptIndex: 0,
    outcome: null,
    displayedAttempt: null,
    counts: ZERO_COUNTS,
    isReady: true,
    isAttemptClosed: false,
    isComplete: false,
  }));
  const { getState, setState } = store;
  const hasOneVerdictPerAttempt = stage === 'phrase' || stage === 'sentence';
  const meterLevels = createEmitter<number[]>();
  let detector: OnsetDetector | undefined;
  /** The counted verdict that a `replacesPrevious` outcome would withdraw. */
  let replaceableVerdict: JudgedAttempt['verdict'] | null = null;

  const session = createSessionController(stores, 'onset', () => ({
    ...(ownTextId ? { textId: ownTextId, textTitle: title } : { exerciseId: id }),
    gentleCount: getState().counts.gentle,
    suddenCount: getState().counts.sudden,
  }));
  const stream = createStreamController(stores, {
    onOpen: (sampleRate) => (detector = new OnsetDetector(stage, sampleRate)),
    onInput: handleInput,
    onFault: stop,
  });

  function handleAttempt(attempt: JudgedAttempt) {
    const withdrawnVerdict = attempt.replacesPrevious ? replaceableVerdict : null;
    replaceableVerdict = null;
    if (getState().isAttemptClosed && !withdrawnVerdict) return;

    const counts = { ...getState().counts };
    if (withdrawnVerdict) counts[withdrawnVerdict]--;
    counts[attempt.verdict]++;
    replaceableVerdict = attempt.verdict;
    setState({
      outcome: attempt,
      displayedAttempt: attempt,
      counts,
      isAttemptClosed: hasOneVerdictPerAttempt,
    });
  }

  function getSuppressionMs(): number {
    const speechMs = announcements.getRemainingSpeechMs() + SUPPRESSION_MARGIN_MS;
    const sheetMs = sheets.getState().openCount > 0 ? SUPPRESSION_MARGIN_MS : 0;
    return Math.max(speechMs, sheetMs);
  }

  function handleInput({ samples }: InputBatch) {
    if (!detector) return;
    const suppressionMs = getSuppressionMs();
    if (suppressionMs > 0) detector.suppressInput(suppressionMs);

    const { levels, outcomes } = detector.push(samples);
    meterLevels.emit(levels);
    const { displayedAttempt, isReady, isAttemptClosed } = getState();
    const isNewUtterance = isReady && !isAttemptClosed && Math.max(...levels) >= AUDIBLE_LEVEL;
    if (displayedAttempt && isNewUtterance) setState({ displayedAttempt: null });

    for (const outcome of outcomes) {
      if ('riseMs' in outcome) handleAttempt(outcome);
      else if (!getState().isAttemptClosed) setState({ outcome });
    }
    if (detector.isReady !== getState().isReady) setState({ isReady: detector.isReady });
  }

  async function start() {
    if (stream.getState().status !== 'closed') return;
    if (getState().isComplete) setState({ isComplete: false, promptIndex: 0 });
    startAttempt();
    setState({ counts: ZERO_COUNTS });
    if (await stream.open('listen')) session.start();
  }

  function stop(reason: EndReason) {
    stream.close();
    session.end(reason);
  }

  function startAttempt() {
    detector?.startNewAttempt();
    replaceableVerdict = null;
    setState({ outcome: null, displayedAttempt: null, isReady: true, isAttemptClosed: false });
  }

  function advancePrompt() {
    const promptIndex = getState().promptIndex + 1;
    const prompt = prompts[promptIndex];
    if (!prompt) {
      setState({ isComplete: true });
      return stop('user');
    }
    setState({ promptIndex });
    startAttempt();
    announcements.announce(prompt.spokenLabel);
  }

  return {
    ...store,
    session,
    stream,
    start,
    stop,
    startAttempt,
    advancePrompt,
    onLevels: meterLevels.subscribe,
  };
}

export type OnsetTool = ReturnType<typeof createOnsetTool>;
