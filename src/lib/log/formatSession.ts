import { findBundledExercise, findBundledSetTitle, findBundledText } from '@/content/catalogue';

import { formatSignedNumber, formatVerdictCounts, joinDetails } from '../format';
import type { Rating, Session } from '../schemas';

export const RATING_NAMES: Record<Rating, string> = {
  hard: 'Hard',
  neutral: 'All right',
  easy: 'Easy',
};

export function getContentTitle(session: Session): string | undefined {
  return (
    session.textTitle ??
    findBundledExercise(session.exerciseId)?.title ??
    findBundledText(session.textId)?.title ??
    findBundledSetTitle(session.setId)
  );
}

export function formatSessionSettings(session: Session): string {
  const { tool, delayMs, pitchSemitones, rateSpm, selfPaced, wpm } = session;
  return joinDetails([
    rateSpm !== null && `${rateSpm} SPM`,
    selfPaced && 'self-paced',
    wpm !== null && `${wpm} wpm`,
    delayMs !== null && (tool === 'daf' ? `${delayMs} ms` : `DAF ${delayMs} ms`),
    pitchSemitones !== undefined && `pitch ${formatSignedNumber(pitchSemitones)}`,
  ]);
}

/** The settings, counts and content saved with a session. */
export function formatSessionDetails(session: Session): string {
  const { gentleCount, suddenCount } = session;
  return joinDetails([
    formatSessionSettings(session),
    gentleCount !== null && formatVerdictCounts(gentleCount, suddenCount ?? 0),
    getContentTitle(session),
  ]);
}
