import type { OnsetStage } from '@/types/content';

export interface StageSettings {
  lowPassHz: number;
  /** Anything shorter is a click, or a fragment of a repetition. */
  shortestSoundMs: number;
  quietestPeakDb: number;
  needsVoice: boolean;
  /** The silence that ends an utterance. */
  pauseMs: number;
  /** The top of the live meter, until it has heard how loud this person is. */
  meterTopDb: number;
}

// The low cut-off keeps an "s" from passing as the gentle start of the hard vowel after it.
const VOICE: StageSettings = {
  lowPassHz: 1500,
  shortestSoundMs: 70,
  quietestPeakDb: -55,
  needsVoice: true,
  pauseMs: 700,
  meterTopDb: -14,
};

const BREATH: StageSettings = {
  lowPassHz: 4000,
  shortestSoundMs: 120,
  quietestPeakDb: -65,
  needsVoice: false,
  pauseMs: 700,
  meterTopDb: -18,
};

const CONNECTED_SPEECH: StageSettings = { ...VOICE, pauseMs: 1000 };

export const STAGE_SETTINGS: Record<OnsetStage, StageSettings> = {
  breath: BREATH,
  sigh: BREATH,
  vowel: VOICE,
  word: VOICE,
  phrase: CONNECTED_SPEECH,
  sentence: CONNECTED_SPEECH,
};
