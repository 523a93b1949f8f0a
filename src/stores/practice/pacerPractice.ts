import { createStore } from 'zustand';

import type { PacerSentence } from '@/lib/pace/pacerSentences';
import { getSentenceStart, type PacerRules } from '@/lib/pace/pacerSteps';
import type { SessionDetails } from '@/lib/schemas';
import type { AudioRoute } from '@/types/audio';

import type { Stores } from '../stores';
import { createPacerAudio } from './pacerAudio';
import { createPacerController } from './pacerController';
import { connectNarration } from './pacerNarration';
import { createSessionController, type EndReason } from './sessionController';
import type { VisitSettings } from './visitSettings';

interface PacerPracticeOptions {
  tool: 'paced' | 'read';
  sentences: PacerSentence[];
  getRules(): PacerRules;
  getRatePerMinute(): number;
  getSessionDetails(audioDetails: SessionDetails): SessionDetails;
}

/** Coordinates the session, the pacer and its sound, for Paced speech and the Reader. */
export function createPacerPractice(
  stores: Stores,
  settings: VisitSettings,
  options: PacerPracticeOptions,
) {
  const { announcements, haptics, permission, volumeCheck } = stores;
  const { tool, sentences, getRules, getRatePerMinute } = options;
  /** `finishedSec` is the session's duration, from the end of the text until the pacer moves. */
  const store = createStore<{ finishedSec: number | null }>(() => ({ finishedSec: null }));
  const audio = createPacerAudio(stores, settings, stop);
  const session = createSessionController(stores, tool, () => ({
    sentenceMode: getRules().sentenceMode,
    ...options.getSessionDetails(audio.getSessionDetails()),
  }));
  const pacer = createPacerController({
    sentences,
    getRules,
    getRatePerMinute,
    onFinish: finish,
    onWaitTimeout: pause,
  });

  pacer.onBeat(haptics.playBeat);
  pacer.onBeat(audio.playTicks);
  pacer.onJump(() => store.setState({ finishedSec: null }));
  connectNarration(pacer, announcements, getRatePerMinute);

  const isActive = () => session.isRunning() || audio.stream.getState().status === 'opening';

  /** Starts a session, or resumes the paused one. */
  async function start() {
    if (isActive()) return;
    if (!(await audio.open())) return;
    session.start();
    pacer.start();
  }

  /** Pauses, but leaves the echo on. */
  function hold() {
    pacer.stop();
    audio.cancelTick();
    session.pause();
  }

  function pause() {
    hold();
    audio.stream.close();
  }

  /** Also cancels a start whose stream is still opening. Leaves a hold as it is. */
  function pauseIfActive() {
    if (isActive()) pause();
  }

  function stop(reason: EndReason) {
    pacer.stop();
    audio.stream.close();
    session.end(reason);
    audio.resetSession();
  }

  function finish() {
    const finishedSec = session.getDurationSec();
    stop('user');
    pacer.moveTo(getSentenceStart(pacer.getState().sentences.length));
    store.setState({ finishedSec });
  }

  async function setDafOn(isOn: boolean) {
    audio.setDafOn(isOn);
    if (!session.isRunning()) return audio.stream.close();

    // A dialog would cover the text, so the session pauses until it is answered.
    const needsDialog =
      audio.isDafOn() && (!permission.isGranted() || volumeCheck.isVolumeRaised());
    if (needsDialog) pause();
    const reopen = needsDialog ? start : audio.open;
    await reopen();

    const { fault } = audio.stream.getState();
    if (fault === 'route' || fault === 'interrupted') stop(fault);
    else if (audio.refuseUnavailableDaf()) await reopen();
  }

  /** A paused session has no stream to fail, but must not resume its sound on the speaker. */
  function handleOutputChange({ output }: AudioRoute) {
    const losesOutput = audio.isDafOn() || (audio.isTickOn() && output === 'speaker');
    if (session.getState().phase === 'paused' && losesOutput) stop('route');
  }

  return {
    ...store,
    settings,
    session,
    pacer,
    audio,
    start,
    hold,
    pause,
    pauseIfActive,
    stop,
    setDafOn,
    handleOutputChange,
  };
}

export type PacerPractice = ReturnType<typeof createPacerPractice>;
