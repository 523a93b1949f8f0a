import type { OnsetStage } from '@/types/content';
import type { OnsetOutcome } from '@/types/onset';

import { FrameAnalyzer } from './FrameAnalyzer';
import { OutcomeSelector } from './OutcomeSelector';
import { ENVELOPE_LAG_FRAMES } from './PowerEnvelope';
import { SoundClassifier } from './SoundClassifier';
import { type Sound, SoundFinder } from './SoundFinder';
import { dbToPower, getAmplitudeAboveFloor, msToFrames } from './units';
import { UtteranceGate } from './UtteranceGate';

const FRAMES_PER_LEVEL = msToFrames(20);
const METER_HEADROOM_RATIO = dbToPower(3);
/** Excludes an "s", which would otherwise pass as the gentle start of a hard vowel. */
const VOICE_LOW_PASS_HZ = 1500;
const BREATH_LOW_PASS_HZ = 4000;
const TAP_FRAMES = msToFrames(120);

/** Judges how each utterance in a stream of microphone samples starts. */
export class OnsetDetector {
  private readonly frames: FrameAnalyzer;
  private readonly gate: UtteranceGate;
  private readonly finder: SoundFinder;
  private readonly classifier: SoundClassifier;
  private readonly selector: OutcomeSelector;
  private suppressionEnd = -1;
  private fullScalePower = dbToPower(-16);

  constructor(stage: OnsetStage, sampleRate: number) {
    const requiresVoice = stage !== 'breath' && stage !== 'sigh';
    const lowPassHz = requiresVoice ? VOICE_LOW_PASS_HZ : BREATH_LOW_PASS_HZ;
    this.frames = new FrameAnalyzer(sampleRate, lowPassHz);
    this.gate = new UtteranceGate(this.frames);
    this.finder = new SoundFinder(this.frames);
    this.classifier = new SoundClassifier(this.frames, this.gate, requiresVoice);
    this.selector = new OutcomeSelector(this.gate);
  }

  /** True when a sound that starts now would be judged as a new attempt. */
  get isReady(): boolean {
    return !this.isSuppressed && this.gate.isOpen && !this.selector.hasPendingAttempt;
  }

  /** `levels` holds a value for the live meter, from 0 to 1, for each 20 ms of input. */
  push(samples: Float32Array): { levels: number[]; outcomes: OnsetOutcome[] } {
    const levels: number[] = [];
    this.frames.push(samples, () => {
      this.processFrame();
      if ((this.frames.currentFrame + 1) % FRAMES_PER_LEVEL === 0) levels.push(this.updateMeter());
    });
    return { levels, outcomes: this.selector.outcomes.splice(0) };
  }

  /** Ends the utterance and discards any pending outcome. Keeps the floor and the user's level. */
  startNewAttempt(): void {
    this.gate.open();
    this.selector.clear();
    const { currentFrame, voicedPowers } = this.frames;
    // The finder needs the start of the finger's tap to separate it from speech that follows.
    const tapStart = Math.max(currentFrame - TAP_FRAMES, this.suppressionEnd);
    this.finder.skipTo(voicedPowers.getMax(tapStart, currentFrame) > 0 ? currentFrame : tapStart);
  }

  /** Ignores the next `durationMs` of input, and the rest of any sound that outlasts it. */
  suppressInput(durationMs: number): void {
    if (durationMs <= 0) return;
    const end = this.frames.currentFrame + msToFrames(durationMs) + ENVELOPE_LAG_FRAMES;
    this.suppressionEnd = Math.max(this.suppressionEnd, end);
    this.selector.discardUnreported();
  }

  private get isSuppressed(): boolean {
    return this.frames.currentFrame < this.suppressionEnd;
  }

  private get inputPower(): number {
    return this.isSuppressed ? 0 : this.frames.powers.at(this.frames.currentFrame);
  }

  private processFrame(): void {
    this.gate.update(this.isSuppressed);
    if (this.gate.isOpen && !this.isSuppressed) {
      const sound = this.finder.findSound();
      if (sound) this.handleSound(sound);
    } else {
      this.finder.skipTo(this.frames.currentFrame);
      if (!this.gate.isInAttempt) this.classifier.clearHistory();
    }
    this.selector.update(this.frames, this.inputPower);
  }

  private handleSound(sound: Sound): void {
    const fault = this.classifier.findFault(sound);
    if (fault) {
      if (sound.attempt && this.classifier.followsRest(sound)) this.selector.addFault(sound, fault);
    } else if (sound.attempt) {
      this.selector.addAttempt(sound, sound.attempt, this.classifier.isSoft(sound));
    } else if (sound.isVoiced) {
      this.gate.close('ignored', sound.peakPower, sound.lastFrame);
    }
  }

  /** Returns the square root of amplitude: decibels make every start look steep. */
  private updateMeter(): number {
    if (this.gate.userPower) this.fullScalePower = this.gate.userPower * METER_HEADROOM_RATIO;
    const amplitude = getAmplitudeAboveFloor(this.inputPower, this.frames.floor.soundThreshold);
    return Math.min(1, Math.sqrt(amplitude / Math.sqrt(this.fullScalePower)));
  }
}
