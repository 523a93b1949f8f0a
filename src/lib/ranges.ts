export interface Range {
  min: number;
  max: number;
  /** The increment of a button or a screen-reader action. */
  step: number;
}

export const DELAY_MS: Range = { min: 25, max: 250, step: 5 };
export const LEVEL_DB: Range = { min: -12, max: 24, step: 1 };
export const OFFSET_MS: Range = { min: -50, max: 50, step: 1 };
export const RATE_SPM: Range = { min: 40, max: 200, step: 5 };
export const PACE_WPM: Range = { min: 60, max: 220, step: 10 };

export const DELAY_PRESETS_MS = [50, 75, 100, 150, 200];
export const PITCH_CHOICES_SEMITONES = [-6, -3, 0, 3, 6];
export const MIN_SESSION_CHOICES_SEC = [5, 10, 30, 60];

export const MAX_NOTE_LENGTH = 500;

export function clamp(value: number, { min, max }: Omit<Range, 'step'>): number {
  return Math.min(max, Math.max(min, value));
}
