import type { JudgedAttempt, OnsetFault, OnsetOutcome } from '@/types/onset';

import type { FrameAnalyzer } from './FrameAnalyzer';
import { RISE_START_RATIO } from './rise';
import { DISTINCT_RATIO } from './SoundClassifier';
import type { Sound } from './SoundFinder';
import { msToFrames } from './units';
import type { UtteranceGate } from './UtteranceGate';

/** The longest silence between an inhalation and the attempt that follows it. */
const INHALATION_GAP_FRAMES = msToFrames(600);
const MAX_PENDING_FRAMES = msToFrames(8000);

/** A fan or a hum that the noise floor has not adapted to yet. */
const isBackground = (sound: Sound) => sound.lastFrame - sound.firstFrame > MAX_PENDING_FRAMES;

interface Candidate extends Sound {
  outcome: OnsetOutcome;
  isReported?: boolean;
  hasPaused?: boolean;
}

/** Decides which sound is the attempt, by keeping an ambiguous one pending until it ends. */
export class OutcomeSelector {
  /** Reported outcomes that the caller has not removed yet. */
  readonly outcomes: OnsetOutcome[] = [];
  private pending: Candidate | null = null;

  constructor(private readonly gate: UtteranceGate) {}

  get hasPendingAttempt(): boolean {
    return Boolean(this.pending?.attempt);
  }

  clear(): void {
    this.pending = null;
  }

  discardUnreported(): void {
    if (!this.pending?.isReported) this.clear();
  }

  addFault(sound: Sound, verdict: OnsetFault): void {
    this.pending ??= { ...sound, attempt: null, outcome: { verdict } };
  }

  addAttempt(sound: Sound, attempt: JudgedAttempt, isSoft: boolean): void {
    const previous = this.pending;
    if (!sound.isVoiced && isBackground(sound)) return;
    if (previous?.attempt && sound.peakPower < previous.peakPower * DISTINCT_RATIO) return;

    const candidate: Candidate = { ...sound, outcome: attempt };
    if (previous?.outcome.verdict === 'gentle' && !previous.hasPaused) {
      // A gentle breath that continues into this sound is its onset.
      candidate.outcome = previous.outcome;
      candidate.isReported = previous.isReported;
    } else if (previous && (previous.isReported || 'replacesPrevious' in previous.outcome)) {
      candidate.outcome = { ...attempt, replacesPrevious: true };
    }
    this.pending = candidate;

    const isGentle = candidate.outcome.verdict === 'gentle';
    if (sound.isVoiced && (isGentle || !isSoft)) this.confirm(candidate);
    else if (isGentle && !isSoft) this.report(candidate);
  }

  /** Call once for each frame. Confirms the pending outcome once its sound has ended. */
  update({ currentFrame, floor }: FrameAnalyzer, power: number): void {
    const { pending } = this;
    if (!pending) return;

    const silencePower = Math.max(floor.soundThreshold, pending.peakPower * RISE_START_RATIO ** 2);
    if (power > silencePower) pending.lastFrame = currentFrame;
    else pending.hasPaused = true;

    const delayFrames = pending.attempt && pending.isVoiced ? 0 : INHALATION_GAP_FRAMES;
    if (currentFrame - pending.lastFrame > delayFrames) this.confirm(pending);
    else if (isBackground(pending)) this.clear();
  }

  private report(candidate: Candidate): void {
    if (!candidate.isReported) this.outcomes.push(candidate.outcome);
    candidate.isReported = true;
  }

  private confirm(candidate: Candidate): void {
    this.report(candidate);
    this.clear();
    if (candidate.attempt) this.gate.close('attempt', candidate.peakPower, candidate.lastFrame);
  }
}
