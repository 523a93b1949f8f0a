/** An attempt that counts. */
export interface JudgedAttempt {
  verdict: 'gentle' | 'sudden';
  /** From 10% to 90% of the peak, rounded down, and at most 400. */
  riseMs: number;
  /** The envelope from 0 to 1, always over the same length of time, from just before the rise. */
  curve: number[];
  /** The 10% point, from 0 to 1 along the curve. */
  riseStart: number;
  /** The 90% point, from 0 to 1 along the curve. */
  riseEnd: number;
  /** The previous judged attempt was an inhalation: remove it from the screen and the counts. */
  replacesPrevious?: true;
}

/** Why a sound is not counted: a faint voice, a noisy room, or an overloaded microphone. */
export type OnsetFault = 'quiet' | 'noisy' | 'loud';

export type OnsetOutcome = JudgedAttempt | { verdict: OnsetFault };
