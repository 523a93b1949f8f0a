import type { OnsetFault } from '@/types/onset';

import type { FrameAnalyzer } from './FrameAnalyzer';
import type { Sound } from './SoundFinder';
import { dbToPower, msToFrames } from './units';
import { OTHER_VOICE_RATIO, type UtteranceGate } from './UtteranceGate';

/** Above this, clipping is too heavy for the rise to be restored. */
const OVERLOAD_POWER = dbToPower(12);
const MIN_SIGNAL_TO_NOISE_RATIO = dbToPower(18);
/** Above this floor, a low signal-to-noise ratio is attributed to the room. */
const NOISY_FLOOR_POWER = dbToPower(-55);
const SOFT_RATIO = dbToPower(-8);
/** Longer than most pauses in a conversation. */
const HISTORY_FRAMES = msToFrames(2000);

/** These two apply only while the user's level is unknown. */
const SOFT_VOICE_POWER = dbToPower(-32);
const MIN_VOICE_POWER = dbToPower(-65);

/** A sound is distinct from an earlier one when it has this many times its power. */
export const DISTINCT_RATIO = dbToPower(6);

/** Compares a sound's level with the noise floor, the user's level and the preceding input. */
export class SoundClassifier {
  private historyStart = 0;

  constructor(
    private readonly frames: FrameAnalyzer,
    private readonly gate: UtteranceGate,
    private readonly requiresVoice: boolean,
  ) {}

  /** Returns the reason why `sound` cannot count as an attempt, or null if it can. */
  findFault(sound: Sound): OnsetFault | null {
    const { floor, powers } = this.frames;
    if (powers.getMax(sound.firstFrame, sound.lastFrame) > OVERLOAD_POWER) return 'loud';
    if (sound.peakPower < floor.power * MIN_SIGNAL_TO_NOISE_RATIO) {
      return floor.power > NOISY_FLOOR_POWER ? 'noisy' : 'quiet';
    }
    const isAccepted = sound.isVoiced ? this.isUserVoice(sound) : !this.requiresVoice;
    return isAccepted ? null : 'quiet';
  }

  isSoft({ peakPower, isVoiced }: Sound): boolean {
    const { userPower } = this.gate;
    if (userPower === null) return isVoiced && peakPower < SOFT_VOICE_POWER;
    return peakPower < userPower * SOFT_RATIO;
  }

  /** Whether the `HISTORY_FRAMES` before `sound` held no comparable sound of its kind. */
  followsRest({ firstFrame, isVoiced, peakPower }: Sound): boolean {
    const first = Math.max(this.historyStart, firstFrame - HISTORY_FRAMES);
    return isVoiced
      ? this.frames.voicedPowers.getMax(first, firstFrame) < peakPower * OTHER_VOICE_RATIO
      : this.frames.powers.getMax(first, firstFrame) < peakPower / DISTINCT_RATIO;
  }

  /** Excludes the input so far from `followsRest`. */
  clearHistory(): void {
    this.historyStart = this.frames.currentFrame;
  }

  private isUserVoice(sound: Sound): boolean {
    const { userPower } = this.gate;
    if (userPower !== null) return sound.peakPower > userPower * OTHER_VOICE_RATIO;
    if (!this.isSoft(sound)) return true;
    // A soft voice that continues earlier speech is background conversation.
    return sound.peakPower > MIN_VOICE_POWER && this.followsRest(sound);
  }
}
