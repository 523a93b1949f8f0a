import { PACED_SETS } from '@/content/catalogue';

import { clamp, DELAY_MS, PACE_WPM, PITCH_CHOICES_SEMITONES, RATE_SPM } from '../ranges';
import type { Session, Settings } from '../schemas';

export const FIRST_USE_SETTINGS = {
  pacedSetId: PACED_SETS[0].id,
  pacedRateSpm: PACED_SETS[0].suggestedSpm,
  pacedSentenceMode: 'rest',
  selfPaced: false,
} satisfies Partial<Settings>;

/** The settings that repeat `session`, clamped to each control's range. Level is never one. */
export function getRepeatSettings(session: Session): Partial<Settings> {
  const { tool, delayMs, pitchSemitones = 0, rateSpm, wpm, setId, sentenceMode } = session;
  const settings: Partial<Settings> = {};

  if (delayMs !== null) {
    settings.dafDelayMs = clamp(delayMs, DELAY_MS);
    settings.dafPitchSemitones = PITCH_CHOICES_SEMITONES.includes(pitchSemitones)
      ? pitchSemitones
      : 0;
  }
  if (tool === 'paced') settings.selfPaced = session.selfPaced ?? false;
  if (rateSpm !== null && !session.selfPaced) settings.pacedRateSpm = clamp(rateSpm, RATE_SPM);
  if (wpm !== null) settings.readWpm = clamp(wpm, PACE_WPM);
  if (setId) settings.pacedSetId = setId;
  if (sentenceMode) {
    settings[tool === 'read' ? 'readSentenceMode' : 'pacedSentenceMode'] = sentenceMode;
    settings.tickOn = session.tickOn ?? false;
  }
  return settings;
}
